// A date is a `YYYY-MM-DD` string and never passes through the machine's time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
// Moscow has kept UTC+3 all year since October 2014.
const MOSCOW_OFFSET_MS = 3 * HOUR_MS;

/** Days since 1970-01-01. */
export const toDayNumber = (date) => Date.parse(date) / DAY_MS;
export const fromDayNumber = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date, days) => fromDayNumber(toDayNumber(date) + days);
export const daysBetween = (from, to) => toDayNumber(to) - toDayNumber(from);
export const yearOf = (date) => Number(date.slice(0, 4));

/** 0 for Monday to 6 for Sunday. Day 0 was a Thursday. */
export const weekdayOf = (day) => (day + 3) % 7;
export const mondayOf = (date) => addDays(date, -weekdayOf(toDayNumber(date)));

/** The Moscow wall clock at an instant, as `YYYY-MM-DDTHH:mm`. */
export const moscowTime = (instant) =>
  new Date(new Date(instant).getTime() + MOSCOW_OFFSET_MS).toISOString().slice(0, 16);

/** "Today" for everyone: the date in Moscow at an instant. */
export const moscowDate = (instant) => moscowTime(instant).slice(0, 10);

/** The instant, in milliseconds, at which a date ends in Moscow. */
export const endOfMoscowDay = (date) => (toDayNumber(date) + 1) * DAY_MS - MOSCOW_OFFSET_MS;
