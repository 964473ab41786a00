import assert from 'node:assert/strict';
import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { describe, it } from 'node:test';
import mongoose from 'mongoose';
import { openDatabase } from '../src/database/connection.js';
import { startEmbeddedDatabase } from '../src/database/embedded.js';
import { findMongod } from '../src/database/mongoProgram.js';
import { launchMongod } from '../src/database/mongodProcess.js';
import { runTurnkey, serveTurnkey } from './support/serverProcess.js';
import { temporaryFolder } from './support/temporaryFolder.js';

const SHELL_SCRIPTS = { skip: process.platform === 'win32' };

const notes = () => mongoose.connection.collection('notes');
const readNotes = () => notes().distinct('text');
const addNote = (text) =>
  mongoose.connection.transaction((session) => notes().insertOne({ text }, { session }));
const portOf = (uri) => Number(new URL(uri).port);
const refusal = (message) => ({ name: 'StartupError', message });

async function withDatabase(settings, work) {
  const database = await openDatabase(settings);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** A data folder with one note in it, and the port that its database last had. */
async function usedFolder() {
  const dataDir = temporaryFolder();
  return withDatabase({ dataDir }, async ({ uri }) => {
    await addNote('kept');
    return { dataDir, port: portOf(uri) };
  });
}

/** Holds a port, and hangs up on whoever connects. */
async function occupyPort(t, port = 0) {
  const server = net.createServer((socket) => socket.destroy()).listen(port, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return server;
}

describe('the embedded database', () => {
  it('keeps its data over a restart', async () => {
    const { dataDir } = await usedFolder();
    assert.deepEqual(await withDatabase({ dataDir }, readNotes), ['kept']);
  });

  it('listens on loopback alone, and journals a write before it answers', async () => {
    await withDatabase({ dataDir: ':memory:' }, async () => {
      const { parsed } = await mongoose.connection.db.admin().command({ getCmdLineOpts: 1 });
      assert.equal(parsed.net.bindIp, '127.0.0.1');
      const { w, journal } = mongoose.connection.getClient().writeConcern;
      assert.deepEqual({ w, journal }, { w: 'majority', journal: true });
    });
  });

  it('lets nobody in without the password, which a folder that has none is given', async () => {
    const { dataDir } = await usedFolder();
    const file = path.join(dataDir, 'mongodb-password');
    const earlier = fs.readFileSync(file, 'utf8').trim();
    fs.rmSync(file);
    await withDatabase({ dataDir }, async ({ uri }) => {
      assert.deepEqual(await readNotes(), ['kept']);
      const { host, password } = new URL(uri);
      for (const attempt of [`mongodb://${host}/turnkey`, uri.replace(password, earlier)]) {
        const client = new mongoose.mongo.MongoClient(attempt);
        const read = client.db().collection('notes').findOne();
        await assert.rejects(read, /not authorized|authentication/i).finally(() => client.close());
      }
    });
  });

  it('is ready only once it signs its clock, without which a sign-in may be refused', async () => {
    await withDatabase(await usedFolder(), async ({ uri }) => {
      const guest = new mongoose.mongo.MongoClient(`mongodb://${new URL(uri).host}`);
      const hello = await guest
        .db()
        .command({ hello: 1 })
        .finally(() => guest.close());
      assert.ok(hello.$clusterTime?.signature.keyId);
    });
  });

  it('is opened only by the minor version that it keeps', SHELL_SCRIPTS, async (t) => {
    const { dataDir } = await usedFolder();
    const other = path.join(temporaryFolder(), 'mongod');
    fs.writeFileSync(other, '#!/bin/sh\necho "db version v8.99.1"', { mode: 0o700 });
    const cache = temporaryFolder();
    const cached = path.join(cache, 'turnkey', 'mongodb-8', 'bin');
    fs.mkdirSync(cached, { recursive: true });
    fs.symlinkSync(await findMongod(), path.join(cached, 'mongod'));
    const env = { DATA_DIR: dataDir, PORT: '0', XDG_CACHE_HOME: cache, PATH: path.dirname(other) };

    const refused = await runTurnkey([], { ...env, MONGOMS_SYSTEM_BINARY: other }).ended;
    assert.match(refused.output, /^The data folder needs MongoDB 8\.\d+ .* another version\.\n$/);
    const server = await serveTurnkey(t, { ...env, MONGOMS_SYSTEM_BINARY: undefined });
    assert.match(server.output, /Passing over .*mongod, which is not MongoDB 8\.\d+\./);
  });

  it('leaves nothing behind when it is a throwaway', async () => {
    const dbPath = await withDatabase({ dataDir: ':memory:' }, async () => {
      await addNote('gone');
      const { parsed } = await mongoose.connection.db.admin().command({ getCmdLineOpts: 1 });
      return parsed.storage.dbPath;
    });
    assert.equal(fs.existsSync(path.dirname(dbPath)), false);
  });

  it('moves to another port when its own is taken', async (t) => {
    const { dataDir, port } = await usedFolder();
    await occupyPort(t, port);
    await withDatabase({ dataDir }, async ({ uri }) => {
      assert.notEqual(portOf(uri), port);
      await addNote('moved');
    });
    assert.deepEqual(await withDatabase({ dataDir }, readNotes), ['kept', 'moved']);
  });

  it('runs a copy of a folder beside the original, each with its own data', async (t) => {
    const { dataDir } = await usedFolder();
    const copy = temporaryFolder();
    fs.cpSync(dataDir, copy, { recursive: true });
    const original = await startEmbeddedDatabase(dataDir);
    t.after(original.stop);

    await withDatabase({ dataDir: copy }, () => addNote('only in the copy'));
    assert.deepEqual(await withDatabase({ mongodbUri: original.uri }, readNotes), ['kept']);
  });

  it('refuses a second server on the folder, and takes over once the first is killed', async (t) => {
    const dataDir = temporaryFolder();
    const first = fork(new URL('./support/databaseProcess.js', import.meta.url), {
      env: { ...process.env, DATA_DIR: dataDir, MONGODB_URI: '' },
    });
    t.after(() => first.kill('SIGKILL'));
    const exited = once(first, 'exit');
    assert.equal((await Promise.race([once(first, 'message'), exited]))[0], 'written');

    await assert.rejects(
      openDatabase({ dataDir }),
      refusal(new RegExp(`in use by another Turnkey server \\(process ${first.pid}\\)`)),
    );

    first.kill('SIGKILL');
    await exited;
    assert.deepEqual(await withDatabase({ dataDir }, readNotes), ['from another process']);
  });

  it('keeps acknowledged writes when mongod itself is killed', async (t) => {
    const reported = new Promise((resolve) => t.mock.method(console, 'error', resolve));
    const dataDir = temporaryFolder();
    await withDatabase({ dataDir }, async () => {
      const { pid } = await mongoose.connection.db.admin().serverStatus();
      await addNote('acknowledged');
      process.kill(Number(pid), 'SIGKILL');
      assert.match(await reported, /database stopped unexpectedly/);
    });
    assert.deepEqual(await withDatabase({ dataDir }, readNotes), ['acknowledged']);
  });

  it("is not stopped by a user's text in its log", async () => {
    await withDatabase({ dataDir: ':memory:' }, async () => {
      await mongoose.connection.db.command({ profile: 0, slowms: -1 });
      await notes().findOne({ text: 'address already in use ***aborting after' });
      await addNote('still up');
      assert.deepEqual(await readNotes(), ['still up']);
    });
  });

  it('does not start empty when its files have gone', async () => {
    const { dataDir } = await usedFolder();
    fs.rmSync(path.join(dataDir, 'mongodb'), { recursive: true });
    await assert.rejects(openDatabase({ dataDir }), refusal(/is missing\. Put it back/));
  });

  it('reports damaged files, and leaves them for repair', async () => {
    const { dataDir } = await usedFolder();
    const file = path.join(dataDir, 'mongodb', 'WiredTiger.turtle');
    const sound = fs.readFileSync(file);
    fs.writeFileSync(file, 'damaged');
    await assert.rejects(openDatabase({ dataDir }), refusal(/did not start[^]*WiredTiger/));

    fs.writeFileSync(file, sound);
    assert.deepEqual(await withDatabase({ dataDir }, readNotes), ['kept']);
  });

  it('leaves alone the database that won a race for its port', async () => {
    const dataDir = temporaryFolder();
    const rival = {
      program: await findMongod(),
      dbPath: temporaryFolder(),
      keyFile: path.join(dataDir, 'mongodb-password'),
    };
    await withDatabase({ dataDir }, async ({ uri }) => {
      await assert.rejects(
        launchMongod({ ...rival, port: portOf(uri) }),
        /already in use|only one usage/i,
      );
      await addNote('still up');
      assert.deepEqual(await readNotes(), ['still up']);
    });
  });
});

describe('an outside database', () => {
  it('is called turnkey unless the URI names it', async (t) => {
    const { uri, stop } = await startEmbeddedDatabase(':memory:');
    t.after(stop);
    const nameFor = (ending) =>
      withDatabase(
        { mongodbUri: uri.replace('/turnkey?directConnection=true', ending) },
        () => mongoose.connection.db.databaseName,
      );
    assert.equal(await nameFor('/?replicaSet=turnkey'), 'turnkey');
    assert.equal(await nameFor('/studio?replicaSet=turnkey'), 'studio');
  });

  it('is reported when away, with no password and no database in its place', async (t) => {
    const { port } = (await occupyPort(t)).address();
    const dataDir = temporaryFolder();
    for (const password of ['hunter2', 'hun%ter2']) {
      const mongodbUri = `mongodb://anna:${password}@127.0.0.1:${port}/turnkey`;
      await assert.rejects(openDatabase({ mongodbUri, dataDir }), (error) => {
        assert.match(error.message, new RegExp(`^Cannot reach the database at 127.0.0.1:${port}:`));
        assert.doesNotMatch(error.message, /hun|ter2/);
        return true;
      });
    }
    assert.deepEqual(fs.readdirSync(dataDir), []);
  });

  it('is refused when it is no replica set', async (t) => {
    const placeholder = await occupyPort(t);
    const { port } = placeholder.address();
    await once(placeholder.close(), 'close');
    const args = ['--dbpath', temporaryFolder(), '--bind_ip', '127.0.0.1', '--port', port];
    const standalone = spawn(await findMongod(), args);
    const exited = once(standalone, 'exit');
    t.after(() => standalone.kill() && exited);
    const listening = new Promise((resolve) =>
      standalone.stdout.on('data', (log) => log.includes('Waiting for connections') && resolve()),
    );
    await Promise.race([listening, exited]);

    await assert.rejects(
      openDatabase({ mongodbUri: `mongodb://127.0.0.1:${port}` }),
      refusal(/is not a replica set/),
    );
  });
});
