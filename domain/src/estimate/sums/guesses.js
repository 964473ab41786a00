// The ways to read a priced row, each with a cost. A plain line costs nothing, a sum that adds up
// pays back, and a reading that goes against the row's words or looks has to be earned.
import { bestOf } from '../../import/lists.js';
import { headerPart } from '../columns/headerWords.js';
import { changeNamedBy } from '../rows/rowWords.js';
import {
  asDeduction,
  asHeading,
  asLine,
  asPassed,
  asPromise,
  asRepeat,
  asTotal,
  startOf,
  TOP,
} from './tally.js';

// By what a row's words say: the cost of adding it, subtracting it, and passing over it.
const COSTS = {
  nothing: { add: 0, subtract: 5, pass: 6 },
  cost: { add: 0 },
  total: { add: 6, pass: 5.5 },
  // «Итого материалы» right after another total: there may be no lines for it to be the total of.
  part: { add: 6, pass: 1 },
  materials: { add: 0.5, pass: 1 },
  unlabelled: { add: 3.2, subtract: 5, pass: 3.1 },
  discount: { add: 3, subtract: 0, pass: 0.5 },
  negative: { subtract: 0, pass: 1 },
  payment: { add: 3, subtract: 0.5, pass: 0 },
  included: { add: 3, pass: 0 },
  tax: { add: 0.5, pass: 0 },
  reserve: { add: 0, pass: 1 },
  overhead: { add: 0, pass: 1 },
};
const NAMED_TOTAL = -14;
const WRONG_TOTAL = 3;
// Unnamed adjustments stand right above their total, and a repeat is of a recent total.
const NEARBY = 8;

function wordsOf({ amount, says, label, measured }) {
  if (amount < 0) return 'negative';
  return says ?? (label || measured ? 'nothing' : 'unlabelled');
}

/** The cost of taking a row for the sum of others: the less chance explains it, the lower. */
function matchCost({ entry, isLineLike }, lines, { isHabit, oddness = 0 }) {
  const hasManyDigits = String(entry.amount).replace(/0+$/, '').length >= 4;
  const evidence =
    (lines > 1 ? Math.min(lines, 3) + (hasManyDigits ? 2 : 0) : 0) +
    (isLineLike ? -1 : 2) +
    (isHabit ? 1 : 0) +
    (entry.says === 'cost' ? 3 : 0);
  return 2.5 + oddness - evidence;
}

function plainGuesses(tally, step) {
  const followsTotal = tally.totals && !tally.hasOpenLines;
  const part = headerPart(step.entry.label) === 'material' ? 'materials' : 'part';
  const words =
    step.scope === 'part' && followsTotal && step.entry.amount > 0 ? part : wordsOf(step.entry);
  const { add, subtract, pass } = COSTS[words];
  const guesses = [
    subtract !== undefined && asDeduction(tally, step, subtract),
    // With no word for it, only a row that follows a total can be outside the next one.
    pass !== undefined && (words !== 'nothing' || followsTotal) && asPassed(tally, pass),
  ].filter(Boolean);
  const line = add !== undefined && asLine(tally, step, add);
  if (words !== 'nothing') return [line, ...guesses];
  const mayAdjust = step.run.last - step.at <= NEARBY && step.entry.amount < tally.sum;
  return [
    line,
    ...(mayAdjust ? guesses.map((guess) => Object.assign(guess, { needsTotal: true })) : []),
  ];
}

function rightTotal(tally, step) {
  const { entry, isBeforeLine } = step;
  const mark = startOf(tally, entry.amount);
  // «Остаток» is the total only of what was just taken off, and bears that out.
  if (!mark || (entry.says === 'payment' && tally.reading.as !== 'discount')) return undefined;
  if (entry.says === 'total') return asTotal(tally, step, mark, NAMED_TOTAL);
  const oddness = (isBeforeLine ? 1 : 0) + (tally.reading.as === 'heading' ? 2 : 0);
  const cost = matchCost(step, tally.lines - mark.lines, { isHabit: tally.totals, oddness });
  return asTotal(tally, step, mark, cost);
}

