import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Card } from '../src/models/Card.js';
import { LINE } from './support/budget.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();
const RIGHTS = { board: 'edit', schedule: 'edit', budget: 'edit', documents: 'edit' };

/** An edit made on the Sunday before the server's Monday, by someone who had seen `revision`. */
const made = (hour, revision = 0) => ({
  'Edited-At': `2027-01-10T${hour}:00:00Z`,
  'Seen-Revision': String(revision),
});

const rowsOf = async (person) =>
  (await person.get('/notifications')).notifications.filter(({ kind }) => kind === 'edit_replaced');
const valuesIn = ({ conflicts }) => conflicts.map(({ field, lost, kept }) => [field, lost, kept]);
const lossesOf = async (person) =>
  (await rowsOf(person)).flatMap(({ details }) => valuesIn(details));

async function newTeam() {
  const { owner, project } = await world.ownerWithProject({ designStartDate: '2027-02-01' });
  const boris = await world.member({ project }, 'staff', RIGHTS, 'Борис');
  const path = `/projects/${project.id}`;
  const card = await owner.post(`${path}/cards`, { type: 'invoice', title: 'Плитка', amount: '1' });
  return { owner, boris, project, path, card, cardPath: `/cards/${card.id}` };
}

/** `[method, path, field, one body, another]` for all that a queued edit can set. */
async function everyField({ owner, boris, path, cardPath }) {
  const addSection = (name) => owner.post(`${path}/budget/sections`, { name });
  const [kitchen, hall, bath] = await Promise.all(['Кухня', 'Холл', 'Санузел'].map(addSection));
  const section = `/budget/sections/${kitchen.id}`;
  const item = `/budget/items/${(await owner.post(`${section}/items`, LINE)).id}`;
  const stage = await owner.post(`${path}/stages`, { name: 'Замер', durationDays: 1 });
  const upload = await owner.try
    .post(`${path}/documents`)
    .attach('file', Buffer.from('%PDF-1.4\n'), 'plan.pdf');
  const set = (url, field, ...values) => [
    'patch',
    url,
    field,
    ...values.map((value) => ({ [field]: value })),
  ];
  const move = (url, field, ...values) => set(`${url}/move`, field, ...values).with(0, 'post');
  const reorder = (url) => ['post', `${url}/move`, 'position', { afterId: null }, {}];
  return [
    set(cardPath, 'title', 'а', 'б'),
    set(cardPath, 'description', 'а', 'б'),
    set(cardPath, 'dueDate', '2027-02-01', '2027-02-02'),
    set(cardPath, 'assigneeId', boris.id, owner.id),
    set(cardPath, 'amount', '5.00', '6.00'),
    set(cardPath, 'type', 'task', 'question'),
    move(cardPath, 'column', 'done', 'in_progress'),
    set(`/stages/${stage.id}`, 'name', 'а', 'б'),
    set(`/stages/${stage.id}`, 'durationDays', 5, 6),
    reorder(`/stages/${stage.id}`),
    set(section, 'name', 'а', 'б'),
    reorder(section),
    set(item, 'name', 'а', 'б'),
    set(item, 'qty', '5', '6'),
    set(item, 'unit', 'а', 'б'),
    set(item, 'unitPrice', '5.00', '6.00'),
    reorder(item),
    move(item, 'sectionId', hall.id, bath.id),
    set(`/documents/${upload.body.id}`, 'category', 'drawing', 'estimate'),
  ];
}

const conflictOf = (field, his, hers) => [field, his[field] ?? 'first', hers[field] ?? 'last'];

test('whoever arrives first and loses gets both values and the body that puts theirs back', async () => {
  const team = await newTeam();
  for (const [method, url, field, his, hers] of await everyField(team)) {
    await team.boris[method](url, his, made(10));
    const reply = await team.owner[method](url, hers, made(11));
    const [row] = await rowsOf(team.boris);
    assert.deepEqual(valuesIn(row.details), [conflictOf(field, his, hers)]);
    assert.deepEqual([row.targetId, row.authorName, row.details.body], [reply.id, 'Анна', his]);
  }
  assert.deepEqual(await rowsOf(team.owner), []);
  const named = (await rowsOf(team.boris))
    .flatMap(({ details }) => details.conflicts)
    .filter(({ lostName }) => lostName);
  assert.deepEqual(
    named.map(({ lostName, keptName }) => `${lostName}, ${keptName}`),
    ['Холл, Санузел', 'Борис, Анна'],
  );
});

test('whoever arrives second and loses gets both values and the winner in the reply', async () => {
  const team = await newTeam();
  for (const [method, url, field, his, hers] of await everyField(team)) {
    await team.owner[method](url, hers, made(11));
    const reply = await team.boris[method](url, his, made(10));
    assert.deepEqual(valuesIn(reply), [conflictOf(field, his, hers)]);
    assert.deepEqual([reply.superseded, reply.conflicts[0].authorName], [[field], 'Анна']);
  }
  assert.deepEqual([await rowsOf(team.owner), await rowsOf(team.boris)], [[], []]);
});

