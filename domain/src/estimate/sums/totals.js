// A row as the total of rows above it: one that adds up, one that names a change, or a wrong one.
import { bestOf } from '../../import/lists.js';
import { changeNamedBy } from '../rows/rowWords.js';
import {
  doubtOfMatch,
  EXPECTED,
  isConvincing,
  isShareOf,
  PROVEN,
  PROVEN_TOTAL,
  STRETCHED,
} from './doubt.js';
import { asTotal, startOf, sumSince, TOP } from './tally.js';
import { isLumpOfMaterials, saysTerm } from './terms.js';

const isRightAfterTotal = ({ reading }) => reading?.as === 'total';

function rightTotal(tally, step) {
  const { says, amount } = step.entry;
  const start = startOf(tally, amount);
  // «Остаток» is the total only of what was just taken off, and bears that out.
  const isRemainder = says === 'payment' && tally.reading?.as === 'deduction';
  if (!start || (saysTerm(step.entry) && !isRemainder)) return undefined;
  // Where the last total had no word for it, this one needs none.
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
    const isAsNamed = { discount: amount < before, tax: amount > before, other: true }[named];
    const isAsRated = rate && isShareOf(gap, before, rate);
    return gap < before / 2 && (isAsRated || (isAsNamed && (isSecond || isShareOf(gap, before))));
  });
  if (!start) return undefined;
  // It adds up, but only with a row that the file lacks.
  return asTotal(tally, step, PROVEN + STRETCHED, { start, gap: amount - sumSince(tally, start) });
}

/** A total that does not add up is still a total: nothing is bent to fit it. */
function wrongTotal(tally, step) {
  const { isTotalLike, claimsAll, entry } = step;
  if (!tally.lines || !(isTotalLike || claimsAll)) return undefined;
  if (!claimsAll && isLumpOfMaterials(tally, step)) return undefined;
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

export const totalReading = (tally, step) =>
  rightTotal(tally, step) ?? totalWithGap(tally, step) ?? wrongTotal(tally, step);
