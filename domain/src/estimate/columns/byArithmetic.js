// Chooses the figure columns among the sets of prices, `{qty, price, sum}`, that multiply out.
// Two sets are either works and materials, which are added, or rivals, of which one is taken.
import { addUp, bestOf, count, preferring } from '../../import/lists.js';
import { isMoneyKind, saysDiscounted, saysFinalSum } from './headerWords.js';
import { costOf, findProducts, isNear, isStated, numberAt } from './products.js';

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

/** The products that restate no better one, the highest first. */
function distinctSets(products) {
  const sets = [];
  for (const next of products) {
    const columns = [next.qty, next.price, next.sum];
    const restates = ({ qty, price, sum }) =>
      columns.includes(sum) || (columns.includes(qty) && columns.includes(price));
    if (!sets.some(restates)) sets.push(next);
  }
  const isPayable = ({ price, sum }) => price.kind !== 'aside' && sum.kind !== 'aside';
  return preferring(sets, isPayable).sort((a, b) => b.total - a.total);
}

/** A sum further right may carry the same line on: «Сумма | НДС | Всего». */
const finalSumOf = (set, products, sets) =>
  products
    .filter(({ qty, price }) => qty === set.qty && price === set.price)
    .map(({ sum }) => sum)
    .filter((sum) => isMoneyKind(sum.kind) && saysFinalSum(sum.header))
    .filter((sum) => !sets.some((other) => other.sum === sum))
    .reduce((last, sum) => (sum.index > last.index ? sum : last), set.sum);

/** One set as the whole of a line, with any second price in it: «Работа | Материал | Итого». */
function alone({ qty, price, finalSum: sum }, columns, rows) {
  const agreeing = (second) =>
    count(rows, (row) => {
      const both = numberAt(row, price) + (second ? numberAt(row, second) : 0);
      return numberAt(row, sum) && isNear(numberAt(row, qty) * both, numberAt(row, sum));
    });
  const seconds = columns
    .filter((column) => ![qty, price, sum].includes(column))
    .filter(({ kind, part }) => !kind || part || isMoneyKind(kind));
  return { qty, price, sum, materialPrice: bestOf([undefined, ...seconds], agreeing) };
}

/** A column or a total holds both sets, or each has its own names, or their headers say so. */
function areParts(pair, columns, rows) {
  const [left, right] = pair;
  const priced = rows.filter((row) => pair.every(({ sum }) => numberAt(row, sum)));
  const holdsBoth = (column) => (row) =>
    isNear(numberAt(row, left.sum) + numberAt(row, right.sum), numberAt(row, column));
  const between = columns.filter(({ index }) => index > left.sum.index && index < right.qty.index);
  return (
    columns.some((column) => count(priced, holdsBoth(column)) > priced.length / 2) ||
    isStated(rows, costOf(rows, left.qty, left.price) + costOf(rows, right.qty, right.price)) ||
    between.some(({ kind }) => kind === 'name' || kind === 'subject') ||
    count(pair, ({ price, sum }) => (price.part ?? sum.part) === 'material') === 1
  );
}

export function byArithmetic(columns, rows) {
  const products = moneyProducts(columns, rows);
  const sets = distinctSets(products).map((set, _, all) => ({
    ...set,
    finalSum: finalSumOf(set, products, all),
  }));
  if (!sets.length) return undefined;
  const [highest, ...lower] = sets;
  const theRest = addUp(lower, ({ total }) => total);
  if (!lower.length || (lower.length > 1 && isNear(theRest, highest.total))) {
    return alone(highest, columns, rows);
  }

  const [left, right] = sets.slice(0, 2).sort((a, b) => a.sum.index - b.sum.index);
  const figuresOf = ({ qty, price, sum }) => ({ qty, price, sum });
  if (areParts([left, right], columns, rows)) {
    const both = { ...figuresOf(left), materialSum: right.sum };
    if (left.qty !== right.qty) return { ...both, beside: figuresOf(right) };
    if (left.finalSum !== left.sum) return alone(left, columns, rows);
    return { ...both, materialPrice: right.price };
  }
  // Clients read the budget, so the lower prices, which may be the crew's, are never the default.
  const taken = sets.find(({ price }) => saysDiscounted(price.header)) ?? highest;
  return { ...alone(taken, columns, rows), rival: figuresOf(sets.find((set) => set !== taken)) };
}
