// Finds the headings that carry their section's sum. Read from the bottom up, such a heading is a
// total like any other.
import { isConvincing, isRound, waysToCount } from './readings.js';
import { asHeading, asTotal, EMPTY, startOf, TOP } from './tally.js';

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
      below = asTotal(below, step, 0, { start: end });
      continue;
    }
    if (isPriced && (isPlain || !isSectionLike))
      below = waysToCount(step, below)[0](below, step, 0);
    const mayEndSection = !(isPlain || isLineLike) || mayAdjust;
    if (mayEndSection) below = asHeading(below, step, 0);
  }
}

/** A file keeps to its habit. One round sum in the middle of it that matches is no habit yet. */
export function markHeadings(steps) {
  markMatches(steps);
  const sure = steps.filter(({ heads, isTotalLike }) => heads?.isSure && !isTotalLike);
  const first = steps.find(({ entry }) => entry.type === 'priced');
  const isHabit = sure.length > 1 || sure.some((step) => step === first || !isRound(step.entry));
  let coveredTo = -1;
  for (const step of steps) {
    const { index, entry, heads, isSectionLike, isBeforeLine, isLineLike } = step;
    if (heads) {
      heads.isSure = isHabit || isSectionLike || step.isTotalLike;
      coveredTo = Math.max(coveredTo, heads.to);
    } else if (index > coveredTo && entry.label && !entry.measured && !entry.says) {
      step.isWrongHeading = isSectionLike || (isHabit && isBeforeLine && !isLineLike);
    }
  }
}
