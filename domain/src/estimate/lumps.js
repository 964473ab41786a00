// A row with a name and a sum alone may be a line («Доставка 5 000»), a heading that carries its
// section's total, or a total without the word. Only the rows around it can tell.
import { compareMoney, subtractMoney, sumMoney } from '../money.js';
import { fold } from './cells.js';
import { leftOut } from './entries.js';
import { saysSection } from './labels.js';

const isMeasured = (entry) => entry?.type === 'item' && !entry.lump;
const isLump = (entry) => entry.type === 'item' && entry.lump;

/** "2.1" from the row's number column, or from the start of its label. */
export const numberingOf = ({ position, label = '' }) =>
  /^\d+(?:\.\d+)*(?=[.)]?(?: |$))/.exec(position || label)?.[0];

function isNumberedParent(entry, next) {
  const number = numberingOf(entry);
  return Boolean(number && numberingOf(next)?.startsWith(`${number}.`));
}

function findHeadingsWithTotals(entries) {
  // Sums run from the end of the file; `stops` holds the sum at each place where a section may end.
  let below = '0.00';
  const stops = new Set([below]);
  let next;
  const hasPlainHeadings = entries.some(
    (entry, index) => entry.type === 'heading' && entries[index + 1]?.type === 'item',
  );
  for (const entry of [...entries].reverse()) {
    if (entry.type !== 'item' && entry.type !== 'heading' && entry.type !== 'total') continue;
    const opensLines = next && (isMeasured(next) || next.type === 'heading');
    if (isLump(entry) && next) {
      const said = isNumberedParent(entry, next) || (opensLines && saysSection(entry.label));
      // Two lines in a row may well cost the same.
      const mayBeChance = hasPlainHeadings && next.stated === entry.stated;
      const addsUp =
        !mayBeChance &&
        (isMeasured(next) || next.amounts) &&
        next.type !== 'total' &&
        compareMoney(entry.stated, 0) > 0 &&
        stops.has(subtractMoney(below, entry.stated));
      if (said || addsUp) {
        Object.assign(entry, { type: 'heading', amounts: [entry.stated], inferred: !said });
      }
    }
    if (entry.type === 'item') below = sumMoney([below, entry.stated]);
    if (entry.type !== 'item' || (entry.lump && opensLines)) stops.add(below);
    entry.opensLines = isMeasured(next);
    next = entry;
  }
}

/** Whether a row repeats another section's name and sum, as in a summary above or below. */
function summaryTest(entries) {
  const sums = new Map();
  const homes = new Map();
  let name;
  for (const entry of entries) {
    if (entry.type === 'heading') name = fold(entry.label);
    if (entry.type === 'total') name = undefined;
    if (entry.type !== 'item' || !name) continue;
    sums.set(name, sumMoney([sums.get(name) ?? 0, entry.stated]));
    homes.set(entry, name);
  }
  return (entry) => {
    const label = fold(entry.label);
    return homes.get(entry) !== label && sums.get(label) === entry.stated;
  };
}

function findUnnamedTotals(entries) {
  const hasHeadingTotals = entries.some((entry) => entry.type === 'heading' && entry.amounts);
  const isSummary = summaryTest(entries);
  const noLines = { sum: '0.00', measured: 0 };
  let run = noLines;
  let started = false;
  return entries.map((entry) => {
    if (isLump(entry)) {
      if ((run.measured >= 2 && run.sum === entry.stated) || isSummary(entry)) {
        run = noLines;
        return leftOut(entry.row, 'estimate_looks_like_total');
      }
      if (entry.opensLines && (hasHeadingTotals || !started)) {
        entry.notes.push(['estimate_may_be_heading']);
      }
    }
    if (entry.type === 'item') {
      run = { sum: sumMoney([run.sum, entry.stated]), measured: run.measured + isMeasured(entry) };
    } else if (entry.type === 'heading' || entry.type === 'total') {
      run = noLines;
    }
    started ||= entry.type === 'item' || entry.type === 'heading';
    return entry;
  });
}

/** A row with no figures that is numbered between two lines is a line without a price. */
function findUnpricedLines(entries) {
  return entries.map((entry, index) => {
    if (entry.type !== 'heading' || !entry.position) return entry;
    const continues = (step) =>
      entries[index + step]?.type === 'item' &&
      Number(entries[index + step].position) === Number(entry.position) + step;
    return continues(-1) && continues(1) ? leftOut(entry.row, 'estimate_no_price') : entry;
  });
}

export function settleLumps(entries) {
  const settled = findUnpricedLines(entries);
  if (!settled.some(isLump)) return settled;
  findHeadingsWithTotals(settled);
  return findUnnamedTotals(settled);
}
