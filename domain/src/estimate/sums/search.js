// Finds the reading of the rows under which the file's sums add up best. It goes down the file
// once and carries a bounded number of rival readings, so its time grows as the rows do.
import { EXPECTED, PROVEN_TOTAL } from './doubt.js';
import { headingReading } from './headings.js';
import { stepsOf } from './steps.js';
import { summaryReadings, withinSummary } from './summaries.js';
import { asHeading, asLine, EMPTY } from './tally.js';
import { termReadings } from './terms.js';
import { totalReading } from './totals.js';

const MAX_RIVALS = 96;
// A reading that one more total could not bring level is given up.
const MAX_LAG = -PROVEN_TOTAL;

/** Each tally that reading one more row may lead to. Of equally doubtful ones, the first wins. */
function readingsOf(tally, step) {
  if (step.entry.type !== 'priced') return [asHeading(tally, step, EXPECTED)];
  const repeat = withinSummary(tally, step);
  if (repeat) return [repeat];
  const mayBeSum = !step.isPlain && step.entry.amount > 0;
  const total = mayBeSum && totalReading(tally, step);
  const sums = [total, headingReading(tally, step)].filter(Boolean);
  // Right or wrong, «Всего по смете» is never passed over to let a lesser total add up.
  if (total && step.isGrand) return sums;
  const repeats = mayBeSum ? summaryReadings(tally, step) : [];
  return [...sums, ...repeats.filter(Boolean), ...termReadings(tally, step)];
}

/** The least doubtful tallies, and one of any that the rows below could not tell apart. */
function likeliest(tallies) {
  const kept = new Map();
  tallies.sort((a, b) => a.doubt - b.doubt);
  for (const tally of tallies) {
    if (kept.size === MAX_RIVALS || tally.doubt > tallies[0].doubt + MAX_LAG) break;
    const key = `${tally.sum} ${tally.mark.sum} ${tally.reading.to}`;
    if (!kept.has(key)) kept.set(key, tally);
  }
  return [...kept.values()];
}

/**
 * Gives each priced entry, heading and header its `reading`:
 *   as     'line', 'deduction', 'passed', 'total', 'heading' or 'repeat'
 *   sum    the file's running sum after it
 *   from   the index of a total's first entry; `isWhole` if no line is above that, and any `gap`
 *   to     the index of the last entry under a heading whose sum adds up
 *   adds   whether the sum of a total or a heading adds up
 * Returns the kopecks by which rounding may have moved the whole.
 */
export function readSums(entries) {
  const steps = stepsOf(entries);
  let rivals = [EMPTY];
  for (const step of steps) {
    rivals =
      step.isPlain && !step.heads
        ? rivals.map((tally) => asLine(tally, step, EXPECTED))
        : likeliest(rivals.flatMap((tally) => readingsOf(tally, step)));
  }

  let [tally] = rivals;
  for (const { entry } of steps.reverse()) {
    entry.reading = { ...tally.reading, sum: tally.sum };
    tally = tally.previous;
  }
  return rivals[0].slack;
}
