import { mondayOf } from '../dates.js';

/** A stage's length in working days, with its shifts and pauses. */
export const lengthOf = (stage) =>
  stage.durationDays + stage.shiftDaysTotal + stage.pausedDaysTotal;

export const stagesOf = (schedule) => schedule.phases.flatMap((phase) => phase.stages);

export const findStage = (schedule, stageId) => stagesOf(schedule).find(({ id }) => id === stageId);

/** The phase that work is added to. It stays the renovation after the keys are handed over. */
export const latestPhase = (schedule) => schedule.phases.at(-1);

const isUnfinished = (stage) => stage.state !== 'done';

function describePhase(phase, { calendar, today, isOver }) {
  const hasStarted = phase.startDate <= today;
  const current = phase.stages.find(isUnfinished);
  let startDate = calendar.workingDayFrom(phase.startDate);
  let provisional = !calendar.isPublished(startDate);

  const stages = phase.stages.map((stage) => {
    const endDate = calendar.addWorkingDays(startDate, lengthOf(stage) - 1);
    // Whatever follows an open pause or an unpublished year may still move.
    provisional ||= stage.state === 'paused' || !calendar.isPublished(endDate);
    const runningState = stage === current && hasStarted ? 'active' : 'planned';
    const described = {
      ...stage,
      state: stage.state === 'done' || stage.state === 'paused' ? stage.state : runningState,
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
  const lastStage = handoverStages.at(-1);
  const { stages } = phases.at(-1);
  const current = stages.find(isUnfinished);

  return {
    ...plan,
    phases,
    currentStage: current?.name ?? null,
    currentStageId: current?.id ?? null,
    pauseReason: stages.find((stage) => stage.state === 'paused')?.pauseReason ?? null,
    handoverPhase: handoverPhase?.kind ?? null,
    handoverWeek: lastStage ? mondayOf(lastStage.endDate) : null,
    handoverProvisional: lastStage?.provisional ?? false,
    slipDays: handoverStages.reduce((sum, stage) => sum + lengthOf(stage) - stage.durationDays, 0),
  };
}
