// What may be done to a described schedule. Each `why…` returns a refusal code, or null when the
// action is allowed: the edits enforce them and the screens offer only what passes.
import { LIMITS } from '../limits.js';
import { latestPhase, lengthOf } from './describe.js';

const isDone = (stage) => stage.state === 'done';

export const whyNotShift = (stage) => (isDone(stage) ? 'stage_done' : null);

export function whyNotPause(stage, schedule) {
  if (isDone(stage)) return 'stage_done';
  return schedule.pauseReason === null ? null : 'already_paused';
}

export const whyNotResume = (stage) => (stage.state === 'paused' ? null : 'not_paused');

export function whyNotComplete(stage, schedule) {
  if (isDone(stage)) return 'stage_done';
  if (stage.state === 'paused') return 'stage_paused';
  return stage.id === schedule.currentStageId ? null : 'complete_in_order';
}

export function whyNotReopen(stage, schedule) {
  if (schedule.currentPhase === 'handed_over') return 'handed_over';
  return stage.id === latestPhase(schedule).stages.findLast(isDone)?.id ? null : 'reopen_latest';
}

/** Covers reordering and deleting. */
export const whyNotRearrange = (stage) =>
  stage.state === 'planned' && !stage.hasHistory ? null : 'stage_has_history';

/** The first place in the current phase that a planned stage can be moved to. */
export function firstOpenPlace(schedule, today) {
  const { stages, startDate } = latestPhase(schedule);
  return stages.filter(isDone).length + (startDate <= today ? 1 : 0);
}

export function whyNotStartRenovation(schedule) {
  if (schedule.currentPhase !== 'design') return 'already_renovation';
  return schedule.currentStageId === null ? null : 'design_unfinished';
}

export function whyNotHandOver(schedule) {
  if (schedule.currentPhase === 'handed_over') return 'handed_over';
  const isFinished = schedule.handoverPhase === 'renovation' && schedule.currentStageId === null;
  return isFinished ? null : 'renovation_unfinished';
}

export function durationNeedsReason(stage, schedule, today) {
  const isUnderWay =
    stage.id === schedule.currentStageId && latestPhase(schedule).startDate <= today;
  return schedule.hasActiveClient && (isUnderWay || stage.startDate <= today);
}

export const startNeedsReason = (phase, schedule, today) =>
  schedule.hasActiveClient && phase.startDate <= today;

/** The shift that brings a stage's end as near to today as one entry can; 0 when it is on time. */
export function shiftToEndToday(stage, calendar, today) {
  const days = calendar.workingDaysBetween(stage.endDate, calendar.workingDayUpTo(today));
  const earliest = Math.max(1 - lengthOf(stage), -LIMITS.shiftEarlierDays);
  return Math.min(Math.max(days, earliest), LIMITS.shiftLaterDays);
}
