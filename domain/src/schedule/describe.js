import { addDays, mondayOf } from '../dates.js';

/** The working days that its shifts and pauses have added to a stage. */
export const slipOf = (stage) => stage.shiftDaysTotal + stage.pausedDaysTotal;

export const lengthOf = (stage) => stage.durationDays + slipOf(stage);

export const stagesOf = (schedule) => schedule.phases.flatMap((phase) => phase.stages);

export const findStage = (schedule, stageId) => stagesOf(schedule).find(({ id }) => id === stageId);

/** The phase that work is added to. It stays the renovation after the keys are handed over. */
export const latestPhase = (schedule) => schedule.phases.at(-1);

export const isUnfinished = (stage) => stage.state !== 'done';
export const isPaused = (stage) => stage.state === 'paused';

/** The Monday of the week in which a described phase ends; null while it has no stages. */
export const weekOf = ({ stages }) => (stages.length > 0 ? mondayOf(stages.at(-1).endDate) : null);

/** Working days since the current stage should have ended, from a schedule's `summaryOf`. */
export function behindDaysOf({ currentStageEnd, pauseReason }, calendar, today) {
  if (!currentStageEnd || pauseReason || currentStageEnd >= today) return 0;
  return calendar.workingDaysBetween(addDays(currentStageEnd, 1), addDays(today, 1));
}

function describePhase(phase, { calendar, today, isOver }) {
  const current = phase.stages.find(isUnfinished);
  let startDate = calendar.workingDayFrom(phase.startDate);
  const hasStarted = startDate <= today;
  let provisional = !calendar.isPublished(startDate);

  const stages = phase.stages.map((stage) => {
    const endDate = calendar.addWorkingDays(startDate, lengthOf(stage) - 1);
    // Whatever follows an open pause or an unpublished year may still move.
    provisional ||= isPaused(stage) || !calendar.isPublished(endDate);
    const runningState = stage === current && hasStarted ? 'active' : 'planned';
    const described = {
      ...stage,
      state: stage.state === 'done' || isPaused(stage) ? stage.state : runningState,
      startDate,
      endDate,
      provisional,
      behindSchedule: isUnfinished(stage) && endDate < today,
    };
    startDate = calendar.addWorkingDays(endDate, 1);
    return described;
  });

  const runningStatus = hasStarted ? 'active' : 'planned';
  return { ...phase, status: isOver ? 'done' : runningStatus, stages };
}

/**
 * Adds all that is computed to a plan (`{ currentPhase, phases }`): dates, states and the handover
 * week. The result is itself a plan, made of fresh objects.
 */
export function describeSchedule(plan, calendar, today) {
  const phases = plan.phases.map((phase) =>
    describePhase(phase, { calendar, today, isOver: phase.kind !== plan.currentPhase }),
  );
  const handoverPhase = phases.findLast((phase) => phase.stages.length > 0);
  const handoverStages = handoverPhase?.stages ?? [];
  const [current, ...later] = phases.at(-1).stages.filter(isUnfinished);
  const standing = {
    currentStage: current?.name ?? null,
    currentStageId: current?.id ?? null,
    currentStageEnd: current?.endDate ?? null,
    pauseReason: current?.pauseReason ?? null,
  };

  return {
    ...plan,
    ...standing,
    phases,
    // A reply that a device stored under 0.2.0 has only the second.
    hasClient: plan.hasClient ?? plan.hasActiveClient,
    behindDays: behindDaysOf(standing, calendar, today),
    laterPauses: later
      .filter(isPaused)
      .map(({ id, name, pauseReason }) => ({ id, name, pauseReason })),
    handoverPhase: handoverPhase?.kind ?? null,
    handoverWeek: handoverPhase ? weekOf(handoverPhase) : null,
    handoverProvisional: handoverStages.at(-1)?.provisional ?? false,
    handoverDate: plan.handoverDate ?? null,
    slipDays: handoverStages.reduce(
      (sum, stage) => sum + slipOf(stage),
      handoverPhase?.replannedDays ?? 0,
    ),
  };
}

const NO_SUMMARY = {
  currentStage: null,
  currentStageId: null,
  currentStageEnd: null,
  pauseReason: null,
  behindDays: null,
  handoverWeek: null,
  handoverPhase: null,
  handoverProvisional: false,
  handoverDate: null,
};

/** What the project list shows of a described schedule, or of one that may not be seen. */
export const summaryOf = (schedule = NO_SUMMARY) =>
  Object.fromEntries(Object.keys(NO_SUMMARY).map((field) => [field, schedule[field]]));

/** The latest entry of a history (newest first) that has a reason and was not taken back. */
export function latestReason(changes) {
  const takenBack = new Set(changes.map(({ edit }) => edit?.takesBack));
  return changes.find(({ id, reason }) => reason && !takenBack.has(id));
}
