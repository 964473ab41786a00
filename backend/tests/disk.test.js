import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { isDiskNearlyFull } from '../src/database/disk.js';
import { startEmbeddedDatabase } from '../src/database/embedded.js';
import { runTurnkey, serveTurnkey } from './support/serverProcess.js';
import { temporaryFolder } from './support/temporaryFolder.js';

const MEGABYTE = 1024 * 1024;
const ENDS_IN_A_SENTENCE = /(^|\n)There is too little free space on .*\.\n$/;

test("the embedded database's disk is nearly full when under 1 GB would be left", async (t) => {
  t.mock.method(fs, 'statfs', async () => ({ bavail: 1100, bsize: MEGABYTE }));
  const settings = { dataDir: temporaryFolder() };
  assert.equal(await isDiskNearlyFull(settings, MEGABYTE), false);
  assert.equal(await isDiskNearlyFull(settings, 100 * MEGABYTE), true);
  const outside = { ...settings, mongodbUri: 'mongodb://127.0.0.1' };
  assert.equal(await isDiskNearlyFull(outside, 100 * MEGABYTE), false);
});

test('too little space to build the indexes at start gets a sentence', async (t) => {
  const { uri, stop } = await startEmbeddedDatabase(':memory:');
  const client = new mongoose.mongo.MongoClient(uri);
  t.after(() => client.close().finally(stop));
  await client.db().collection('cards').insertOne({});
  await client
    .db('admin')
    .command({ setParameter: 1, indexBuildMinAvailableDiskSpaceMB: 8_000_000 });

  const env = { MONGODB_URI: uri, TOKEN_SECRET: crypto.randomUUID(), PORT: '0' };
  const { code, output } = await runTurnkey([], env).ended;
  assert.match(output, ENDS_IN_A_SENTENCE);
  assert.equal(code, 1);
});

test(
  'a disk that is full at SIGTERM gets a sentence',
  { skip: process.platform !== 'linux' },
  async (t) => {
    const DATA_DIR = temporaryFolder();
    const server = await serveTurnkey(t, { DATA_DIR });
    // Every write to this device fails as on a full disk.
    await fs.symlink('/dev/full', path.join(DATA_DIR, `mongodb.json.${server.child.pid}.tmp`));
    assert.match((await server.stop()).output, ENDS_IN_A_SENTENCE);
    const lock = await fs.readFile(path.join(DATA_DIR, 'mongodb', 'mongod.lock'), 'utf8');
    assert.equal(lock, '', 'mongod was not stopped cleanly');
  },
);
