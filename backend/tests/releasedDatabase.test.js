// The fixture is a made-up studio's database as release 0.1.0 wrote it, with that release's replies.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { after, before, test } from 'node:test';
import mongoose from 'mongoose';
import { startEmbeddedDatabase } from '../src/database/embedded.js';
import { startWorld } from './support/world.js';

const { BSON, MongoClient } = mongoose.mongo;
const { readAt, collections, replies } = BSON.EJSON.parse(
  fs.readFileSync(new URL('fixtures/release-0.1.0.json', import.meta.url), 'utf8'),
);
const path = `/projects/${collections.projects.records[0]._id}`;
let database;
let world;
let owner;

before(async () => {
  database = await startEmbeddedDatabase(':memory:');
  const client = new MongoClient(database.uri);
  for (const [name, { indexes, records }] of Object.entries(collections)) {
    const collection = await client.db().createCollection(name);
    // The fixture's age must not let MongoDB sweep its records away.
    const kept = records.map((each) =>
      each.purgeAt ? { ...each, purgeAt: new Date(2e13) } : each,
    );
    if (indexes.length > 0) await collection.createIndexes(indexes);
    if (kept.length > 0) await collection.insertMany(kept);
  }
  await client.close();

  world = await startWorld({ env: { MONGODB_URI: database.uri, TOKEN_SECRET: randomUUID() } });
  world.setTime(readAt);
  const { phone } = collections.users.records[0];
  assert.equal(world.newPhone(), phone, 'people made later must get other numbers');
  await world.anonymous.post('/auth/sms/request', { phone });
  const code = world.lastCode(phone);
  owner = world.withToken(
    (await world.anonymous.post('/auth/sms/verify', { phone, code })).accessToken,
  );
});
after(async () => {
  await world?.stop();
  await database.stop();
});

/** `value` without the fields that `earlier` did not have, since a reply may grow. */
function cutTo(earlier, value) {
  if (!earlier || !value || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((each, index) => cutTo(earlier[index], each));
  return Object.fromEntries(
    Object.keys(earlier).map((key) => [key, cutTo(earlier[key], value[key])]),
  );
}

test('it reads as it did under the release that wrote it', async () => {
  for (const [address, earlier] of Object.entries(replies)) {
    assert.deepEqual(cutTo(earlier, await owner.get(address)), earlier, address);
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
