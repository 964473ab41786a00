import { fromDayNumber, toDayNumber, weekdayOf, yearOf } from './dates.js';

// Labour Code, article 112.
const NEW_YEAR_HOLIDAYS = ['01-01', '01-02', '01-03', '01-04', '01-05', '01-06', '01-07', '01-08'];
const MOVABLE_HOLIDAYS = ['02-23', '03-08', '05-01', '05-09', '06-12', '11-04'];

const isWeekend = (day) => weekdayOf(day) >= 5;

function statutoryDaysOff(year) {
  const dayOf = (monthDay) => toDayNumber(`${year}-${monthDay}`);
  const moved = MOVABLE_HOLIDAYS.map(dayOf).map((day) =>
    isWeekend(day) ? day + 7 - weekdayOf(day) : day,
  );
  return [...NEW_YEAR_HOLIDAYS.map(dayOf), ...moved];
}

/**
 * Working-day arithmetic: Monday to Friday, minus days off.
 * `holidays` lists the days off of each year with a published calendar: `{ 2027: ['2027-01-01'] }`.
 */
export function createCalendar(holidays) {
  let loadedYear = { first: 0, last: -1, daysOff: null };

  function loadYearOf(day) {
    const year = yearOf(fromDayNumber(day));
    return {
      first: toDayNumber(`${year}-01-01`),
      last: toDayNumber(`${year}-12-31`),
      daysOff: new Set(holidays[year]?.map(toDayNumber) ?? statutoryDaysOff(year)),
    };
  }

  function isWorking(day) {
    if (isWeekend(day)) return false;
    if (day < loadedYear.first || day > loadedYear.last) loadedYear = loadYearOf(day);
    return !loadedYear.daysOff.has(day);
  }

  function walk(from, workingDays, step) {
    let day = from;
    for (let left = workingDays; left > 0;) {
      day += step;
      if (isWorking(day)) left -= 1;
    }
    return fromDayNumber(day);
  }

  return {
    isPublished: (date) => yearOf(date) in holidays,
    workingDayFrom: (date) => walk(toDayNumber(date) - 1, 1, 1),
    workingDayUpTo: (date) => walk(toDayNumber(date) + 1, 1, -1),
    addWorkingDays: (date, count) => walk(toDayNumber(date), count, 1),

    /** Working days from `from` (counted) to `to` (not counted); negative when `to` is earlier. */
    workingDaysBetween(from, to) {
      const [first, end] = [from, to].sort().map(toDayNumber);
      let count = 0;
      for (let day = first; day < end; day += 1) if (isWorking(day)) count += 1;
      return to < from ? 0 - count : count;
    },
  };
}
