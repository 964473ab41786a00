// What may be done to a described schedule. Each `why…` returns a refusal code, or null when the
// action is allowed: the edits enforce them and the screens offer only what passes.
import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { isPaused, latestPhase, lengthOf } from './describe.js';

export function refuseIf(code, field) {
  if (code) throw new Refusal(code, { field });
}

export const requireLength = (stage, field) =>
  refuseIf(lengthOf(stage) < 1 && 'stage_too_short', field);

const isDone = (stage) => stage.state === 'done';

export const whyNotShift = (stage) => (isDone(stage) ? 'stage_done' : null);

export function whyNotPause(stage) {
  if (isDone(stage)) return 'stage_done';
  return isPaused(stage) ? 'already_paused' : null;
}

export const whyNotResume = (stage) => (isPaused(stage) ? null : 'not_paused');

export function whyNotComplete(stage, schedule) {
  if (isDone(stage)) return 'stage_done';
  if (isPaused(stage)) return 'stage_paused';
  return stage.id === schedule.currentStageId ? null : 'complete_in_order';
}

export function whyNotReopen(stage, schedule) {
  if (schedule.currentPhase === 'handed_over') return 'handed_over';
  return stage.id === latestPhase(schedule).stages.findLast(isDone)?.id ? null : 'reopen_latest';
}

/** Covers reordering and deleting. */
export const whyNotRearrange = (stage) =>
  isDone(stage) || stage.hasHistory ? 'stage_has_history' : null;

export function whyNotStartRenovation(schedule) {
  if (schedule.currentPhase !== 'design') return 'already_renovation';
  return schedule.currentStageId === null ? null : 'design_unfinished';
}

export function whyNotHandOver(schedule) {
  if (schedule.currentPhase === 'handed_over') return 'handed_over';
  const isFinished = schedule.handoverPhase === 'renovation' && schedule.currentStageId === null;
  return isFinished ? null : 'renovation_unfinished';
}

/** Whether a client has been given the phase's end. Deleting every stage does not take that back. */
export const isPromised = (phase, schedule) =>
  schedule.hasClient && (phase.stages.length > 0 || phase.replannedDays !== undefined);

/** Words the limit by direction: nobody who chose "earlier" thinks of it as −30. */
export function requireInReach(stage, days, field) {
  refuseIf(lengthOf(stage) + days < 1 && 'stage_too_short', field);
  const [code, limit] =
    days < 0
      ? ['shift_too_early', LIMITS.shiftEarlierDays]
      : ['shift_too_late', LIMITS.shiftLaterDays];
  if (Math.abs(days) > limit) throw new Refusal(code, { field, params: { limit } });
}

export const shiftToEndOn = (stage, calendar, date) =>
  calendar.workingDaysBetween(stage.endDate, calendar.workingDayUpTo(date));

/** The shift that brings a stage's end as near to today as one entry can; 0 when it is on time. */
export function shiftToEndToday(stage, calendar, today) {
  const days = shiftToEndOn(stage, calendar, today);
  const earliest = Math.max(1 - lengthOf(stage), -LIMITS.shiftEarlierDays);
  return Math.min(Math.max(days, earliest), LIMITS.shiftLaterDays);
}
