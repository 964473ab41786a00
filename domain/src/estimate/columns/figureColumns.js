// Chooses the columns of quantity, price and sum: by arithmetic, else by headers, else by order.
// Beside those roles a choice may name a `rival` set of prices, and materials `beside` the works
// that have quantities of their own.
import { addUp, bestOf, count } from '../../import/lists.js';
import { hasFigures, holdsText } from '../cells.js';
import { isMoneyKind, saysDiscount, saysFinalSum, saysOtherCurrency } from './headerWords.js';
import { findProducts, isNear, numberAt } from './products.js';

const preferring = (items, test) => (items.some(test) ? items.filter(test) : items);
const partOf = ({ price, sum }) => price.part ?? sum.part;
const costOf = (rows, qty, price) =>
  addUp(rows, (row) => (qty ? numberAt(row, qty) : 1) * numberAt(row, price));
const isStated = (rows, total) =>
  rows.some((row) => row.cells.some((_, index) => Math.abs(numberAt(row, { index }) - total) < 1));

/** The products that give money, leaving out those that only restate a better one. */
function distinctSets(products) {
  const sets = [];
  for (const next of products) {
    const restates = ({ qty, price, sum }) =>
      [next.sum, next.price, next.qty].includes(sum) ||
      [qty, price].every((column) => Object.values(next).includes(column));
    if (!sets.some(restates)) sets.push(next);
  }
  const inRoubles = preferring(sets, ({ sum }) => !saysOtherCurrency(sum.header));
  return preferring(inRoubles, ({ price, sum }) => price.kind !== 'aside' && sum.kind !== 'aside');
}

/** Works and materials: a column or a total holds both, or else their headers say so. */
function areParts(pair, columns, rows) {
  const priced = rows.filter((row) => pair.every(({ sum }) => numberAt(row, sum)));
  const holdsBoth = (column) => (row) =>
    isNear(
      addUp(pair, ({ sum }) => numberAt(row, sum)),
      numberAt(row, column),
    );
  return (
    count(pair, (set) => partOf(set) === 'material') === 1 ||
    columns.some((column) => count(priced, holdsBoth(column)) > priced.length / 2) ||
    isStated(
      rows,
      addUp(pair, ({ qty, price }) => costOf(rows, qty, price)),
    )
  );
}

/** A second price that the sums include, as in «Работа | Материал | Итого». */
function secondPrice({ qty, price, sum }, columns, rows) {
  const agreeing = (second) =>
    count(rows, (row) => {
      const both = numberAt(row, price) + (second ? numberAt(row, second) : 0);
      return numberAt(row, sum) && isNear(numberAt(row, qty) * both, numberAt(row, sum));
    });
  const unused = columns.filter((column) => ![qty, price, sum].includes(column));
  return bestOf(
    [undefined, ...unused.filter(({ kind, part }) => !kind || part || isMoneyKind(kind))],
    agreeing,
  );
}

