// The running account of one way to read a file, and what each kind of row does to it. Amounts are
// kopecks. Each row makes a new tally that links to the `previous`, so rival readings share their past.
import { roundingOf } from '../rows/line.js';

// More sections than a budget holds, so that a look back is bounded.
const MAX_MARKS = 256;

/** A mark is a place where the rows of a total may start: the top, a heading, or the total before. */
export const TOP = { index: -1, sum: 0, slack: 0, lines: 0 };

export const EMPTY = { doubt: 0, sum: 0, slack: 0, lines: 0, mark: TOP };

/** The tally after one more row. `followsTotal` lasts until something looks like a line again. */
function after(previous, reading, doubt) {
  const { sum, slack, lines, mark, lastTotal, followsTotal } = previous;
  // Spreading the tally here would take half of the reader's time.
  const tally = { sum, slack, lines, mark, lastTotal, followsTotal, reading, previous, doubt };
  tally.doubt += previous.doubt;
  return tally;
}

/** The mark at a row, on top of the `outer` ones that are still open. */
function markAt(index, { sum, slack, lines }, outer) {
  return outer.sum === sum && outer.lines === lines ? outer : { index, sum, slack, lines, outer };
}

export const sumSince = (tally, mark) => tally.sum - mark.sum;

/** The mark since which the rows come to `amount`, within their rounding, if there is one. */
export function startOf(tally, amount) {
  const fits = (mark) =>
    mark.lines < tally.lines &&
    Math.abs(sumSince(tally, mark) - amount) <= tally.slack - mark.slack + roundingOf(amount);
  for (let { mark } = tally, seen = 0; mark && seen < MAX_MARKS; mark = mark.outer, seen += 1) {
    if (fits(mark)) return mark;
    if (sumSince(tally, mark) > amount) break;
  }
  return fits(TOP) ? TOP : undefined;
}

export function asLine(before, { entry, isLineLike }, doubt) {
  const tally = after(before, { as: 'line' }, doubt);
  tally.sum += entry.amount;
  tally.slack += entry.slack;
  tally.lines += 1;
  tally.followsTotal &&= !isLineLike;
  return tally;
}

export function asDeduction(before, { entry }, doubt) {
  const tally = after(before, { as: 'deduction' }, doubt);
  tally.sum -= Math.abs(entry.amount);
  tally.slack += entry.slack;
  return tally;
}

/** A row that no total counts. If it is a subtotal, it is compared with the lines right above. */
export function asPassed(before, _step, doubt) {
  const from = before.followsTotal ? undefined : before.mark.index + 1;
  return after(before, { as: 'passed', from }, doubt);
}

/** This row and those up to the entry `to` say again what is counted already. */
export const asRepeat = (before, to, doubt) => after(before, { as: 'repeat', to }, doubt);

/** A heading whose sum the rows below come to covers them `to` an entry. */
export function asHeading(before, { index, heads }, doubt) {
  const tally = after(before, { as: 'heading', to: heads?.to, adds: Boolean(heads) }, doubt);
  tally.mark = markAt(index, tally, tally.mark);
  return tally;
}

/**
 * The total of the rows since `start`. Whether or not it `adds` up, the file goes on from the sum
 * that it states. A `gap` is a discount or a charge that has no row of its own.
 */
export function asTotal(before, { entry, index }, doubt, { start, adds = true, gap }) {
  const reading = { as: 'total', from: start.index + 1, isWhole: start.lines === 0, adds, gap };
  const tally = after(before, reading, doubt);
  tally.sum = start.sum + entry.amount;
  if (adds && !gap) tally.slack += Math.abs(tally.sum - before.sum);
  tally.mark = markAt(index, tally, start);
  tally.lastTotal = { says: entry.says, adds, start, end: tally.mark };
  tally.followsTotal = true;
  return tally;
}
