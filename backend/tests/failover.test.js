import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { keptSecret } from '../src/config/dataFolder.js';
import { freePort } from '../src/database/embedded.js';
import { launchMongod, LOOPBACK, REPLICA_SET } from '../src/database/mongodProcess.js';
import { findMongod } from '../src/database/mongoProgram.js';
import { eventually, serveTurnkey } from './support/serverProcess.js';
import { temporaryFolder } from './support/temporaryFolder.js';

const WRITERS = 6;

async function command(uri, body) {
  const client = new mongoose.mongo.MongoClient(uri);
  return client
    .db('admin')
    .command(body)
    .finally(() => client.close());
}

/** The URI of a new replica set of three members. */
async function startThreeMembers(t) {
  const folder = temporaryFolder();
  const password = keptSecret(folder, 'key');
  const common = { program: await findMongod(), keyFile: path.join(folder, 'key') };
  const hosts = [];
  while (hosts.length < 3) {
    const mongod = await launchMongod({
      ...common,
      dbPath: temporaryFolder(),
      port: await freePort(),
    });
    t.after(mongod.stop);
    hosts.push(`${LOOPBACK}:${mongod.port}`);
  }
  const uriOf = (host, option) =>
    `mongodb://__system:${password}@${host}/?authSource=local&${option}`;
  await command(uriOf(hosts[0], 'directConnection=true'), {
    replSetInitiate: {
      _id: REPLICA_SET,
      members: hosts.map((host, _id) => ({ _id, host })),
      settings: { electionTimeoutMillis: 3000, heartbeatIntervalMillis: 500 },
    },
  });
  const uri = uriOf(hosts.join(), `replicaSet=${REPLICA_SET}`);
  // Answered once there is a primary, and both others follow it.
  await command(uri, { appendOplogNote: 1, data: { ready: true }, writeConcern: { w: 3 } });
  return uri;
}

test('killing the primary of three members under writes loses and doubles nothing', async (t) => {
  const uri = await startThreeMembers(t);
  const server = await serveTurnkey(t, { MONGODB_URI: uri, TOKEN_SECRET: randomUUID() });
  const { owner, project } = await server.ownerWithProject();
  const cards = `/projects/${project.id}/cards`;
  const acknowledged = [];
  let target = Infinity;

  // As the app does: the same write again, for as long as the database is away.
  async function write() {
    while (acknowledged.length < target) {
      const key = { 'Idempotency-Key': randomUUID() };
      const { status, text, body } = await eventually(async () => {
        const reply = await owner.try.post(cards, { title: 'Замер' }, key);
        return reply.status !== 503 && reply;
      });
      assert.equal(status, 201, text + server.output);
      acknowledged.push(body.id);
    }
  }
  async function killPrimary() {
    await eventually(() => acknowledged.length >= 50);
    const { pid } = await command(uri, { serverStatus: 1 });
    process.kill(Number(pid), 'SIGKILL');
    target = acknowledged.length + 50;
  }
  await Promise.all([killPrimary(), ...Array.from({ length: WRITERS }, write)]);

  const board = await owner.get(cards);
  assert.deepEqual(board.cards.map(({ id }) => id).sort(), acknowledged.sort());
  assert.equal(board.revision, acknowledged.length);
  assert.equal((await server.stop()).code, 0);
});
