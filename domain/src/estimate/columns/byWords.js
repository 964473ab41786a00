// Chooses the figure columns of a table in which nothing multiplies out.
import { bestOf, count, preferring } from '../../import/lists.js';
import { hasFigures, holdsText } from '../cells.js';
import { saysDiscounted, saysFinalSum } from './headerWords.js';
import { costOf, isStated, numberAt } from './products.js';

/** The one column for a figure, or those for works and for materials, which add up to it. */
function wholeOrParts(columns, chooseWhole) {
  const material = columns.find(({ part }) => part === 'material');
  const work = columns.find(({ part }) => part === 'work');
  const wholes = columns.filter(({ part }) => !part);
  if (!material || !work) return [chooseWhole(columns)];
  return wholes.length ? [chooseWhole(wholes)] : [work, material];
}

export function byHeaders(columns, rows) {
  const ofKind = (...kinds) =>
    preferring(
      columns.filter(({ kind }) => kinds.includes(kind)),
      (column) => rows.some((row) => numberAt(row, column)),
    );
  let prices = ofKind('price');
  const quantities = ofKind('qty');
  const qty =
    preferring(quantities, ({ header }) => /кол|qty|quantity/i.test(header))[0] ??
    (prices.length ? ofKind('amount')[0] : undefined);
  let sums = ofKind('sum', 'cost', 'amount').filter((column) => column !== qty);
  if (!prices.length && !sums.length) return undefined;

  const givesTotal = (column) => isStated(rows, costOf(rows, qty, column));
  const isCostAPrice =
    qty && !prices.length && sums[0].kind === 'cost' && rows.some((row) => numberAt(row, qty) > 1);
  if (isCostAPrice && givesTotal(sums[0])) [prices, sums] = [sums.slice(0, 1), sums.slice(1)];

  const [price, materialPrice] = wholeOrParts(prices, (wholes) => {
    const proven = preferring(wholes, givesTotal);
    const payable = preferring(proven, ({ header }) => saysDiscounted(header));
    return bestOf(payable, (column) => costOf(rows, qty, column));
  });
  const [sum, materialSum] = wholeOrParts(
    sums,
    (wholes) =>
      wholes.findLast(({ header }) => saysFinalSum(header)) ??
      bestOf(wholes, (column) => costOf(rows, undefined, column)),
  );
  if (materialPrice && quantities.length > 1) {
    const beside = { qty: quantities.at(-1), price: materialPrice, sum: materialSum };
    return { qty, price, sum, materialSum, beside };
  }
  return { qty, price, materialPrice, sum, materialSum };
}

export function byOrder(columns, allRows) {
  const rows = allRows.filter(hasFigures);
  const textsIn = ({ index }) => count(rows, (row) => holdsText(row, index));
  const isNumeric = (column) =>
    count(rows, (row) => row.figures[column.index]) >= (textsIn(column) || 1);
  const firstText = columns.find((column) => !isNumeric(column) && textsIn(column));
  const [qty, price, sum] = columns.filter((c) => c.index > firstText?.index && isNumeric(c));
  if (price) return { qty, price, sum };
  // Any list has a text and a number; one such row, or a header with no money, is no estimate.
  const isHeaded = qty && allRows.some((row) => !hasFigures(row) && holdsText(row, qty.index));
  return qty && !isHeaded && rows.length > 1 ? { sum: qty } : undefined;
}
