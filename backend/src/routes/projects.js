import {
  newProjectSchema,
  projectEditSchema,
  transferSchema,
} from '@turnkey/domain/schemas/project';
import * as projects from '../controllers/projects.js';
import * as today from '../controllers/today.js';
import { projectTarget } from '../services/access.js';
import { route } from './define.js';

const manage = { target: projectTarget, needs: 'manageProject', part: 'project' };

export default [
  route('GET /projects', {}, projects.list),
  route('GET /today', {}, today.show),
  route('POST /projects', { body: newProjectSchema, status: 201 }, projects.create),
  route('GET /projects/:id', { target: projectTarget, needs: 'viewProject' }, projects.show),
  route('PATCH /projects/:id', { ...manage, body: projectEditSchema }, projects.edit),
  route('DELETE /projects/:id', manage, projects.remove),
  route('POST /projects/:id/transfer', { ...manage, body: transferSchema }, projects.transfer),
];
