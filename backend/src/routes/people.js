import { inviteSchemaWith, rightsEditSchema } from '@turnkey/domain/schemas/people';
import { phone } from '@turnkey/domain/schemas/phone';
import * as people from '../controllers/people.js';
import { Card } from '../models/Card.js';
import { projectTarget, recordTarget } from '../services/access.js';
import { memberTarget } from '../services/memberships.js';
import { route } from './define.js';

const onProject = { target: projectTarget, needs: 'managePeople', part: 'project' };
const onMember = { ...onProject, target: memberTarget };
const onCard = { ...onProject, target: recordTarget(Card), part: 'board' };

export default [
  route('GET /projects/:id/members', onProject, people.list),
  route(
    'POST /projects/:id/members',
    { ...onProject, body: inviteSchemaWith(phone), status: 201 },
    people.create,
  ),
  route('PATCH /members/:id', { ...onMember, body: rightsEditSchema }, people.edit),
  route('DELETE /members/:id', onMember, people.remove),
  route('PUT /cards/:id/shares/:userId', onCard, people.share),
  route('DELETE /cards/:id/shares/:userId', onCard, people.unshare),
];
