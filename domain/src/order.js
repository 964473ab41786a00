/**
 * `list` with `entry` placed after the entry whose id is `afterId`: first for `null`, and last
 * when no such entry is there. An entry with the same id is replaced.
 */
export function placeAfter(list, entry, afterId) {
  const others = list.filter(({ id }) => id !== entry.id);
  const index = afterId === null ? 0 : others.findIndex(({ id }) => id === afterId) + 1;
  others.splice(index === 0 && afterId !== null ? others.length : index, 0, entry);
  return others;
}
