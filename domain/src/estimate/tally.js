// The running account of one way to read a file, and what each kind of row does to it. Amounts are
// kopecks. A tally is never changed, so rival readings share their past; its lists are linked.
import { roundingOf } from './line.js';

/** The cost of a guess that the rows below it disproved. */
export const DISPROVED = 50;
// More sections than a budget holds, so that a look back is bounded.
const MAX_MARKS = 256;

/** A mark is a place where a total may start: the top, a heading, or the total before. */
export const TOP = { index: -1, sum: 0, slack: 0, lines: 0 };

export const EMPTY = {
  cost: 0,
  sum: 0,
  slack: 0,
  lines: 0,
  marks: TOP,
  // Headings whose sums the lines below have yet to reach, and whether any has been reached.
  promises: undefined,
  hasKeptPromise: false,
  totals: undefined,
  // Whether anything that looks like a line has come since the last total.
  hasOpenLines: false,
  // Whether a row was subtracted or passed over with no word for it, so a total must follow.
  needsTotal: false,
  // What the latest row was read as, linked to the readings before it.
  reading: undefined,
};

export const read = (tally, reading, cost, changes) => ({
  ...tally,
  ...changes,
  cost: tally.cost + cost,
  reading: {
    ...reading,
    sum: changes?.sum ?? tally.sum,
    depth: tally.promises?.depth ?? 0,
    previous: tally.reading,
  },
});

function withMark(marks, index, { sum, slack, lines }) {
  return marks.sum === sum && marks.lines === lines
    ? marks
    : { index, sum, slack, lines, previous: marks };
}

/** Whether the rows since a mark come to `amount`, within their rounding. */
export const comesTo = (tally, mark, amount) =>
  Math.abs(tally.sum - mark.sum - amount) <= tally.slack - mark.slack + roundingOf(amount);

/** The mark since which the rows come to `amount`, if there is one. */
export function startOf(tally, amount) {
  let mark = tally.marks;
  for (let seen = 0; mark && seen < MAX_MARKS; seen += 1, mark = mark.previous) {
    if (mark.lines < tally.lines && comesTo(tally, mark, amount)) return mark;
    if (tally.sum - mark.sum > amount) break;
  }
  return tally.lines > 0 && comesTo(tally, TOP, amount) ? TOP : undefined;
}

/** At the end of a section, settles the headings whose sums have been reached. */
export function keepPromises(tally) {
  const { promises: promise } = tally;
  if (!promise || !comesTo(tally, promise.mark, promise.amount)) return tally;
  const cost = tally.cost + promise.costOf(tally.lines - promise.mark.lines);
  return keepPromises({ ...tally, cost, promises: promise.previous, hasKeptPromise: true });
}

export function asLine(open, { entry, isPlain, isLineLike }, cost) {
  // Delivery or VAT may follow the last section. A plain line would belong to it.
  const tally = isPlain ? open : keepPromises(open);
  const next = read(tally, { as: 'line' }, cost + (tally === open || entry.says ? 0 : 1.5), {
    sum: tally.sum + entry.amount,
    slack: tally.slack + entry.slack,
    lines: tally.lines + 1,
    hasOpenLines: tally.hasOpenLines || isLineLike,
  });
  const { promises: promise } = next;
  if (
    promise &&
    next.sum - promise.mark.sum > promise.amount &&
    !comesTo(next, promise.mark, promise.amount)
  ) {
    return { ...next, cost: next.cost + DISPROVED, promises: promise.previous };
  }
  return isPlain && next.needsTotal
    ? { ...next, cost: next.cost + DISPROVED, needsTotal: false }
    : next;
}

export function asDeduction(open, { entry }, cost) {
  const tally = keepPromises(open);
  return read(tally, { as: entry.says === 'payment' ? 'advance' : 'discount' }, cost, {
    sum: tally.sum - Math.abs(entry.amount),
    slack: tally.slack + entry.slack,
  });
}

export function asHeading(open, { index }, cost) {
  const tally = keepPromises(open);
  return read(tally, { as: 'heading' }, cost, { marks: withMark(tally.marks, index, tally) });
}

/** A heading whose sum the lines below must reach. `costOf(lines)` is charged once they do. */
export function asPromise(open, step, costOf) {
  const tally = asHeading(open, step, 1);
  const { marks: mark, promises: previous, reading } = tally;
  const promises = {
    mark,
    previous,
    amount: step.entry.amount,
    depth: reading.depth + 1,
    costOf: (lines) => costOf(lines) - 1,
  };
  return { ...tally, promises, reading: { ...reading, adds: true } };
}

/**
 * The total of the rows since `mark`. Whether or not it `adds` up, the file goes on from the sum
 * that it states. A `gap` is a discount or a charge that has no row of its own.
 */
export function asTotal(open, { entry, index }, mark, cost, { adds = true, gap } = {}) {
  const tally = keepPromises(open);
  const sum = mark.sum + entry.amount;
  const slack = tally.slack + (adds && !gap ? Math.abs(sum - tally.sum) : 0);
  const marks = withMark(mark, index, { sum, slack, lines: tally.lines });
  const reading = { as: 'total', from: mark.index + 1, isWhole: mark.lines === 0, adds, gap, cost };
  return read(tally, reading, cost + (tally.needsTotal && (!adds || gap) ? DISPROVED : 0), {
    sum,
    slack,
    marks,
    totals: { amount: entry.amount, start: mark, end: marks, reading, previous: tally.totals },
    hasOpenLines: false,
    needsTotal: false,
  });
}
