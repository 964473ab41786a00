// Turns a priced row into a budget line, or says why it cannot be one.
import Big from 'big.js';
import { toKopecks } from '../../import/kopecks.js';
import { FIGURE_ROLES } from '../../import/roles.js';
import { shorten } from '../../import/shorten.js';
import { LIMITS } from '../../limits.js';
import { compareMoney, divideMoney, lineTotal, roundMoney } from '../../money.js';
import { isEmptyMark, rateIn, withoutNoise } from '../cells.js';
import { isExplained } from '../columns/products.js';
import { multipliesOut, readNumbers } from './rowNumbers.js';

// A formula that was saved as text, or a column too narrow for its number, states no sum.
const NO_SUM = /^[=#]/;
const ONE = Big(1);

const refuse = (code, params) => ({ problem: [code, params] });
const roundQuantity = (qty) => qty.round(3, Big.roundHalfUp);
const storedTotal = (qty, price) => Big(lineTotal(roundQuantity(qty), roundMoney(price)));

function wordsForFigure(row, roles) {
  const role = FIGURE_ROLES.find((name) => {
    const cell = row.cells[roles[name]];
    if (isEmptyMark(cell) || row.figures[roles[name]]) return false;
    return !(name === 'sum' && NO_SUM.test(cell) && row.figures[roles.price]);
  });
  return role && shorten(row.cells[roles[role]], 60);
}

/** «Накладные | 10 | % | 20 000» is a tenth of 20 000, and no ten of anything. */
function asShare(numbers, measure) {
  const rate = measure.endsWith('%') && rateIn(measure);
  if (!rate || !(numbers.sum ?? numbers.price)) return numbers;
  return { sum: numbers.sum ?? withoutNoise(numbers.price.times(rate)), doubt: numbers.doubt };
}

function fromSum({ qty = ONE, sum }) {
  const unitPrice = divideMoney(sum, qty);
  return storedTotal(qty, unitPrice).eq(roundMoney(sum))
    ? { qty, unitPrice }
    : { qty: ONE, unitPrice: sum, lumped: true };
}

function withoutQuantity({ price, sum }, roles, unit) {
  if (sum?.gt(0)) {
    const qty = roundQuantity(sum.div(price));
    if (qty.gt(0) && multipliesOut({ qty, price, sum })) return { qty, unitPrice: price };
    return { qty: ONE, unitPrice: sum, note: ['estimate_taken_whole'] };
  }
  if (roles.qty === undefined) return { qty: ONE, unitPrice: price };
  // A price list leaves the quantity empty for work that was not ordered.
  if (unit || roles.sum !== undefined) return refuse('estimate_no_quantity');
  return { qty: ONE, unitPrice: price, note: ['estimate_quantity_assumed'] };
}

/** Whether the row's sum is what will be paid, though the quantity × price that we store is not. */
function isSumRight({ qty, price, sum }, row, { columns, roles }) {
  if (!sum || storedTotal(qty, price).minus(sum).abs().lt(1)) return false;
  if (qty.times(price).minus(sum).abs().lt(0.01)) return true;
  const others = columns.filter(({ index }) => !Object.values(roles).includes(index));
  return isExplained(row, others, [qty, price, sum].map(Number));
}

function chooseFigures(numbers, row, table, unit) {
  const { qty, price, sum } = numbers;
  const words = !sum?.gt(0) && wordsForFigure(row, table.roles);
  if ([qty, price, sum].some((number) => number?.lt(0))) return refuse('estimate_negative');
  if (words) return refuse('estimate_words_for_figure', { words });
  if (!price && !sum) return refuse('estimate_no_price');
  if (qty && roundQuantity(qty).eq(0)) return refuse('estimate_no_quantity');
  if (!price || (price.eq(0) && sum?.gt(0))) return fromSum(numbers);
  if (!qty) return withoutQuantity(numbers, table.roles, unit);
  return isSumRight(numbers, row, table) ? fromSum(numbers) : { qty, unitPrice: price };
}

function lineOf(chosen, row, roles, text) {
  const qty = roundQuantity(chosen.qty).toFixed();
  const unitPrice = roundMoney(chosen.unitPrice);
  const total = lineTotal(qty, unitPrice);
  if (chosen.qty.gt(LIMITS.quantity)) return refuse('estimate_quantity_too_large');
  if ([unitPrice, total].some((amount) => compareMoney(amount, LIMITS.money) > 0)) {
    return refuse('estimate_amount_too_large');
  }

  const notes = chosen.note ? [chosen.note] : [];
  const fit = (value, limit) => {
    if (value.length > limit) notes.push(['estimate_text_shortened', { limit }]);
    return shorten(value, limit);
  };
  const typedUnit = row.figures[roles.qty]?.unit;
  let unit = fit(text.unit || typedUnit || '', LIMITS.unitLength);
  let measure = '';
  if (chosen.lumped) {
    measure = ` (${[row.cells[roles.qty], !typedUnit && unit].filter(Boolean).join(' ')})`;
    unit = '';
  }
  const name = fit(text.name, LIMITS.itemNameLength - measure.length) + measure;
  return { line: { name, qty, unit, unitPrice, total }, notes };
}

/** Half of an amount's last digit, down to roubles: what rounding it may have hidden. */
export const roundingOf = (kopecks) => [100, 10, 1].find((unit) => kopecks % unit === 0) / 2;

/** How far rounding alone, the file's or ours, may put this row from its part in a total. */
function slackOf(amount, line) {
  const ours = line ? Math.abs(toKopecks(line.total) - amount) : 0;
  if (ours === 0) return amount % 100 === 0 ? 0 : 0.5;
  // The file may have multiplied a price that it shows rounded, but 2,40 is not 2.
  const inPrice = Math.min(line.qty * roundingOf(toKopecks(line.unitPrice)), amount / 1000);
  const isRounding = ours < 100 || ours <= inPrice;
  return Math.max(roundingOf(amount), isRounding ? ours + 0.5 : 0);
}

/**
 * The row's `amount` in the file and its `slack`, both in kopecks, with either a `line` and `notes`
 * or the `problem` that allows none. A line with a `doubt` needs a total to bear it out.
 */
export function readLine(row, table, text, decimalMark) {
  const { roles, header } = table;
  const numbers = asShare(
    readNumbers(row, roles, decimalMark),
    `${row.cells[roles.qty]}${text.unit}`,
  );
  const chosen = chooseFigures(numbers, row, table, text.unit);
  const read = chosen.problem ? chosen : lineOf(chosen, row, roles, text);

  const { qty = ONE, price = 0, sum } = numbers;
  const product = qty.times(price);
  const stated = sum ?? (chosen.problem && product.gt(0) ? 0 : product);
  const amount = toKopecks(stated);
  // An unquoted «12,5» in a comma-separated file pushes every later figure one column on.
  const overflows =
    header && !row.isFromWorkbook && row.figures.slice(header.cells.length).some(Boolean);
  const doubt = overflows && !multipliesOut(numbers) ? ['estimate_extra_cells'] : numbers.doubt;
  return { ...read, doubt, amount, slack: slackOf(amount, read.line) };
}
