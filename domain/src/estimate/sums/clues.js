// What a priced row's looks and neighbours say about it, whichever way the others are read.
import { toKopecks } from '../../import/kopecks.js';
import { addUp } from '../../import/lists.js';
import { headerPart } from '../columns/headerWords.js';
import { numberingOf, saysSection, totalScope } from '../rows/rowWords.js';

// Discounts and charges stand within this many rows of their total.
const NEARBY = 8;

const isPriced = (entry) => entry?.type === 'priced';

/** Its own quantity × price gives its sum, and no word says otherwise. */
const isPlainLine = ({ measured, hasPrice, says, amount, line, slack }) =>
  amount === 0 ||
  Boolean(
    measured && hasPrice && !says && line && Math.abs(toKopecks(line.total) - amount) <= slack,
  );

function isNumberedParent(entry, next) {
  const number = numberingOf(entry);
  return Boolean(number && next && numberingOf(next)?.startsWith(`${number}.`));
}

function cluesOf(entry, next, hasMeasures) {
  const { label, says, measured, literal } = entry;
  const isParent = !literal && isNumberedParent(entry, next);
  return {
    isPlain: literal || isPlainLine(entry),
    isLineLike: Boolean(measured || (!hasMeasures && label && !says)),
    isTotalLike: says === 'total' || (!label && !measured),
    isSectionLike: isParent || (next?.measured && !says && saysSection(label)),
    isParent,
    isBeforeLine: Boolean(next?.measured),
    claimsAll: says === 'cost' || (says === 'total' && totalScope(label) !== 'part'),
  };
}

/** A run is neighbouring priced rows that are no plain lines. */
function runsOf(steps) {
  const runs = [[]];
  for (const step of steps) {
    if (isPriced(step.entry) && !step.isPlain) runs.at(-1).push(step);
    else if (runs.at(-1).length) runs.push([]);
  }
  return runs;
}

/** `reaches(amount)` is the later step at which the rows from this one on come to an amount. */
function markRun(run, lastPriced) {
  const ends = new Map();
  let sum = 0;
  for (const [at, step] of run.entries()) {
    const before = sum;
    sum += step.entry.amount;
    // A discount and «К оплате» also come to the sum above them, and are no list of its parts.
    if (!step.claimsAll || headerPart(step.entry.label)) ends.set(sum, step);
    step.reaches = (amount) => ends.get(before + amount);
    step.mayAdjust = run
      .slice(at, at + 1 + NEARBY)
      .some((below) => below.entry.says === 'total' || below === lastPriced);
  }
}

/** A summary may repeat any of the sums of the sections above it. */
function markRestated(priced) {
  const stated = new Set();
  for (const step of priced) {
    step.restates = !step.isLineLike && stated.has(step.entry.amount);
    if (step.isTotalLike || step.isSectionLike) stated.add(step.entry.amount);
  }
}

/** A file may open with a list of its sections, which comes to what all the rest does. */
function markOpeningSummary(run, priced) {
  const rest = priced.slice(run.length);
  const isApart = run[0] === priced[0] && rest[0]?.index > run.at(-1)?.index + 1;
  const lines = rest.filter(({ isTotalLike }) => !isTotalLike);
  const hasDetail = lines.length > run.length || lines.some(({ entry }) => entry.measured);
  if (run.length < 2 || !isApart || !hasDetail) return;
  const sumOf = (steps) => addUp(steps, ({ entry }) => entry.amount);
  const totals = rest.filter(({ isLineLike }) => !isLineLike).map(({ entry }) => entry.amount);
  const wholes = [sumOf(lines), Math.max(...totals)];
  const own = [sumOf(run), run.at(-1).entry.amount];
  if (own.some((sum) => wholes.some((whole) => Math.abs(whole - sum) < 100))) {
    run[0].summarisesTo = run.at(-1).index;
  }
}

/** The entries that bear on the sums, each as a step `{index, entry}` with its clues. */
export function stepsOf(entries) {
  const hasMeasures = entries.some(({ measured }) => measured);
  const steps = entries
    .map((entry, index) => ({ entry, index }))
    .filter(({ entry }) => entry.type !== 'other' || entry.kind === 'header')
    .map((step, at, all) =>
      isPriced(step.entry)
        ? { ...step, ...cluesOf(step.entry, all[at + 1]?.entry, hasMeasures) }
        : step,
    );
  const priced = steps.filter(({ entry }) => isPriced(entry));
  const runs = runsOf(steps);
  for (const run of runs) markRun(run, priced.at(-1));
  markRestated(priced);
  markOpeningSummary(runs[0], priced);
  return steps;
}
