import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertReadsAsBefore, openReleased } from './support/released.js';

const { world, collections, replies } = openReleased('0.1.0');
const path = `/projects/${collections.projects.records[0]._id}`;
let owner;

test('its owner signs in', async () => {
  const { phone } = collections.users.records[0];
  assert.equal(world.newPhone(), phone, 'people made later must get other numbers');
  await world.anonymous.post('/auth/sms/request', { phone });
  const code = world.lastCode(phone);
  owner = world.withToken(
    (await world.anonymous.post('/auth/sms/verify', { phone, code })).accessToken,
  );
});

test('it reads as it did under the release that wrote it', async () => {
  for (const [address, earlier] of Object.entries(replies)) {
    assertReadsAsBefore(await owner.get(address), earlier);
  }
  const { total, spent } = await owner.get(`${path}/budget`);
  assert.deepEqual([total, spent], ['13000.00', '3300.00']);
});

test('its records take edits, and what later releases added', async () => {
  const [stage] = replies[`${path}/schedule`].phases[0].stages;
  const invoice = replies[`${path}/cards`].cards.find(({ type }) => type === 'invoice');
  const [item] = replies[`${path}/budget`].sections[0].items;
  const studio = { project: replies[path] };
  const client = await world.member(studio, 'client');
  const foreman = await world.member(studio, 'staff');

  const shift = { kind: 'shift', days: 2, reason: 'Ждём плитку' };
  await owner.post(`/stages/${stage.id}/changes`, shift, { 'Idempotency-Key': 'shift-2' });
  assert.equal((await owner.get(`${path}/schedule`)).phases[0].stages[0].endDate, '2027-01-21');
  assert.equal((await owner.patch(`/budget/items/${item.id}`, { qty: '3' })).total, '4500.00');

  await owner.put(`/cards/${invoice.id}/shares/${foreman.id}`);
  assert.equal((await foreman.get(`${path}/cards`)).cards.length, 1);
  const decided = await client.post(`/cards/${invoice.id}/decision`, { decision: 'paid' });
  assert.equal(decided.column, 'done');
  await client.post(`${path}/messages`, { text: 'Оплатили' });
  assert.equal((await owner.get(`${path}/messages`)).messages.length, 1);
  assert.deepEqual((await owner.get(`${path}/documents`)).documents, []);
  assert.ok((await owner.get('/notifications')).notifications.length > 0);
});
