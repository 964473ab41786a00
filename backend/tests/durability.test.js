import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { startEmbeddedDatabase } from '../src/database/embedded.js';
import { eventually, mongodOf, serveTurnkey } from './support/serverProcess.js';
import { assertRefused } from './support/suite.js';
import { temporaryFolder } from './support/temporaryFolder.js';

const KILL_ROUNDS = Number(process.env.KILL_ROUNDS || 3);
const WRITERS = 6;
const APP_TIMEOUT_MS = 15_000;
const SIGNALS = { skip: process.platform === 'win32' };

const isHealthy = async ({ anonymous }) => (await anonymous.try.get('/health')).ok;

const assertAllRefused = (calls) =>
  Promise.all(
    calls.map((call) => assertRefused(call.timeout(APP_TIMEOUT_MS), 503, 'database_away')),
  );

async function startStudio(t, env = { DATA_DIR: temporaryFolder() }) {
  const server = await serveTurnkey(t, env);
  const { owner, token, project } = await server.ownerWithProject();
  return { env, server, owner, token, project, cards: `/projects/${project.id}/cards` };
}

test(`${KILL_ROUNDS} rounds of kill -9 under writes lose nothing acknowledged`, async (t) => {
  const { env, token, cards, ...studio } = await startStudio(t);
  let { server } = studio;
  const acknowledged = [];

  for (let round = 0; round < KILL_ROUNDS; round += 1) {
    const victims = ['both', 'mongod', 'server'][round % 3];
    const owner = server.callerWith(token);
    let killed = false;
    const writers = Array.from({ length: WRITERS }, async () => {
      while (!killed) {
        const id = randomUUID();
        const reply = await owner.try.post(cards, { id, title: 'Замер' }).catch(() => undefined);
        if (reply?.ok) acknowledged.push(id);
      }
    });
    const target = acknowledged.length + 30 + 7 * round;
    await eventually(() => acknowledged.length >= target).finally(() => (killed = true));

    if (victims !== 'server') process.kill(mongodOf(env.DATA_DIR), 'SIGKILL');
    if (victims !== 'mongod') {
      server.child.kill('SIGKILL');
      await server.ended;
      server = await serveTurnkey(t, env);
    }
    await Promise.all(writers);

    const board = await eventually(async () => {
      const { ok, body } = await server.callerWith(token).try.get(cards);
      return ok && body;
    });
    const kept = new Set(board.cards.map(({ id }) => id));
    const lost = acknowledged.filter((id) => !kept.has(id));
    assert.deepEqual(lost, [], `after killing ${victims} in round ${round + 1}`);
  }
  t.diagnostic(`${acknowledged.length} writes were acknowledged`);
});

test(
  'a database that falls silent gives 503, and is used again when it is back',
  SIGNALS,
  async (t) => {
    const { env, server, owner, project, cards } = await startStudio(t);
    const mongod = mongodOf(env.DATA_DIR);
    const key = { 'Idempotency-Key': randomUUID() };
    const addCard = () => owner.try.post(cards, { title: 'Замер' }, key);

    process.kill(mongod, 'SIGSTOP');
    try {
      const calls = [
        server.anonymous.try.get('/health'),
        server.anonymous.try.post('/auth/sms/request', { phone: '+79160000001' }),
        owner.try.get(`/projects/${project.id}/budget`),
        addCard(),
        ...['Аня', 'Анна'].map((name) => owner.try.patch('/me', { name })),
      ];
      await assertAllRefused(calls);
    } finally {
      process.kill(mongod, 'SIGCONT');
    }

    await eventually(() => isHealthy(server));
    assert.equal((await addCard()).status, 201);
    assert.equal((await owner.get(cards)).cards.length, 1);
  },
);

test('an outside database that is shut down gives 503, and is used again when it is back', async (t) => {
  const dataDir = temporaryFolder();
  let database = await startEmbeddedDatabase(dataDir);
  const env = { MONGODB_URI: database.uri, TOKEN_SECRET: randomUUID() };
  const { server, owner, cards } = await startStudio(t, env).finally(database.stop);
  const addCard = () => owner.try.post(cards, { title: 'Замер' });
  await assertAllRefused([server.anonymous.try.get('/health'), owner.try.get(cards), addCard()]);

  database = await startEmbeddedDatabase(dataDir);
  t.after(database.stop);
  await eventually(() => isHealthy(server));
  assert.equal((await addCard()).status, 201);
});

test('on SIGTERM a request under way is finished, and no new one is taken', SIGNALS, async (t) => {
  const { server, token, cards } = await startStudio(t);
  const request = http.request(`${server.url}/api${cards}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, Expect: '100-continue' },
  });
  await once(request, 'continue');

  const stopped = server.stop();
  await eventually(() => isHealthy(server).then(() => false, Boolean));
  request.end(JSON.stringify({ title: 'Успели' }));
  const [response] = await once(request, 'response');
  assert.equal(response.resume().statusCode, 201);
  assert.equal((await stopped).code, 0);
});
