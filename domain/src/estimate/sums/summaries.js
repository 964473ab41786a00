// A row as part of a summary, which says again what other rows count: a list of the sections, or
// works and materials apart.
import { addUp } from '../../import/lists.js';
import { headerPart } from '../columns/headerWords.js';
import { doubtOfMatch, EXPECTED, isConvincing } from './doubt.js';
import { asRepeat, sumSince, TOP } from './tally.js';
import { saysTerm } from './terms.js';

const sumOf = (steps) => addUp(steps, ({ entry }) => entry.amount);

/** `reaches(amount)` is the later step at which the rows from this one on come to an amount. */
function markReach(run) {
  const ends = new Map();
  let sum = 0;
  for (const step of run) {
    const before = sum;
    sum += step.entry.amount;
    // A deduction and «К оплате» also come to the sum above them, and are no list of its parts.
    if (!step.claimsAll || headerPart(step.entry.label)) ends.set(sum, step);
    step.reaches = (amount) => ends.get(before + amount);
  }
}

/** Whether a file's first rows, standing apart, come to what all the rest does in more detail. */
function isOpeningSummary(run, priced) {
  const [last, rest] = [run.at(-1), priced.slice(run.length)];
  const lines = rest.filter(({ isTotalLike }) => !isTotalLike);
  const isApart = run.length > 1 && run[0] === priced[0] && rest[0]?.index > last.index + 1;
  const hasDetail = lines.length > run.length || lines.some(({ entry }) => entry.measured);
  if (!isApart || !hasDetail) return false;
  const own = [sumOf(run), (last.isTotalLike || last.claimsAll) && last.entry.amount];
  const bare = rest.filter(({ entry }) => !entry.measured).map(({ entry }) => entry.amount);
  const wholes = [sumOf(lines), Math.max(...bare)];
  return own.some((sum) => sum && wholes.some((whole) => Math.abs(whole - sum) < 100));
}

export function markSummaries(runs, priced) {
  runs.forEach(markReach);
  const [first] = runs;
  if (isOpeningSummary(first, priced)) first[0].summarisesTo = first.at(-1).index;
  const stated = new Set();
  for (const step of priced) {
    step.restates = !step.isLineLike && stated.has(step.entry.amount);
    if (step.isTotalLike || step.isSectionLike) stated.add(step.entry.amount);
  }
}

/** A summary that opens the file, or that the row above is in, leaves this row no other reading. */
export function withinSummary(tally, step) {
  const to = tally.reading?.as === 'repeat' ? tally.reading.to : step.summarisesTo;
  return to >= step.index && asRepeat(tally, to, EXPECTED);
}

/** The row may start several that come to a total together, or restate one section's sum. */
export function summaryReadings(tally, step) {
  const { entry } = step;
  if (entry.says === 'discount') return [];
  const isSure = tally.followsTotal || isConvincing(step, 2);
  const doubt = saysTerm(entry) ? EXPECTED : doubtOfMatch(isSure);
  const several = [tally.mark, tally.lastTotal?.start ?? TOP, TOP]
    .filter((start) => entry.says || tally.lines - start.lines > 1)
    .map((start) => step.reaches(sumSince(tally, start)))
    .filter((last) => last?.index > step.index)
    .map((last) => asRepeat(tally, last.index, doubt));
  return [...several, step.restates && asRepeat(tally, step.index, EXPECTED)];
}
