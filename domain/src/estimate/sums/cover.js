// Which of the file's sums vouch for each entry.
import { mentionsPayment } from '../rows/rowWords.js';

export const isReadAs = (as) => (entry) => entry.reading?.as === as;

function markDepths(entries) {
  const ends = [];
  for (const [index, entry] of entries.entries()) {
    while (ends.at(-1) < index) ends.pop();
    entry.depth = ends.length;
    if (isReadAs('heading')(entry) && entry.reading.adds) ends.push(entry.reading.to);
  }
}

/** Sums cannot tell an advance from a discount. Its words can, or those of the total that it lowers. */
function isAdvance({ says, label, measured, coveredBy }) {
  if (says === 'payment' || says === 'discount') return says === 'payment';
  return !measured && (mentionsPayment(label) || mentionsPayment(coveredBy?.label));
}

/**
 * Gives each entry the nearest total that it is `coveredBy`, its `depth` under headings whose sums
 * add up, and whether it is `proven` by either. A total gets its `first` entry, and a deduction
 * that is money paid is read as an 'advance'.
 */
export function markCover(entries) {
  markDepths(entries);
  const open = [];
  for (const [index, entry] of [...entries.entries()].reverse()) {
    while (open.at(-1)?.reading.from > index) open.pop();
    entry.coveredBy = open.at(-1);
    entry.proven = entry.coveredBy?.reading.adds ?? entry.depth > 0;
    entry.first = entries[entry.reading?.from];
    if (isReadAs('total')(entry)) open.push(entry);
    if (isReadAs('deduction')(entry) && isAdvance(entry)) entry.reading.as = 'advance';
  }
}
