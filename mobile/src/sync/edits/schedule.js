import { createCalendar } from '@turnkey/domain/calendar';
import { moscowDate } from '@turnkey/domain/dates';
import { editSchedule } from '@turnkey/domain/schedule/edits';
import {
  newStagesSchema,
  stageChangeSchema,
  stageDeletionSchema,
  stageEditSchema,
  stageMoveSchema,
} from '@turnkey/domain/schemas/schedule';

function applyEdit(schedule, { key, kind, targetId, projectId, body, author, editedAt }) {
  const id = body.id ?? key;
  if (schedule.changes.some((change) => change.id === id)) return schedule;

  const input = targetId === projectId ? body : { ...body, stageId: targetId };
  const context = { calendar: createCalendar(schedule.holidays), today: moscowDate(editedAt) };
  const edited = editSchedule(schedule, kind, input, context);
  if (!edited.change) return edited.schedule;

  const signature = {
    authorId: author.id,
    authorName: author.name,
    at: new Date(editedAt).toISOString(),
  };
  return {
    ...edited.schedule,
    changes: [{ id, ...edited.change, ...signature }, ...schedule.changes],
  };
}

const kindOf = (request, options) => ({
  part: 'schedule',
  request,
  apply: { schedule: applyEdit },
  ...options,
});

// These are named as the domain's edits are.
export const scheduleEdits = {
  addStages: kindOf('POST /projects/:id/stages/batch', { schema: () => newStagesSchema }),
  editStage: kindOf('PATCH /stages/:id', { schema: () => stageEditSchema }),
  moveStage: kindOf('POST /stages/:id/move', { schema: () => stageMoveSchema }),
  deleteStage: kindOf('DELETE /stages/:id', { schema: () => stageDeletionSchema }),
  changeStage: kindOf('POST /stages/:id/changes', {
    schema: () => stageChangeSchema,
    creates: true,
  }),
  completeStage: kindOf('POST /stages/:id/complete'),
  reopenStage: kindOf('POST /stages/:id/reopen'),
};
