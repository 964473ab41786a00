import { Holiday } from '../models/Holiday.js';

/** Days off by year, as `createCalendar` takes them. */
export async function loadHolidays() {
  const years = await Holiday.find().lean();
  return Object.fromEntries(years.map(({ _id, dates }) => [_id, dates]));
}

/** Adds or replaces whole years. */
export async function saveHolidays(holidays) {
  for (const [year, dates] of Object.entries(holidays)) {
    await Holiday.updateOne({ _id: year }, { dates }, { upsert: true });
  }
}
