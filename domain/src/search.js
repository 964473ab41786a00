// How typed words are matched, on the board and in the budget.

/** A text as it is compared: case, ё/е, spacing and the sign in «60×120» make no difference. */
export const foldName = (name) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/(\d)[×х*]/g, '$1x')
    // A lone space is left alone: replacing each would be most of the work.
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

export const wordsOf = (query) => foldName(query).split(' ').filter(Boolean);

export const hasWords = (folded, words) => words.every((word) => folded.includes(word));

/** Records keep their identity between edits, so each is folded once and not on every keystroke. */
export function foldedOnce(textOf) {
  const folded = new WeakMap();
  return (record) => {
    let text = folded.get(record);
    if (text === undefined) folded.set(record, (text = foldName(textOf(record))));
    return text;
  };
}