/** «Итого со скидкой»: the difference from the sum so far is the discount. */
function totalWithChange(tally, step) {
  const { amount, label, rate, says } = step.entry;
  const named = changeNamedBy(label);
  if ((!named && !rate) || step.entry.measured) return undefined;
  const followsTotal = tally.reading?.as === 'total';
  for (const mark of [followsTotal ? tally.totals.start : tally.marks, TOP]) {
    const before = tally.sum - mark.sum;
    const gap = amount - before;
    const isShare = (share) => share > 0 && Math.abs(Math.abs(gap) - before * share) <= 100;
    const isNamed =
      (says === 'total' || says === 'cost' || followsTotal) &&
      { discount: gap < 0, tax: gap > 0, other: true }[named] &&
      Math.abs(gap) < before / 2 &&
      (followsTotal || isShare(Math.round((Math.abs(gap) / before) * 100) / 100));
    const isRated = says !== 'payment' && rate < 0.5 && isShare(rate);
    if (isNamed || isRated) return asTotal(tally, step, mark, -2, { gap });
  }
  return undefined;
}

/** A total that does not add up is still a total: nothing is bent to fit it. */
function wrongTotal(tally, step) {
  const { amount } = step.entry;
  const words = wordsOf(step.entry);
  if (!tally.lines || !['total', 'cost', 'unlabelled'].includes(words)) return undefined;
  const { scope } = step;
  const isFirst = tally.hasOpenLines || !tally.totals;
  const starts = scope === 'grand' || !isFirst ? [TOP] : [TOP, tally.marks, tally.totals?.end];
  const mark = bestOf(
    starts.filter((start) => start?.lines < tally.lines),
    (start) => -Math.abs(tally.sum - start.sum - amount),
  );
  const gap = amount - (tally.sum - mark.sum);
  const isClose = Math.abs(gap) < amount / 3;
  const isLikely = {
    total: isFirst || scope !== 'part' || gap > 0,
    cost: isClose,
    unlabelled: isFirst,
  }[words];
  const cost = words === 'cost' ? -0.5 : WRONG_TOTAL;
  return isLikely && asTotal(tally, step, mark, cost, { adds: false });
}

/** Rows that say again what is counted already: a list of sections, or works and materials apart. */
function repeats(tally, step) {
  const { entry, at, run, runBefore } = step;
  const repeat = (until, cost) => asRepeat(tally, until, cost);
  // A summary's own total adds up whether or not its rows are lines, so it favours neither.
  const guesses = [step.opensSummary && repeat(run.last, run.namedTotals * NAMED_TOTAL - 8)];
  for (const mark of new Set([tally.marks, tally.totals?.start ?? TOP, TOP])) {
    const until = run.ends.get(runBefore + tally.sum - mark.sum);
    if (!(until > at) || entry.says === 'discount') continue;
    if (tally.lines - mark.lines < 2 && !entry.says) continue;
    // In a long list of sums, some stretch comes to any figure, so only a total can decide for it.
    guesses.push(repeat(until, step.isLineLike ? 1.5 : matchCost(step, until - at + 1, {})));
  }
  let total = step.mayBePart ? tally.totals : undefined;
  for (let seen = 0; total && seen < NEARBY; seen += 1, total = total.previous) {
    if (total.amount === entry.amount)
      return [...guesses, repeat(at, matchCost(step, 2, { oddness: 2.5 }))];
  }
  return guesses;
}

function headings(tally, step) {
  const { entry, isLineLike, isBeforeLine, saysSection } = step;
  const isHabit = tally.hasKeptPromise;
  // In a file whose headings carry no sums, this would be the only one that does.
  const isOdd = !isHabit && !tally.promises && step.at > 1 && !saysSection;
  const costOf = (lines) =>
    entry.says === 'total'
      ? -1
      : matchCost(step, lines, { isHabit, oddness: isOdd ? 2 : 0 }) - (saysSection ? 1 : 0);
  const looksLikeOne =
    !entry.measured && !entry.says && (saysSection || (isHabit && isBeforeLine && !isLineLike));
  return [
    step.mayHead && asPromise(tally, step, costOf),
    looksLikeOne && asHeading(tally, step, -0.25),
  ];
}

/** Each tally that reading one more row may lead to. */
export function guessesFor(tally, step) {
  const { entry, at } = step;
  if (entry.type !== 'priced') return [asHeading(tally, step, 0)];
  const until = tally.reading?.until;
  if (until >= at) return [asRepeat(tally, until, 0)];
  if (step.isPlain) {
    return [asLine(tally, step, 0), ...headings(tally, step)].filter(Boolean);
  }
  if (entry.amount < 0) return plainGuesses(tally, step).filter(Boolean);
  const total = rightTotal(tally, step);
  return [
    ...plainGuesses(tally, step),
    ...(total ? [total] : [totalWithChange(tally, step), wrongTotal(tally, step)]),
    ...repeats(tally, step),
    ...(entry.label ? headings(tally, step) : []),
  ].filter(Boolean);
}
