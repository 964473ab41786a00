// What happens to a stage as the work goes on. See `editSchedule` for the form of a step.
import { isPaused, stagesOf } from './describe.js';
import * as rules from './stageRules.js';

const latest = (...dates) => dates.filter(Boolean).sort().at(-1);

/**
 * The first day that an open pause costs: none before the stage's own first day, and none that was
 * counted already, as when two devices report the same pause.
 */
export const costsFrom = (stage) => latest(stage.pausedAt, stage.startDate, stage.resumedAt);

/** Counts the working days that a pause has cost. A day on which several stages stood counts once. */
function settlePause(stage, { schedule, calendar, today }) {
  const paused = stagesOf(schedule).filter(isPaused);
  const place = paused.indexOf(stage);
  const from = costsFrom(stage);
  const [until] = [today, ...paused.slice(0, place).map(costsFrom)].sort();
  const daysFrom = (date) => Math.max(0, calendar.workingDaysBetween(date, until));

  for (const later of paused.slice(place + 1)) {
    const shared = daysFrom(latest(from, costsFrom(later)));
    if (shared > 0) {
      later.resumedAt = calendar.addWorkingDays(calendar.workingDayFrom(costsFrom(later)), shared);
    }
  }
  stage.resumedAt = latest(today, stage.resumedAt);
  return daysFrom(from);
}

const stageChanges = {
  shift({ days, reason }, { stage }) {
    rules.refuseIf(rules.whyNotShift(stage));
    rules.refuseIf(!reason && 'reason_required', 'reason');
    stage.shiftDaysTotal += days;
    rules.requireLength(stage, 'days');
    return { kind: 'shift', days, reason };
  },

  pause({ reason }, { stage, today }) {
    rules.refuseIf(rules.whyNotPause(stage));
    Object.assign(stage, { state: 'paused', pausedAt: today, pauseReason: reason });
    return { kind: 'pause', reason };
  },

  resume({ reason }, context) {
    const { stage, today } = context;
    rules.refuseIf(rules.whyNotResume(stage));
    // Sent late from another device, a resume may be older than this pause.
    rules.refuseIf(today < stage.pausedAt && 'not_paused');
    const days = settlePause(stage, context);
    // The dates move now, so the client is reminded why the work had stopped.
    const entry = { kind: 'resume', days, reason: reason || stage.pauseReason };
    stage.pausedDaysTotal += days;
    Object.assign(stage, { state: 'planned', pausedAt: null, pauseReason: null });
    return entry;
  },
};

export const progressSteps = {
  changeStage(input, context) {
    context.stage.hasHistory = true;
    return stageChanges[input.kind](input, context);
  },

  /** Takes the day on which it ended, which stays true whatever shifts its author has not seen. */
  completeStage({ date, reason }, { schedule, stage, calendar, today, changeId }) {
    rules.refuseIf(rules.whyNotComplete(stage, schedule));
    rules.refuseIf(date > latest(today, stage.startDate) && 'ends_in_future', 'date');
    const days = date ? rules.shiftToEndOn(stage, calendar, date) : 0;
    rules.requireInReach(stage, days, 'date');
    const entry = days ? stageChanges.shift({ days, reason }, { stage }) : null;
    Object.assign(stage, { state: 'done', completionShift: entry && { changeId, days } });
    return entry;
  },

  reopenStage(_input, { schedule, stage }) {
    rules.refuseIf(rules.whyNotReopen(stage, schedule));
    const shift = stage.completionShift;
    Object.assign(stage, { state: 'planned', completionShift: null });
    if (!shift) return null;
    stage.shiftDaysTotal -= shift.days;
    return {
      kind: 'shift',
      days: -shift.days,
      edit: { what: 'reopened', takesBack: shift.changeId },
    };
  },
};
