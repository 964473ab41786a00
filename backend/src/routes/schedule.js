import * as schemas from '@turnkey/domain/schemas/schedule';
import * as schedule from '../controllers/schedule.js';
import { projectTarget } from '../services/access.js';
import { stageTarget } from '../services/schedule.js';
import { route } from './define.js';

const view = { target: projectTarget, needs: 'viewSchedule' };
const add = { target: projectTarget, needs: 'editSchedule', part: 'schedule', status: 201 };
const edit = { target: stageTarget, needs: 'editSchedule', part: 'schedule' };
const phases = { target: projectTarget, needs: 'manageProject', part: 'schedule' };

export default [
  route('GET /projects/:id/schedule', view, schedule.show),
  route('POST /projects/:id/stages', { ...add, body: schemas.newStageSchema }, schedule.addStage),
  route(
    'POST /projects/:id/stages/batch',
    { ...add, body: schemas.newStagesSchema },
    schedule.addStages,
  ),
  route('PATCH /stages/:id', { ...edit, body: schemas.stageEditSchema }, schedule.editStage),
  route('DELETE /stages/:id', { ...edit, body: schemas.stageDeletionSchema }, schedule.deleteStage),
  route('POST /stages/:id/move', { ...edit, body: schemas.stageMoveSchema }, schedule.moveStage),
  route(
    'POST /stages/:id/changes',
    { ...edit, body: schemas.stageChangeSchema, status: 201 },
    schedule.changeStage,
  ),
  route('POST /stages/:id/complete', edit, schedule.completeStage),
  route('POST /stages/:id/reopen', edit, schedule.reopenStage),
  route(
    'POST /projects/:id/renovation',
    { ...phases, body: schemas.renovationSchema, status: 201 },
    schedule.startRenovation,
  ),
  route('POST /projects/:id/handover', phases, schedule.handOver),
  route('DELETE /projects/:id/handover', phases, schedule.undoHandover),
];
