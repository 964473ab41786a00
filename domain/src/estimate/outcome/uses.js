// Turns the reading of the sums into what the import does with each entry. Its `use` is 'line',
// 'heading', 'discount' or 'out'. An `adjustment` has a switch, which gives it that use.
import { fromKopecks, toKopecks } from '../../import/kopecks.js';
import { headerPart } from '../columns/headerWords.js';
import { changeNamedBy, saysOptional } from '../rows/rowWords.js';
import { isReadAs } from '../sums/cover.js';

const CAUSES = {
  discount: 'estimate_discount',
  tax: 'estimate_tax',
  reserve: 'estimate_reserve',
  payment: 'estimate_payment',
  included: 'estimate_included',
};
const CHARGES = ['tax', 'reserve', 'overhead'];
// A discount in percent is looked for among this many totals above it.
const RECENT_TOTALS = 8;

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

function decide(entry, isPastEnd) {
  const { type, reading, says, amount, proven } = entry;
  if (type !== 'priced') return { use: type === 'heading' ? 'heading' : 'out' };
  const isNamedTotal = says === 'total' || says === 'cost' || !entry.label;
  const total = { use: 'out', kind: 'total', problem: undefined, notes: [] };
  switch (reading.as) {
    case 'line':
      return lineUse(entry, isPastEnd);
    case 'heading':
      return isNamedTotal
        ? total
        : { use: 'heading', notes: reading.adds ? [['estimate_read_as_heading']] : [] };
    case 'total':
      if (isPastEnd) return out('estimate_after_total');
      return isNamedTotal || reading.gap ? total : out(CAUSES[says] ?? 'estimate_looks_like_total');
    case 'repeat':
      return isNamedTotal ? total : out(CAUSES[says] ?? 'estimate_looks_like_total');
    case 'advance':
      return out(CAUSES.payment);
    case 'deduction':
      if (proven && !isPastEnd) return { use: 'discount', problem: undefined, notes: [] };
      return out(amount < 0 && !says ? 'estimate_negative' : CAUSES.discount);
    default:
      if (CAUSES[says]) return out(CAUSES[says]);
      if (isPastEnd) return out('estimate_after_total');
      // Works and materials side by side make one line, so a total of either has no twin of ours.
      if (isNamedTotal && headerPart(entry.label)) return { ...total, first: undefined };
      if (isNamedTotal && entry.first) return total;
      return {
        ...out(isNamedTotal ? 'estimate_partial_total' : 'estimate_not_in_total'),
        owed: !isNamedTotal,
      };
  }
}

/** An entry for a discount or charge that a total holds, and that has no row of its own. */
function gapEntry(total, amount, name) {
  const unitPrice = fromKopecks(amount);
  const use = amount < 0 ? 'discount' : 'line';
  const line = amount > 0 ? { name, qty: '1', unit: '', unitPrice, total: unitPrice } : undefined;
  return { row: total.row, label: name, amount, line, coveredBy: total, use, adjustment: use };
}

function namedGap(total, names) {
  const { gap } = total.reading;
  const charge = changeNamedBy(total.label) === 'tax' ? names.tax : names.surcharge;
  return gapEntry(total, gap, gap < 0 ? names.discount : charge);
}

/** In kopecks, what an entry adds to our total. */
export function effectOf({ use, line, amount }) {
  if (use === 'line') return toKopecks(line.total);
  return use === 'discount' ? -Math.abs(amount) : 0;
}

/** A difference that nothing explains is never applied unasked, but it gets a switch. */
export function offeredDifference({ row }, amount, names) {
  const entry = {
    ...gapEntry({ row }, amount, names.difference),
    use: 'out',
    coveredBy: undefined,
  };
  return amount < 0 ? { ...entry, covers: [1, row.number] } : entry;
}

/** Sets the first and last row that each discount `covers`. */
function markCovered(entries) {
  const totals = [];
  const rowsOf = (total) => [total.first.row.number, total.row.number];
  for (const [at, entry] of entries.entries()) {
    if (isReadAs('total')(entry)) totals.push(entry);
    if (entry.adjustment !== 'discount') continue;
    const { rate, amount, coveredBy, row } = entry;
    const base = totals
      .slice(-RECENT_TOTALS)
      .findLast((total) => Math.abs(total.amount * rate - Math.abs(amount)) <= 100);
    const [first, last] = base || coveredBy ? rowsOf(base ?? coveredBy) : [1, row.number];
    // What is added below a discount, such as VAT, is not lowered by it.
    const isAmongLines = entries[at + 1]?.measured && !entries[at + 1].says;
    entry.covers = [first, base || isAmongLines ? last : row.number];
  }
}

export function decideUses(entries, end, names) {
  const hasHeadings = entries.some(({ type }, at) => type === 'heading' && at < end);
  const lastLine = entries.findLastIndex(
    (entry, at) => at <= end && isReadAs('line')(entry) && !CHARGES.includes(entry.says),
  );
  let followsWhole = false;
  const decided = entries.flatMap((entry, index) => {
    const { says, reading, line, amount, measured } = entry;
    Object.assign(entry, decide(entry, index > end));
    if (measured || entry.use === 'heading') followsWhole = false;
    if (reading?.as === 'total') {
      followsWhole = reading.isWhole;
      return reading.gap && index <= end ? [namedGap(entry, names), entry] : [entry];
    }
    if (entry.type !== 'priced' || entry.use === 'heading') return [entry];
    // What a total that adds up leaves out is inside the prices already, and needs no switch.
    if (entry.use === 'out' && entry.proven) return [entry];
    if (reading.as === 'deduction') entry.adjustment = 'discount';
    else if (line && amount && (CHARGES.includes(says) || (followsWhole && entry.proven))) {
      entry.adjustment = 'line';
      // Or the tax on everything would swell the last room's total.
      const isOnAll = index > lastLine && (entry.coveredBy?.reading.isWhole ?? true);
      if (hasHeadings && isOnAll && entries[index - 1].use !== 'heading')
        entry.section = names.charges;
    }
    return [entry];
  });
  markCovered(decided);
  return decided;
}
