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
