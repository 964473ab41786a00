// Two server processes on one replica set.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startEmbeddedDatabase } from '../src/database/embedded.js';
import { connectDevice } from './support/device.js';
import { eventually, serveTurnkey } from './support/serverProcess.js';
import { temporaryFolder } from './support/temporaryFolder.js';

const statusesOf = (replies) => replies.map(({ status }) => status).sort();

test('two instances act as one server', { timeout: 300_000 }, async (t) => {
  const dataDir = temporaryFolder();
  let database = await startEmbeddedDatabase(dataDir);
  t.after(() => database.stop());
  const env = { MONGODB_URI: database.uri, TOKEN_SECRET: randomUUID() + randomUUID() };
  const servers = await Promise.all([serveTurnkey(t, env), serveTurnkey(t, env)]);
  const { token, project } = await servers[0].ownerWithProject();
  const owners = servers.map((server) => server.callerWith(token));
  const path = `/projects/${project.id}`;
  const addCard = (owner, headers) => owner.post(`${path}/cards`, { title: 'Замер' }, headers);
  const onBoth = (count, call) =>
    Promise.all(Array.from({ length: count }, (_, index) => call(index % 2, index)));
  const devices = await onBoth(2, (side) =>
    connectDevice(t, servers[side].url, { token, origin: `device-${side}` }),
  );

  /** An instance listens to the other from a moment after its start, or after the database's. */
  const hintsCross = () =>
    onBoth(2, (side) => {
      const { hints } = devices[1 - side];
      hints.length = 0;
      return eventually(async () => {
        const headers = { 'Origin-Id': `device-${side}` };
        await owners[side].try.post(`${path}/cards`, { title: 'Связь' }, headers);
        return hints.some(({ parts }) => parts.includes('board'));
      });
    });

  await t.test('a live update crosses them, but not back to the device that made it', async () => {
    await hintsCross();
    const section = { name: 'Кухня' };
    await owners[0].post(`${path}/budget/sections`, section, { 'Origin-Id': 'device-1' });
    await owners[0].post(`${path}/stages`, { name: 'Обмеры', durationDays: 5 });
    const heard = await onBoth(2, (side) => devices[side].hearUntil('schedule'));
    const namesBudget = (hints) => hints.some(({ parts }) => parts.includes('budget'));
    assert.deepEqual(heard.map(namesBudget), [true, false]);
    assert.equal(heard[1].at(-1).projectId, project.id);
  });

  await t.test('of eight clients invited at once, three get in', async () => {
    const replies = await onBoth(8, (side, index) =>
      owners[side].try.post(`${path}/members`, { phone: `+7916000000${index}`, role: 'client' }),
    );
    assert.deepEqual(statusesOf(replies), [201, 201, 201, 422, 422, 422, 422, 422]);
    assert.equal((await owners[1].get(`${path}/members`)).members.length, 3);
  });

  await t.test('a write that is sent to both at once is made once', async () => {
    const [{ id }] = (await owners[1].get(`${path}/schedule`)).phases[0].stages;
    const shift = { kind: 'shift', days: 2, reason: 'Ждём плитку' };
    const key = { 'Idempotency-Key': randomUUID() };
    const replies = await onBoth(6, (side) =>
      owners[side].post(`/stages/${id}/changes`, shift, key),
    );
    assert.equal(new Set(replies.map((reply) => reply.id)).size, 1);
    const [stage] = (await owners[0].get(`${path}/schedule`)).phases[0].stages;
    assert.equal(stage.shiftDaysTotal, 2);
  });

  await t.test('a reply that one keeps in memory never outlives a write on the other', async () => {
    const card = await addCard(owners[0]);
    const [section] = (await owners[0].get(`${path}/budget`)).sections;
    for (let round = 0; round < 6; round += 1) {
      const [writer, reader] = round % 2 ? owners : owners.toReversed();
      const name = `Правка ${round}`;
      await Promise.all([reader.get(`${path}/cards`), reader.get(`${path}/budget`)]);
      await writer.patch(`/cards/${card.id}`, { title: name });
      await writer.patch(`/budget/sections/${section.id}`, { name });
      const { cards } = await reader.get(`${path}/cards`);
      assert.equal(cards.find(({ id }) => id === card.id).title, name);
      assert.equal((await reader.get(`${path}/budget`)).sections[0].name, name);
    }
  });

  await t.test('a phone gets one code a minute and five tries between them', async () => {
    const phone = '+79167654321';
    const post = (side, step, body) => servers[side].anonymous.try.post(`/auth/sms/${step}`, body);
    const asked = await onBoth(4, (side) => post(side, 'request', { phone }));
    assert.equal(asked.filter(({ ok }) => ok).length, 1);
    assert.deepEqual(statusesOf(asked).slice(1), [429, 429, 429]);

    const printed = () => servers.map(({ output }) => output).join('\n');
    const code = await eventually(() => printed().match(/^SMS to \+79167654321: (\d{6})/m)?.[1]);
    await onBoth(5, (side) =>
      post(side, 'verify', { phone, code: code === '000000' ? '111111' : '000000' }),
    );
    const late = await onBoth(2, (side) => post(side, 'verify', { phone, code }));
    assert.deepEqual(
      late.map(({ ok }) => ok),
      [false, false],
    );
  });

  await t.test('live updates cross again after the database has been away', async () => {
    await database.stop();
    assert.deepEqual(statusesOf(await onBoth(2, (side) => owners[side].try.get(path))), [503, 503]);
    database = await startEmbeddedDatabase(dataDir);
    assert.equal(database.uri, env.MONGODB_URI);
    await hintsCross();
  });

  await t.test(
    'each stops cleanly with a device connected, with the database or without',
    async () => {
      assert.equal((await servers[0].stop()).code, 0);
      await eventually(() => devices[0].socket.disconnected);
      await database.stop();
      assert.equal((await servers[1].stop()).code, 0);
    },
  );
});
