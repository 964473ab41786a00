// Where an estimate ends, and what it says that the work costs. Sums cannot tell a total's options
// from the next part of the estimate, so here the words decide.
import { addUp } from '../../import/lists.js';
import { headerPart } from '../columns/headerWords.js';
import {
  changeNamedBy,
  saysExtra,
  saysOptional,
  saysVariant,
  totalScope,
} from '../rows/rowWords.js';
import { isReadAs } from './cover.js';

const isLine = isReadAs('line');
const isHeading = ({ type }) => type === 'heading';
const isChoice = ({ label }) => saysOptional(label) || saysVariant(label);
const isCovered = ({ coveredBy, depth }) => coveredBy || depth > 0;

/** The totals that no other includes, in order. One with subtotals has more `levels`. */
function outermostTotals(entries) {
  const totals = [];
  for (const [index, entry] of entries.entries()) {
    if (!isReadAs('total')(entry)) continue;
    let levels = 1;
    while (totals.at(-1)?.index >= entry.reading.from) {
      levels = Math.max(levels, totals.pop().levels + 1);
    }
    totals.push({ entry, index, scope: totalScope(entry.label), levels });
  }
  return totals;
}

/** The first total whose lines below are options, if the estimate ends in a total. */
function closingTotal(entries, totals) {
  const lastMeasured = entries.findLastIndex(({ measured }) => measured);
  const lastOrdered = entries.findLastIndex(
    (entry, index) => index < totals.at(-1)?.index && isHeading(entry) && !isChoice(entry),
  );
  return totals.find(({ entry, index, scope, levels }, at) => {
    const next = totals[at + 1];
    const below = entries.slice(index + 1, next?.index);
    const firstLine = below.findIndex(isLine);
    if (firstLine < 0) return !next;
    const headings = below.slice(0, firstLine).filter(isHeading);
    const title = headings.map(({ label }) => label).join(' ');
    // An option among the sections does not make options of those below it.
    if (saysOptional(title)) return scope === 'grand' || !(lastOrdered > next?.index);
    if (headerPart(title) === 'material') return false;
    if (scope === 'grand') return next?.scope !== 'grand';
    if (next || below[firstLine].depth > 0 || (title && !saysExtra(title))) return false;
    if (!entry.reading.isWhole && levels === 1) return false;
    // Words that we do not know may name the whole, if the lines end there; «Итого по работам» do not.
    const linesEnd = lastMeasured >= 0 && (title || lastMeasured < index);
    return scope === 'bare' || (entry.says !== 'total' && linesEnd);
  });
}

/** Whether the last total is meant for everything, though its formula skips the first rows. */
function claimsWhole(totals, hasLooseLines) {
  const [before, last] = [totals.at(-2), totals.at(-1)];
  if (last?.scope === 'grand') return before?.scope !== 'grand';
  return last?.scope === 'bare' && (hasLooseLines || last.levels > (before?.levels ?? 0));
}

/** Parts that each have a total, and none in common, are added, unless some are options or variants. */
function tableTotal(entries, openEnded) {
  const outermost = outermostTotals(entries);
  const closing = openEnded ? undefined : closingTotal(entries, outermost);
  const end = closing?.index ?? entries.length - 1;
  const totals = outermost.filter(({ index }) => index <= end);
  const last = totals.at(-1)?.entry;

  const within = entries.slice(0, end + 1);
  const hasLooseLines = within.some((entry) => isLine(entry) && entry.amount && !isCovered(entry));
  const advances = within.filter(isReadAs('advance')).filter(isCovered);
  const paid = addUp(advances, ({ amount }) => Math.abs(amount));
  if ((closing || openEnded) && claimsWhole(totals, hasLooseLines)) {
    last.first = entries[0];
    return { end, stated: last.amount + paid };
  }
  const counted = within.findLast((entry) => entry === last || (entry.reading && isCovered(entry)));
  const offersChoice =
    totals.length > 1 && within.some((entry) => !isLine(entry) && isChoice(entry));
  if (counted && !hasLooseLines && !offersChoice) {
    return { end, stated: counted.reading.sum + paid };
  }
  return { end, stated: null };
}

/**
 * `end` is the index of the estimate's last entry, and `stated` its cost in kopecks before any
 * advance, or null. An `openEnded` file has no options.
 */
export function findTotal(entries, { openEnded }) {
  const { end, stated } = tableTotal(entries, openEnded);
  const isInTable = ({ amount }) =>
    entries.some(({ reading }) => Math.abs(reading?.sum - amount) < 100);
  // A total at the top has the last word if it asks for more than the table does, or names a change.
  const goesFurther = (total) =>
    ((total.says === 'total' && total.amount > stated) || changeNamedBy(total.label)) &&
    !isInTable(total);
  const announced = entries.flatMap((entry) => entry.announced ?? []);
  const last = announced.findLast((total) => stated === null || goesFurther(total));
  return { end, stated: last?.amount ?? stated };
}
