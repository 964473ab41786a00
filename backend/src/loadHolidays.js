import { readFileSync } from 'node:fs';
import { yearOf } from '@turnkey/domain/dates';
import { date } from '@turnkey/domain/schemas/fields';
import * as z from 'zod';
import { StartupError } from './config/startupError.js';
import { openDatabase } from './database/connection.js';
import { joinEmbeddedDatabase } from './database/embedded.js';
import { migrate } from './database/migrate.js';
import { saveHolidays } from './services/holidays.js';

const EXAMPLE = '{ "2028": ["2028-01-03", "2028-01-04"] }';

const fileSchema = z.record(z.string().regex(/^20\d\d$/), z.array(date).min(1));

function readHolidays(file) {
  let holidays;
  try {
    // TextDecoder drops the byte order mark that Notepad writes.
    holidays = fileSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new StartupError(`Name a JSON file of days off, such as ${EXAMPLE}.\n${cause}`);
  }
  for (const [year, dates] of Object.entries(holidays)) {
    const stray = dates.find((day) => yearOf(day) !== Number(year));
    if (stray) throw new StartupError(`${stray} is listed under ${year}.`);
  }
  return holidays;
}

/** Adds or replaces the file's years of the production calendar, and returns them. */
export async function loadHolidayFile(settings, file) {
  const holidays = readHolidays(file);
  const database = await openDatabase(settings, joinEmbeddedDatabase);
  await migrate()
    .then(() => saveHolidays(holidays))
    .finally(database.close);
  return Object.keys(holidays);
}