test('a value that was seen, one’s own, an equal one or another field is no conflict', async () => {
  const { owner, boris, path, cardPath } = await newTeam();
  await boris.patch(cardPath, { title: 'а' }, made(10));
  await boris.patch(cardPath, { title: 'б', dueDate: '2027-02-01' }, made(11));
  const { revision } = await owner.get(`${path}/cards`);
  await owner.patch(cardPath, { description: 'в', dueDate: '2027-02-01' }, made(12));
  await owner.patch(cardPath, { title: 'г' }, made(13, revision));
  await boris.patch(cardPath, { title: 'без заголовка' });
  assert.deepEqual([await rowsOf(owner), await rowsOf(boris)], [[], []]);
});

test('all who set a value are told, and once however often the write is repeated', async () => {
  const { owner, boris, project, cardPath } = await newTeam();
  const vera = await world.member({ project }, 'staff', RIGHTS, 'Вера');
  await boris.patch(cardPath, { title: 'а' }, made(11));
  await vera.patch(cardPath, { title: 'а' }, made(10));
  const rename = () =>
    owner.patch(cardPath, { title: 'б' }, { ...made(12), 'Idempotency-Key': 'k' });
  await rename();
  await rename();
  for (const person of [boris, vera])
    assert.deepEqual(await lossesOf(person), [['title', 'а', 'б']]);
});

test('a move from a column that the card has left was made without seeing that', async () => {
  const { owner, boris, cardPath } = await newTeam();
  await boris.post(`${cardPath}/move`, { column: 'done' });
  await owner.post(`${cardPath}/move`, { fromColumn: 'todo', column: 'in_progress' });
  assert.deepEqual(await lossesOf(boris), [['column', 'done', 'in_progress']]);
});

test('a drag that loses to a decision names the client, who is never told of edits', async () => {
  const { owner, boris, project, cardPath } = await newTeam();
  const client = await world.member({ project }, 'client', undefined, 'Ирина');
  await owner.post(`${cardPath}/move`, { column: 'waiting_client' }, made(10));
  await client.post(`${cardPath}/decision`, { decision: 'paid' });
  const drag = { fromColumn: 'waiting_client', column: 'todo' };
  const { conflicts } = await boris.post(`${cardPath}/move`, drag, made(11));
  assert.equal(conflicts[0].authorName, 'Ирина');
  await boris.post(`${cardPath}/move`, drag);
  assert.deepEqual(await rowsOf(client), []);
});

test('lost values follow the rights that their reader has now', async () => {
  const team = await newTeam();
  const { owner, boris, cardPath } = team;
  await boris.patch(cardPath, { description: 'Моё', amount: '7777' }, made('08'));
  await owner.patch(cardPath, { description: 'Её', amount: '8888' }, made('09'));
  for (const [method, url, , his, hers] of await everyField(team)) {
    await boris[method](url, his, made(10));
    await owner[method](url, hers, made(11));
  }
  const setRights = (rights) => owner.patch(`/members/${boris.membershipId}`, { rights });
  const parts = async () => [...new Set((await rowsOf(boris)).map(({ details }) => details.part))];
  assert.deepEqual(await parts(), ['documents', 'budget', 'schedule', 'board']);

  await setRights({ budget: 'none' });
  const feed = JSON.stringify(await boris.get('/notifications'));
  assert.doesNotMatch(feed, /\d\.00"/);
  assert.match(feed, /Моё/);
  assert.deepEqual(await parts(), ['schedule', 'board']);

  await setRights({ budget: 'view', board: 'none', schedule: 'none', documents: 'none' });
  assert.deepEqual(await parts(), ['budget']);
});

test('a value stored with a time and no author still wins and loses by its time', async () => {
  const { owner, boris, card, cardPath } = await newTeam();
  await owner.patch(cardPath, { title: 'а' }, made(11));
  await Card.updateOne({ _id: card.id }, { $unset: { editedBy: 1 } });
  const { conflicts } = await boris.patch(cardPath, { title: 'б' }, made(10));
  assert.deepEqual(conflicts, [
    { field: 'title', lost: 'б', kept: 'а', authorId: null, authorName: null },
  ]);
  assert.equal((await boris.patch(cardPath, { title: 'в' }, made(12))).title, 'в');
});

test('a Seen-Revision that is no whole number is refused', async () => {
  const { owner, cardPath } = await newTeam();
  for (const revision of ['-1', '1.5', 'undefined']) {
    const { status } = await owner.try.patch(cardPath, { title: 'а' }, made(10, revision));
    assert.equal(status, 422);
  }
});
