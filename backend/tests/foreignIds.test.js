import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rightsAt } from '@turnkey/domain/rights';
import { upload } from './support/files.js';
import { requestFor, ROUTE_TABLE, send } from './support/routeTable.js';
import { newScene } from './support/scene.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();

// A route, the field that is given a record of another project, that record, and the refusal.
// prettier-ignore
const CASES = [
  ['POST /projects', 'id', 'project', 409, 'id_taken'],
  ['POST /projects/:id/members', 'id', 'member', 409, 'id_taken'],
  ['POST /projects/:id/transfer', 'memberId', 'member', 422, 'transfer_needs_staff'],
  ['POST /projects/:id/transfer', 'memberId', 'staff', 422, 'transfer_needs_staff'],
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
  ['POST /projects/:id/messages', 'documentId', 'attachment', 404, 'not_found'],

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
    budgetChange: async () => {
      await there.make.section();
      return (await owner.get(`${there.path}/budget/history`)).entries[0];
    },
    staff: () => there.people.edit,
    expense: async () => (await there.make.item()).expenses[0],
    comment: async () =>
      owner.post(`/cards/${(await there.make.task()).id}/comments`, { text: 'Да' }),
  };
  return { here, there, foreign };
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

test("a batch with another project's stage id adds no stage", async () => {
  const { here, foreign } = await (projects ??= twoProjects());
  const { owner } = here.people;
  const stage = { name: 'Замер', durationDays: 1 };
  const stages = [stage, { ...stage, id: (await foreign.stage()).id }];
  const before = await owner.get(`${here.path}/schedule`);
  await assertRefused(owner.try.post(`${here.path}/stages/batch`, { stages }), 409, 'id_taken');
  assert.deepEqual(await owner.get(`${here.path}/schedule`), before);
});

for (const [record, list] of [
  ['message', '/projects/:id/messages'],
  ['budgetChange', '/projects/:id/budget/history'],
  ['notification', '/notifications'],
]) {
  test(`${list} does not page from a ${record} of another list`, async () => {
    const { here, foreign } = await (projects ??= twoProjects());
    const path = `${list.replace(':id', here.project.id)}?before=${(await foreign[record]()).id}`;
    await assertRefused(here.people.owner.try.get(path), 404, 'not_found');
  });
}

// These two kinds of id are never looked up outside the record that holds them.
test("an expense with the id of another project's expense leaves that one alone", async () => {
  const { here, there, foreign } = await (projects ??= twoProjects());
  const { owner } = here.people;
  const { id } = await foreign.expense();
  const before = await owner.get(`${there.path}/budget`);
  const [added, typed] = [await here.make.item(), await here.make.item()];
  await owner.post(`/budget/items/${added.id}/expenses`, { id, amount: '1' });
  await owner.patch(`/budget/items/${typed.id}`, { expenseId: id, spent: '1' });
  for (const item of [added, typed]) await owner.delete(`/budget/items/${item.id}/expenses/${id}`);
  assert.deepEqual(await owner.get(`${there.path}/budget`), before);
});

test("a renovation with the id of another project's phase leaves that one alone", async () => {
  const { there } = await (projects ??= twoProjects());
  const theirs = () => there.people.owner.get(`${there.path}/schedule`);
  const before = await theirs();
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}`;
  await owner.post(`${path}/renovation`, { id: before.phases[0].id, startDate: '2027-02-01' });
  await owner.post(`${path}/stages`, { name: 'Демонтаж', durationDays: 5 });
  assert.equal((await owner.get(`${path}/schedule`)).handoverWeek, '2027-02-01');
  assert.deepEqual(await theirs(), before);
});

test("a deleted card's id, taken in another project, breaks no feed", async () => {
  const { here, there } = await (projects ??= twoProjects());
  const { id } = await here.make.paidRequest();
  await here.people.owner.delete(`/cards/${id}`);
  await there.people.owner.post(`${there.path}/cards`, { id, title: 'Чужая' });
  for (const reader of [here.people.client, here.people.owner]) {
    const { notifications } = await reader.get('/notifications');
    assert.ok(notifications.every(({ targetId }) => targetId !== id));
  }
});

test("a deleted file's id, taken in another project, shows nothing in the chat", async () => {
  const { here, there } = await (projects ??= twoProjects());
  const { owner, client } = here.people;
  const { id } = await here.make.attachment();
  await owner.post(`${here.path}/messages`, { documentId: id });
  await owner.delete(`/documents/${id}`);
  await upload(there.people.owner, `${there.path}/messages/attachments`, { id });
  assert.equal((await client.get(`${here.path}/messages`)).messages[0].document, null);
});
