// Makes the figure columns from a table's sets of prices. Two sets are either works and materials,
// which are added, or rivals, of which one is taken.
import { addUp, bestOf, count, preferring } from '../../import/lists.js';
import { isMoneyKind, saysDiscounted, saysFinalSum } from './headerWords.js';
import { findPriceSets } from './priceSets.js';
import { costAt, givesStatedTotal, isNear, numberAt, worthOf } from './products.js';

const figuresOf = ({ qty, price, sum }) => ({ qty, price, sum });
const firstColumnOf = ({ price, sum }) => price ?? sum;
const lastColumnOf = ({ price, sum }) => sum ?? price;
const partOf = ({ price, sum }) => price?.part ?? sum?.part;
const saysWhole = (set) => !partOf(set) && saysFinalSum(firstColumnOf(set).header);

/** One set as the whole of a line, with any second price in it: «Работа | Материал | Итого». */
function alone(set, columns, rows) {
  const { qty, price, materialSum, finalSum: sum = set.sum } = set;
  const agreeing = (second) =>
    count(rows, (row) => {
      const both = numberAt(row, price) + numberAt(row, second);
      return numberAt(row, sum) && isNear(numberAt(row, qty) * both, numberAt(row, sum));
    });
  const seconds = columns
    .filter((column) => price && ![qty, price, sum].includes(column))
    .filter(({ kind, part }) => !kind || part || isMoneyKind(kind));
  return { qty, price, sum, materialSum, materialPrice: bestOf([undefined, ...seconds], agreeing) };
}

/** A column or a total holds both sets, or each has its own names, or their headers say so. */
function areParts(pair, columns, rows) {
  const [left, right] = pair;
  const priced = rows.filter((row) => pair.every((set) => costAt(row, set)));
  const holdsBoth = (column) => (row) =>
    isNear(costAt(row, left) + costAt(row, right), numberAt(row, column));
  const others = columns.filter((column) => column !== left.sum && column !== right.sum);
  const isBetween = ({ index }) => index > lastColumnOf(left).index && index < right.qty?.index;
  return (
    others.some((column) => count(priced, holdsBoth(column)) > priced.length / 2) ||
    givesStatedTotal(pair, rows) ||
    columns.filter(isBetween).some(({ kind }) => kind === 'name' || kind === 'subject') ||
    (count(pair, (set) => partOf(set) === 'material') === 1 && !pair.some(saysWhole))
  );
}

export function chooseFigureColumns(columns, rows) {
  const worth = (set) => worthOf(set, rows);
  const sets = findPriceSets(columns, rows).sort((a, b) => worth(b) - worth(a));
  const [highest, ...lower] = sets;
  if (!highest) return {};
  const holdsTheRest = lower.length > 1 && isNear(addUp(lower, worth), worth(highest));
  if (!lower.length || holdsTheRest) return alone(highest, columns, rows);

  const pair = sets.slice(0, 2).sort((a, b) => firstColumnOf(a).index - firstColumnOf(b).index);
  if (areParts(pair, columns, rows)) {
    const [left, right] = pair;
    const both = { ...figuresOf(left), materialSum: right.sum };
    if (left.qty !== right.qty) return { ...both, beside: figuresOf(right) };
    return left.finalSum ? alone(left, columns, rows) : { ...both, materialPrice: right.price };
  }
  // Clients read the budget, so the lower prices, which may be the crew's, are never the default.
  const proven = preferring(sets, (set) => set.sum || givesStatedTotal([set], rows));
  const discounted = preferring(proven, (set) => saysDiscounted(firstColumnOf(set).header));
  const [taken] = preferring(discounted, (set) => !set.price && saysWhole(set));
  return { ...alone(taken, columns, rows), rival: figuresOf(sets.find((set) => set !== taken)) };
}
