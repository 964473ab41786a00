import { onlineManager } from '@tanstack/react-query';
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { notFound } from '@turnkey/domain/errors';
import { queryOf, resourcesOf } from '../cache/resources.js';
import { withEdits } from './overlay.js';
import { unsavedOf } from './problems.js';

/** Refetches what shows an edit, if that can be done now. */
export async function renewReplies(edit, { api, queryClient }) {
  if (!onlineManager.isOnline()) return;
  for (const resource of resourcesOf(edit)) {
    await queryClient.prefetchQuery({ ...queryOf(api, ...resource), staleTime: 0, retry: false });
  }
}

/** What an edit that lost or was refused is built from anew: `{ seen, typed }`. */
export async function recall(edit, { api, queryClient, edits }) {
  const { kind, targetId, conflicts = [], revision, local } = edit;
  const [[resource, projectId]] = resourcesOf(edit);
  const reply = await queryClient.ensureQueryData({
    ...queryOf(api, resource, projectId),
    networkMode: 'always',
    retry: false,
  });
  const shown = withEdits(reply, edits.get(), { resource, projectId });
  const { find, withValues = (target, values) => ({ ...target, ...values }) } = EDIT_KINDS[kind];
  const record = find(shown, targetId);
  if (!record) throw notFound();

  const assignee = conflicts.find(({ field }) => field === 'assigneeId');
  const assigneeName = assignee?.lostName ?? local?.assigneeName;
  const typed = { ...edit.params, ...unsavedOf(edit), ...(assigneeName && { assigneeName }) };

  // The person chose by the values that won, and has seen none that came after them.
  const won = Object.fromEntries(conflicts.map(({ field, kept }) => [field, kept]));
  const seen = reply.revision < revision ? withValues(record, won, typed) : record;
  const seenRevision = conflicts.length > 0 ? revision : edit.seenRevision;
  return { seen: { ...seen, seenRevision }, typed };
}
