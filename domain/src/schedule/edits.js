// Every change to a schedule. The server applies these to what it stores, and the device to what
// it shows while the edit is unsent, so both reach the same dates.
import { notFound } from '../errors.js';
import { describeSchedule, findStage, latestPhase, weekOf } from './describe.js';
import { planSteps, requirePhasesInOrder } from './plan.js';
import { progressSteps } from './progress.js';
import * as rules from './stageRules.js';

const NO_WEEKS = { previousHandoverWeek: null, handoverWeek: null };

const phaseSteps = {
  startRenovation({ id, startDate }, { schedule }) {
    rules.refuseIf(rules.whyNotStartRenovation(schedule));
    schedule.phases.push({ id, kind: 'renovation', startDate, stages: [] });
    schedule.currentPhase = 'renovation';
    requirePhasesInOrder(schedule, 'startDate');
    return { kind: 'edit', edit: { what: 'renovation', to: startDate }, ...NO_WEEKS };
  },

  handOver(_input, { schedule, today }) {
    rules.refuseIf(rules.whyNotHandOver(schedule));
    Object.assign(schedule, { currentPhase: 'handed_over', handoverDate: today });
    return { kind: 'edit', edit: { what: 'handover', to: today }, ...NO_WEEKS };
  },

  undoHandover(_input, { schedule }) {
    rules.refuseIf(schedule.currentPhase !== 'handed_over' && 'not_handed_over');
    Object.assign(schedule, { currentPhase: 'renovation', handoverDate: null });
    return { kind: 'edit', edit: { what: 'handover_undone' } };
  },
};

const steps = { ...planSteps, ...progressSteps, ...phaseSteps };

/**
 * Applies the named step to a plan (`{ currentPhase, phases, hasClient }`), or throws a Refusal. A
 * step changes `schedule` in place, and returns what there is to tell of it, if anything.
 *
 * Returns the described schedule, the `news` or null, and the same as `change` if it belongs in the
 * history and so concerns the client. `changeId` is the id that it will have there.
 */
export function editSchedule(plan, name, input, { calendar, today, changeId }) {
  const draft = describeSchedule(plan, calendar, today);
  const stage = findStage(draft, input.stageId);
  if (input.stageId && !stage) throw notFound();
  const previousHandoverWeek = weekOf(latestPhase(draft));

  const told = steps[name](input, { schedule: draft, stage, calendar, today, changeId });
  const schedule = describeSchedule(draft, calendar, today);
  if (!told) return { schedule, news: null, change: null };

  const { isMinor, reason = null, stageId = stage?.id ?? null, ...entry } = told;
  const news = {
    edit: null,
    days: null,
    reason,
    stageId,
    stageName: stage?.name ?? null,
    phaseKind: latestPhase(schedule).kind,
    newEndDate: findStage(schedule, stageId)?.endDate ?? null,
    previousHandoverWeek,
    handoverWeek: weekOf(latestPhase(schedule)),
    ...entry,
  };
  return { schedule, news, change: isMinor ? null : news };
}
