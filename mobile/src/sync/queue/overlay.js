// What a screen shows is the server's last reply with this device's edits applied on top. The
// reply itself is never changed, so a refetch cannot hide an edit and a refused edit just vanishes.
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { Refusal } from '@turnkey/domain/errors';

/** Whether a reply was read after the server had taken the edit. */
export const isCoveredBy = (edit, reply) =>
  edit.state === 'sent' && edit.revision <= reply.revision;

/** The fields of an edit that lost to a later one (`lost`), or that did not. A move is all one. */
export function splitSuperseded({ kind, body, superseded }) {
  if (!EDIT_KINDS[kind].request.startsWith('PATCH')) return { lost: body };
  const pick = (isLost) =>
    Object.fromEntries(
      Object.entries(body).filter(([name]) => superseded.includes(name) === isLost),
    );
  // A stage's new duration needs its reason, if it is to be sent again.
  const reason = body.reason ? { reason: body.reason } : {};
  return { lost: { ...pick(true), ...reason }, kept: pick(false) };
}

function applyIfStillValid(data, edit, resource) {
  const body = edit.superseded ? splitSuperseded(edit).kept : edit.body;
  if (!body) return data;
  try {
    return EDIT_KINDS[edit.kind].apply[resource](data, { ...edit, body });
  } catch (error) {
    // Others have changed things since. The server has the last word, and will give its reason.
    if (error instanceof Refusal) return data;
    throw error;
  }
}

// A new edit is applied to the last result for that reply, not to the reply all over again.
const lastResults = new WeakMap();
const effectOf = ({ key, superseded, amendments }) => `${key} ${superseded} ${amendments}`;

export function withEdits(reply, allEdits, { resource, projectId }) {
  const edits = allEdits.filter(
    (edit) =>
      edit.projectId === projectId &&
      edit.state !== 'refused' &&
      !isCoveredBy(edit, reply) &&
      resource in EDIT_KINDS[edit.kind].apply,
  );
  const effects = edits.map(effectOf);
  const last = lastResults.get(reply);
  const start = last?.effects.every((effect, index) => effects[index] === effect)
    ? last
    : { effects: [], data: reply };
  const data = edits
    .slice(start.effects.length)
    .reduce((current, edit) => applyIfStillValid(current, edit, resource), start.data);
  lastResults.set(reply, { effects, data });
  return data;
}

/** The ids of the records that an edit makes or changes. */
export const idsTouchedBy = ({ targetId, body }) => [
  targetId,
  body.id,
  ...[body.stages, body.changed, body.moved].flatMap((list = []) => list.map(({ id }) => id)),
];
