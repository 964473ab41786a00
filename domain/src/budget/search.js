import { sumFigures, ZERO } from './figures.js';

/** A name as it is compared: case, ё/е, spacing and the sign in «60×120» make no difference. */
export const foldName = (name) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/(\d)[×х*]/g, '$1x')
    .replace(/\s+/g, ' ')
    .trim();

// Lines keep their identity between edits, so each name is folded once and not on every keystroke.
const foldedNames = new WeakMap();

function foldedNameOf(record) {
  if (!foldedNames.has(record)) foldedNames.set(record, foldName(record.name));
  return foldedNames.get(record);
}

export const FILTERS = {
  all: () => true,
  overspent: ({ overrun }) => overrun !== ZERO,
  unpaid: ({ leftToPay }) => leftToPay !== ZERO,
};

/**
 * The sections to show, with only the lines that pass `filter` and have every word of `query` in
 * their own or their section's name. A section keeps the figures of all its lines.
 */
export function searchBudget({ sections }, { query = '', filter = 'all' }) {
  const words = foldName(query).split(' ').filter(Boolean);
  if (words.length === 0 && filter === 'all') return sections;

  return sections.flatMap((section) => {
    const wanted = words.filter((word) => !foldedNameOf(section).includes(word));
    const items = section.items.filter(
      (item) => FILTERS[filter](item) && wanted.every((word) => foldedNameOf(item).includes(word)),
    );
    if (items.length === 0 && (wanted.length > 0 || filter !== 'all')) return [];
    return items.length === section.items.length ? section : { ...section, items };
  });
}

/** The figures of just the lines that `searchBudget` found. */
export const foundFigures = (sections) => sumFigures(sections.flatMap(({ items }) => items));
