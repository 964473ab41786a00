import { Refusal } from '@turnkey/domain/errors';
import pLimit from 'p-limit';
import { isHeld, sendable } from '../uploads/held.js';
import { blamesEdit, isRefusal, refused, sent, setAside } from './answers.js';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
// A tab sends its own edits. Another takes over when that tab has been quiet for this long.
const TAKE_OVER_MS = 3000;
// A long replay redraws the screen this often, and not after each answer.
const REDRAW_MS = 250;
const ERRORS_UNTIL_STUCK = 3;

export const isPending = ({ state }) => state === 'pending';

const byOrder = (a, b) => a.order - b.order || (a.key < b.key ? -1 : 1);

/**
 * One user's queue, sent one edit at a time and in order. An edit is `pending` until the server
 * answers, and then `sent` (kept until a stored reply shows it) or `refused`. One that was
 * refused or `superseded` has a `problem`, and stays until its author dismisses that. One that
 * keeps meeting an error `isStuck`: it is still tried, but its author may set it aside.
 *
 * `onChange` gets all the edits in order. `exclusively(job)` keeps other tabs from sending
 * meanwhile. That only saves traffic: each tab goes in order, and a repeat changes nothing.
 */
export function createOutbox({ stored, send, exclusively, onChange, onAnswered }) {
  const edits = new Map();
  const inTurn = pLimit(1);
  let lastOrder = 0;
  let failures = 0;
  let errors = { key: undefined, count: 0 };
  let heldUntil = 0;
  let isClosed = false;
  let isWanted = false;
  let sending, retryTimer, redrawTimer;

  const inOrder = () => [...edits.values()].sort(byOrder);

  function publish() {
    clearTimeout(redrawTimer);
    redrawTimer = undefined;
    if (!isClosed) onChange(inOrder());
  }

  function publishSoon() {
    redrawTimer ??= setTimeout(publish, REDRAW_MS);
  }

  function remember(edit) {
    edits.set(edit.key, edit);
    lastOrder = Math.max(lastOrder, edit.order);
  }

  function flushIn(ms) {
    clearTimeout(retryTimer);
    if (!isClosed) retryTimer = setTimeout(flush, ms);
  }

  const isStillPending = (key) => !isClosed && edits.get(key)?.state === 'pending';

  function adopt(edit) {
    const known = edits.get(edit.key);
    if (known && !isPending(known) && isPending(edit)) return;
    remember(edit);
    publishSoon();
    if (!isPending(edit) && known?.state !== edit.state) onAnswered(edit, { isOwn: false });
  }

  function noteError(key) {
    errors = { key, count: errors.key === key ? errors.count + 1 : 1 };
    if (errors.count < ERRORS_UNTIL_STUCK || !isStillPending(key)) return;
    remember({ ...edits.get(key), isStuck: true });
    publishSoon();
  }

  async function deliver({ key }) {
    const onDisk = await stored.read(key).catch(() => undefined);
    if (onDisk && !isPending(onDisk) && isStillPending(key)) adopt(onDisk);
    if (!isStillPending(key)) return;

    const { isStuck: _isStuck, ...edit } = edits.get(key);
    let answered;
    try {
      answered = sent(edit, await send(edit));
    } catch (error) {
      if (blamesEdit(error)) noteError(key);
      if (!isRefusal(error)) throw error;
      answered = refused(edit, error, [...edits.values()]);
    }
    failures = 0;
    await inTurn(async () => {
      const wasJustSetAside = !isClosed && edits.get(key)?.problem?.isSetAside;
      if (!isStillPending(key) && !wasJustSetAside) return;
      // If the answer cannot be stored, the next start sends the edit again and gets it anew.
      await stored.write(answered);
      remember(answered);
      publishSoon();
      if (!isClosed) onAnswered(answered, { isOwn: true });
    });
  }

  async function sendAll() {
    try {
      while (isWanted && !isClosed) {
        isWanted = false;
        const waiting = sendable(inOrder().filter(isPending));
        if (waiting.length === 0) continue;
        await exclusively(async () => {
          for (const edit of waiting) await deliver(edit);
        });
      }
    } catch (error) {
      const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      heldUntil = performance.now() + (error.retryAfterMs ?? 0);
      // Asked again during the failed call, as on a reconnect: that deserves a prompt try.
      flushIn(isWanted ? FIRST_RETRY_MS : backoff);
    }
    sending = undefined;
    if (redrawTimer) publish();
  }

  const loaded = inTurn(async () => {
    for (const edit of await stored.readAll()) if (!edits.has(edit.key)) remember(edit);
    publish();
  });

  /** Sends what is pending. Resolves when all is answered or a later try has been arranged. */
  function flush() {
    const heldMs = heldUntil - performance.now();
    if (heldMs > 0) return Promise.resolve(flushIn(heldMs));
    clearTimeout(retryTimer);
    isWanted = true;
    // An edit must not overtake older ones that could not be read.
    return (sending ??= loaded.then(sendAll, () => {}));
  }

  const forget = (keys) =>
    inTurn(async () => {
      keys.forEach((key) => edits.delete(key));
      publish();
      // What stays behind is an answered edit, which is never sent again.
      await stored.remove(keys).catch(() => {});
    });

  return {
    loaded,
    flush,
    forget,

    /**
     * Stores the edit that `make()` gives, and only then shows and sends it. `make` runs once the
     * edits before it are shown.
     */
    add: (make) =>
      inTurn(async () => {
        const made = make();
        // The device's clock orders the edits of two tabs; the count survives its being set back.
        const edit = { ...made, state: 'pending', order: Math.max(Date.now(), lastOrder + 1) };
        const isReadable = await loaded.then(
          () => !isClosed,
          () => false,
        );
        if (!isReadable || !(await stored.write(edit))) throw new Refusal('device_full');
        remember(edit);
        publish();
        flush();
        return edit;
      }),

    /**
     * Puts `change(edit)` in the place of an edit that is answered, or held for its files; null drops
     * it. Resolves to whether that changed anything.
     */
    amend: (key, change) =>
      inTurn(async () => {
        if (isClosed || !edits.has(key)) return false;
        const changed = change(edits.get(key));
        if (changed === edits.get(key)) return false;
        const edit = changed && { ...changed, amendments: (changed.amendments ?? 0) + 1 };
        // If this cannot be stored, the next start uploads a file again, which changes nothing.
        await (edit ? stored.write(edit) : stored.remove([key]));
        if (edit) remember(edit);
        else edits.delete(key);
        publish();
        flush();
        return true;
      }),

    /** Moves a stuck edit to the "Not sent" list, so that those behind it go on. */
    setAside: (key) =>
      inTurn(async () => {
        if (!isStillPending(key)) return;
        const edit = setAside(edits.get(key));
        if (!(await stored.write(edit))) throw new Refusal('device_full');
        remember(edit);
        publish();
        flush();
      }),

    /** Takes edits off the "Not sent" list. What the server took of one stays on screen. */
    async dismiss(keys) {
      const listed = keys.map((key) => edits.get(key)).filter((edit) => edit?.problem);
      for (const { problem: _problem, ...edit } of listed.filter(({ state }) => state === 'sent')) {
        remember(edit);
        inTurn(() => stored.write(edit));
        onAnswered(edit, { isOwn: false });
      }
      await forget(listed.filter(({ state }) => state === 'refused').map(({ key }) => key));
    },

    /** Follows another tab's change to storage. */
    follow(storageKey, text) {
      const { key, edit } = stored.changeOf(storageKey, text) || {};
      if (!key) return;
      const known = edits.get(key) ?? {};
      if (edit) adopt(edit);
      // A sent edit stays until this tab's own replies show it.
      else if ((known.problem || isHeld(known)) && edits.delete(key)) publishSoon();
      flushIn(TAKE_OVER_MS);
    },

    /** Catches up with other tabs after a time when their changes went unheard. */
    reread: () => inTurn(async () => (await stored.readAll()).forEach(adopt)).then(flush, flush),

    /** Resolves once nothing more will be written. */
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      clearTimeout(redrawTimer);
      return inTurn(() => {});
    },
  };
}
