// Changes to what is planned: a phase's start and its stages. See `editSchedule` for the form of a step.
import { conflict, requireRoom } from '../errors.js';
import { LIMITS } from '../limits.js';
import { placeAfter } from '../order.js';
import { findStage, isPaused, isUnfinished, latestPhase, stagesOf } from './describe.js';
import { countChanges, stillPossible } from './planChanges.js';
import { costsFrom } from './progress.js';
import * as rules from './stageRules.js';

const NEW_STAGE = {
  state: 'planned',
  shiftDaysTotal: 0,
  pausedDaysTotal: 0,
  pausedAt: null,
  pauseReason: null,
  hasHistory: false,
};

function add(schedule, stages) {
  rules.refuseIf(schedule.currentPhase === 'handed_over' && 'handed_over');
  const ids = [...stagesOf(schedule), ...stages].map(({ id }) => id);
  if (new Set(ids).size < ids.length) throw conflict('id_taken');
  requireRoom(stagesOf(schedule).length, LIMITS.stages, 'too_many_stages', stages.length);
  latestPhase(schedule).stages.push(...stages.map((stage) => ({ ...stage, ...NEW_STAGE })));
}

function change(stage, { name = stage.name, durationDays = stage.durationDays }) {
  if (durationDays !== stage.durationDays) rules.refuseIf(rules.whyNotShift(stage));
  Object.assign(stage, { name, durationDays });
  rules.requireLength(stage, 'durationDays');
}

function move(phase, stage, afterId) {
  rules.refuseIf(rules.whyNotRearrange(stage));
  phase.stages = placeAfter(phase.stages, stage, afterId);
}

function remove(phase, stage) {
  rules.refuseIf(rules.whyNotRearrange(stage));
  phase.stages = phase.stages.filter((other) => other !== stage);
}

/** `afterId`, or if that stage is gone, the nearest above it in its author's `order` that is not. */
function nearestLeft(order, afterId, isLeft) {
  if (!order.includes(afterId)) return afterId;
  return order.slice(0, order.indexOf(afterId) + 1).findLast(isLeft) ?? null;
}

const doneOf = ({ stages }) => stages.filter((stage) => !isUnfinished(stage));

export function requirePhasesInOrder({ phases: [design, renovation] }, field) {
  rules.refuseIf(renovation?.startDate < design.startDate && 'renovation_before_design', field);
}

/** `{ name, from, to }` of each stage whose duration differs, with null where it is not there. */
function differences(before, after) {
  const daysIn = (phase, id) => phase.stages.find((stage) => stage.id === id)?.durationDays ?? null;
  const names = new Map([...before.stages, ...after.stages].map(({ id, name }) => [id, name]));
  return [...names]
    .map(([id, name]) => ({ name, from: daysIn(before, id), to: daysIn(after, id) }))
    .filter(({ from, to }) => from !== to);
}

const plannedDays = ({ stages }) => stages.reduce((sum, stage) => sum + stage.durationDays, 0);

const outlineOf = ({ startDate, stages }) =>
  JSON.stringify([startDate, stages.map(({ id, name, durationDays }) => [id, name, durationDays])]);

/** A pause counts from its stage's first day, so a stage put above it would erase the days lost. */
function requirePauseKept(before, phase, today) {
  const [was, is] = [before, phase].map(({ stages }) => stages.find(isUnfinished));
  const hasCostDays = was && isPaused(was) && costsFrom(was) < today;
  rules.refuseIf(hasCostDays && is.id !== was.id && 'before_paused_stage');
}

/**
 * Judges a step by what it did to the phase's end, so that no way of moving a promised end is
 * silent. Laying a plan out before that is no slip.
 */
const replanning = (step) => (input, context) => {
  const { schedule, calendar, today } = context;
  const phase = latestPhase(schedule);
  const before = { ...phase, stages: phase.stages.map((stage) => ({ ...stage })) };
  const { reason } = input;
  const details = step(input, { ...context, phase, before });
  requirePauseKept(before, phase, today);
  if (outlineOf(phase) === outlineOf(before) && !details) return null;

  const entry = { kind: 'edit', edit: { what: 'plan', stages: [] }, reason, ...details };
  if (rules.isPromised(before, schedule)) {
    const days =
      calendar.workingDaysBetween(before.startDate, phase.startDate) +
      (plannedDays(phase) - plannedDays(before));
    rules.refuseIf(days > 0 && !reason && 'reason_required', 'reason');
    phase.replannedDays = (phase.replannedDays ?? 0) + days;
    return { ...entry, days, isMinor: days === 0 && !reason };
  }
  if (schedule.hasClient && phase.stages.length > 0) {
    return { kind: 'edit', edit: { what: 'planned', phase: phase.kind }, reason };
  }
  return { ...entry, isMinor: !reason };
};

export const planSteps = {
  addStages: replanning(({ stages }, { schedule }) => {
    add(schedule, stages);
    const stageName = stages.map(({ name }) => name).join(', ');
    return { edit: { what: 'added' }, stageId: stages.at(-1).id, stageName };
  }),

  editStage: replanning((fields, { stage }) => {
    const from = stage.durationDays;
    change(stage, fields);
    const to = stage.durationDays;
    return from === to ? null : { edit: { what: 'duration', from, to } };
  }),

  moveStage: replanning(({ afterId }, { phase, stage }) => {
    move(phase, stage, afterId);
    rules.refuseIf(phase.stages.indexOf(stage) < doneOf(phase).length && 'before_started_stage');
  }),

  deleteStage: replanning((_input, { phase, stage }) => {
    remove(phase, stage);
    return { edit: { what: 'deleted' } };
  }),

  /** Names only what its author changed, so whatever others did to the other stages stays. */
  editPlan: replanning((input, { schedule, phase, before }) => {
    rules.refuseIf(input.phase !== phase.kind && 'plan_of_other_phase');
    const stageAt = (id) => findStage(schedule, id);
    // A stage that someone else has deleted too is no obstacle.
    const wanted = { ...input, removed: [...new Set(input.removed)].filter(stageAt) };
    const left = phase.stages.filter(isUnfinished);
    if (countChanges(stillPossible(wanted, left)) < countChanges(wanted))
      throw conflict('plan_outdated');

    for (const { id, ...fields } of wanted.changed) change(stageAt(id), fields);
    for (const id of wanted.removed) remove(phase, stageAt(id));
    add(schedule, wanted.added);
    for (const { id, afterId } of wanted.moved) {
      if (stageAt(id)) move(phase, stageAt(id), nearestLeft(wanted.order, afterId, stageAt));
    }
    // Its author's list began after the done stages, of which there may be more by now.
    phase.stages = [...doneOf(phase), ...phase.stages.filter(isUnfinished)];
    const stages = differences(before, phase);
    return stages.length > 0 ? { edit: { what: 'plan', stages } } : null;
  }),

  setPhaseStart: replanning(({ kind, startDate }, { schedule }) => {
    const phase = schedule.phases.find((candidate) => candidate.kind === kind);
    const from = phase?.startDate;
    if (from === startDate) return null;
    const field = `${kind}StartDate`;
    const isCurrent = kind === schedule.currentPhase;
    // A design that was skipped must be able to make way for an earlier renovation.
    rules.refuseIf(!isCurrent && phase?.stages.length !== 0 && 'phase_not_current', field);
    phase.startDate = startDate;
    requirePhasesInOrder(schedule, field);
    return isCurrent ? { edit: { what: 'start', from, to: startDate } } : null;
  }),
};
