// Finds a table's sets of prices, `{qty, price, sum}`: by arithmetic, else by headers, else by order.
import { count, preferring } from '../../import/lists.js';
import { hasFigures, holdsText } from '../cells.js';
import {
  isMoneyKind,
  saysAddedTax,
  saysChanged,
  saysDiscount,
  saysFinalSum,
  saysOtherCurrency,
  saysPlainSum,
} from './headerWords.js';
import { findProducts, givesStatedTotal, isNear, numberAt, worthOf } from './products.js';

const holdsNumbers = (rows) => (column) => rows.some((row) => numberAt(row, column));

const isLaterSum = ({ index, kind }, set) =>
  index > set.sum.index && isMoneyKind(kind) && kind !== 'price';

/** «Сумма | НДС | Всего», or «Сумма без скидки | Скидка | Сумма». */
function isFinalSum(sum, set, columns) {
  const between = columns.filter(({ index }) => index > set.sum.index && index < sum.index);
  const isChanged = between.some(({ header }) => saysDiscount(header) || saysAddedTax(header));
  const isSaid = saysFinalSum(sum.header) || (isChanged && saysPlainSum(sum.header));
  return isLaterSum(sum, set) && isSaid;
}

/** Length × width gives an area, and a price × a markup gives another price. */
function moneyProducts(columns, rows) {
  const hasQuantities = columns.some(({ kind }) => kind === 'qty');
  const products = findProducts(columns, rows).filter(
    ({ qty, sum }) =>
      sum.kind !== 'qty' && !(hasQuantities && sum.kind === 'price' && qty.kind !== 'qty'),
  );
  const named = columns.filter(({ kind }) => isMoneyKind(kind)).filter(holdsNumbers(rows));
  const usesNamed = ({ price, sum }) => named.includes(price) || named.includes(sum);
  return !named.length || products.some(usesNamed) ? products : [];
}

/**
 * Another sum of the same quantity and price holds the other rows, or carries the same ones on. One
 * that holds only some of the same is a part of the first: «Всего | в том числе работа».
 */
function addSum(set, sum, columns, rows) {
  const lines = rows.filter((row) => numberAt(row, set.qty) && numberAt(row, set.sum));
  const shared = count(lines, (row) => numberAt(row, sum));
  if (shared === 0) set.materialSum = sum;
  else if (shared >= lines.length * 0.9 && isFinalSum(sum, set, columns)) set.finalSum = sum;
}

/** «Сумма со скидкой» where no column names the discount, or «Материалы» with a total of its own. */
function sumsWithoutPrices(set, columns, rows) {
  const worth = worthOf(set, rows);
  const totalRow = rows.findLast((row) => isNear(numberAt(row, set.sum), worth));
  const isCounted = (other) =>
    givesStatedTotal([set, other], rows) ||
    (totalRow && isNear(numberAt(totalRow, other.sum), worthOf(other, rows)));
  const isAnother = (other) =>
    saysChanged(other.sum.header) ||
    (other.sum.part && saysPlainSum(other.sum.header) && isCounted(other));
  return columns
    .filter((sum) => sum.index > set.sum.index && sum !== set.materialSum)
    .filter((sum) => isLaterSum(sum, set) || saysPlainSum(sum.header))
    .filter(holdsNumbers(rows))
    .map((sum) => ({ qty: set.qty, sum }))
    .filter(isAnother);
}

function byArithmetic(columns, rows) {
  const all = [];
  for (const next of moneyProducts(columns, rows)) {
    const uses = (column) => [next.qty, next.price, next.sum].includes(column);
    const same = all.find(({ qty, price, sum }) => uses(sum) || (uses(qty) && uses(price)));
    if (!same) all.push(next);
    else if (same.qty === next.qty && same.price === next.price) {
      addSum(same, next.sum, columns, rows);
    }
  }
  const inRoubles = preferring(all, ({ sum }) => !saysOtherCurrency(sum.header));
  const sets = preferring(inRoubles, ({ price, sum }) => ![price.kind, sum.kind].includes('aside'));
  if (sets.length !== 1 || sets[0].finalSum) return sets;
  return [...sets, ...sumsWithoutPrices(sets[0], columns, rows)];
}

function byHeaders(columns, rows) {
  const ofKind = (...kinds) =>
    preferring(
      columns.filter(({ kind }) => kinds.includes(kind)),
      holdsNumbers(rows),
    );
  const [prices, quantities] = [ofKind('price'), ofKind('qty')];
  const qty =
    preferring(quantities, ({ header }) => /кол|qty|quantity/i.test(header))[0] ??
    (prices.length ? ofKind('amount')[0] : undefined);
  const sums = ofKind('sum', 'cost', 'amount').filter((column) => column !== qty);

  // «Стоимость» is the price if the sums were left empty, or if that gives a stated total.
  if (qty && !prices.length && sums[0]?.kind === 'cost') {
    const hasEmptySums = sums.length === 1 && ofKind('sum').length > 0;
    const multiplies = rows.some((row) => numberAt(row, qty) > 1);
    if (hasEmptySums || (multiplies && givesStatedTotal([{ qty, price: sums[0] }], rows))) {
      prices.push(sums.shift());
    }
  }
  // Prices pair with sums in order. With fewer prices than sums, there is no telling whose they are.
  if (count(sums, holdsNumbers(rows)) > prices.length) return sums.map((sum) => ({ qty, sum }));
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
