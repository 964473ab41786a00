// The last value that each limit lets through, and the first that it refuses. The figures are
// written out on purpose. Budget counts, people, uploads and SMS counts are in their own files.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { Card } from '../src/models/Card.js';
import { Project } from '../src/models/Project.js';
import { BYTES } from './support/budget.js';
import { requestFor, ROUTE_TABLE, send } from './support/routeTable.js';
import { newScene } from './support/scene.js';
import { assertRefused, worldForFile } from './support/suite.js';

const MEGABYTE = 1024 * 1024;

const world = worldForFile({ env: { WRITES_PER_MINUTE: undefined } });

/** `attempt(headers)` must be refused in both languages, with the figure `limit` in the message. */
async function assertNamesLimit(attempt, [status, code], limit) {
  for (const language of ['ru', 'en']) {
    const { message } = await assertRefused(attempt({ 'Accept-Language': language }), status, code);
    const figures = message.match(/\d+(?:[\s.,]\d+)*/g)?.map((each) => each.replace(/\D/g, ''));
    assert.ok(figures?.includes(String(limit).replace('.', '')), message);
  }
}

let scene;

/** Sends the route's valid request as the owner, with `change(body)` in place of its body. */
async function sendChanged(signature, change, headers) {
  scene ??= await newScene(world);
  const row = ROUTE_TABLE.findLast((each) => each.signature === signature);
  const request = await requestFor(row, scene);
  const changed = { body: change(request.body), headers: { ...request.headers, ...headers } };
  return send(scene.people.owner, { ...request, ...changed });
}

function testEdge(signature, what, { change, last, next, refusal, limit = last }) {
  test(`${signature}: ${what} up to ${limit}`, async () => {
    const passed = await sendChanged(signature, change(last));
    assert.ok(passed.ok, passed.text);
    const attempt = (headers) => sendChanged(signature, change(next), headers);
    await assertNamesLimit(attempt, refusal, limit);
  });
}

const withField = (field, value, others) => (body) => ({ ...body, ...others, [field]: value });

for (const [signature, field, last] of [
  ['PATCH /me', 'name', 140],
  ['PATCH /me', 'studioName', 140],
  ['POST /projects', 'name', 140],
  ['POST /projects/:id/stages', 'name', 140],
  ['POST /projects/:id/cards', 'title', 140],
  ['POST /projects/:id/cards', 'description', 10_000],
  ['PATCH /cards/:id', 'title', 140],
  ['PATCH /cards/:id', 'description', 10_000],
  ['POST /cards/:id/comments', 'text', 4000],
  ['POST /projects/:id/messages', 'text', 4000],
  ['POST /projects/:id/budget/sections', 'name', 140],
  ['POST /budget/sections/:id/items', 'name', 500],
  ['PATCH /budget/items/:id', 'name', 500],
]) {
  const change = (length) => withField(field, 'я'.repeat(length));
  testEdge(signature, field, { change, last, next: last + 1, refusal: [422, 'too_long'] });
}

const MONEY = { last: '999999999.99', next: '1000000000', refusal: [422, 'money_too_large'] };

for (const [signature, field] of [
  ['POST /projects/:id/cards', 'amount'],
  ['PATCH /cards/:id', 'amount'],
  ['POST /budget/sections/:id/items', 'unitPrice'],
  ['POST /budget/sections/:id/items', 'spent'],
  ['POST /budget/items/:id/expenses', 'amount'],
]) {
  testEdge(signature, field, { ...MONEY, change: (value) => withField(field, value) });
}

testEdge('POST /budget/sections/:id/items', 'qty', {
  change: (qty) => withField('qty', qty, { unitPrice: '1' }),
  last: '1000000',
  next: '1000000.001',
  refusal: [422, 'quantity_too_large'],
});

testEdge('POST /budget/sections/:id/items', 'a line total', {
  change: ([qty, unitPrice]) => withField('qty', qty, { unitPrice }),
  last: ['3', '333333333.33'],
  next: ['2', '500000000'],
  limit: MONEY.last,
  refusal: [422, 'line_total_too_large'],
});

const padded = (text, size) => Buffer.concat([Buffer.from(text), Buffer.alloc(size, ' ')], size);

