import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { after, before, describe, test } from 'node:test';
import mongoose from 'mongoose';
import { startEmbeddedDatabase } from '../src/database/embedded.js';
import { RESTORE_MARK } from '../src/database/migrate.js';
import { findMongoTool } from '../src/database/mongoProgram.js';
import { seedDemo } from '../src/seed/seedDemo.js';
import { readReleased } from './support/released.js';
import { runTurnkey } from './support/serverProcess.js';
import { temporaryFolder } from './support/temporaryFolder.js';
import { startWorld } from './support/world.js';

const { GridFSBucket, MongoClient } = mongoose.mongo;
const DRAWING = randomBytes(700_000);
const ROLES = ['readWrite', { role: 'backup', db: 'admin' }];
const SHELL_SCRIPTS = { skip: process.platform === 'win32' };

const newFile = () => path.join(temporaryFolder(), 'копия 1.archive');
const source = { DATA_DIR: temporaryFolder() };
const saved = newFile();
let world;
let original;

async function succeeds(args, env) {
  const { code, output } = await runTurnkey(args, env).ended;
  assert.equal(code, 0, output);
  return output;
}

async function fails(args, env, message) {
  const { code, output } = await runTurnkey(args, env).ended;
  assert.match(output, message);
  assert.equal(code, 1);
  return output;
}

/** Every collection's records and indexes. */
async function contentsOf(db) {
  const contents = {};
  for (const collection of await db.collections()) {
    const indexes = await collection.indexes();
    contents[collection.collectionName] = {
      records: await collection.find().sort({ _id: 1 }).toArray(),
      indexes: Object.fromEntries(indexes.map(({ name, ...index }) => [name, index])),
    };
  }
  return contents;
}

async function open(t, dataDir) {
  const { uri, stop } = await startEmbeddedDatabase(dataDir);
  const client = new MongoClient(uri);
  t.after(() => client.close().finally(stop));
  return { client, host: new URL(uri).host };
}

// Unlike mongod, the tools have no download of their own to fall back on. CI must have them.
const skip = await findMongoTool('mongodump').then(
  () => false,
  (error) => !process.env.CI && error.message,
);

