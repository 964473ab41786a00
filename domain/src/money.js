// All arithmetic on money, and how it is written. Amounts are decimal strings, never floats.
import Big from 'big.js';

const NO_BREAK_SPACE = '\u00a0';
const MARKS = {
  ru: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
};
const marksOf = (language) => MARKS[language] ?? MARKS.ru;

/** An amount rounded half up to kopecks, "115.12". */
export const roundMoney = (amount) => Big(amount).round(2, Big.roundHalfUp).toFixed(2);

export const lineTotal = (qty, unitPrice) => roundMoney(Big(qty).times(unitPrice));
export const sumMoney = (amounts) => roundMoney(amounts.reduce((sum, x) => sum.plus(x), Big(0)));
export const subtractMoney = (a, b) => roundMoney(Big(a).minus(b));
export const divideMoney = (amount, divisor) => roundMoney(Big(amount).div(divisor));

/** -1, 0 or 1. */
export const compareMoney = (a, b) => Big(a).cmp(b);

function write(decimal, language, { grouping }) {
  const marks = marksOf(language);
  const [whole, fraction] = decimal.split('.');
  const groups = grouping ? whole.replace(/\B(?=(\d{3})+$)/g, marks.group) : whole;
  return fraction ? groups + marks.decimal + fraction : groups;
}

/**
 * "13 000,00 ₽" or "13,000.00 ₽". `sign` puts a plus before a gain, and `currency: false` leaves
 * out the ₽.
 */
export function formatMoney(amount, language, { sign = false, currency = true } = {}) {
  const rounded = roundMoney(amount);
  const plus = sign && compareMoney(rounded, 0) > 0 ? '+' : '';
  const digits = write(rounded, language, { grouping: true }).replace('-', '−');
  return `${plus}${digits}${currency ? `${NO_BREAK_SPACE}₽` : ''}`;
}

/** "1 250,5" or "1,250.5". */
export const formatQuantity = (qty, language) =>
  write(Big(qty).toFixed(), language, { grouping: true });

/** An amount with its kopecks and no grouping, as a spreadsheet takes it: "1500,00". */
export const plainMoney = (amount, language) =>
  write(roundMoney(amount), language, { grouping: false });

/** An amount for editing in a field: "1500" or "1500,50". It reads back exactly. */
export const editableMoney = (amount, language) =>
  plainMoney(amount, language).replace(/[.,]00$/, '');

/** A quantity for editing in a field: "1250,5". It reads back exactly. */
export const editableQuantity = (qty, language) =>
  write(Big(qty).toFixed(), language, { grouping: false });
