// Turns a priced row into a budget line, or says why it cannot be one.
import Big from 'big.js';
import { LIMITS } from '../limits.js';
import { compareMoney, divideMoney, lineTotal, roundMoney } from '../money.js';
import { isEmptyMark, shorten } from './cells.js';
import { FIGURE_ROLES } from './columns.js';

// A formula that was saved as text, or a column too narrow for its number, states no sum.
const NO_SUM = /^[=#]/;

// A double is exact to 15 digits, and a few operations on it spoil the last two.
const withoutNoise = (value) => Big(value).prec(13).round(8);
const add = (a, b) => (a && b ? a.plus(b) : (a ?? b));
const leftOut = (code, params) => ({ leftOut: [code, params] });

/** What a figure may be, given the file's decimal mark: one value, or two if it is unsettled. */
export function valuesOf({ value, thousands, doubtfulMark }, decimalMark) {
  if (!thousands || doubtfulMark === decimalMark) return [value];
  return decimalMark ? [thousands] : [value, thousands];
}

function quantityValues(figure, decimalMark, row) {
  // Three decimals are usual in a quantity, so «1.125» is never thousands on the file's word alone.
  if (figure.doubtfulMark === '.') return valuesOf(figure, decimalMark === ',' ? undefined : '.');
  const isRussian = figure.doubtfulMark && row.cells.some((cell) => /[а-я]/i.test(cell));
  return valuesOf(figure, decimalMark ?? (isRussian ? ',' : undefined));
}

function combinations(options) {
  return options.reduce(
    (all, [role, values]) =>
      all.flatMap((chosen) => values.map((value) => ({ ...chosen, [role]: withoutNoise(value) }))),
    [{}],
  );
}

const toNumbers = (chosen) => ({
  qty: chosen.qty,
  price: add(chosen.price, chosen.materialPrice),
  sum: add(chosen.sum, chosen.materialSum),
});
const addsUp = ({ qty, price, sum }) =>
  Boolean(qty && price && sum) && lineTotal(qty, price) === roundMoney(sum);

/** The row's `qty`, `price` and `sum`. Its own arithmetic settles «1,500» first, then the file. */
function settleNumbers(row, roles, decimalMark) {
  const present = FIGURE_ROLES.map((role) => [role, row.figures[roles[role]]]).filter(
    ([, figure]) => figure,
  );
  if (present.some(([, figure]) => figure.thousands)) {
    const everyReading = present.map(([role, figure]) => [role, valuesOf(figure)]);
    const agreeing = combinations(everyReading).map(toNumbers).filter(addsUp);
    if (agreeing.length === 1) return agreeing[0];
  }
  const options = present.map(([role, figure]) => [
    role,
    role === 'qty' ? quantityValues(figure, decimalMark, row) : valuesOf(figure, decimalMark),
  ]);
  const unsettled = options.find(([, values]) => values.length > 1);
  if (!unsettled) return toNumbers(combinations(options)[0]);
  const [role, [fraction, thousands]] = unsettled;
  return leftOut('estimate_ambiguous', {
    typed: row.cells[roles[role]],
    thousands,
    fraction: Big(fraction).toFixed().replace('.', row.figures[roles[role]].doubtfulMark),
  });
}

function wordsForFigure(row, roles) {
  const role = FIGURE_ROLES.find((name) => {
    const cell = row.cells[roles[name]];
    if (isEmptyMark(cell) || row.figures[roles[name]]) return false;
    return !(name === 'sum' && NO_SUM.test(cell) && row.figures[roles.price]);
  });
  return role && shorten(row.cells[roles[role]], 60);
}

const roundQuantity = (qty) => qty.round(3, Big.roundHalfUp);

function fromSum({ qty = Big(1), sum }) {
  const unitPrice = divideMoney(sum, qty);
  return lineTotal(roundQuantity(qty), unitPrice) === roundMoney(sum)
    ? { qty, unitPrice }
    : { qty: Big(1), unitPrice: sum, lumped: true };
}

function withoutQuantity({ price, sum }, roles, unit) {
  if (sum?.gt(0)) {
    const qty = price.gt(0) ? roundQuantity(sum.div(price)) : Big(0);
    if (qty.gt(0) && addsUp({ qty, price, sum })) return { qty, unitPrice: price };
    return { qty: Big(1), unitPrice: sum, note: ['estimate_taken_whole'] };
  }
  if (roles.qty === undefined) return { qty: Big(1), unitPrice: price };
  // A price list leaves the quantity empty for work that was not ordered.
  if (unit || roles.sum !== undefined) return leftOut('estimate_no_quantity');
  return { qty: Big(1), unitPrice: price, note: ['estimate_quantity_assumed'] };
}

function chooseFigures(numbers, roles, unit) {
  const { qty, price, sum } = numbers;
  if ([qty, price, sum].some((number) => number?.lt(0))) return leftOut('estimate_negative');
  if (!price && !sum) return leftOut('estimate_no_price');
  if (qty && roundQuantity(qty).eq(0)) return leftOut('estimate_no_quantity');
  if (!price) return fromSum(numbers);
  return qty ? { qty, unitPrice: price } : withoutQuantity(numbers, roles, unit);
}

/** `{item, stated, notes}`, where `stated` is the file's sum for the row, or `{leftOut}`. */
export function readLine(row, table, text, decimalMark) {
  const { roles, header } = table;
  const words = wordsForFigure(row, roles);
  if (words) return leftOut('estimate_words_for_figure', { words });
  const numbers = settleNumbers(row, roles, decimalMark);
  if (numbers.leftOut) return numbers;
  // An unquoted «12,5» in a comma-separated file pushes every later figure one column on.
  const overflows = header && row.figures.slice(header.cells.length).some(Boolean);
  if (overflows && !addsUp(numbers)) return leftOut('estimate_extra_cells');

  const chosen = chooseFigures(numbers, roles, text.unit);
  if (chosen.leftOut) return chosen;
  const qty = roundQuantity(chosen.qty).toFixed();
  const unitPrice = roundMoney(chosen.unitPrice);
  const total = lineTotal(qty, unitPrice);
  if (chosen.qty.gt(LIMITS.quantity)) return leftOut('estimate_quantity_too_large');
  if ([unitPrice, total].some((amount) => compareMoney(amount, LIMITS.money) > 0)) {
    return leftOut('estimate_amount_too_large');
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
  return {
    item: { name, qty, unit, unitPrice, total, row: row.number },
    stated: numbers.sum ? roundMoney(numbers.sum) : lineTotal(chosen.qty, chosen.unitPrice),
    notes,
  };
}

/** What the figures of a total row add up to: one amount, or more if a figure is unsettled. */
export function statedAmounts(figures, decimalMark) {
  const options = figures.map((figure, index) => [index, valuesOf(figure, decimalMark)]);
  return combinations(options).map((chosen) => roundMoney(Object.values(chosen).reduce(add)));
}