describe('backup and restore', { skip }, () => {
  before(async () => {
    world = await startWorld({ env: source });
    await seedDemo(world);
    const { db } = mongoose.connection;
    await pipeline(Readable.from([DRAWING]), new GridFSBucket(db).openUploadStream('План.pdf'));
    original = await contentsOf(db);
    await succeeds(['backup', saved], source);
  });
  after(() => world.stop());

  test("a running server's backup restores into an empty folder, whole", async (t) => {
    const DATA_DIR = temporaryFolder();
    assert.match(
      await succeeds(['restore', saved], { DATA_DIR }),
      /Step 1 of 3[^]*Step 3 of 3[^]*token secret/,
    );
    if (process.platform !== 'win32') assert.equal(fs.statSync(saved).mode & 0o777, 0o600);

    // With no server running, the command starts the database for itself.
    const [again, copy] = [newFile(), temporaryFolder()];
    await succeeds(['backup', again], { DATA_DIR });
    await succeeds(['restore', again], { DATA_DIR: copy });

    const db = (await open(t, copy)).client.db();
    assert.ok(original.cards.records.length > 0 && original.budgetitems.records.length > 0);
    assert.deepEqual(await contentsOf(db), original);
    assert.deepEqual(
      await buffer(new GridFSBucket(db).openDownloadStreamByName('План.pdf')),
      DRAWING,
    );
  });

  test('a backup made by 0.2.0 restores whole', async (t) => {
    const DATA_DIR = temporaryFolder();
    const file = path.join(import.meta.dirname, 'fixtures', 'release-0.2.0.archive');
    await succeeds(['restore', file], { DATA_DIR });

    const restored = await contentsOf((await open(t, DATA_DIR)).client.db());
    for (const [name, { records }] of Object.entries(readReleased('0.2.0').collections)) {
      assert.deepEqual(new Set(restored[name].records), new Set(records), name);
    }
  });

  test('a backup made under writes shows one moment', async (t) => {
    const { owner, project } = await world.ownerWithProject();
    const [file, DATA_DIR] = [newFile(), temporaryFolder()];
    let written = 0;
    let writing = true;
    const writers = Array.from({ length: 4 }, async () => {
      while (writing) {
        const key = { 'Idempotency-Key': `key-${(written += 1)}` };
        await owner.post(`/projects/${project.id}/cards`, { title: 'Замер' }, key);
      }
    });
    await succeeds(['backup', file], source).finally(() => (writing = false));
    await Promise.all(writers);
    await succeeds(['restore', file], { DATA_DIR });

    // One transaction stores a card, its receipt and the board's revision, in three collections.
    const db = (await open(t, DATA_DIR)).client.db();
    const cards = await db.collection('cards').countDocuments({ projectId: project.id });
    const { revisions } = await db.collection('projects').findOne({ _id: project.id });
    assert.ok(cards > 0 && cards < written);
    assert.deepEqual(
      [await db.collection('receipts').countDocuments(), revisions.board],
      [cards, cards],
    );
  });

  test('an outside database is replaced only when told, and only by a sound backup', async (t) => {
    const { client, host } = await open(t, ':memory:');
    await client.db('studio').command({ createUser: 'anna', pwd: 'hun@ter2', roles: ROLES });
    const env = { MONGODB_URI: `mongodb://anna:hun%40ter2@${host}/studio?replicaSet=turnkey` };
    const notesOf = (name) => client.db(name).collection('notes');
    for (const name of ['studio', 'turnkey']) await notesOf(name).insertOne({ text: 'mine' });

    const cut = newFile();
    fs.writeFileSync(cut, fs.readFileSync(saved).subarray(0, -2000));
    await fails(['restore', saved], env, /not empty.*--replace/);
    await fails(
      ['restore', cut, '--replace'],
      env,
      /Cannot read the backup .* Nothing was changed/,
    );
    assert.equal(await notesOf('studio').countDocuments(), 1);

    await client.db('studio').createCollection(RESTORE_MARK);
    await fails(
      [],
      { ...env, TOKEN_SECRET: randomUUID(), PORT: '0' },
      /restore .* has not finished/,
    );

    const again = newFile();
    await succeeds(['restore', saved, '--replace'], env);
    await succeeds(['backup', again], env);
    await succeeds(['restore', again, '--replace'], env);
    assert.deepEqual(await contentsOf(client.db('studio')), original);
    assert.equal(await notesOf('turnkey').countDocuments(), 1);
  });

  test('a failed backup leaves no file and shows no password', SHELL_SCRIPTS, async () => {
    const [tools, folder] = [temporaryFolder(), temporaryFolder()];
    const script = `#!/bin/sh
    echo "$@" > "$0.arguments"
    echo half > "\${2#--archive=}"
    echo "Failed: $(cat "\${1#--config=}")" >&2
    exit 1`;
    const mongodump = path.join(tools, 'mongodump');
    fs.writeFileSync(mongodump, script, { mode: 0o700 });
    const { db, host, port } = mongoose.connection;
    await db.command({ createUser: 'anna', pwd: 'hunter2', roles: ROLES });
    const env = {
      MONGODB_URI: `mongodb://anna:hunter2@${host}:${port}/turnkey`,
      MONGOMS_SYSTEM_BINARY: path.join(tools, 'mongod'),
    };
    const output = await fails(
      ['backup', path.join(folder, 'a')],
      env,
      /mongodump failed.*mongodb:/,
    );
    assert.doesNotMatch(output + fs.readFileSync(`${mongodump}.arguments`), /hunter2/);
    assert.deepEqual(fs.readdirSync(folder), []);
  });

  test('mistakes are refused before anything is written', async () => {
    const DATA_DIR = temporaryFolder();
    await Promise.all([
      fails(['backup', newFile()], { DATA_DIR }, /no Turnkey database in/),
      fails(['backup', saved], source, /exists\. Choose another name/),
      fails(['restore', newFile()], { DATA_DIR }, /There is no file/),
      fails(['restore', saved, '--replace'], source, /in use by another Turnkey server/),
      fails(['backup'], { DATA_DIR }, /takes one FILE/),
      fails(['bakup', 'a'], { DATA_DIR }, /no command "bakup"/),
    ]);
    assert.deepEqual(fs.readdirSync(DATA_DIR), []);
  });
});
