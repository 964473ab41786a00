// What a screen shows is the server's last reply with this device's edits applied on top. The
// reply itself is never changed, so a refetch cannot hide an edit and a refused edit just vanishes.
import { Refusal } from '@turnkey/domain/errors';
import { EDIT_KINDS } from './edits/index.js';

/** Whether a reply was read after the server had taken the edit. */
export const isCoveredBy = (edit, reply) =>
  edit.state === 'sent' && edit.revision <= reply.revision;

function applyIfStillValid(data, edit, resource) {
  try {
    return EDIT_KINDS[edit.kind].apply[resource](data, edit);
  } catch (error) {
    // Others have changed things since. The server has the last word, and will give its reason.
    if (error instanceof Refusal) return data;
    throw error;
  }
}

// A new edit is applied to the last result for that reply, not to the reply all over again.
const lastResults = new WeakMap();

export function withEdits(reply, allEdits, { resource, projectId }) {
  const edits = allEdits.filter(
    (edit) =>
      edit.projectId === projectId &&
      edit.state !== 'refused' &&
      !isCoveredBy(edit, reply) &&
      resource in EDIT_KINDS[edit.kind].apply,
  );
  const last = lastResults.get(reply);
  const start = last?.keys.every((key, index) => edits[index]?.key === key)
    ? last
    : { keys: [], data: reply };
  const data = edits
    .slice(start.keys.length)
    .reduce((current, edit) => applyIfStillValid(current, edit, resource), start.data);
  lastResults.set(reply, { keys: edits.map(({ key }) => key), data });
  return data;
}

/** The ids of the records that an edit makes or changes. */
export const idsTouchedBy = ({ targetId, body }) => [
  targetId,
  body.id,
  ...(body.stages ?? []).map(({ id }) => id),
];
