// An edit is held back until its files are on the server. Other edits go past it, but a thread of
// messages or comments keeps its order, and a card goes to the client only with its files.
import { EDIT_KINDS } from '@turnkey/domain/edits/index';

export const isUnsentFile = ({ uri }) => Boolean(uri);

export const isHeld = ({ state, files }) =>
  state === 'pending' && Boolean(files?.some(isUnsentFile));

/** `{ edit, file }` for each file that has yet to be uploaded, in order. */
export const uploadsOf = (edits) =>
  edits
    .filter(isHeld)
    .flatMap((edit) => edit.files.filter(isUnsentFile).map((file) => ({ edit, file })));

export const failedUploads = (edits) => uploadsOf(edits).filter(({ file }) => file.problem);

const isInThread = ({ body }) => 'text' in body;

// A file that was refused or lost waits for its sender, and the thread does not wait with it.
const keepsItsPlace = (edit) =>
  isHeld(edit) && edit.files.every(({ problem }) => !problem || problem.isPassing);

/** `other` is an earlier edit that waits. */
function waitsFor(edit, other) {
  if (edit.targetId !== other.targetId) return edit.targetId === other.body.id;
  if (isInThread(other)) return edit.kind === other.kind && keepsItsPlace(other);
  // What is done to a card after it was sent to the client must reach the server after that too.
  return isHeld(other) ? edit.awaitsFiles : Boolean(EDIT_KINDS[edit.kind].find);
}

/** Of the pending edits, in order, those that can be sent now. */
export function sendable(pending) {
  const waiting = [];
  return pending.filter((edit) => {
    const waits = isHeld(edit) || waiting.some((other) => waitsFor(edit, other));
    if (waits) waiting.push(edit);
    return !waits;
  });
}
