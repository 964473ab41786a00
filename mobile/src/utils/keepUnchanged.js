const isData = (value) => Array.isArray(value) || value?.constructor === Object;

function keepInList(before, after) {
  let byId;
  const counterpartOf = (entry, index) => {
    if (entry?.id === before[index]?.id) return before[index];
    byId ??= new Map(before.map((each) => [each?.id, each]));
    return byId.get(entry?.id);
  };
  return after.map((entry, index) => keepUnchanged(counterpartOf(entry, index), entry));
}

// Nearly every record of a refetch is unchanged, and comparing costs less than building a copy.
function isEqual(before, after) {
  if (before === after) return true;
  if (!isData(before) || before.constructor !== after?.constructor) return false;
  let count = 0;
  for (const key in after) {
    if (before[key] !== after[key] && !isEqual(before[key], after[key])) return false;
    count += 1;
  }
  return count === Object.keys(before).length;
}

const keepInRecord = (before, after) =>
  Object.fromEntries(
    Object.keys(after).map((key) => [key, keepUnchanged(before[key], after[key])]),
  );

/**
 * The JSON value `after`, built from the objects of `before` wherever they are equal, so that only
 * what changed is drawn again. React Query's own version pairs a list's entries by index, which
 * makes new objects of all the cards that follow a moved one; this pairs them by id.
 */
export function keepUnchanged(before, after) {
  if (isEqual(before, after)) return before;
  if (!isData(before) || before.constructor !== after?.constructor) return after;
  return Array.isArray(after) ? keepInList(before, after) : keepInRecord(before, after);
}
