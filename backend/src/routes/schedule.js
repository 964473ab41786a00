import * as schemas from '@turnkey/domain/schemas/schedule';
import * as schedule from '../controllers/schedule.js';
import { projectTarget } from '../services/access.js';
import { stageTarget } from '../services/schedule.js';
import { editRoute, route } from './define.js';

const view = { target: projectTarget, needs: 'viewSchedule' };
const add = { target: projectTarget, needs: 'editSchedule', part: 'schedule', status: 201 };
const edit = { target: stageTarget, needs: 'editSchedule' };
const phases = { target: projectTarget, needs: 'manageProject', part: 'schedule' };

export default [
  route('GET /projects/:id/schedule', view, schedule.show),
  route('POST /projects/:id/stages', { ...add, body: schemas.newStageSchema }, schedule.addStage),
  editRoute('editPlan', { target: projectTarget, needs: 'editSchedule' }, schedule.editPlan),
  editRoute('addStages', add, schedule.addStages),
  editRoute('editStage', edit, schedule.editStage),
  editRoute('deleteStage', edit, schedule.deleteStage),
  editRoute('moveStage', edit, schedule.moveStage),
  editRoute('changeStage', { ...edit, status: 201 }, schedule.changeStage),
  editRoute('completeStage', edit, schedule.completeStage),
  editRoute('reopenStage', edit, schedule.reopenStage),
  route(
    'POST /projects/:id/renovation',
    { ...phases, body: schemas.renovationSchema, status: 201 },
    schedule.startRenovation,
  ),
  route('POST /projects/:id/handover', phases, schedule.handOver),
  route('DELETE /projects/:id/handover', phases, schedule.undoHandover),
];
