import { defineModel } from './define.js';

/** The weekdays that are days off in one year of the production calendar. `_id` is the year. */
export const Holiday = defineModel('Holiday', { _id: Number, dates: [String] });
