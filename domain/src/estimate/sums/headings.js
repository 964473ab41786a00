// A row as a heading that carries its section's sum. Read from the bottom up, such a heading is a
// total like any other.
import { doubtOfMatch, EXPECTED, isConvincing, isRound } from './doubt.js';
import { asHeading, asTotal, EMPTY, startOf, TOP } from './tally.js';
import { termReadings } from './terms.js';

/** Sets `heads` on each row whose sum the rows below it, up to the entry `to`, come to. */
function markMatches(steps) {
  let below = EMPTY;
  for (const step of [...steps].reverse()) {
    const { entry, isPlain, isParent, isLineLike, isSectionLike, mayAdjust } = step;
    const isPriced = entry.type === 'priced';
    const end = isPriced && entry.label && (!isPlain || isParent) && startOf(below, entry.amount);
    if (end) {
      const to = end === TOP ? steps.at(-1).index : end.index - 1;
      step.heads = { to, isSure: isConvincing(step, below.lines - end.lines) };
      below = asTotal(below, step, EXPECTED, { start: end });
      continue;
    }
    if (isPriced && (isPlain || !isSectionLike)) [below] = termReadings(below, step);
    const mayEndSection = !(isPlain || isLineLike) || mayAdjust;
    if (mayEndSection) below = asHeading(below, step, EXPECTED);
  }
}

/** A file keeps to its habit. One round sum in the middle of it that matches is no habit yet. */
export function markHeadings(steps, priced) {
  markMatches(steps);
  const sure = priced.filter(({ heads, isTotalLike }) => heads?.isSure && !isTotalLike);
  const isHabit =
    sure.length > 1 || sure.some((step) => step === priced[0] || !isRound(step.entry));
  let coveredTo = -1;
  for (const [at, step] of steps.entries()) {
    const { index, entry, heads, isSectionLike, isTotalLike, isLineLike } = step;
    if (heads) {
      heads.isSure = isHabit || isSectionLike || isTotalLike;
      coveredTo = Math.max(coveredTo, heads.to);
    } else if (index > coveredTo && entry.label && !entry.measured && !entry.says) {
      const next = steps[at + 1];
      const opensSection =
        (next?.entry.measured || next?.heads) && entry.amount >= next.entry.amount;
      step.isWrongHeading = isSectionLike || (isHabit && opensSection && !isLineLike);
    }
  }
}

export function headingReading(tally, step) {
  if (step.heads) return asHeading(tally, step, doubtOfMatch(step.heads.isSure));
  return step.isWrongHeading && asHeading(tally, step, EXPECTED);
}
