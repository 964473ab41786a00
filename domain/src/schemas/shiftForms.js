// The two ways in which a person types a shift. Both are read into signed working days.
import * as z from 'zod';
import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { readWholeNumber } from '../numbers.js';
import { lengthOf } from '../schedule/describe.js';
import { refuseIf } from '../schedule/stageRules.js';
import { date, readField } from './fields.js';
import { reason } from './schedule.js';
import { validate } from './validate.js';

/** Words the limit by direction: nobody who chose "earlier" thinks of it as −30. */
function requireInReach(days, stage) {
  refuseIf(lengthOf(stage) + days < 1 && 'stage_too_short');
  const [code, limit] =
    days < 0
      ? ['shift_too_early', LIMITS.shiftEarlierDays]
      : ['shift_too_late', LIMITS.shiftLaterDays];
  if (Math.abs(days) > limit) throw new Refusal(code, { params: { limit } });
  return days;
}

/** Phone keypads have no minus, so a chip gives the sign. A sign that was typed is left to stand. */
export const signedShift = ({ direction, days }) =>
  direction === 'earlier' && /^\s*\d/.test(days) ? `-${days.trim()}` : days;

export const shiftDaysFor = (stage) =>
  readField((typed) => {
    const days = readWholeNumber(typed);
    refuseIf(days === 0 && 'zero_shift');
    return requireInReach(days, stage);
  });

export const shiftFormFor = (stage) =>
  z.preprocess(
    (typed) => ({ ...typed, days: signedShift(typed) }),
    z.object({ days: shiftDaysFor(stage), reason }),
  );

/** Reads the day on which a stage ended as the shift that ends it there, which may be 0. */
export const endedOnFor = (stage, { calendar, today }) =>
  readField((typed) => {
    const endedOn = validate(date, typed);
    refuseIf(endedOn > today && endedOn > stage.startDate && 'ends_in_future');
    return requireInReach(
      calendar.workingDaysBetween(stage.endDate, calendar.workingDayUpTo(endedOn)),
      stage,
    );
  });
