/**
 * Splits `changes`, made at the instant `editedAt`, by whether `record` has had a later edit of the
 * same field. Returns the fields to store (with the new `editedAt` map) and the names that lost.
 */
export function lastWriteWins(record, changes, editedAt) {
  const times = { ...record.editedAt };
  const accepted = {};
  const superseded = [];
  for (const [field, value] of Object.entries(changes)) {
    if (times[field] > editedAt) {
      if (record[field] !== value) superseded.push(field);
    } else {
      accepted[field] = value;
      times[field] = editedAt;
    }
  }
  return { accepted: { ...accepted, editedAt: times }, superseded };
}

/** A reply that tells the author which of their fields lost, if any did. */
export const withSuperseded = (json, superseded) =>
  superseded.length > 0 ? { ...json, superseded } : json;

/** Judges a change of place within a list. It competes only with other such changes. */
export function judgeReorder(record, editedAt) {
  const times = { ...record.editedAt };
  const takesPlace = !(times.position > editedAt);
  if (takesPlace) times.position = editedAt;
  return { takesPlace, accepted: { editedAt: times }, superseded: takesPlace ? [] : ['position'] };
}

/**
 * Judges a move between the lists that `field` names; `from` is where its author saw the record.
 * A reorder makes no claim on `field`, so it never undoes a move, whichever was made or came first.
 */
export function judgeMove(record, editedAt, { field, from = record[field], to }) {
  const isElsewhere = record[field] !== to;
  const lost = { takesPlace: false, accepted: {}, superseded: isElsewhere ? [field] : [] };
  if (from === to) return isElsewhere ? lost : judgeReorder(record, editedAt);

  const { accepted } = lastWriteWins(record, { [field]: to }, editedAt);
  if (!(field in accepted)) return lost;
  if (!isElsewhere) return judgeReorder(accepted, editedAt);
  // Reorders in the list that it leaves have no say in the new one.
  accepted.editedAt.position = editedAt;
  return { takesPlace: true, accepted, superseded: [] };
}
