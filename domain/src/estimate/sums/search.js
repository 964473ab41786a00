// Finds the reading of the rows under which the file's sums add up best. It goes down the file
// once and carries a bounded number of rival readings, so its time grows as the rows do.
import { bestOf } from '../../import/lists.js';
import { stepsOf } from './clues.js';
import { guessesFor } from './guesses.js';
import { asLine, DISPROVED, EMPTY, keepPromises } from './tally.js';

const MAX_RIVALS = 48;
// No total pays back more than this.
const MAX_LAG = 22;
const CLOSED_BY_TOTAL = -2;

/** The cheapest tallies, and one of any that the rows below could not tell apart. */
function likeliest(tallies) {
  const kept = new Map();
  tallies.sort((a, b) => a.cost - b.cost);
  for (const tally of tallies) {
    if (kept.size === MAX_RIVALS || tally.cost > tallies[0].cost + MAX_LAG) break;
    const { sum, marks, promises, reading, needsTotal } = tally;
    const key = `${sum} ${marks.sum} ${promises?.amount} ${reading.until} ${needsTotal}`;
    if (!kept.has(key)) kept.set(key, tally);
  }
  return [...kept.values()];
}

function finalCost({ cost, promises, needsTotal, totals, lines }) {
  if (promises || needsTotal) return cost + DISPROVED;
  return totals?.closes && totals.end.lines === lines ? cost + CLOSED_BY_TOTAL : cost;
}

/**
 * Gives each priced entry and heading its `reading`: what it is read `as` ('line', 'total',
 * 'heading', 'repeat', 'passed' or, for any deduction, 'discount'), the file's running `sum` after
 * it, and its `depth` under headings that carry sums. A total covers the entries `from` an index, and
 * `adds` up or does not. Returns the kopecks by which rounding may have moved the whole.
 */
export function readSums(entries) {
  const steps = stepsOf(entries);
  let tallies = [EMPTY];
  for (const step of steps) {
    tallies =
      step.isPlain && !step.isParent
        ? tallies.map((tally) => asLine(tally, step, 0))
        : likeliest(tallies.flatMap((tally) => guessesFor(tally, step)));
  }

  const best = bestOf(tallies.map(keepPromises), (tally) => -finalCost(tally));
  let { reading } = best;
  for (const { entry } of steps.reverse()) {
    entry.reading = reading;
    reading = reading.previous;
  }
  return best.slack;
}
