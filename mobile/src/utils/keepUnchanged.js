const isObject = (value) => typeof value === 'object' && value !== null;

function keepInList(before, after) {
  let byId;
  const counterpartOf = (entry, index) => {
    if (entry?.id === before[index]?.id) return before[index];
    byId ??= new Map(before.map((each) => [each?.id, each]));
    return byId.get(entry?.id);
  };
  const list = after.map((entry, index) => keepUnchanged(counterpartOf(entry, index), entry));
  const isSame =
    list.length === before.length && list.every((entry, index) => entry === before[index]);
  return isSame ? before : list;
}

function keepInRecord(before, after) {
  const record = {};
  let isSame = Object.keys(before).length === Object.keys(after).length;
  for (const key of Object.keys(after)) {
    record[key] = keepUnchanged(before[key], after[key]);
    isSame &&= record[key] === before[key] && key in before;
  }
  return isSame ? before : record;
}

/**
 * The JSON value `after`, built from the objects of `before` wherever they are equal, so that only
 * what changed is drawn again. React Query's own version pairs a list's entries by index, which
 * makes new objects of all the cards that follow a moved one; this pairs them by id.
 */
export function keepUnchanged(before, after) {
  if (before === after || !isObject(before) || !isObject(after)) return after;
  if (Array.isArray(before) && Array.isArray(after)) return keepInList(before, after);
  const arePlain = before.constructor === Object && after.constructor === Object;
  return arePlain ? keepInRecord(before, after) : after;
}
