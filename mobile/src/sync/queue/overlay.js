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

const editsOver = (reply, allEdits, { resource, projectId }) =>
  allEdits.filter(
    (edit) =>
      edit.projectId === projectId &&
      edit.state !== 'refused' &&
      !isCoveredBy(edit, reply) &&
      resource in EDIT_KINDS[edit.kind].apply,
  );

export function withEdits(reply, allEdits, { resource, projectId }) {
  const edits = editsOver(reply, allEdits, { resource, projectId });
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

/**
 * The revision up to which the screen shows what others did to the record `id`. An edit on top hides
 * what they have set since it was made, though the reply holds that.
 */
export function revisionSeen(reply, allEdits, { resource, projectId, id }) {
  const limits = editsOver(reply, allEdits, { resource, projectId }).map((edit) => {
    const { kind, targetId, seenRevision = Infinity } = edit;
    const { find, showsOldCopy } = EDIT_KINDS[kind];
    if (showsOldCopy?.(edit, id)) return 0;
    // An edit that sets values in the project as a whole, as a plan does, overlaps any other.
    const overlaps = targetId === id || (find && [targetId, id].includes(projectId));
    // Once sent, an edit shows only what it won. A plan's reply does not say which that is.
    const mayHide = edit.state !== 'sent' || targetId === projectId;
    return overlaps && mayHide ? seenRevision : Infinity;
  });
  return Math.min(reply.revision, ...limits);
}

/** The ids of the records that an edit makes or changes. */
export const idsTouchedBy = ({ targetId, body }) => [
  targetId,
  body.id,
  ...[body.stages, body.changed, body.moved].flatMap((list = []) => list.map(({ id }) => id)),
];
