// Every change to a schedule. The server applies these to what it stores, and the device to what
// it shows while the edit is unsent, so both reach the same dates.
import { conflict, notFound, Refusal, requireRoom } from '../errors.js';
import { LIMITS } from '../limits.js';
import { placeAfter } from '../order.js';
import { describeSchedule, findStage, latestPhase, lengthOf, stagesOf } from './describe.js';
import * as rules from './stageRules.js';

function refuseIf(code) {
  if (code) throw new Refusal(code);
}

function requireLength(stage, field) {
  if (lengthOf(stage) < 1) throw new Refusal('stage_too_short', { field });
}

function requireReason(isNeeded, reason) {
  if (isNeeded && !reason) throw new Refusal('reason_required', { field: 'reason' });
}

const stageChanges = {
  shift(stage, { days, reason }) {
    refuseIf(rules.whyNotShift(stage));
    stage.shiftDaysTotal += days;
    requireLength(stage, 'days');
    return { days, reason };
  },

  pause(stage, { reason }, { schedule, today }) {
    refuseIf(rules.whyNotPause(stage, schedule));
    Object.assign(stage, { state: 'paused', pausedAt: today, pauseReason: reason });
    return { reason };
  },

  resume(stage, { reason }, { calendar, today }) {
    refuseIf(rules.whyNotResume(stage));
    // Sent late from another device, a resume may be older than this pause, and a pause may cover
    // days that were already counted.
    refuseIf(today < stage.pausedAt && 'not_paused');
    const countFrom = stage.resumedAt > stage.pausedAt ? stage.resumedAt : stage.pausedAt;
    const days = Math.max(0, calendar.workingDaysBetween(countFrom, today));
    stage.resumedAt = today > countFrom ? today : countFrom;
    // The dates move now, so the client is reminded why the work had stopped.
    const entry = { days, reason: reason || stage.pauseReason };
    stage.pausedDaysTotal += days;
    Object.assign(stage, { state: 'planned', pausedAt: null, pauseReason: null });
    return entry;
  },
};

const replanned = (what, details, reason) => ({ kind: 'edit', edit: { what, ...details }, reason });

// Each edit changes `schedule` in place and returns its entry for the history, if it has one.
const edits = {
  addStages({ stages }, { schedule }) {
    refuseIf(schedule.currentPhase === 'handed_over' && 'handed_over');
    const ids = [...stagesOf(schedule), ...stages].map(({ id }) => id);
    if (new Set(ids).size < ids.length) throw conflict('id_taken');
    requireRoom(stagesOf(schedule).length, LIMITS.stages, 'too_many_stages', stages.length);
    const untouched = { shiftDaysTotal: 0, pausedDaysTotal: 0, pausedAt: null, pauseReason: null };
    latestPhase(schedule).stages.push(
      ...stages.map((stage) => ({ ...stage, ...untouched, state: 'planned', hasHistory: false })),
    );
    return {
      ...replanned('added'),
      stageId: stages.at(-1).id,
      stageName: stages.map(({ name }) => name).join(', '),
      days: stages.reduce((sum, stage) => sum + stage.durationDays, 0),
    };
  },

  editStage({ name, durationDays, reason }, { schedule, stage, today }) {
    stage.name = name ?? stage.name;
    const from = stage.durationDays;
    if (durationDays === undefined || durationDays === from) return null;
    refuseIf(rules.whyNotShift(stage));
    stage.durationDays = durationDays;
    requireLength(stage, 'durationDays');
    requireReason(rules.durationNeedsReason(stage, schedule, today), reason);
    stage.hasHistory ||= Boolean(reason);
    const entry = replanned('duration', { from, to: durationDays }, reason);
    return { ...entry, days: durationDays - from };
  },

  moveStage({ afterId }, { schedule, stage, today }) {
    refuseIf(rules.whyNotRearrange(stage));
    const phase = latestPhase(schedule);
    phase.stages = placeAfter(phase.stages, stage, afterId);
    const isTooEarly = phase.stages.indexOf(stage) < rules.firstOpenPlace(schedule, today);
    refuseIf(isTooEarly && 'before_started_stage');
  },

  deleteStage({ reason }, { schedule, stage }) {
    refuseIf(rules.whyNotRearrange(stage));
    const phase = latestPhase(schedule);
    phase.stages = phase.stages.filter((other) => other !== stage);
    return { ...replanned('deleted', {}, reason), days: -stage.durationDays };
  },

  changeStage(input, context) {
    context.stage.hasHistory = true;
    return { kind: input.kind, ...stageChanges[input.kind](context.stage, input, context) };
  },

  completeStage(_input, { schedule, stage }) {
    refuseIf(rules.whyNotComplete(stage, schedule));
    stage.state = 'done';
  },

  reopenStage(_input, { schedule, stage }) {
    refuseIf(rules.whyNotReopen(stage, schedule));
    stage.state = 'planned';
  },

  setPhaseStart({ kind, startDate, reason }, { schedule, today }) {
    const phase = schedule.phases.find((candidate) => candidate.kind === kind);
    const from = phase?.startDate;
    if (from === startDate) return null;
    if (kind !== schedule.currentPhase) {
      throw new Refusal('phase_not_current', { field: `${kind}StartDate` });
    }
    requireReason(rules.startNeedsReason(phase, schedule, today), reason);
    phase.startDate = startDate;
    return replanned('start', { from, to: startDate }, reason);
  },

  startRenovation({ id, startDate }, { schedule }) {
    refuseIf(rules.whyNotStartRenovation(schedule));
    schedule.phases.push({ id, kind: 'renovation', startDate, stages: [] });
    schedule.currentPhase = 'renovation';
  },

  handOver(_input, { schedule }) {
    refuseIf(rules.whyNotHandOver(schedule));
    schedule.currentPhase = 'handed_over';
  },

  undoHandover(_input, { schedule }) {
    refuseIf(schedule.currentPhase !== 'handed_over' && 'not_handed_over');
    schedule.currentPhase = 'renovation';
  },
};

/**
 * Applies the named edit to a plan (`{ currentPhase, phases, hasActiveClient }`), or throws a
 * Refusal. Returns the described schedule, and the history entry or null.
 */
export function editSchedule(plan, name, input, { calendar, today }) {
  const draft = describeSchedule(plan, calendar, today);
  const stage = findStage(draft, input.stageId);
  if (input.stageId && !stage) throw notFound();

  const entry = edits[name](input, { schedule: draft, stage, calendar, today });
  const schedule = describeSchedule(draft, calendar, today);

  // Laying a plan out is not a slip. It becomes one when a client has been given a week.
  const movesPromisedWeek = plan.hasActiveClient && schedule.handoverWeek !== draft.handoverWeek;
  if (!entry?.reason && !(entry && movesPromisedWeek)) return { schedule, change: null };

  const stageId = entry.stageId ?? stage?.id ?? null;
  const change = {
    kind: entry.kind,
    edit: entry.edit ?? null,
    days: entry.days ?? null,
    reason: entry.reason || null,
    stageId,
    stageName: entry.stageName ?? stage?.name ?? null,
    newEndDate: findStage(schedule, stageId)?.endDate ?? null,
    previousHandoverWeek: draft.handoverWeek,
    handoverWeek: schedule.handoverWeek,
  };
  return { schedule, change };
}
