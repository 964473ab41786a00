// Numbers as people type them. Results are canonical: a dot for decimals and no grouping.
import Big from 'big.js';
import { Refusal } from './errors.js';
import { LIMITS } from './limits.js';
import { formatMoney, formatQuantity, plainMoney } from './money.js';

const LONGEST_NUMBER = 64;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const ROUBLES = '(?:₽|руб(?:лей|ля|ль)?\\.?|р\\.?|p\\.|rub(?:les?)?\\.?|rur)';
const TYPED = new RegExp(
  `^([-+]?) ?(?:${ROUBLES} ?)?([-+]?)([\\d.,][\\d.,' ]*?) ?(?:${ROUBLES})?$`,
  'i',
);
const UNGROUPED = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
const OTHER_MARK = { ',': '.', '.': ',' };

/**
 * What a text can mean as a number, or null. `value` is the plain reading, and `decimalMark` the
 * mark that the text proves, if any. "1,500" proves none: it also has a `thousands` reading, and
 * `doubtfulMark` is the mark in question.
 */
export function numberReadings(text) {
  if (text.length > LONGEST_NUMBER) return null;
  const typed = TYPED.exec(
    text
      .replace(INVISIBLE, '')
      .replace(/\s+/g, ' ')
      .replace(/[−‐‑‒–—]/g, '-')
      .replace(/’/g, "'")
      .trim(),
  );
  if (!typed || (typed[1] && typed[2]) || !/\d/.test(typed[3])) return null;
  const sign = typed[1] === '-' || typed[2] === '-' ? '-' : '';
  const join = (whole, fraction) =>
    `${sign}${whole.replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;

  const plain = UNGROUPED.exec(typed[3]);
  const grouped = GROUPED.exec(typed[3]);
  if (plain) {
    const value = join(plain[1], plain[3]);
    return grouped && plain[2]
      ? { value, thousands: join(grouped[1]), doubtfulMark: plain[2] }
      : { value, decimalMark: plain[2] };
  }
  if (!grouped || grouped[2] === grouped[3]) return null;
  return { value: join(grouped[1], grouped[4]), decimalMark: grouped[3] ?? OTHER_MARK[grouped[2]] };
}

function readingsOf(value) {
  if (Number.isFinite(value)) return { value: String(value) };
  if (typeof value === 'string' && !value.trim()) throw new Refusal('number_required');
  const readings = typeof value === 'string' ? numberReadings(value) : null;
  if (!readings) throw new Refusal('number_invalid');
  return readings;
}

const groupsThousands = (readings, language) => language === 'en' && readings.doubtfulMark === ',';
const fitsDecimals = (number, decimals) => number.round(decimals).eq(number);

/** Roubles with two decimals, "1500.00". Only a `signed` amount may be below zero. */
export function readMoney(value, language, { signed = false } = {}) {
  const readings = readingsOf(value);
  const inThousands = groupsThousands(readings, language);
  const amount = Big(inThousands ? readings.thousands : readings.value);
  if (amount.lt(0) && !signed) throw new Refusal('money_negative');
  if (readings.thousands && !inThousands) {
    // Both readings are offered in a form that can be typed back without a second question.
    throw new Refusal('money_ambiguous', {
      params: {
        typed: value.trim(),
        thousands: readings.thousands,
        fraction: plainMoney(amount, language),
      },
    });
  }
  if (amount.abs().gt(LIMITS.money)) {
    throw new Refusal('money_too_large', {
      params: { limit: formatMoney(LIMITS.money, language) },
    });
  }
  if (!fitsDecimals(amount, 2)) throw new Refusal('money_too_precise');
  return amount.eq(0) ? '0.00' : amount.toFixed(2);
}

/** A quantity above zero with at most three decimals, "1.5". */
export function readQuantity(value, language) {
  const readings = readingsOf(value);
  const qty = Big(groupsThousands(readings, language) ? readings.thousands : readings.value);
  if (qty.lte(0)) throw new Refusal('quantity_not_positive');
  if (qty.gt(LIMITS.quantity)) {
    throw new Refusal('quantity_too_large', {
      params: { limit: formatQuantity(LIMITS.quantity, language) },
    });
  }
  if (!fitsDecimals(qty, 3)) throw new Refusal('quantity_too_precise');
  return qty.toFixed();
}

/** A whole number of either sign, such as a count of days. */
export function readWholeNumber(value) {
  const readings = readingsOf(value);
  const number = Number(readings.value);
  if (readings.thousands || !Number.isSafeInteger(number) || !Big(readings.value).eq(number)) {
    throw new Refusal('number_not_whole');
  }
  return number === 0 ? 0 : number;
}
