import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { createHints } from '../src/services/hints.js';
import { connectDevice } from './support/device.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

/** A connected device. `heard()` gives the hints of this project since the last call. */
async function deviceOf(t, person, { project }, origin) {
  const device = await connectDevice(t, world.url, { token: person.token(), origin });
  async function heard() {
    // A project's hints keep their order, so this one marks the end of them.
    const mark = { parts: ['mark'], origin: 'mark', userIds: [person.id] };
    world.services.changes.emit('changed', { ...mark, project: { _id: project.id } });
    return (await device.hearUntil('mark')).slice(0, -1);
  }
  await heard();
  const partsHeard = async () => [...new Set((await heard()).flatMap(({ parts }) => parts))].sort();
  return { heard, partsHeard };
}

const addCard = ({ owner, project }, fields, headers) =>
  owner.post(
    `/projects/${project.id}/cards`,
    { type: 'task', title: 'Обмеры', ...fields },
    headers,
  );

test('members hear of the parts that they may see, and an outsider of none', async (t) => {
  const place = await world.ownerWithProject();
  const { owner, project } = place;
  const expected = [
    [owner, ['board', 'budget', 'schedule']],
    [await world.member(place, 'client'), ['board', 'budget', 'schedule']],
    [await world.member(place, 'staff', { budget: 'view' }), ['board', 'budget']],
    [await world.member(place, 'staff', { schedule: 'edit' }), ['board', 'schedule']],
    [await world.member(place, 'staff'), ['board']],
    [await world.person(), []],
  ];
  const stage = await owner.post(`/projects/${project.id}/stages`, { name: 'А', durationDays: 1 });
  const devices = await Promise.all(expected.map(([person]) => deviceOf(t, person, place)));

  await addCard(place, { type: 'invoice', amount: '5000' });
  await owner.post(`/projects/${project.id}/budget/sections`, { name: 'Кухня' });
  await owner.patch(`/stages/${stage.id}`, { name: 'Обмеры' });
  for (const [index, [, parts]] of expected.entries()) {
    assert.deepEqual(await devices[index].partsHeard(), parts);
  }
});

test('a write is told to the other devices of its author, and a refusal to nobody', async (t) => {
  const place = await world.ownerWithProject();
  const { owner, project } = place;
  const phone = await deviceOf(t, owner, place, 'phone');
  const laptop = await deviceOf(t, owner, place, 'laptop');
  await addCard(place, {}, { 'Origin-Id': 'phone' });
  const refused = { renovationStartDate: '2027-03-01' };
  assert.equal((await owner.try.patch(`/projects/${project.id}`, refused)).status, 422);
  assert.deepEqual(await phone.heard(), []);
  assert.deepEqual(await laptop.heard(), [{ projectId: project.id, parts: ['board'] }]);
});

test('a notification is hinted to its recipient alone', async (t) => {
  const place = await world.ownerWithProject();
  const client = await deviceOf(t, await world.member(place, 'client'), place);
  const owner = await deviceOf(t, place.owner, place);
  await addCard(place, { type: 'question', column: 'waiting_client' });
  assert.deepEqual(await client.partsHeard(), ['board', 'notifications']);
  assert.deepEqual(await owner.partsHeard(), ['board']);
});

test('a revoked member gets one last hint, and then nothing', async (t) => {
  const place = await world.ownerWithProject();
  const foreman = await world.member(place, 'staff', { board: 'edit' });
  const device = await deviceOf(t, foreman, place);
  await place.owner.delete(`/members/${foreman.membershipId}`);
  assert.deepEqual(await device.heard(), [
    { projectId: place.project.id, parts: ['project', 'notifications'] },
  ]);
  await addCard(place);
  assert.deepEqual(await device.heard(), []);
});

test('the members of a deleted project are told', async (t) => {
  const place = await world.ownerWithProject();
  const { id } = place.project;
  const device = await deviceOf(t, await world.member(place, 'client'), place);
  await place.owner.delete(`/projects/${id}`);
  assert.deepEqual(await device.heard(), [{ projectId: id, parts: ['project', 'notifications'] }]);
});

test('a socket needs an access token, and is dropped when that runs out', async (t) => {
  const person = await world.person();
  const { accessToken, refreshToken } = await person.newSession();
  const connect = (auth) => connectDevice(t, world.url, auth);
  for (const auth of [undefined, { token: 'x' }, { token: { a: 1 } }, { token: refreshToken }]) {
    await assert.rejects(connect(auth), { message: 'signed_out' });
  }

  const { socket } = await connect({ token: accessToken, origin: { not: 'text' } });
  world.advance(15 * MINUTE_MS);
  assert.equal(
    await new Promise((resolve) => socket.on('disconnect', resolve)),
    'io server disconnect',
  );
  await assert.rejects(connect({ token: accessToken }), { message: 'signed_out' });
  assert.ok((await connect({ token: person.token() })).socket.connected);
});

test("a project's first change is sent at once, and a burst after it as one", async () => {
  const sent = [];
  const hints = createHints((_projectId, batch) => sent.push(batch));
  const project = { _id: 'p', members: [{ userId: 'u', role: 'owner', status: 'active' }] };
  hints.add({ project, parts: ['board'], origin: 'phone' });
  await new Promise(setImmediate);
  assert.deepEqual(sent.splice(0), [[{ userId: 'u', origin: 'phone', parts: ['board'] }]]);

  for (let move = 0; move < 50; move += 1)
    hints.add({ project, parts: ['board'], origin: 'phone' });
  hints.add({ project, parts: ['budget'], origin: 'phone' });
  hints.add({ project, parts: ['board'], origin: 'laptop' });
  await hints.allSent();
  assert.deepEqual(sent, [
    [
      { userId: 'u', origin: 'phone', parts: ['board', 'budget'] },
      { userId: 'u', origin: 'laptop', parts: ['board'] },
    ],
  ]);
});

test("an offer of HTTP/2, which Java's client makes by default, gets a plain reply", async () => {
  const offer = { Connection: 'Upgrade, HTTP2-Settings', Upgrade: 'h2c', 'HTTP2-Settings': '' };
  const user = await world.person();
  assert.equal((await user.patch('/me', { name: 'Вера' }, offer)).name, 'Вера');
  assert.equal((await user.get('/me', undefined, offer)).name, 'Вера');
});
