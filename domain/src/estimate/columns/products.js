// Finds the columns whose quantity × price gives the sums. A column is `{index, header, kind}`.
// Floats will do here: they choose columns, and no amount is made from them.
import { addUp, count } from '../../import/lists.js';
import { rateIn } from '../cells.js';
import { isMoneyKind, saysDiscount } from './headerWords.js';

// These bound the search, whatever the size of the table.
const MAX_ROWS = 60;
const MAX_COLUMNS = 16;

export const numberAt = (row, { index }) =>
  Number(row.figures[index]?.thousands ?? row.figures[index]?.value ?? 0);

function readingsAt(row, { index }) {
  const { value, thousands } = row.figures[index];
  return thousands ? [Number(value), Number(thousands)] : [Number(value)];
}

/** Loose enough for figures that a sheet shows rounded. */
export const isNear = (ours, stated) => Math.abs(ours - stated) <= Math.abs(stated) * 0.005;

/** What a column of prices comes to, or with no `qty`, a column of sums. */
export const costOf = (rows, qty, price) =>
  addUp(rows, (row) => (qty ? numberAt(row, qty) : 1) * numberAt(row, price));

export const isStated = (rows, total) =>
  rows.some((row) => row.cells.some((_, index) => Math.abs(numberAt(row, { index }) - total) < 1));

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
  let exact = 0;
  const agreeing = filled.filter((row) => {
    const [qtys, prices, sums] = trio.map((column) => readingsAt(row, column));
    const isExact = qtys.some((a) => prices.some((b) => sums.some((c) => isNear(a * b, c))));
    exact += isExact;
    return isExact || isExplained(row, others, [qtys[0], prices.at(-1), sums.at(-1)]);
  });
  if (!agreeing.length || agreeing.length < filled.length / 2) return [];

  const [a, b, sum] = trio;
  const total = addUp(agreeing, (row) => numberAt(row, sum));
  // Among many rows, a single one may multiply by chance.
  const needsWords = agreeing.length === 1 && rows.length > 1;
  return [
    { qty: a, price: b, sum },
    { qty: b, price: a, sum },
  ]
    .filter((roles) => !needsWords || suitability(roles) >= 4)
    .map((roles) => ({
      ...roles,
      total,
      rank: agreeing.length + exact / 2 + suitability(roles) / 20,
    }));
}

/** Each `{qty, price, sum, total}` that holds in most rows, the best proven first. */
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
    .sort((a, b) => b.rank - a.rank);
}
