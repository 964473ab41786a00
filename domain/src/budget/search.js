import { foldedOnce, hasWords, wordsOf } from '../search.js';
import { sumFigures, ZERO } from './figures.js';
import { itemsOf } from './lookup.js';

const foldedNameOf = foldedOnce(({ name }) => name);

/** Each filter keeps the lines that have some of this figure, and is summed up by it. */
export const FILTERS = { all: 'total', overspent: 'overrun', unpaid: 'leftToPay' };

/**
 * The sections to show, with only the lines that pass `filter` and have every word of `query` in
 * their own or their section's name, and the records of `keptIds` whatever they hold. A section
 * keeps the figures of all its lines.
 */
export function searchBudget({ sections }, { query = '', filter = 'all', keptIds = new Set() }) {
  const words = wordsOf(query);
  if (words.length === 0 && filter === 'all') return sections;
  const passes = (item) => filter === 'all' || item[FILTERS[filter]] !== ZERO;

  return sections.flatMap((section) => {
    const wanted = words.filter((word) => !foldedNameOf(section).includes(word));
    const items = section.items.filter(
      (item) => keptIds.has(item.id) || (passes(item) && hasWords(foldedNameOf(item), wanted)),
    );
    const isFound = keptIds.has(section.id) || (wanted.length === 0 && filter === 'all');
    if (items.length === 0 && !isFound) return [];
    return items.length === section.items.length ? section : { ...section, items };
  });
}

/** The figures of just the lines that `searchBudget` found. */
export const foundFigures = (sections) => sumFigures(itemsOf({ sections }));