for (const [signature, limit, textOf] of [
  ['POST /projects/:id/cards', 1, JSON.stringify],
  ['POST /projects/:id/budget/import/preview', 5, String],
  ['POST /projects/:id/budget/import', 20, JSON.stringify],
]) {
  test(`${signature}: a body up to ${limit} MB`, async () => {
    const sendSized = (size, headers) =>
      sendChanged(signature, (body) => padded(textOf(body), size), { ...BYTES, ...headers });
    const passed = await sendSized(limit * MEGABYTE);
    assert.ok(passed.ok, passed.text);
    const attempt = (headers) => sendSized(limit * MEGABYTE + 1, headers);
    await assertNamesLimit(attempt, [413, 'body_too_large'], limit);
  });
}

test('a project takes 200 stages over both phases, singly or in a batch', async () => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}`;
  const stage = { name: 'Этап', durationDays: 365 };
  const batch = (count) => ({ stages: Array(count).fill(stage) });
  const assertFull = (end, body, code = 'too_many_stages') =>
    assertNamesLimit((headers) => owner.try.post(path + end, body, headers), [422, code], 200);

  await assertFull('/stages/batch', batch(201), 'list_too_long');
  await owner.post(`/stages/${(await owner.post(`${path}/stages`, stage)).id}/complete`);
  await owner.post(`${path}/renovation`, { startDate: '2099-12-31' });
  await assertFull('/stages/batch', batch(200));
  await owner.post(`${path}/stages/batch`, batch(198));
  await owner.post(`${path}/stages`, stage);
  await assertFull('/stages', stage);
});

test('a project takes 10,000 cards, also when the last are sent together', async () => {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/cards`;
  const add = (headers) => owner.try.post(path, { title: 'Замер' }, headers);
  const first = await Card.findById((await add()).body.id).lean();
  const copy = (_, index) => ({ ...first, _id: randomUUID(), position: -1 - index });
  await Card.collection.insertMany(Array.from({ length: 9998 }, copy));

  const together = await Promise.all([add(), add(), add()]);
  assert.deepEqual(together.map(({ status }) => status).sort(), [201, 422, 422]);
  await assertNamesLimit(add, [422, 'too_many_cards'], 10_000);
  assert.equal((await owner.get(path)).cards.length, 10_000);
});

test('a code still works in the last seconds of its five minutes', async () => {
  const phone = world.newPhone();
  await world.anonymous.post('/auth/sms/request', { phone });
  world.advance(5 * MINUTE_MS - 10_000);
  const entry = { phone, code: world.lastCode(phone) };
  assert.equal((await world.anonymous.post('/auth/sms/verify', entry)).user.phone, phone);
});

test('a user makes 1,200 writes a minute, whatever others do', async (t) => {
  // The minute must not run out on a slow machine.
  t.mock.method(
    Date,
    'now',
    (
      (now) => () =>
        now
    )(Date.now()),
  );
  const [user, other] = [await world.person(), await world.person()];
  // Setting up the user was the first write. Refused ones count too, and are quicker.
  for (let made = 1; made < 1199; made += 1) await user.try.delete('/cards/none');
  await user.patch('/me', {});
  const attempt = (headers) => user.try.patch('/me', {}, headers);
  await assertNamesLimit(attempt, [429, 'too_many_writes'], 1200);
  assert.equal((await attempt()).headers['retry-after'], '60');
  await other.patch('/me', {});
});

test('an owner has 1,000 projects, whether made or handed over', async () => {
  const studio = await world.ownerWithProject();
  const heir = await world.member(studio, 'staff');
  const members = [{ userId: heir.id, role: 'owner', status: 'active' }];
  await Project.insertMany(Array.from({ length: 999 }, () => ({ members })));
  const create = (headers) =>
    heir.try.post('/projects', { name: 'Дом', designStartDate: '2027-01-11' }, headers);
  const path = `/projects/${studio.project.id}/transfer`;
  const transfer = (headers) =>
    studio.owner.try.post(path, { memberId: heir.membershipId }, headers);

  const last = await create();
  assert.equal(last.status, 201);
  for (const attempt of [create, transfer]) {
    await assertNamesLimit(attempt, [422, 'too_many_projects'], 1000);
  }
  await heir.delete(`/projects/${last.body.id}`);
  const rivals = await Promise.all([create(), transfer()]);
  assert.equal(rivals.filter(({ ok }) => ok).length, 1);
});
