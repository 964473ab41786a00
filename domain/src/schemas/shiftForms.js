// A shift as a person types it, read into signed working days.
import * as z from 'zod';
import { readWholeNumber } from '../numbers.js';
import { refuseIf, requireInReach } from '../schedule/stageRules.js';
import { readField } from './fields.js';
import { reason } from './schedule.js';

/** Phone keypads have no minus, so a chip gives the sign. A sign that was typed is left to stand. */
export const signedShift = ({ direction, days }) =>
  direction === 'earlier' && /^\s*\d/.test(days) ? `-${days.trim()}` : days;

export const shiftDaysFor = (stage) =>
  readField((typed) => {
    const days = readWholeNumber(typed);
    refuseIf(days === 0 && 'zero_shift');
    requireInReach(stage, days);
    return days;
  });

export const shiftFormFor = (stage) =>
  z.preprocess(
    (typed) => ({ ...typed, days: signedShift(typed) }),
    z.object({ days: shiftDaysFor(stage), reason }),
  );
