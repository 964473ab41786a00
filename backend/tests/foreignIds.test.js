import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rightsAt } from '@turnkey/domain/rights';
import { requestFor, ROUTE_TABLE, send } from './support/routeTable.js';
import { newScene } from './support/scene.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

// A route, the field that is given a record of another project, that record, and the refusal.
// prettier-ignore
const CASES = [
  ['POST /projects', 'id', 'project', 409, 'id_taken'],
  ['POST /projects/:id/members', 'id', 'member', 409, 'id_taken'],
  ['POST /projects/:id/transfer', 'memberId', 'member', 422, 'transfer_needs_staff'],
  ['PUT /cards/:id/shares/:userId', ':userId', 'staff', 422, 'share_needs_staff'],
  ['DELETE /cards/:id/shares/:userId', ':userId', 'staff', 422, 'share_needs_staff'],

  ['POST /projects/:id/stages', 'id', 'stage', 409, 'id_taken'],
  ['POST /stages/:id/changes', 'id', 'shift', 409, 'id_taken'],
  ['POST /stages/:id/move', 'afterId', 'stage', 422, 'other_project'],

  ['POST /projects/:id/cards', 'id', 'task', 409, 'id_taken'],
  ['POST /projects/:id/cards', 'afterId', 'task', 422, 'other_project'],
  ['POST /projects/:id/cards', 'assigneeId', 'staff', 422, 'assignee_not_in_team'],
  ['PATCH /cards/:id', 'assigneeId', 'staff', 422, 'assignee_not_in_team'],
  ['POST /cards/:id/move', 'afterId', 'task', 422, 'other_project'],
  ['POST /cards/:id/comments', 'id', 'comment', 409, 'id_taken'],

  ['POST /projects/:id/documents', 'id', 'drawing', 409, 'id_taken'],
  ['POST /projects/:id/messages/attachments', 'id', 'attachment', 409, 'id_taken'],
  ['POST /projects/:id/messages', 'id', 'message', 409, 'id_taken'],
  ['POST /projects/:id/messages', 'documentId', 'drawing', 404, 'not_found'],

  ['POST /projects/:id/budget/sections', 'id', 'section', 409, 'id_taken'],
  ['POST /projects/:id/budget/sections', 'afterId', 'section', 422, 'other_project'],
  ['POST /budget/sections/:id/move', 'afterId', 'section', 422, 'other_project'],
  ['POST /budget/sections/:id/items', 'id', 'item', 409, 'id_taken'],
  ['POST /budget/sections/:id/items', 'afterId', 'item', 422, 'other_project'],
  ['POST /budget/items/:id/move', 'afterId', 'item', 422, 'other_project'],
  ['POST /budget/items/:id/move', 'sectionId', 'section', 422, 'other_project'],
  ['DELETE /budget/items/:id/expenses/:expenseId', ':expenseId', 'expense', 404, 'not_found'],
  ['POST /projects/:id/budget/import', 'id', 'import', 409, 'id_taken'],
];

/** Two projects. The owner of the first may edit all of the second, which must not help. */
async function twoProjects() {
  const [here, there] = [await newScene(world), await newScene(world)];
  const { owner } = there.people;
  const { phone } = here.people.owner;
  await owner.post(`${there.path}/members`, { phone, role: 'staff', rights: rightsAt('edit') });
  await here.make.stage();
  const foreign = {
    ...there.make,
    shift: async () =>
      owner.post(`/stages/${(await there.make.stage()).id}/changes`, {
        kind: 'shift',
        days: 1,
        reason: 'Дождь',
      }),
    message: () => owner.post(`${there.path}/messages`, { text: 'Да' }),
    staff: () => there.people.edit,
    expense: async () => (await there.make.item()).expenses[0],
    comment: async () =>
      owner.post(`/cards/${(await there.make.task()).id}/comments`, { text: 'Да' }),
  };
  return { here, foreign };
}

let projects;

async function sendWith(signature, field, id) {
  const { here } = await projects;
  const row = ROUTE_TABLE.find((each) => each.signature === signature);
  const isParam = field.startsWith(':');
  const request = await requestFor(
    isParam ? { ...row, params: { [field.slice(1)]: id } } : row,
    here,
  );
  return send(
    here.people.owner,
    isParam ? request : { ...request, body: { ...request.body, [field]: id } },
  );
}

for (const [signature, field, record, status, code] of CASES) {
  test(`${signature} refuses another project's ${record} as ${field}`, async () => {
    const { foreign } = await (projects ??= twoProjects());
    const reply = await sendWith(signature, field, (await foreign[record]()).id);
    assert.deepEqual([reply.status, reply.body.code], [status, code]);
  });
}

for (const [record, path] of [
  ['task', '/cards/:id'],
  ['stage', '/stages/:id'],
  ['section', '/budget/sections/:id'],
  ['item', '/budget/items/:id'],
]) {
  test(`a move after a deleted ${record} still lands`, async () => {
    const { here } = await (projects ??= twoProjects());
    const { id } = await here.make[record]();
    await here.people.owner.delete(path.replace(':id', id));
    assert.equal((await sendWith(`POST ${path}/move`, 'afterId', id)).status, 200);
  });
}
