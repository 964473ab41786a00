import { buildEdit, EDIT_KINDS } from '@turnkey/domain/edits/index';
import { projectKey } from '../config/queryClient.js';
import { createCache } from './cache/cache.js';
import { createAccessWatch } from './cache/lostAccess.js';
import { isDenial, isProjectList, partsOfKey } from './cache/queryKinds.js';
import { queryOf, resourcesOf } from './cache/resources.js';
import { createStoredCopies } from './cache/storedCopies.js';
import { createCatchUp } from './catchUp.js';
import { createOutbox, isPending } from './queue/outbox.js';
import { revisionSeen, withEdits } from './queue/overlay.js';
import { conflictsLeft } from './queue/problems.js';
import { recall, renewReplies } from './queue/recall.js';
import { sendEdit } from './queue/sendEdit.js';
import { createStoredEdits } from './queue/storedEdits.js';
import { createUploads } from './uploads/uploads.js';

/** The queue and the cache of one user, from sign-in until `close`. See createSync for `device`. */
export function openUserSync(userId, device) {
  const { storage, folder, api, clock, session, i18n, newId, queryClient, edits } = device;

  const copies = createStoredCopies({ storage, folder, userId, newId, isVital: isProjectList });
  const accessWatch = createAccessWatch({
    queryClient,
    remove(matches) {
      forgetOthersValues(matches);
      cache.remove(matches);
      device.onRemoved?.(matches);
    },
  });
  const { onFit, onRestored, whenIdle } = device;
  const { onReply, onDenied } = accessWatch;
  const cache = createCache({
    queryClient,
    copies,
    onFit,
    onRestored,
    onReply,
    onDenied,
    whenIdle,
  });

  const stored = createStoredEdits({ storage, userId, makeRoom: copies.giveWay });
  const outbox = createOutbox({
    stored,
    send: (edit) => sendEdit(api, edit),
    exclusively: device.exclusively,
    onChange: edits.set,
    onAnswered(edit, { isOwn }) {
      if (isOwn) device.onAnswered(edit);
      if (isDenial(edit.problem)) accessWatch.recheck(edit.projectId);
      catchUp.after(edit);
    },
  });
  const uploads = createUploads(outbox, device);
  const { refresh } = device;
  const catchUp = createCatchUp({ api, queryClient, cache, edits, refresh, forget: outbox.forget });

  /** An edit that lost holds the values that won, which leave the device with the right to them. */
  function forgetOthersValues(matches) {
    const matchesKey = (key) => matches(partsOfKey(key), key);
    for (const edit of edits.get().filter(({ conflicts }) => conflicts)) {
      const conflicts = conflictsLeft(edit, (part) => matchesKey(projectKey(edit.projectId, part)));
      if (conflicts.length < edit.conflicts.length)
        outbox.amend(edit.key, (now) => ({ ...now, conflicts }));
    }
  }

  const replyOf = (...resource) => queryClient.getQueryData(queryOf(api, ...resource).queryKey);

  function see(resource, projectId, record) {
    const reply = replyOf(resource, projectId);
    const place = { resource, projectId, id: record.id };
    return { seenRevision: reply && revisionSeen(reply, edits.get(), place), ...record };
  }

  /** Throws the Refusal that the server would give, as far as this device can tell. */
  function check(edit) {
    for (const [resource, projectId, id] of resourcesOf(edit)) {
      const reply = replyOf(resource, projectId, id);
      if (!reply) continue;
      const shown = withEdits(reply, edits.get(), { resource, projectId });
      EDIT_KINDS[edit.kind].apply[resource](shown, edit);
    }
  }

  function enqueue(fields) {
    const { name } = session.get().user;
    const now = Math.round(clock.now());
    return outbox.add(() => {
      // If the clock was put right meanwhile, a person's edit must not lose to their earlier one.
      const editedAt = Math.max(now, edits.get().findLast(isPending)?.editedAt ?? 0);
      const edit = { editedAt, ...fields, key: newId(), author: { id: userId, name } };
      check(edit);
      return edit;
    });
  }

  async function submit(kind, projectId, seen, typed) {
    const edit = buildEdit(kind, seen, typed, { newId, language: i18n.language });
    if (!edit) return null;
    if (await uploads.withdraw(edit)) return edit.body;
    const { find, apply } = EDIT_KINDS[kind];
    const { seenRevision } = find ? see(Object.keys(apply)[0], projectId, seen) : {};
    await enqueue({ ...edit, projectId, seenRevision });
    return edit.body;
  }

  async function redo(edit, confirm = () => true) {
    await renewReplies(edit, device);
    const { seen, typed } = await recall(edit, device);
    const isAgreed = await confirm(edit.kind, seen, typed);
    if (isAgreed) await submit(edit.kind, edit.projectId, seen, typed);
    return isAgreed;
  }

  async function resend({ problem, key, repeats = key, editedAt, ...built }) {
    // Its target may have been restored since.
    if (problem.status === 404) await renewReplies(built, device);
    // The server never gave a verdict on one that was set aside, and may have taken it after all.
    await enqueue(problem.isSetAside ? { ...built, repeats, editedAt } : built);
    return true;
  }

  async function retry(edit, confirm) {
    const again = EDIT_KINDS[edit.kind].find && !edit.problem.isSetAside ? redo : resend;
    if (await again(edit, confirm)) await outbox.dismiss([edit.key]);
  }

  async function resume() {
    await Promise.all([outbox.loaded, cache.restored()]);
    for (const edit of edits.get()) if (edit.state === 'sent' && !edit.problem) catchUp.after(edit);
    outbox.flush();
    uploads.resume();
  }

  return {
    userId,
    ready: resume(),
    outbox,
    uploads,
    cache,

    see,
    submit,
    redo,
    retry,

    close() {
      catchUp.close();
      uploads.close();
      return Promise.all([outbox.close(), cache.close()]);
    },
  };
}
