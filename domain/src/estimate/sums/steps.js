// The entries that bear on the sums, each as a step with the clues that hold under any reading.
import { toKopecks } from '../../import/kopecks.js';
import { headerPart } from '../columns/headerWords.js';
import { isNumberedUnder, saysSection, totalScope } from '../rows/rowWords.js';
import { markHeadings } from './headings.js';
import { markSummaries } from './summaries.js';

// Discounts and charges stand within this many rows of their total.
const NEARBY = 8;

const isPriced = (entry) => entry?.type === 'priced';

/** Its own quantity × price gives its sum, and no word says otherwise. */
const isPlainLine = ({ measured, hasPrice, says, amount, line, slack }) =>
  amount === 0 ||
  Boolean(
    measured && hasPrice && !says && line && Math.abs(toKopecks(line.total) - amount) <= slack,
  );

function cluesOf(entry, next, hasMeasures) {
  const { label, says, measured, literal } = entry;
  const isParent = !literal && isNumberedUnder(entry, next);
  return {
    isPlain: literal || isPlainLine(entry),
    isLineLike: Boolean(measured || (!hasMeasures && label && !says)),
    isTotalLike: says === 'total' || (!label && !measured),
    isSectionLike: isParent || (next?.measured && !says && saysSection(label)),
    isParent,
    claimsAll: says === 'cost' || (says === 'total' && totalScope(label) !== 'part'),
    isGrand: says === 'total' && totalScope(label) === 'grand' && !headerPart(label),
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

/** A row that no word names may still be a discount, if a total or the file's end is near. */
function markAdjusting(run, lastPriced) {
  for (const [at, step] of run.entries()) {
    step.mayAdjust = run
      .slice(at, at + 1 + NEARBY)
      .some((below) => below.entry.says === 'total' || below === lastPriced);
  }
}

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
  for (const run of runs) markAdjusting(run, priced.at(-1));
  markHeadings(steps, priced);
  markSummaries(runs, priced);
  return steps;
}
