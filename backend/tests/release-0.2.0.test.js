import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { download } from './support/files.js';
import { assertReadsAsBefore, openReleased } from './support/released.js';

const { world, collections, phones, refreshToken, replies, writes } = openReleased('0.2.0');

const person = (who) => world.personAt(phones[who]);
const idOf = (collection, text) =>
  collections[collection].records.find(({ name, title }) => (name ?? title) === text)._id;
const flat = `/projects/${idOf('projects', 'Квартира')}`;

// A later stage's pause no longer stands for the project's, and a new duration fixes no stage in place.
for (const earlier of Object.values(replies)) {
  const schedule = earlier[`${flat}/schedule`];
  const summaries = [earlier[flat], schedule, ...earlier['/projects'].projects];
  for (const summary of summaries) if (summary?.pauseReason) summary.pauseReason = null;
  if (schedule?.phases) schedule.phases[0].stages[2].hasHistory = false;
}

// A row that asked for an answer which has been given is no longer unread.
const clientFeed = replies.client['/notifications'];
const answered = ['Цвет стен', 'Угловой диван?', 'Аванс'].map((title) => idOf('cards', title));
for (const row of clientFeed.notifications) {
  if (!row.kind.endsWith('_needed') || !answered.includes(row.targetId)) continue;
  row.readAt = row.at;
  clientFeed.unreadCount -= 1;
}

for (const [who, earlier] of Object.entries(replies)) {
  test(`the ${who} reads, and is refused, the same as under 0.2.0`, async () => {
    const reader = await person(who);
    for (const address of Object.keys(earlier)) {
      const { body } = await reader.try.get(address);
      assertReadsAsBefore({ [address]: body }, { [address]: earlier[address] });
    }
  });
}

test('an old card counts the comments that its viewer reads, and none of them is unread', async () => {
  for (const [who, count] of Object.entries({ owner: 3, client: 2 })) {
    const card = await (await person(who)).get(`/cards/${idOf('cards', 'Цвет стен')}`);
    assert.deepEqual([card.commentCount, card.hasUnreadComments], [count, false]);
  }
});

test('every file comes back byte for byte', async () => {
  for (const { _id: id, sha256, uploadedBy } of collections.documents.records) {
    const { phone } = collections.users.records.find(({ _id }) => _id === uploadedBy);
    const { body } = await download(await world.personAt(phone), { id });
    assert.equal(createHash('sha256').update(body).digest('hex'), sha256);
  }
});

test('a device stays signed in, and a pending invite still opens its project', async () => {
  const { accessToken } = await world.anonymous.post('/auth/refresh', { refreshToken });
  assert.equal((await world.withToken(accessToken).get('/me')).phone, phones.owner);

  const { phone } = replies.owner[`${flat}/members`].members.find(({ userId }) => !userId);
  await world.anonymous.post('/auth/sms/request', { phone });
  const code = world.lastCode(phone);
  const invited = await world.anonymous.post('/auth/sms/verify', { phone, code });
  assert.equal((await world.withToken(invited.accessToken).get(flat)).role, 'client');
});

test('a write whose reply was lost before the upgrade is not made twice', async () => {
  for (const { who, method, path, body, key, reply } of writes) {
    const author = await person(who);
    assertReadsAsBefore(await author[method](path, body, { 'Idempotency-Key': key }), reply);
  }
});

test('what was deleted is restored, what was paused resumes, and a request is answered', async () => {
  const [owner, client] = [await person('owner'), await person('client')];
  const tap = await owner.post(`/budget/items/${idOf('budgetitems', 'Смеситель')}/restore`);
  assert.deepEqual([tap.total, tap.spent], ['14573.00', '1000.00']);
  await owner.post(`/budget/sections/${idOf('budgetsections', 'Балкон')}/restore`);
  const { entries } = replies.owner[`${flat}/budget/history`];
  await owner.post(`/budget/imports/${entries.find(({ kind }) => kind === 'import').id}/undo`);
  const { total, spent } = await client.get(`${flat}/budget`);
  assert.deepEqual([total, spent], ['184738.13', '24549.50']);

  const stagesOf = (schedule) => schedule.phases[0].stages;
  const paused = stagesOf(replies.owner[`${flat}/schedule`]).at(-1);
  await owner.post(`/stages/${paused.id}/changes`, { kind: 'resume' });
  const resumed = stagesOf(await client.get(`${flat}/schedule`)).at(-1);
  assert.deepEqual([paused.state, resumed.state], ['paused', 'planned']);
  assert.equal(resumed.endDate, paused.endDate);

  const invoice = `/cards/${idOf('cards', 'Второй платёж')}`;
  const decided = await client.post(`${invoice}/decision`, { decision: 'paid' });
  assert.deepEqual([decided.column, decided.amount], ['done', '80000.00']);
});
