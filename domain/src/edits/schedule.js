import { createCalendar } from '../calendar.js';
import { moscowDate } from '../dates.js';
import { findStage } from '../schedule/describe.js';
import { editSchedule } from '../schedule/edits.js';
import { countChanges, openPlanOf, stillPossible } from '../schedule/planChanges.js';
import {
  completionSchema,
  newStagesSchema,
  planEditSchema,
  stageChangeSchema,
  stageDeletionSchema,
  stageEditSchema,
  stageMoveSchema,
} from '../schemas/schedule.js';
import { buildChanges, buildNew } from './builders.js';
import { signatureOf } from './signature.js';

/** Runs the step of `editSchedule` that has the edit's name, as the server does. */
function applyEdit(schedule, edit) {
  const { key, kind, targetId, projectId, body, editedAt } = edit;
  const id = body.id ?? key;
  if (schedule.changes.some((change) => change.id === id)) return schedule;

  const input = targetId === projectId ? body : { ...body, stageId: targetId };
  const context = {
    calendar: createCalendar(schedule.holidays),
    today: moscowDate(editedAt),
    changeId: id,
  };
  const edited = editSchedule(schedule, kind, input, context);
  if (!edited.change) return edited.schedule;

  return {
    ...edited.schedule,
    changes: [{ id, ...edited.change, ...signatureOf(edit) }, ...schedule.changes],
  };
}

const define = (request, options) => ({
  part: 'schedule',
  request,
  apply: { schedule: applyEdit },
  ...options,
});

/** `typed` holds the lists of `planChanges`. */
function buildPlan({ phase, stages }, typed, { newId }) {
  const changes = stillPossible(typed, stages);
  if (countChanges(changes) === 0) return null;
  const seenAt = (id) => stages.find((stage) => stage.id === id);
  const touched = new Map(
    [...changes.moved, ...changes.changed, ...changes.added].map((stage) => [
      stage.id,
      { ...seenAt(stage.id), ...stage },
    ]),
  );
  const label = [
    ...[...touched.values()].map(({ name, durationDays }) => `${name} (${durationDays})`),
    ...changes.removed.map((id) => `− ${seenAt(id).name}`),
  ].join(', ');
  return { body: { phase, ...changes, id: newId() }, label };
}

export const scheduleEdits = {
  editPlan: define('POST /projects/:id/plan', {
    schema: () => planEditSchema,
    find: openPlanOf,
    build: buildPlan,
  }),
  addStages: define('POST /projects/:id/stages/batch', {
    schema: () => newStagesSchema,
    build: (_project, typed, { newId }) => ({
      body: { ...typed, stages: typed.stages.map((stage) => ({ id: newId(), ...stage })) },
      label: typed.stages.map(({ name }) => name).join(', '),
    }),
  }),
  editStage: define('PATCH /stages/:id', {
    schema: () => stageEditSchema,
    find: findStage,
    build(stage, { reason, ...fields }, tools) {
      const built = buildChanges(stage, fields, tools);
      return built && { body: { ...built.body, reason } };
    },
  }),
  moveStage: define('POST /stages/:id/move', { schema: () => stageMoveSchema, find: findStage }),
  deleteStage: define('DELETE /stages/:id', { schema: () => stageDeletionSchema }),
  changeStage: define('POST /stages/:id/changes', {
    schema: () => stageChangeSchema,
    build: buildNew,
  }),
  completeStage: define('POST /stages/:id/complete', {
    schema: () => completionSchema,
    build: (stage, typed = {}, tools) => buildNew(stage, typed, tools),
  }),
  reopenStage: define('POST /stages/:id/reopen'),
};
