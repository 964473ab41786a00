import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedOf } from './support/cards.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();

async function withClient() {
  const team = await world.ownerWithProject();
  const { owner, project } = team;
  const addStage = (name, durationDays, reason) =>
    owner.post(`/projects/${project.id}/stages`, { name, durationDays, reason });
  const first = await addStage('Замер', 5);
  const second = await addStage('Планировка', 3);
  const client = await world.member(team, 'client', {}, 'Ольга');
  return {
    ...team,
    client,
    first,
    second,
    addStage,
    change: (body) => owner.post(`/stages/${first.id}/changes`, body),
    ask: (fields) =>
      owner.post(`/projects/${project.id}/cards`, {
        type: 'question',
        title: 'Цвет стен',
        column: 'waiting_client',
        ...fields,
      }),
  };
}

test('a shift within the same week is told, under the names as they are now', async () => {
  const { owner, project, client, first, change } = await withClient();
  const shift = await change({ kind: 'shift', days: 2, reason: 'Задержка плитки' });
  await owner.patch('/me', { name: 'Анна Ветрова' });
  await owner.patch(`/projects/${project.id}`, { name: 'Пресня' });

  const [{ id: _id, at: _at, ...row }] = await feedOf(client);
  assert.deepEqual(row, {
    userId: client.id,
    kind: 'stage_shift',
    targetId: first.id,
    projectId: project.id,
    projectName: 'Пресня',
    role: 'client',
    authorName: 'Анна Ветрова',
    details: {
      change: 'shift',
      changeId: shift.id,
      edit: null,
      stageName: 'Замер',
      days: 2,
      reason: 'Задержка плитки',
      handoverWeek: '2027-01-18',
    },
    count: 1,
    readAt: null,
  });
  assert.deepEqual(await feedOf(owner), []);
});

test('a pause, its end and each edit that moves the end are told', async () => {
  const { owner, client, second, addStage, change } = await withClient();
  await owner.patch(`/stages/${second.id}`, { name: 'Концепция' });
  assert.deepEqual(await feedOf(client), []);

  world.setTime('2027-01-13T10:00:00+03:00');
  await change({ kind: 'pause', reason: 'Нет доступа' });
  world.setTime('2027-01-18T10:00:00+03:00');
  await change({ kind: 'resume' });
  const added = await addStage('Чертежи', 10, 'Заказали чертежи');
  await owner.patch(`/stages/${added.id}`, { durationDays: 15, reason: 'Добавили балкон' });
  await owner.delete(`/stages/${added.id}`);

  const told = (await feedOf(client)).map(({ kind, details }) => [
    kind,
    details.edit?.what ?? details.change,
    details.days,
    details.handoverWeek,
  ]);
  assert.deepEqual(told, [
    ['stage_shift', 'deleted', -15, '2027-01-25'],
    ['stage_shift', 'duration', 5, '2027-02-15'],
    ['stage_shift', 'added', 10, '2027-02-08'],
    ['stage_shift', 'resume', 3, '2027-01-25'],
    ['stage_pause', 'pause', null, '2027-01-18'],
  ]);
});

test('a row about a card is shown only while the reader may see the card', async () => {
  const team = await withClient();
  const { owner, client, ask } = team;
  const fitter = await world.member(team, 'staff');
  const [withdrawn, deleted] = [await ask(), await ask()];
  const invoice = await ask({ type: 'invoice', amount: '7000', assigneeId: fitter.id });
  await owner.post(`/cards/${withdrawn.id}/move`, { column: 'todo' });
  await owner.delete(`/cards/${deleted.id}`);

  const { notifications, unreadCount } = await client.get('/notifications');
  assert.deepEqual(
    notifications.map(({ kind, targetId, details }) => [kind, targetId, details]),
    [['payment_needed', invoice.id, { title: 'Цвет стен' }]],
  );
  assert.equal(unreadCount, 1);

  await owner.put(`/cards/${invoice.id}/shares/${fitter.id}`);
  await client.post(`/cards/${invoice.id}/decision`, { decision: 'paid' });
  assert.equal((await feedOf(fitter)).length, 2);
  await owner.delete(`/cards/${invoice.id}/shares/${fitter.id}`);
  assert.deepEqual(await feedOf(fitter), []);
});

