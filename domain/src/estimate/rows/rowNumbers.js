// A row's quantity, price and sum, with works and materials added and «1,500» settled.
import Big from 'big.js';
import { FIGURE_ROLES } from '../../import/roles.js';
import { lineTotal, roundMoney } from '../../money.js';
import { withoutNoise } from '../cells.js';

const add = (a, b) => (a && b ? a.plus(b) : (a ?? b));

/** What a figure may be, given the file's decimal mark: one value, or two if it is unsettled. */
function valuesOf({ value, thousands, doubtfulMark }, decimalMark) {
  if (!thousands || doubtfulMark === decimalMark) return [value];
  return decimalMark ? [thousands] : [value, thousands];
}

function quantityValues(figure, decimalMark, row) {
  // Three decimals are usual in a quantity, so «1.125» is never thousands on the file's word alone.
  if (figure.doubtfulMark === '.') return valuesOf(figure, decimalMark === ',' ? undefined : '.');
  const isRussian = figure.doubtfulMark && row.cells.some((cell) => /[а-я]/i.test(cell));
  return valuesOf(figure, decimalMark ?? (isRussian ? ',' : undefined));
}

/** Every way to take one value for each role. The last takes all doubtful ones as thousands. */
const combinations = (options) =>
  options
    .reduce(
      (all, [role, values]) =>
        all.flatMap((chosen) =>
          values.map((value) => ({ ...chosen, [role]: withoutNoise(value) })),
        ),
      [{}],
    )
    .map(({ qty, price, materialPrice, sum, materialSum }) => {
      const isPartPriced = !materialPrice && sum?.gt(0) && materialSum?.gt(0);
      const wholePrice = isPartPriced ? undefined : add(price, materialPrice);
      return { qty, price: wholePrice, sum: add(sum, materialSum) };
    });

export const multipliesOut = ({ qty, price, sum }) =>
  Boolean(qty && price && sum) && lineTotal(qty, price) === roundMoney(sum);

/**
 * `{qty, price, sum}`. The row's own arithmetic settles «1,500» first, then the file's decimal
 * mark. If neither does, it is read as thousands, and `doubt` names both readings.
 */
export function readNumbers(row, roles, decimalMark) {
  const present = FIGURE_ROLES.map((role) => [role, row.figures[roles[role]]]).filter(
    ([, figure]) => figure,
  );
  if (present.some(([, figure]) => figure.thousands)) {
    const everyReading = present.map(([role, figure]) => [role, valuesOf(figure)]);
    const agreeing = combinations(everyReading).filter(multipliesOut);
    if (agreeing.length === 1) return agreeing[0];
  }
  const options = present.map(([role, figure]) => [
    role,
    role === 'qty' ? quantityValues(figure, decimalMark, row) : valuesOf(figure, decimalMark),
  ]);
  const numbers = combinations(options).at(-1);
  const unsettled = options.find(([, values]) => values.length > 1);
  if (!unsettled) return numbers;
  const [role, [value, thousands]] = unsettled;
  const fraction = Big(value).toFixed().replace('.', row.figures[roles[role]].doubtfulMark);
  const params = { typed: row.cells[roles[role]], thousands, fraction };
  return { ...numbers, doubt: ['estimate_ambiguous', params] };
}
