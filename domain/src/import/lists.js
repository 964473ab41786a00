export const count = (items, test) => items.filter(test).length;
export const addUp = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

/** The items that pass a test, or all of them if none does. */
export const preferring = (items, test) => (items.some(test) ? items.filter(test) : items);

/** The first of the items that score highest. */
export function bestOf(items, score) {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
