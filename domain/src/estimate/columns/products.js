// Finds the columns whose quantity × price gives the sums. A column is `{index, header, kind}`.
// Floats will do here: they choose columns, and no amount is made from them.
import { addUp, count } from '../../import/lists.js';
import { rateIn } from '../cells.js';
import { isMoneyKind, saysDiscount } from './headerWords.js';

// These bound the search, whatever the size of the table.
const MAX_ROWS = 60;
const MAX_COLUMNS = 20;

export function numberAt(row, column) {
  const figure = row.figures[column?.index];
  return Number(figure?.thousands ?? figure?.value ?? 0);
}

function readingsAt(row, { index }) {
  const { value, thousands } = row.figures[index];
  return thousands ? [Number(value), Number(thousands)] : [Number(value)];
}

/** Loose enough for figures that a sheet shows rounded. */
export const isNear = (ours, stated) => Math.abs(ours - stated) <= Math.abs(stated) * 0.005;

/** What a row costs in a set of prices, `{qty, price, sum}`, which may lack any of them. */
export function costAt(row, { qty, price, sum }) {
  const quantity = qty ? numberAt(row, qty) : 1;
  // A row with no quantity may be a total.
  return quantity && (price ? quantity * numberAt(row, price) : numberAt(row, sum));
}

export const worthOf = (set, rows) => addUp(rows, (row) => costAt(row, set));

export function givesStatedTotal(sets, rows) {
  const total = addUp(sets, (set) => worthOf(set, rows));
  return rows.some(({ figures }) => figures.some((each) => Math.abs(each?.value - total) < 1));
}

/** Whether a discount, coefficient or surcharge in one of the `others` columns leads to the sum. */
export function isExplained(row, others, [qty, price, sum]) {
  const plain = qty * price;
  const gives = (ours) => Math.abs(ours - sum) <= (Number.isInteger(sum) ? 0.5 : 0.01 + qty / 200);
  return others.some((column) => {
    const number = row.figures[column.index] ? Math.abs(readingsAt(row, column)[0]) : 0;
    const rate = number ? number / 100 : rateIn(row.cells[column.index] ?? '');
    if (!rate) return false;
    const changes = [plain * rate, plain * number, number, qty * number];
    // What was paid, or the crew's share, also leaves a smaller sum, and that is not the cost.
    const mayLower = !number || !column.kind || saysDiscount(column.header);
    return (
      (number > 0 && gives(plain * number)) ||
      changes.some((by) => by && (gives(plain + by) || (mayLower && gives(plain - by))))
    );
  });
}

/** How well a row bears a product out: to the kopeck, nearly, with the help of a column, or not. */
function fitOf(row, trio, others) {
  const [qtys, prices, sums] = trio.map((column) => readingsAt(row, column));
  const holds = (test) => qtys.some((a) => prices.some((b) => sums.some((c) => test(a * b, c))));
  if (holds((ours, stated) => Math.abs(ours - stated) < 0.01)) return 4;
  if (holds(isNear)) return 3;
  return isExplained(row, others, [qtys[0], prices.at(-1), sums.at(-1)]) ? 2 : 0;
}

/** How well the headers, and failing them the usual order, suit the roles. */
const suitability = ({ qty, price, sum }) =>
  count([qty.kind === 'qty', price.kind === 'price', isMoneyKind(price.kind)], Boolean) +
  count([isMoneyKind(sum.kind), sum.kind !== 'price'], Boolean) -
  count([qty, price, sum], ({ kind }) => kind === 'aside') +
  (sum.index > Math.max(qty.index, price.index) ? 0.2 : 0) +
  (qty.index < price.index ? 0.1 : 0);

function tryProduct(trio, columns, rows) {
  const others = columns.filter((column) => !trio.includes(column));
  const filled = rows.filter((row) => trio.every((column) => numberAt(row, column)));
  const fits = filled.map((row) => fitOf(row, trio, others));
  const agreeing = count(fits, Boolean);
  if (!agreeing || agreeing < fits.length / 2) return [];

  const [a, b, sum] = trio;
  // Among many rows, a single one may multiply by chance, and a column of ones always does.
  const isTelling = (row, at) => fits[at] && numberAt(row, a) !== 1 && numberAt(row, b) !== 1;
  const needsWords = (agreeing === 1 || !filled.some(isTelling)) && rows.length > 1;
  return [
    { qty: a, price: b, sum },
    { qty: b, price: a, sum },
  ]
    .filter((set) => !needsWords || suitability(set) >= 4)
    .map((set) => ({ ...set, fit: addUp(fits, Number) }));
}

/** Each `{qty, price, sum}` that holds in most rows, the best proven first. */
export function findProducts(allColumns, allRows) {
  const full = allRows.filter((row) => count(allColumns, (column) => numberAt(row, column)) >= 3);
  const rows = full.filter((_, at) => at % Math.ceil(full.length / MAX_ROWS) === 0);
  const columns = allColumns
    .filter((column) =>
      rows.some((row) => numberAt(row, column) || /%$/.test(row.cells[column.index])),
    )
    .slice(0, MAX_COLUMNS);
  return columns
    .flatMap((a, at) => columns.slice(at + 1).map((b) => [a, b]))
    .flatMap((pair) => columns.filter((sum) => !pair.includes(sum)).map((sum) => [...pair, sum]))
    .flatMap((trio) => tryProduct(trio, columns, rows))
    .sort((a, b) => b.fit - a.fit || suitability(b) - suitability(a));
}
