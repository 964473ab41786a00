import { MINUTE_MS, toDayNumber, weekdayOf, yearOf } from '@turnkey/domain/dates';

// Intl's short names differ between Hermes and browsers («янв.», «2027 г.», "Sept").
const NAMES = {
  ru: {
    months: 'янв фев мар апр мая июн июл авг сен окт ноя дек'.split(' '),
    weekdays: 'пн вт ср чт пт сб вс'.split(' '),
  },
  en: {
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    weekdays: 'Mon Tue Wed Thu Fri Sat Sun'.split(' '),
  },
};

const dayOf = (date) => Number(date.slice(8, 10));
const monthOf = (date) => Number(date.slice(5, 7));
const dayAndMonth = (date, language) =>
  `${dayOf(date)} ${NAMES[language].months[monthOf(date) - 1]}`;

/** The device's wall clock at an instant: `{ date: '2027-01-12', time: '14:05' }`. */
export function localTime(instant) {
  const moment = new Date(instant);
  const text = new Date(moment - moment.getTimezoneOffset() * MINUTE_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

let thisYear = new Date().getFullYear();

/** Sets the year that goes without saying. The server's clock calls this: a device's may be wrong. */
export function setPresent(instant) {
  thisYear = new Date(instant).getFullYear();
}

/**
 * `2027-01-12` as «12 янв», or with both options «вт, 12 янв 2027». A date in any year but this one
 * always names its year.
 */
export function formatDate(date, language, { year = false, weekday = false } = {}) {
  const before = weekday ? `${NAMES[language].weekdays[weekdayOf(toDayNumber(date))]}, ` : '';
  const after = year || yearOf(date) !== thisYear ? ` ${yearOf(date)}` : '';
  return `${before}${dayAndMonth(date, language)}${after}`;
}

/** «11–15 янв» or «28 янв – 3 фев». A range across New Year always names its years. */
export function formatDateRange(from, to, language, { year = false } = {}) {
  const twoYears = yearOf(from) !== yearOf(to);
  const end = formatDate(to, language, { year: year || twoYears });
  if (from === to) return end;
  if (twoYears) return `${formatDate(from, language, { year: true })} – ${end}`;
  if (monthOf(from) === monthOf(to)) return `${dayOf(from)}–${end}`;
  return `${dayAndMonth(from, language)} – ${end}`;
}

/** An instant in the device's own zone: «12 янв, 14:05». Takes the options of `formatDate`. */
export function formatMoment(instant, language, options) {
  const { date, time } = localTime(instant);
  return `${formatDate(date, language, options)}, ${time}`;
}
