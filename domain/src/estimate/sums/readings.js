// The ways to read a priced row, and how much doubt each adds to a reading of the file.
import { bestOf } from '../../import/lists.js';
import { headerPart } from '../columns/headerWords.js';
import { changeNamedBy } from '../rows/rowWords.js';
import {
  asDeduction,
  asHeading,
  asLine,
  asPassed,
  asRepeat,
  asTotal,
  startOf,
  sumSince,
  TOP,
} from './tally.js';

// A row read as its words and looks suggest adds no doubt, and one read against them adds some.
const EXPECTED = 0;
const STRETCHED = 1;
// A sum that adds up bears out two stretched rows, or three if it is called a total.
const PROVEN = -3;
export const PROVEN_TOTAL = -4;

const WAYS_BY_WORDS = {
  discount: [asDeduction, asPassed, asLine],
  payment: [asPassed, asDeduction, asLine],
  included: [asPassed, asLine],
  tax: [asPassed, asLine],
  reserve: [asLine, asPassed],
  overhead: [asLine, asPassed],
};

/** «Итого материалы» right after another total has no lines to be the total of. */
const isLumpOfMaterials = ({ entry }, { followsTotal, lastTotal }) =>
  followsTotal && lastTotal.adds && headerPart(entry.label) === 'material';

/** How a row may count if it is no sum of other rows. Each way is a stretch more than the last. */
export function waysToCount(step, tally) {
  const { amount, says } = step.entry;
  if (step.isPlain) return [asLine];
  if (amount < 0) return [asDeduction, asPassed];
  if (WAYS_BY_WORDS[says]) return WAYS_BY_WORDS[says];
  if (step.isTotalLike) {
    return isLumpOfMaterials(step, tally) ? [asLine, asPassed] : [asPassed, asLine];
  }
  if (!step.mayAdjust || amount >= tally.sum) return [asLine];
  // With no word for it, only a row that follows a total can be outside the next one.
  return tally.followsTotal ? [asLine, asDeduction, asPassed] : [asLine, asDeduction];
}

/** Round sums often agree by chance. */
export const isRound = ({ amount }) => String(amount).replace(/0+$/, '').length < 4;

/** Whether more than chance makes a row the sum of that many others. */
export const isConvincing = ({ entry, isLineLike, isTotalLike, claimsAll }, rows) =>
  isTotalLike || claimsAll || (rows > 1 && !(isLineLike && isRound(entry)));

/** A match that chance may explain is taken only if another sum needs it. */
const doubtOfMatch = (isSure) => (isSure ? PROVEN : STRETCHED);

const isRightAfterTotal = ({ reading }) => reading?.as === 'total';

function rightTotal(tally, step) {
  const { says, amount } = step.entry;
  const start = startOf(tally, amount);
  // «Остаток» is the total only of what was just taken off, and bears that out.
  const isRemainder = says === 'payment' && tally.reading?.as === 'deduction';
  if (!start || (WAYS_BY_WORDS[says] && !isRemainder)) return undefined;
  const isHabit = tally.lastTotal && !tally.lastTotal.says;
  const isSure =
    isHabit || isRightAfterTotal(tally) || isConvincing(step, tally.lines - start.lines);
  return asTotal(tally, step, says === 'total' ? PROVEN_TOTAL : doubtOfMatch(isSure), { start });
}

/** «Итого со скидкой»: the difference from the sum so far is the discount. */
function totalWithGap(tally, step) {
  const { amount, label, rate, says, measured } = step.entry;
  if (measured || says === 'payment') return undefined;
  const isSecond = isRightAfterTotal(tally);
  const named = (isSecond || says === 'total' || says === 'cost') && changeNamedBy(label);
  const start = [tally.followsTotal ? tally.lastTotal.start : tally.mark, TOP].find((mark) => {
    const before = sumSince(tally, mark);
    const gap = Math.abs(amount - before);
    const isShare = (share) => share > 0 && Math.abs(gap - before * share) <= 100;
    const isAsNamed = { discount: amount < before, tax: amount > before, other: true }[named];
    const isWholePercent = isShare(Math.round((gap / before) * 100) / 100);
    return gap < before / 2 && (isShare(rate) || (isAsNamed && (isSecond || isWholePercent)));
  });
  if (!start) return undefined;
  return asTotal(tally, step, PROVEN + STRETCHED, { start, gap: amount - sumSince(tally, start) });
}

/** A total that does not add up is still a total: nothing is bent to fit it. */
function wrongTotal(tally, step) {
  const { isTotalLike, claimsAll, entry } = step;
  if (!tally.lines || !(isTotalLike || claimsAll)) return undefined;
  if (!claimsAll && isLumpOfMaterials(step, tally)) return undefined;
  const gapAt = (mark) => entry.amount - sumSince(tally, mark);
  const starts = tally.followsTotal ? [TOP] : [TOP, tally.mark, tally.lastTotal?.end];
  const start = bestOf(
    starts.filter((mark) => mark?.lines < tally.lines),
    (mark) => -Math.abs(gapAt(mark)),
  );
  const isClose = Math.abs(gapAt(start)) < entry.amount / 3;
  // A far smaller figure under a total is something else, such as the price of a square metre.
  const isAside = tally.followsTotal && !claimsAll && gapAt(start) < 0;
  const isLikely = isClose || (isTotalLike && !isAside);
  return isLikely && asTotal(tally, step, EXPECTED, { start, adds: false });
}

/** A summary says sums again: one at a time, or as several rows that come to a total together. */
function repeats(tally, step) {
  const { says } = step.entry;
  if (says === 'discount') return [];
  const isSure = tally.followsTotal || isConvincing(step, 2);
  const doubt = WAYS_BY_WORDS[says] ? EXPECTED : doubtOfMatch(isSure);
  const several = [tally.mark, tally.lastTotal?.start ?? TOP, TOP]
    .filter((start) => says || tally.lines - start.lines > 1)
    .map((start) => step.reaches(sumSince(tally, start)))
    .filter((last) => last?.index > step.index)
    .map((last) => asRepeat(tally, last.index, doubt));
  return [...several, step.restates && asRepeat(tally, step.index, EXPECTED)];
}

function heading(tally, step) {
  if (step.heads) return asHeading(tally, step, doubtOfMatch(step.heads.isSure));
  return step.isWrongHeading && asHeading(tally, step, EXPECTED);
}

/** Each tally that reading one more row may lead to. Of equally doubtful ones, the first wins. */
export function readingsOf(tally, step) {
  if (step.entry.type !== 'priced') return [asHeading(tally, step, EXPECTED)];
  const repeatsTo = tally.reading?.as === 'repeat' ? tally.reading.to : step.summarisesTo;
  if (repeatsTo >= step.index) return [asRepeat(tally, repeatsTo, EXPECTED)];

  const counted = waysToCount(step, tally).map((way, at) => way(tally, step, at * STRETCHED));
  if (step.isPlain || step.entry.amount < 0) {
    return [heading(tally, step), ...counted].filter(Boolean);
  }
  const total = rightTotal(tally, step) ?? totalWithGap(tally, step) ?? wrongTotal(tally, step);
  return [total, heading(tally, step), ...repeats(tally, step), ...counted].filter(Boolean);
}
