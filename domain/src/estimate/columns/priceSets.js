// Finds a table's sets of prices, `{qty, price, sum}`: by arithmetic, else by headers, else by order.
import { count, preferring } from '../../import/lists.js';
import { hasFigures, holdsText } from '../cells.js';
import { isMoneyKind, saysFinalSum } from './headerWords.js';
import { findProducts, givesStatedTotal, numberAt } from './products.js';

/** Length × width gives an area, and a price × a markup gives another price. */
function moneyProducts(columns, rows) {
  const hasQuantities = columns.some(({ kind }) => kind === 'qty');
  const products = findProducts(columns, rows).filter(
    ({ qty, sum }) =>
      sum.kind !== 'qty' && !(hasQuantities && sum.kind === 'price' && qty.kind !== 'qty'),
  );
  const named = columns.filter((c) => isMoneyKind(c.kind) && rows.some((row) => numberAt(row, c)));
  const usesNamed = ({ price, sum }) => named.includes(price) || named.includes(sum);
  return !named.length || products.some(usesNamed) ? products : [];
}

function byArithmetic(columns, rows) {
  const sets = [];
  for (const next of moneyProducts(columns, rows)) {
    const uses = (column) => [next.qty, next.price, next.sum].includes(column);
    const same = sets.find(({ qty, price, sum }) => uses(sum) || (uses(qty) && uses(price)));
    // A sum further right may carry the same line on: «Сумма | НДС | Всего».
    const carriesOn =
      same?.qty === next.qty && same.price === next.price && next.sum.index > same.sum.index;
    if (!same) sets.push(next);
    else if (carriesOn && isMoneyKind(next.sum.kind) && saysFinalSum(next.sum.header)) {
      same.finalSum = next.sum;
    }
  }
  return preferring(sets, ({ price, sum }) => price.kind !== 'aside' && sum.kind !== 'aside');
}

function byHeaders(columns, rows) {
  const ofKind = (...kinds) =>
    preferring(
      columns.filter(({ kind }) => kinds.includes(kind)),
      (column) => rows.some((row) => numberAt(row, column)),
    );
  const [prices, quantities] = [ofKind('price'), ofKind('qty')];
  const qty =
    preferring(quantities, ({ header }) => /кол|qty|quantity/i.test(header))[0] ??
    (prices.length ? ofKind('amount')[0] : undefined);
  const sums = ofKind('sum', 'cost', 'amount').filter((column) => column !== qty);

  const mayBePrice =
    qty && !prices.length && sums[0]?.kind === 'cost' && rows.some((row) => numberAt(row, qty) > 1);
  if (mayBePrice && givesStatedTotal([{ qty, price: sums[0] }], rows)) prices.push(sums.shift());
  return Array.from({ length: Math.max(prices.length, sums.length) }, (_, at) => ({
    qty: prices[at]?.part === 'material' ? (quantities.at(-1) ?? qty) : qty,
    price: prices[at],
    sum: sums[at],
  }));
}

function byOrder(columns, allRows) {
  const rows = allRows.filter(hasFigures);
  const textsIn = ({ index }) => count(rows, (row) => holdsText(row, index));
  const isNumeric = (column) =>
    count(rows, (row) => row.figures[column.index]) >= (textsIn(column) || 1);
  const firstText = columns.find((column) => !isNumeric(column) && textsIn(column));
  const [qty, price, sum] = columns.filter((c) => c.index > firstText?.index && isNumeric(c));
  if (price) return [{ qty, price, sum }];
  // Any list has a text and a number; one such row, or a header with no money, is no estimate.
  const isHeaded = qty && allRows.some((row) => !hasFigures(row) && holdsText(row, qty.index));
  return qty && !isHeaded && rows.length > 1 ? [{ sum: qty }] : [];
}

export function findPriceSets(columns, rows) {
  for (const find of [byArithmetic, byHeaders, byOrder]) {
    const sets = find(columns, rows);
    if (sets.length) return sets;
  }
  return [];
}
