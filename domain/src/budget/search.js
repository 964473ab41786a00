import { foldedOnce, hasWords, wordsOf } from '../search.js';
import { sumFigures, ZERO } from './figures.js';

const foldedNameOf = foldedOnce(({ name }) => name);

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
  const words = wordsOf(query);
  if (words.length === 0 && filter === 'all') return sections;

  return sections.flatMap((section) => {
    const wanted = words.filter((word) => !foldedNameOf(section).includes(word));
    const items = section.items.filter(
      (item) => FILTERS[filter](item) && hasWords(foldedNameOf(item), wanted),
    );
    if (items.length === 0 && (wanted.length > 0 || filter !== 'all')) return [];
    return items.length === section.items.length ? section : { ...section, items };
  });
}

/** The figures of just the lines that `searchBudget` found. */
export const foundFigures = (sections) => sumFigures(sections.flatMap(({ items }) => items));
