// The whole of offline work, wired from what it is given. Nothing under here imports React Native,
// so it also runs in plain Node.
import { signedOut } from '@turnkey/domain/errors';
import { atom } from 'nanostores';
import pLimit from 'p-limit';
import { projectKey } from '../config/queryClient.js';
import { eraseOthersFiles } from './cache/copyFiles.js';
import { partsOfKey } from './cache/queryKinds.js';
import { queryOf } from './cache/resources.js';
import { eraseOthersCopies } from './cache/storedCopies.js';
import { isPending } from './queue/outbox.js';
import { countWaitingEdits, createStoredEdits } from './queue/storedEdits.js';
import { sendable } from './uploads/held.js';
import { createStoredUploads } from './uploads/storedUploads.js';
import { openUserSync } from './userSync.js';

const CLOCK_KEY = 'turnkey.clockOffset';

const ignore = () => {};

/**
 * Follows `session`, and keeps the queue and the cache of whoever is signed in.
 *
 * Needs `storage` (AsyncStorage's interface), `folder` (createFolder), `api` (createApiClient),
 * `clock` (createServerClock), `session`, `queryClient`, `i18n` and `newId`. May be given `isOnline()`
 * and `appendFile(form, file)` for uploads, `onAnswered(edit)`, `onRemoved(matches)` as access is lost,
 * `refresh(projectId, parts)` to refetch what shows a change, `exclusively(job)`, a lock
 * between tabs, and `whenIdle(task)`, which lets the screen draw a reply before it is saved.
 */
export function createSync(given) {
  const { storage, folder, api, clock, session, queryClient } = given;
  const edits = atom([]);
  const waitingForSignIn = atom(0);
  const tooLarge = atom([]);
  const restores = atom(0);
  const inTurn = pLimit(1);
  let current, othersErased;

  const device = {
    onAnswered: ignore,
    isOnline: () => true,
    uploading: atom({}),
    exclusively: (job) => job(),
    refresh: (projectId, [part]) =>
      queryClient.invalidateQueries({ queryKey: projectKey(projectId, part) }),
    ...given,
    edits,
    onRestored: () => restores.set(restores.get() + 1),
    onFit(queryKey, hasFitted) {
      const { projectId, resource } = partsOfKey(queryKey);
      if (!resource || resource === 'comments') return;
      const others = tooLarge
        .get()
        .filter((each) => each.projectId !== projectId || each.resource !== resource);
      if (!hasFitted) tooLarge.set([...others, { projectId, resource }]);
      else if (others.length < tooLarge.get().length) tooLarge.set(others);
    },
  };

  function leave() {
    const closed = current?.close();
    if (current) queryClient.clear();
    current = undefined;
    edits.set([]);
    tooLarge.set([]);
    return inTurn(() => closed);
  }

  const countWaiting = () =>
    inTurn(async () => waitingForSignIn.set(current ? 0 : await countWaitingEdits(storage))).catch(
      ignore,
    );

  function followSession() {
    const userId = session.get()?.user.id;
    if (current && current.userId === userId) return;
    leave();
    // A queue waits for its author's return. Replies can be fetched again, and so do not stay.
    othersErased = inTurn(() => eraseOthersCopies(storage, session.get()?.user.id))
      // Out of turn, since the first screen waits for the turns.
      .then(() => eraseOthersFiles(folder, session.get()?.user.id))
      .catch(ignore);
    current = userId && openUserSync(userId, device);
    // Its failure is met by each edit, which then says that it was not saved.
    const { ready, submit } = current ?? {};
    ready?.then(() => createStoredUploads({ storage, userId }).moveInto(submit)).catch(ignore);
    countWaiting();
  }

  /** Ends the sign-in, and removes all that the device holds for the user. */
  async function wipe(userId = current?.userId) {
    leave();
    const erased = inTurn(async () => {
      await createStoredEdits({ storage, userId }).erase();
      await createStoredUploads({ storage, userId }).erase();
    });
    session.set(null);
    await Promise.all([erased, othersErased, inTurn(ignore)]);
  }

  // An expired sign-in keeps the queue, but nobody will come back for that of a deleted account.
  api.interceptors.response.use(undefined, (error) => {
    if (error.code === 'account_deleted' && error.userId === current?.userId) wipe().catch(ignore);
    throw error;
  });

  const clockResumed = storage.getItem(CLOCK_KEY).then((text) => {
    if (text && Number.isFinite(Number(text))) clock.resume(Number(text));
  }, ignore);
  const subscriptions = [
    clock.subscribe((offset) => storage.setItem(CLOCK_KEY, String(offset)).catch(ignore)),
    session.listen(followSession),
  ];
  followSession();

  function signedIn() {
    if (!current) throw signedOut();
    return current;
  }

  return {
    /** The user's edits in order: pending, sent but not yet refetched, and those with a problem. */
    edits,
    /** While nobody is signed in, how many edits the device holds unsent. */
    waitingForSignIn,
    /** `{ projectId, resource }` of what did not fit on the device. */
    tooLarge,
    /** `{ id, progress }` of the file that this tab is uploading. */
    uploading: device.uploading,
    uploads: () => current?.uploads,
    restoring: { listen: restores.listen, get: () => Boolean(current?.cache.isRestoring()) },

    /** Resolves once the clock, the queue and the project list have been read from disk. */
    ready: () => Promise.allSettled([clockResumed, current?.ready, inTurn(ignore)]),
    query: (resource, projectId, id) => queryOf(api, resource, projectId, id),

    /** The record with its `seenRevision`: how far the list that shows it now has been seen. */
    see: (resource, projectId, record) => current?.see(resource, projectId, record) ?? record,

    /**
     * Builds one of EDIT_KINDS, checks it on the device, stores it, shows it and queues it. `seen`
     * is its target: as `see` gave it when typing began, or as it is on screen now. Resolves to the
     * body, which holds the id of what it creates, or to null if nothing changes. Rejects with a
     * Refusal.
     */
    submit: async (kind, projectId, seen, typed) => signedIn().submit(kind, projectId, seen, typed),
    /**
     * Sets an edit's values again, as of now, if `confirm(kind, seen, typed)` agrees. Resolves to
     * whether it did.
     */
    redo: async (edit, confirm) => signedIn().redo(edit, confirm),
    /** Makes an edit on the "Not sent" list again, and takes it off the list. */
    retry: async (edit, confirm) => signedIn().retry(edit, confirm),
    setAside: async ({ key }) => signedIn().outbox.setAside(key),
    dismiss: async (...listed) => signedIn().outbox.dismiss(listed.map(({ key }) => key)),
    flush: async () => current?.outbox.flush(),
    /** In one project, what waits for an upload does not count: nothing there is to wait for that. */
    hasUnsent(projectId) {
      const pending = edits.get().filter(isPending);
      return projectId
        ? sendable(pending).some((edit) => edit.projectId === projectId)
        : pending.length > 0;
    },

    /** Stores the latest replies now, as before the app goes to the background. */
    saveReplies: async () => current?.cache.save().catch(ignore),

    /** Tells of another tab's change to storage. */
    follow(key, text) {
      if (current) current.outbox.follow(key, text);
      else if (text === null && waitingForSignIn.get() > 0) countWaiting();
    },

    reread: async () => current?.outbox.reread(),

    wipe,

    /** Stops all work and leaves the disk as it is, as closing the app does. */
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return leave();
    },
  };
}
