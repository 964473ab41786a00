// From an estimate's rows, each with its use, to the sections of a budget. The server settles its
// own reading with this, and the device settles it again after each of the user's choices.
//
// A row has its number in the file, `row`, and a `use`: 'line', 'heading', 'discount' or 'out'.
//   line        what it is as a line, which goes to its own `section` if it names one
//   label       its name as a heading, under the rows at `parents`. One that `gathers` joins an
//               earlier section of that name, and one that is `keptEmpty` needs no lines
//   discount    `{amount, covers}`, with the first and last row whose prices it lowers
//   adjustment  the use that its switch turns on
//   owed        the file's total covers it, so the totals cannot agree without it
import { ZERO } from '../budget/figures.js';
import { LIMITS } from '../limits.js';
import { subtractMoney, sumMoney } from '../money.js';
import { spreadDiscounts } from './discounts.js';
import { fromKopecks, toKopecks } from './kopecks.js';
import { shorten } from './shorten.js';

const totalOf = (parts) => sumMoney(parts.map(({ total }) => total));

/** A row with no figures that the user makes a line is one to be priced later. */
const lineOf = ({ line, label }) =>
  line ?? { name: label, qty: '1', unit: '', unitPrice: ZERO, total: ZERO };

function gatherSections(rows, defaultName) {
  const sections = [];
  const gathering = new Map();
  function open(name, { row = null, gathers, keptEmpty }) {
    if (gathers && gathering.has(name)) return gathering.get(name);
    sections.push({ name: shorten(name, LIMITS.nameLength), row, items: [], keptEmpty });
    if (gathers) gathering.set(name, sections.at(-1));
    return sections.at(-1);
  }

  const lines = [];
  let current = open(defaultName, { gathers: true });
  for (const row of rows) {
    if (row.use === 'heading') {
      const path = [...(row.parents ?? []).map((index) => rows[index]), row];
      const labels = path.filter(({ use }) => use === 'heading').map(({ label }) => label);
      current = open(labels.join(' / '), row);
    } else if (row.use === 'line') {
      lines.push({ ...lineOf(row), row: row.row });
      (row.section ? open(row.section, { gathers: true }) : current).items.push(lines.at(-1));
    }
  }
  return { lines, sections: sections.filter(({ items, keptEmpty }) => items.length || keptEmpty) };
}

/** `choices` are the user's, as an object of index in `rows` -> use. */
export function settleDraft({ rows: asRead, statedTotal, tolerance, names }, choices = {}) {
  const rows = asRead.map((row, index) => (choices[index] ? { ...row, use: choices[index] } : row));
  const { lines, sections } = gatherSections(rows, names.section);
  const discounts = rows.filter(({ use }) => use === 'discount').map(({ discount }) => discount);
  const { over, last } = spreadDiscounts(lines, discounts);
  if (over > 0) {
    const total = fromKopecks(over);
    const rounding = { name: names.rounding, qty: '1', unit: '', unitPrice: total, total };
    sections.find(({ items }) => items.includes(last)).items.push({ ...rounding, row: null });
  }

  const totalled = sections.map(({ name, row, items }) => ({
    name,
    row,
    total: totalOf(items),
    items,
  }));
  const total = totalOf(totalled);
  const agrees = () =>
    Math.abs(toKopecks(subtractMoney(total, statedTotal))) <= toKopecks(tolerance) &&
    rows.every(({ owed, use }) => !owed || use === 'line');
  return {
    total,
    statedTotal,
    reconciles: statedTotal === null ? null : agrees(),
    linesTotal: totalOf(rows.filter((row) => row.use === 'line' && !row.adjustment).map(lineOf)),
    adjustments: rows.flatMap(({ row, use, label, line, discount, adjustment }, index) => {
      if (!adjustment) return [];
      const amount = discount ? subtractMoney(0, discount.amount) : line.total;
      return [{ index, row, name: label ?? line?.name ?? '', amount, applied: use === adjustment }];
    }),
    sections: totalled,
  };
}