test('a waiting question that becomes an invoice asks for payment', async () => {
  const { owner, client, ask } = await withClient();
  const { id } = await ask();
  await owner.patch(`/cards/${id}`, { type: 'approval' });
  await owner.patch(`/cards/${id}`, { type: 'invoice', amount: '7000' });
  const kinds = (await feedOf(client)).map(({ kind }) => kind);
  assert.deepEqual(kinds, ['payment_needed']);
});

const commentRowsOf = async (person) =>
  (await feedOf(person))
    .filter(({ kind }) => kind === 'comment')
    .map(({ targetId, authorName, details }) => [targetId, authorName, details]);

test("a client's comment is told to the owner, and to an assignee who may see the card", async () => {
  const team = await withClient();
  const { owner, client, ask } = team;
  const staff = (rights) => world.member(team, 'staff', rights);
  const [assignee, bystander] = [await staff({ board: 'view' }), await staff({ board: 'edit' })];
  const [blind, spouse] = [await staff(), await world.member(team, 'client')];
  const cards = [await ask({ assigneeId: blind.id }), await ask({ assigneeId: assignee.id })];
  for (const { id } of cards) await client.post(`/cards/${id}/comments`, { text: 'А светлее?' });

  const rows = cards.map(({ id }) => [id, 'Ольга', { title: 'Цвет стен' }]).toReversed();
  assert.deepEqual(await commentRowsOf(owner), rows);
  assert.deepEqual(await commentRowsOf(assignee), [rows[0]]);
  await owner.patch(`/members/${blind.membershipId}`, { rights: { board: 'view' } });
  for (const other of [bystander, blind, spouse, client]) {
    assert.deepEqual(await commentRowsOf(other), []);
  }
});

test('clients are told of a comment that they may read, under the title that they know', async () => {
  const { owner, client, ask } = await withClient();
  const [card, hidden] = [await ask(), await ask({ column: 'todo' })];
  const comment = ({ id }, forClient) =>
    owner.post(`/cards/${id}/comments`, { text: 'Можно', forClient });
  await comment(card, false);
  await comment(hidden, true);
  await owner.post(`/cards/${hidden.id}/move`, { column: 'waiting_client' });
  assert.deepEqual(await commentRowsOf(client), []);

  await comment(card, true);
  await client.post(`/cards/${card.id}/decision`, { decision: 'approved' });
  await owner.patch(`/cards/${card.id}`, { title: 'Цвет стен, наценка 10%' });
  await comment(card, true);
  const row = [card.id, 'Анна', { title: 'Цвет стен' }];
  assert.deepEqual(await commentRowsOf(client), [row]);
  assert.deepEqual(await commentRowsOf(owner), []);
});

test('the feed drops a project that the reader has left', async () => {
  const { owner, client, ask, change } = await withClient();
  await ask();
  await change({ kind: 'pause', reason: 'Нет доступа' });
  await owner.delete(`/members/${client.membershipId}`);
  assert.deepEqual(await client.get('/notifications'), {
    notifications: [],
    hasMore: false,
    unreadCount: 0,
  });
});

test('the feed is paged, and its rows are read one by one or all at once', async () => {
  const { owner, client, ask } = await withClient();
  const titles = Array.from({ length: 53 }, (_, index) => `Вопрос ${index}`);
  for (const title of titles) await ask({ title });

  const first = await client.get('/notifications');
  const rest = await client.get(`/notifications?before=${first.notifications.at(-1).id}`);
  assert.deepEqual([first.hasMore, rest.hasMore, first.unreadCount], [true, false, 53]);
  const rows = [...first.notifications, ...rest.notifications];
  assert.deepEqual(
    rows.map(({ details }) => details.title),
    titles.toReversed(),
  );

  const read = `/notifications/${rows[0].id}/read`;
  await assertRefused(owner.try.post(read), 404, 'not_found');
  await assertRefused(owner.try.get(`/notifications?before=${rows[0].id}`), 404, 'not_found');
  await owner.post('/notifications/read');
  const { readAt } = await client.post(read);
  assert.equal((await client.get('/notifications')).unreadCount, 52);

  world.advance(60_000);
  assert.equal((await client.post(read)).readAt, readAt);
  await client.post('/notifications/read');
  const after = await client.get('/notifications');
  assert.deepEqual([after.unreadCount, after.notifications[0].readAt], [0, readAt]);
});
