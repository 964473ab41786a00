// Turns the reading of the sums into each entry's `use`: 'line', 'heading', 'discount' or 'out'.
// One that is out has the `problem` that says why, or is of the `kind` 'total'. One that is `owed`
// may be a part of what the file asks for, so the totals cannot agree without it.
import { toKopecks } from '../../import/kopecks.js';
import { headerPart } from '../columns/headerWords.js';
import { saysOptional, saysReturned } from '../rows/rowWords.js';

const CAUSES = {
  discount: 'estimate_discount',
  tax: 'estimate_tax',
  reserve: 'estimate_reserve',
  payment: 'estimate_payment',
  included: 'estimate_included',
};
const TOTAL = { use: 'out', kind: 'total', problem: undefined, notes: [] };

const out = (code) => ({ use: 'out', problem: [code] });

function lineUse(entry, isPastEnd) {
  const { says, proven, doubt, line } = entry;
  if (!line) return { use: 'out', owed: !isPastEnd };
  if (!proven && (says === 'tax' || says === 'reserve')) return out(CAUSES[says]);
  if (isPastEnd) {
    // A bare sum as large as all the rest may be the real total, in words that we do not know.
    const mayBeTotal =
      !entry.measured && !saysOptional(entry.label) && entry.amount > entry.reading.sum * 0.45;
    return { ...out('estimate_after_total'), owed: mayBeTotal };
  }
  if (!doubt) return { use: 'line', owed: true };
  // «1,500» and a total of «3,000» agree under either reading.
  const isSettled =
    proven && entry.amount > 0 && entry.coveredBy?.doubt?.[0] !== 'estimate_ambiguous';
  if (!isSettled) return { use: 'out', problem: doubt, owed: true };
  return { use: 'line', owed: true, notes: entry.label ? entry.notes : [doubt] };
}

function deductionUse({ says, label, amount, measured, proven, reading }, isPastEnd) {
  if (!proven || isPastEnd) return out(amount < 0 && !says ? 'estimate_negative' : CAUSES.discount);
  // Over a quarter off, with no word for it, is as likely to be money paid.
  const mayBePaid =
    !says && !measured && !saysReturned(label) && Math.abs(amount) > reading.sum / 3;
  return mayBePaid
    ? out('estimate_discount_or_payment')
    : { use: 'discount', problem: undefined, notes: [] };
}

function passedUse({ label, first, announced }, isNamedTotal) {
  if (!isNamedTotal) return { ...out('estimate_not_in_total'), owed: true };
  // Works and materials side by side make one line, so a total of either has no twin of ours.
  if (announced || headerPart(label)) return { ...TOTAL, first: undefined };
  return first ? TOTAL : out('estimate_partial_total');
}

function useOf(entry, isPastEnd) {
  const { type, reading, says } = entry;
  if (type !== 'priced') return { use: type === 'heading' ? 'heading' : 'out' };
  const isNamedTotal = says === 'total' || says === 'cost' || !entry.label;
  switch (reading.as) {
    case 'line':
      return lineUse(entry, isPastEnd);
    case 'heading':
      if (isNamedTotal) return TOTAL;
      return { use: 'heading', notes: reading.adds ? [['estimate_read_as_heading']] : [] };
    case 'deduction':
      return deductionUse(entry, isPastEnd);
    case 'advance':
      return out(CAUSES.payment);
    case 'passed':
      if (CAUSES[says]) return out(CAUSES[says]);
      if (isPastEnd) return out('estimate_after_total');
      return passedUse(entry, isNamedTotal);
    default:
      if (isPastEnd && reading.as === 'total') return out('estimate_after_total');
      if (isNamedTotal || reading.gap) return TOTAL;
      return out(CAUSES[says] ?? 'estimate_looks_like_total');
  }
}

/** `end` is the index of the estimate's last entry. */
export function decideUses(entries, end) {
  entries.forEach((entry, index) => Object.assign(entry, useOf(entry, index > end)));
}

/** In kopecks, what an entry adds to our total. */
export function effectOf({ use, line, amount }) {
  if (use === 'line') return toKopecks(line.total);
  return use === 'discount' ? -Math.abs(amount) : 0;
}
