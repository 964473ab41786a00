import { nothing } from '@turnkey/domain/schemas/fields';
import { validate } from '@turnkey/domain/schemas/validate';
import { showToast } from '@/components/Toast';
import { api, fetchJson } from '@/config/api';
import { clock } from '@/config/clock';
import { projectKey, queryClient, refreshParts } from '@/config/queryClient';
import { session } from '@/config/session';
import { i18n } from '@/locales';
import { newId } from '@/utils/newId';
import { EDIT_KINDS } from './edits/index.js';
import { createOutbox } from './outbox.js';
import { isCoveredBy, withEdits } from './overlay.js';
import { RESOURCES } from './resources.js';
import { sendEdit } from './sendEdit.js';

// Refetching a long list after each of a run of edits would get in the way of the next one.
const REFETCH_AFTER_MS = 2000;
const refetchTimers = new Map();

function reportUnsaved({ label }, cause) {
  const text = label
    ? i18n.t('sync.notSavedNamed', { label, cause })
    : i18n.t('sync.notSaved', { cause });
  showToast({ text, tone: 'danger' });
}

/** Refetches a part, and then drops the answered edits that every reply now shows or never will. */
async function catchUp(projectId, part) {
  await refreshParts(projectId, [part]);
  const replies = queryClient
    .getQueriesData({ queryKey: projectKey(projectId, part) })
    .map(([, reply]) => reply)
    .filter((reply) => reply?.revision !== undefined);
  outbox.forget(
    (edit) =>
      edit.state === 'refused' ||
      (edit.state === 'sent' &&
        edit.projectId === projectId &&
        EDIT_KINDS[edit.kind].part === part &&
        replies.length > 0 &&
        replies.every((reply) => isCoveredBy(edit, reply))),
  );
}

export const outbox = createOutbox({
  send: (edit) => sendEdit(api, edit),
  onSettled(edit) {
    const { kind, projectId, state, cause, superseded } = edit;
    if (state === 'refused') reportUnsaved(edit, cause);
    else if (superseded) reportUnsaved(edit, i18n.t('sync.superseded'));
    const { part } = EDIT_KINDS[kind];
    clearTimeout(refetchTimers.get(projectId + part));
    const refetch = () => catchUp(projectId, part);
    refetchTimers.set(projectId + part, setTimeout(refetch, REFETCH_AFTER_MS));
  },
});

export const hasUnsentEdits = () => outbox.edits.get().some(({ state }) => state === 'pending');

// The queue is in memory, so a browser asks before it closes a page that still holds edits.
globalThis.document?.defaultView.addEventListener('beforeunload', (event) => {
  if (hasUnsentEdits()) event.preventDefault();
});

export function resourceQuery(resource, projectId, id = projectId) {
  const { part, path } = RESOURCES[resource];
  return {
    queryKey: projectKey(projectId, part, resource, id),
    queryFn: ({ signal }) => fetchJson(path(id), { signal }),
  };
}

/**
 * Checks an edit on the device, shows it at once and queues it. Resolves to its checked body,
 * which holds the id of what it creates; rejects with a Refusal. See EDIT_KINDS for the fields.
 */
export async function submitEdit(kind, { body = {}, ...fields }) {
  const { schema = nothing, creates, apply } = EDIT_KINDS[kind];
  const { id, name } = session.get().user;
  const edit = {
    targetId: fields.projectId,
    ...fields,
    key: newId(),
    kind,
    body: validate(schema, creates ? { id: newId(), ...body } : body, i18n.language),
    author: { id, name },
    editedAt: clock.now(),
  };

  const { projectId } = edit;
  for (const resource of Object.keys(apply)) {
    const reply = queryClient.getQueryData(resourceQuery(resource, projectId).queryKey);
    if (reply) apply[resource](withEdits(reply, outbox.edits.get(), { resource, projectId }), edit);
  }
  await outbox.add(edit);
  return edit.body;
}
