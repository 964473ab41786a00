// Every figure of a budget. None is stored: lines give sections, and sections give the whole.
import { compareMoney, lineTotal, subtractMoney, sumMoney } from '../money.js';
import { markRepeats } from './repeats.js';

export const ZERO = '0.00';
const FIGURES = ['total', 'spent', 'leftToPay', 'overrun'];

const eachFigure = (compute) =>
  Object.fromEntries(FIGURES.map((figure) => [figure, compute(figure)]));

export const NO_FIGURES = eachFigure(() => ZERO);

export const isRefund = ({ amount }) => compareMoney(amount, 0) < 0;

export const spentOf = (expenses) => sumMoney(expenses.map(({ amount }) => amount));

export function lineFigures({ qty, unitPrice, expenses }) {
  const total = lineTotal(qty, unitPrice);
  if (expenses.length === 0) return { ...NO_FIGURES, total, leftToPay: total };
  const spent = spentOf(expenses);
  return compareMoney(spent, total) > 0
    ? { total, spent, leftToPay: ZERO, overrun: subtractMoney(spent, total) }
    : { total, spent, leftToPay: subtractMoney(total, spent), overrun: ZERO };
}

/** Each figure is summed apart, so one line's overrun never hides what is left to pay on another. */
export const sumFigures = (parts) =>
  eachFigure((figure) =>
    sumMoney(parts.map((part) => part[figure]).filter((amount) => amount !== ZERO)),
  );

/** The figures of `whole` once its part `before` has become `after`, without summing it again. */
export const exchangeFigures = (whole, before = NO_FIGURES, after = NO_FIGURES) =>
  eachFigure((figure) => subtractMoney(sumMoney([whole[figure], after[figure]]), before[figure]));

export const describeItem = ({ id, name, qty, unit, unitPrice, expenses }) => ({
  id,
  name,
  qty,
  unit,
  unitPrice,
  ...lineFigures({ qty, unitPrice, expenses }),
  expenses: markRepeats(expenses),
});

export const describeSection = ({ id, name }, items) => ({ id, name, ...sumFigures(items), items });

export const describeBudget = (sections) => ({ ...sumFigures(sections), sections });
