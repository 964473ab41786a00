// Discounts and charges. Each has a switch, and its `adjustment` is the use that the switch turns on.
import { fromKopecks } from '../../import/kopecks.js';
import { headerPart } from '../columns/headerWords.js';
import { changeNamedBy } from '../rows/rowWords.js';
import { isReadAs } from '../sums/cover.js';
import { isShareOf } from '../sums/doubt.js';

const CHARGES = ['tax', 'reserve', 'overhead'];
// The total that a discount names, by its rate or its words, is among this many above it.
const RECENT_TOTALS = 8;

/** An entry for a discount or charge that has no row of its own. */
function madeUp(row, amount, name) {
  const unitPrice = fromKopecks(amount);
  const use = amount < 0 ? 'discount' : 'line';
  const line = amount > 0 ? { name, qty: '1', unit: '', unitPrice, total: unitPrice } : undefined;
  return { row, label: name, amount, line, use, adjustment: use };
}

function gapOf(total, names) {
  const { gap } = total.reading;
  const charge = changeNamedBy(total.label) === 'tax' ? names.tax : names.surcharge;
  return { ...madeUp(total.row, gap, gap < 0 ? names.discount : charge), coveredBy: total };
}

/** A charge is named as one, or is added between the total of all lines and a later one. */
function markSwitches(entries) {
  let followsWhole = false;
  for (const entry of entries) {
    const { use, says, reading, line, amount, measured, proven } = entry;
    if (measured || use === 'heading') followsWhole = false;
    if (reading?.as === 'total') followsWhole = reading.isWhole;
    if (!amount || use === 'heading' || reading.as === 'total') continue;
    // What a total that adds up leaves out is inside the prices already, and needs no switch.
    const isCharge = proven
      ? use === 'line' && (followsWhole || CHARGES.includes(says))
      : CHARGES.includes(says);
    if (reading.as === 'deduction') entry.adjustment = 'discount';
    else if (line && isCharge) entry.adjustment = 'line';
  }
}

/** Charges on everything get a section, or the tax would swell the last room's total. */
function setChargesApart(entries, end, name) {
  const lastLine = entries.findLastIndex(
    (entry, index) => index <= end && isReadAs('line')(entry) && !CHARGES.includes(entry.says),
  );
  if (!entries.some(({ type }, index) => type === 'heading' && index < lastLine)) return;
  for (const [index, entry] of entries.entries()) {
    const isOnAll = index > lastLine && (entry.coveredBy?.reading.isWhole ?? true);
    if (entry.adjustment === 'line' && isOnAll && entries[index - 1].use !== 'heading') {
      entry.section = name;
    }
  }
}

/** Sets the first and last row that each discount `covers`. */
function markDiscounted(entries) {
  const totals = [];
  for (const entry of entries) {
    if (isReadAs('total')(entry)) totals.push(entry);
    if (entry.adjustment !== 'discount') continue;
    const { rate, amount, label, coveredBy } = entry;
    const part = headerPart(label);
    const recent = totals.slice(-RECENT_TOTALS);
    const base =
      recent.findLast((total) => isShareOf(Math.abs(amount), total.amount, rate ?? 0)) ??
      recent.findLast((total) => part && headerPart(total.label) === part);
    // What is added below a discount, such as VAT, is not lowered by it.
    entry.covers = [(base ?? coveredBy)?.first.row.number ?? 1, (base ?? entry).row.number];
  }
}

/** The entries with their switches, and with one more for each gap that a total names. */
export function withAdjustments(entries, end, names) {
  markSwitches(entries);
  setChargesApart(entries, end, names.charges);
  const all = entries.flatMap((entry, index) =>
    entry.reading?.gap && index <= end ? [gapOf(entry, names), entry] : [entry],
  );
  markDiscounted(all);
  return all;
}

/** A difference that nothing explains is never applied unasked, but it gets a switch. */
export function offeredDifference(row, amount, names) {
  const covers = amount < 0 ? [1, row.number] : undefined;
  return { ...madeUp(row, amount, names.difference), use: 'out', covers };
}
