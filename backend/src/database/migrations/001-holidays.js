import { createRequire } from 'node:module';
import { saveHolidays } from '../../services/holidays.js';

export const up = () => saveHolidays(createRequire(import.meta.url)('../../seed/daysOff.json'));