function byArithmetic(columns, rows) {
  const hasQuantities = columns.some(({ kind }) => kind === 'qty');
  // Length × width gives an area, and a price × a markup gives another price.
  const givesMoney = ({ qty, sum }) =>
    sum.kind !== 'qty' && !(hasQuantities && sum.kind === 'price' && qty.kind !== 'qty');
  const products = findProducts(columns, rows).filter(givesMoney);
  const sets = distinctSets(products).sort((a, b) => b.total - a.total);
  const named = columns.filter((c) => isMoneyKind(c.kind) && rows.some((row) => numberAt(row, c)));
  const usesNamed = ({ price, sum }) =>
    !named.length || named.includes(price) || named.includes(sum);
  if (!sets.some(usesNamed)) return undefined;

  // A sum further right may carry the same line on: «Сумма | НДС | Всего».
  const finalSum = (set) =>
    products
      .filter(({ qty, price }) => qty === set.qty && price === set.price)
      .map(({ sum }) => sum)
      .filter((sum) => isMoneyKind(sum.kind) && !sets.some((other) => other.sum === sum))
      .filter(({ header }) => saysFinalSum(header))
      .reduce((last, sum) => (sum.index > last.index ? sum : last), set.sum);
  const whole = (set) => {
    const roles = { qty: set.qty, price: set.price, sum: finalSum(set) };
    return { ...roles, materialPrice: secondPrice(roles, columns, rows) };
  };

  const [highest, ...lower] = sets;
  const holdsTheRest =
    lower.length > 1 &&
    isNear(
      addUp(lower, ({ total }) => total),
      highest.total,
    );
  if (!lower.length || holdsTheRest) return whole(highest);

  const [left, right] = sets.slice(0, 2).sort((a, b) => a.sum.index - b.sum.index);
  const hasOwnNames = columns.some(
    ({ index, kind }) =>
      index > left.sum.index && index < right.qty.index && ['name', 'subject'].includes(kind),
  );
  if (hasOwnNames || areParts([left, right], columns, rows)) {
    const { qty, price, sum } = left;
    if (qty !== right.qty) return { qty, price, sum, materialSum: right.sum, beside: right };
    if (finalSum(left) !== sum) return whole(left);
    return { qty, price, sum, materialPrice: right.price, materialSum: right.sum };
  }
  // Clients read the budget, so the lower prices, which may be the crew's, are never the default.
  const taken = sets.find(({ price }) => /со скидк|discounted/i.test(price.header)) ?? highest;
  return { ...whole(taken), rival: sets.find((set) => set !== taken) };
}

/** The one column for a figure, or those for works and for materials, which add up to it. */
function wholeOrParts(columns, chooseWhole) {
  const material = columns.find(({ part }) => part === 'material');
  const work = columns.find(({ part }) => part === 'work');
  const wholes = columns.filter(({ part }) => !part);
  if (material && work) return wholes.length ? [chooseWhole(wholes)] : [work, material];
  if (material && wholes.length === 1 && !saysFinalSum(wholes[0].header)) {
    return [wholes[0], material];
  }
  return [chooseWhole(columns)];
}

function byHeaders(columns, rows) {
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

  // «Стоимость» is the price where it stands before the sum, or where that gives a stated total.
  if (qty && !prices.length && sums[0].kind === 'cost') {
    const isBeforeSum = sums.length === 2 && !sums[1].part;
    const isMultiplied =
      rows.some((row) => numberAt(row, qty) > 1) && isStated(rows, costOf(rows, qty, sums[0]));
    if (isBeforeSum || isMultiplied) [prices, sums] = [sums.slice(0, 1), sums.slice(1)];
  }
  const [price, materialPrice] = wholeOrParts(prices, (wholes) => {
    const proven = preferring(wholes, (column) => isStated(rows, costOf(rows, qty, column)));
    const payable = preferring(
      proven,
      ({ header }) => saysDiscount(header) && saysFinalSum(header),
    );
    return bestOf(payable, (column) => costOf(rows, qty, column));
  });
  const [sum, materialSum] = wholeOrParts(
    sums,
    (wholes) =>
      wholes.findLast(({ header }) => saysFinalSum(header)) ??
      bestOf(wholes, (column) => costOf(rows, undefined, column)),
  );
  if (!materialPrice || quantities.length < 2)
    return { qty, price, materialPrice, sum, materialSum };
  const beside = { qty: quantities.at(-1), price: materialPrice, sum: materialSum };
  return { qty, price, sum, materialSum, beside };
}

function byOrder(columns, allRows) {
  const rows = allRows.filter(hasFigures);
  const isNumeric = ({ index }) =>
    count(rows, (row) => row.figures[index]) >= (count(rows, (row) => holdsText(row, index)) || 1);
  const firstText = columns.find(
    (c) => !isNumeric(c) && rows.some((row) => holdsText(row, c.index)),
  );
  const [qty, price, sum] = columns.filter((c) => c.index > firstText?.index && isNumeric(c));
  if (price) return { qty, price, sum };
  // Any list has a text and a number; one such row, or a header with no money, is no estimate.
  const isHeaded = qty && allRows.some((row) => !hasFigures(row) && holdsText(row, qty.index));
  return qty && !isHeaded && rows.length > 1 ? { sum: qty } : undefined;
}

export const chooseFigureColumns = (columns, rows) =>
  byArithmetic(columns, rows) ?? byHeaders(columns, rows) ?? byOrder(columns, rows);
