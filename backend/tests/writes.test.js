import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@turnkey/domain/limits';
import mongoose from 'mongoose';
import { StartupError } from '../src/config/startupError.js';
import { migrate } from '../src/database/migrate.js';
import { Holiday } from '../src/models/Holiday.js';
import { Notification } from '../src/models/Notification.js';
import { Receipt } from '../src/models/Receipt.js';
import { assertRefused, worldForFile } from './support/suite.js';

const WRITES_PER_MINUTE = 60;
const world = worldForFile({ env: { WRITES_PER_MINUTE: String(WRITES_PER_MINUTE) } });

const newKey = () => ({ 'Idempotency-Key': randomUUID() });

test('a shift that is repeated, even at the same moment, is made and told once', async () => {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const stage = await owner.post(`/projects/${project.id}/stages`, { name: 'A', durationDays: 5 });
  const client = await world.member(studio, 'client');
  const key = newKey();
  const send = () =>
    owner.post(`/stages/${stage.id}/changes`, { kind: 'shift', days: 2, reason: 'Плитка' }, key);

  const [first, ...repeats] = [...(await Promise.all([send(), send(), send()])), await send()];
  assert.deepEqual(repeats, [first, first, first]);
  assert.equal((await owner.get(`/projects/${project.id}/schedule`)).slipDays, 2);
  assert.equal(await Notification.countDocuments({ userId: client.id }), 1);
});

test('a repeated delete gets its first answer', async () => {
  const { owner, project } = await world.ownerWithProject();
  const { id } = await owner.post(`/projects/${project.id}/cards`, { title: 'a' });
  const key = newKey();
  await owner.delete(`/cards/${id}`, undefined, key);
  assert.deepEqual(await owner.delete(`/cards/${id}`, undefined, key), { id });
  await assertRefused(owner.try.delete(`/cards/${id}`), 404, 'not_found');
});

test('a receipt holds no long text, and a repeat gets back those that still exist', async () => {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const client = await world.member(studio, 'client');
  const description = `${'я'.repeat(9999)}\n`;
  const request = { type: 'approval', title: 'Цвет', description, column: 'waiting_client' };
  const creation = [`/projects/${project.id}/cards`, request, newKey()];
  const created = await owner.post(...creation);
  await client.post(`/cards/${created.id}/decision`, { decision: 'approved' }, newKey());
  const move = [`/cards/${created.id}/move`, { column: 'todo' }, newKey()];
  const moved = await owner.post(...move);
  assert.deepEqual(await owner.post(...move), moved);

  const receipts = await Receipt.find({ recordId: created.id }).lean();
  assert.deepEqual(
    receipts.map((receipt) => JSON.stringify(receipt).length < 2500),
    [true, true, true],
  );

  await owner.delete(`/cards/${created.id}`);
  assert.deepEqual(await owner.post(...creation), created);
  const late = await owner.post(...move);
  assert.deepEqual([late.title, late.column, late.description], ['Цвет', 'todo', undefined]);
});

test('with the database locked, writes get 503 and are not made later', async () => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/cards`;
  const keys = [newKey(), newKey()];
  const add = (key) => owner.try.post(path, { title: 'Замер' }, key);
  const askForCode = () => world.anonymous.try.post('/auth/sms/request', { phone: owner.phone });
  const admin = mongoose.connection.db.admin();

  await admin.command({ fsync: 1, lock: true });
  await Promise.all(
    [...keys.map(add), askForCode()].map((call) =>
      assertRefused(call.timeout(LIMITS.requestMs), 503, 'database_away'),
    ),
  ).finally(() => admin.command({ fsyncUnlock: 1 }));

  assert.equal((await add(keys[1])).status, 201);
  assert.equal((await owner.get(path)).cards.length, 1);
});

test('a key belongs to one user and one request', async () => {
  const [anna, boris] = [await world.person(), await world.person()];
  const key = newKey();
  const details = { name: 'Дом', designStartDate: '2027-01-11' };
  const hers = await anna.post('/projects', details, key);
  assert.notEqual((await boris.post('/projects', details, key)).id, hers.id);
  await assertRefused(
    anna.try.post('/projects', { ...details, name: 'Дача' }, key),
    422,
    'key_reused',
  );
  await assertRefused(boris.try.post('/projects', { ...details, id: hers.id }), 409, 'id_taken');
});

test('of writes that share a transaction, a refused one takes no other with it', async () => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/cards`;
  const titles = Array.from({ length: 30 }, (_, index) => (index % 7 === 3 ? '' : `card ${index}`));
  const replies = await Promise.all(
    titles.map((title) => owner.try.post(path, { title }, newKey())),
  );

  assert.deepEqual(
    replies.map(({ status }) => status),
    titles.map((title) => (title ? 201 : 422)),
  );
  const { cards, revision } = await owner.get(path);
  assert.deepEqual(cards.map(({ title }) => title).sort(), titles.filter(Boolean).sort());
  const revisions = replies.filter(({ ok }) => ok).map(({ headers }) => Number(headers.revision));
  assert.equal(new Set(revisions).size, cards.length);
  assert.equal(Math.max(...revisions), revision);
});

test('moves that share a transaction each see what the one before did', async () => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/cards`;
  let order = [];
  for (const title of 'abcde') order.push((await owner.post(path, { title })).id);
  const moves = Array.from({ length: 40 }, (_, at) => ({
    id: order[(at * 3) % 5],
    afterId: order[(at * 3 + 1 + (at % 4)) % 5],
  }));
  const made = await Promise.all(
    moves.map(async ({ id, afterId }) => {
      const { headers } = await owner.try.post(`/cards/${id}/move`, { column: 'todo', afterId });
      return { id, afterId, revision: Number(headers.revision) };
    }),
  );

  for (const { id, afterId } of made.toSorted((a, b) => a.revision - b.revision)) {
    const others = order.filter((other) => other !== id);
    order = others.toSpliced(others.indexOf(afterId) + 1, 0, id);
  }
  assert.deepEqual(
    (await owner.get(path)).cards.map(({ id }) => id),
    order,
  );
});

test('past the write limit a user is told when to come back, and can still read', async () => {
  const user = await world.person();
  for (let made = 1; made < WRITES_PER_MINUTE; made += 1) await user.patch('/me', {});
  const refused = await user.try.patch('/me', {});
  await assertRefused(refused, 429, 'too_many_writes');
  assert.ok(Number(refused.headers['retry-after']) >= 1);
  assert.equal((await user.get('/me')).id, user.id);
});

test('a migration runs once, and a database from a newer release is refused', async () => {
  const count = await mongoose.model('Migration').countDocuments();
  const done = Array(count).fill({ up: () => assert.fail('ran again') });
  const next = { up: () => Holiday.create({ _id: 1999, dates: [] }) };
  await Promise.all([migrate([...done, next]), migrate([...done, next])]);
  assert.equal(await Holiday.countDocuments({ _id: 1999 }), 1);
  await assert.rejects(migrate(done), StartupError);
});
