// An edit is held back until its files are on the server. Other edits go past it, but a thread of
// messages or comments keeps its order.

export const isUnsentFile = ({ uri }) => Boolean(uri);

export const isHeld = ({ state, files }) =>
  state === 'pending' && Boolean(files?.some(isUnsentFile));

/** `{ edit, file }` for each file that has yet to be uploaded, in order. */
export const uploadsOf = (edits) =>
  edits
    .filter(isHeld)
    .flatMap((edit) => edit.files.filter(isUnsentFile).map((file) => ({ edit, file })));

export const failedUploads = (edits) => uploadsOf(edits).filter(({ file }) => file.problem);

// A file that was refused or lost waits for its sender, and the thread does not wait with it.
const keepsItsPlace = ({ body, files }) =>
  'text' in body && files.every(({ problem }) => !problem || problem.isPassing);

/** Of the pending edits, in order, those that can be sent now. */
export function sendable(pending) {
  const waiting = [];
  const waitsFor = (edit, other) =>
    edit.targetId === other.body.id ||
    (edit.kind === other.kind &&
      edit.targetId === other.targetId &&
      isHeld(other) &&
      keepsItsPlace(other));
  return pending.filter((edit) => {
    const waits = isHeld(edit) || waiting.some((other) => waitsFor(edit, other));
    if (waits) waiting.push(edit);
    return !waits;
  });
}
