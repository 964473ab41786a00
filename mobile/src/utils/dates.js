import { moscowTime, toDayNumber, weekdayOf, yearOf } from '@turnkey/domain/dates';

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

/** `2027-01-12` as «12 янв», or with both options «вт, 12 янв 2027». */
export function formatDate(date, language, { year = false, weekday = false } = {}) {
  const { months, weekdays } = NAMES[language];
  const before = weekday ? `${weekdays[weekdayOf(toDayNumber(date))]}, ` : '';
  const after = year ? ` ${yearOf(date)}` : '';
  return `${before}${dayOf(date)} ${months[monthOf(date) - 1]}${after}`;
}

/** «11–15 янв» or «28 янв – 3 фев». A range across New Year always names its years. */
export function formatDateRange(from, to, language, { year = false } = {}) {
  const twoYears = yearOf(from) !== yearOf(to);
  const end = formatDate(to, language, { year: year || twoYears });
  if (from === to) return end;
  if (!twoYears && monthOf(from) === monthOf(to)) return `${dayOf(from)}–${end}`;
  return `${formatDate(from, language, { year: twoYears })} – ${end}`;
}

/** An instant on the Moscow clock: «12 янв, 14:05». Takes the options of `formatDate`. */
export function formatMoment(instant, language, options) {
  const [date, time] = moscowTime(instant).split('T');
  return `${formatDate(date, language, options)}, ${time}`;
}
