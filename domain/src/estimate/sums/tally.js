// The running account of one way to read a file, and what each kind of row does to it. Amounts are
// kopecks. Each row makes a new tally, so rival readings share their past; its lists are linked.
import { roundingOf } from '../rows/line.js';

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

/** The tally after a row that is read `as` something, for its maker to fill in. */
function read(tally, as, cost) {
  const { sum, slack, lines, marks, promises, hasKeptPromise, totals, hasOpenLines, needsTotal } =
    tally;
  const reading = { as, sum, depth: promises?.depth ?? 0, previous: tally.reading };
  // Spreading the tally here would take half of the reader's time.
  return {
    cost: tally.cost + cost,
    sum,
    slack,
    lines,
    marks,
    promises,
    hasKeptPromise,
    totals,
    hasOpenLines,
    needsTotal,
    reading,
  };
}

function add(tally, amount, slack) {
  tally.sum += amount;
  tally.slack += slack;
  tally.reading.sum = tally.sum;
  return tally;
}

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
  const before = isPlain ? open : keepPromises(open);
  const tally = read(before, 'line', cost + (before === open || entry.says ? 0 : 1.5));
  add(tally, entry.amount, entry.slack);
  tally.lines += 1;
  tally.hasOpenLines ||= isLineLike;

  const { mark, amount, previous } = tally.promises ?? {};
  if (mark && tally.sum - mark.sum > amount && !comesTo(tally, mark, amount)) {
    tally.cost += DISPROVED;
    tally.promises = previous;
  }
  if (isPlain && tally.needsTotal) {
    tally.cost += DISPROVED;
    tally.needsTotal = false;
  }
  return tally;
}

export function asDeduction(open, { entry }, cost) {
  const tally = read(keepPromises(open), 'discount', cost);
  return add(tally, -Math.abs(entry.amount), entry.slack);
}

export function asPassed(open, cost) {
  const tally = read(open, 'passed', cost);
  // If it is a subtotal that later totals ignore, it is compared with the lines right above.
  if (open.hasOpenLines) tally.reading.from = open.marks.index + 1;
  return tally;
}

/** This row and those up to the step `until` say again what is counted already. */
export function asRepeat(open, until, cost) {
  const tally = read(open, 'repeat', cost);
  tally.reading.until = until;
  return tally;
}

export function asHeading(open, { index }, cost) {
  const tally = read(keepPromises(open), 'heading', cost);
  tally.marks = withMark(tally.marks, index, tally);
  return tally;
}

/** A heading whose sum the lines below must reach. `costOf(lines)` is charged once they do. */
export function asPromise(open, step, costOf) {
  const deposit = 1;
  const tally = asHeading(open, step, deposit);
  tally.reading.adds = true;
  tally.promises = {
    mark: tally.marks,
    amount: step.entry.amount,
    depth: tally.reading.depth + 1,
    costOf: (lines) => costOf(lines) - deposit,
    previous: tally.promises,
  };
  return tally;
}

/**
 * The total of the rows since `mark`. Whether or not it `adds` up, the file goes on from the sum
 * that it states. A `gap` is a discount or a charge that has no row of its own.
 */
export function asTotal(open, { entry, index, scope }, mark, cost, { adds = true, gap } = {}) {
  const isExact = adds && !gap;
  const tally = read(
    keepPromises(open),
    'total',
    cost + (open.needsTotal && !isExact ? DISPROVED : 0),
  );
  const change = mark.sum + entry.amount - tally.sum;
  add(tally, change, isExact ? Math.abs(change) : 0);

  const { reading, totals: previous } = tally;
  Object.assign(reading, { from: mark.index + 1, isWhole: mark.lines === 0, adds, gap });
  const marks = withMark(mark, index, tally);
  const closes = reading.isWhole && adds && cost < 0 && scope !== 'part';
  const totals = { amount: entry.amount, start: mark, end: marks, closes, previous };
  return Object.assign(tally, { marks, totals, hasOpenLines: false, needsTotal: false });
}
