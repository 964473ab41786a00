import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import mongoose from 'mongoose';
import { THROWAWAY_DATA_DIR } from '../config/settings.js';
import { StartupError } from '../config/startupError.js';
import { openDatabase } from './connection.js';
import { hasEmbeddedDatabase, joinEmbeddedDatabase, startEmbeddedDatabase } from './embedded.js';
import { RESTORE_MARK } from './migrate.js';
import { runMongoTool } from './mongoTool.js';

async function collectionsOf(db) {
  const collections = await db.listCollections({}, { nameOnly: true }).toArray();
  return collections.map(({ name }) => name).filter((name) => !name.startsWith('system.'));
}

async function isTurnkeys(db) {
  const names = await collectionsOf(db);
  return (
    names.includes('migrations') && names.includes('holidays') && !names.includes(RESTORE_MARK)
  );
}

/** Gives `work` the database, and what `runMongoTool` needs to reach its server. */
async function withDatabase(settings, openEmbedded, work) {
  const { uri, close } = await openDatabase(settings, openEmbedded);
  const { db } = mongoose.connection;
  const authSource = mongoose.connection.getClient().options.credentials?.source;
  return work(db, { uri, authSource }).finally(close);
}

/** Has `write` fill a private draft, which takes the file's name only when it is whole on disk. */
async function writeWhole(file, write) {
  const draft = `${file}.${process.pid}.partial`;
  const handle = await fs.open(draft, 'wx', 0o600).catch((error) => {
    throw new StartupError(`Cannot write to ${path.dirname(file)} (${error.code}).`);
  });
  try {
    await write(draft)
      .then(() => handle.sync())
      .finally(() => handle.close());
    await fs.rename(draft, file);
  } finally {
    await fs.rm(draft, { force: true });
  }
}

/**
 * Dumps the server with the writes made meanwhile (the oplog), which makes the archive a picture of
 * one moment. mongodump does that only for a whole server.
 */
export async function backUp(settings, file, { replace, signal } = {}) {
  const existing = await fs.stat(file).catch(() => undefined);
  if (existing && !existing.isFile()) throw new StartupError(`${file} is not a file. Name one.`);
  if (existing?.size > 0 && !replace) {
    throw new StartupError(`${file} exists. Choose another name, or add --replace.`);
  }
  const nothingThere = new StartupError(
    `There is no Turnkey database ${settings.mongodbUri ? 'at MONGODB_URI' : `in ${settings.dataDir}`}. ` +
      'Use the DATA_DIR or MONGODB_URI that the server has.',
  );
  if (!settings.mongodbUri && !hasEmbeddedDatabase(settings.dataDir)) throw nothingThere;

  await writeWhole(file, (archive) =>
    withDatabase(settings, joinEmbeddedDatabase, async (db, server) => {
      if (!(await isTurnkeys(db))) throw nothingThere;
      await runMongoTool('mongodump', ['--oplog', '--gzip'], { ...server, archive, signal });
    }),
  );
}

/** The name of Turnkey's database on a server: the only one, or else the preferred one. */
async function findTurnkeys(uri, preferred) {
  const client = new mongoose.mongo.MongoClient(uri);
  const names = [];
  try {
    const { databases } = await client.db().admin().listDatabases({ nameOnly: true });
    for (const { name } of databases) if (await isTurnkeys(client.db(name))) names.push(name);
  } finally {
    await client.close();
  }
  if (names.length === 1) return names[0];
  if (names.includes(preferred)) return preferred;
  throw new StartupError(
    names.length === 0
      ? 'This archive holds no Turnkey database.'
      : `This archive holds the databases ${names.join(', ')}. Name one of them in MONGODB_URI.`,
  );
}

const onProgress = ({ collection, size }) => console.log(`  ${collection}: ${size}`);

/**
 * Replays a backup on a throwaway server, and writes Turnkey's database alone to `archive`. So a
 * damaged file is found before the target is touched, and the target's neighbours never are.
 */
async function extract(file, preferred, { archive, signal }) {
  // The backup's accounts are replayed too, and may take the place of this server's own.
  const { systemUri: uri, stop } = await startEmbeddedDatabase(THROWAWAY_DATA_DIR);
  try {
    console.log('Step 1 of 3: reading the backup…');
    const replay = ['--gzip', '--oplogReplay', '--stopOnError'];
    await runMongoTool('mongorestore', replay, { uri, archive: file, signal, onProgress }).catch(
      (error) => {
        throw new StartupError(
          `Cannot read the backup ${file}. Nothing was changed.\n${error.message}`,
        );
      },
    );
    const name = await findTurnkeys(uri, preferred);
    console.log(`Step 2 of 3: taking the database ${name} out of it…`);
    await runMongoTool('mongodump', [`--db=${name}`], { uri, archive, signal });
    return name;
  } finally {
    await stop();
  }
}

export async function restore(settings, file, { replace, signal } = {}) {
  if (!(await fs.stat(file).catch(() => undefined))?.isFile()) {
    throw new StartupError(`There is no file ${file}.`);
  }
  if (!settings.mongodbUri && settings.dataDir === THROWAWAY_DATA_DIR) {
    throw new StartupError('A throwaway database keeps nothing. Set DATA_DIR to a folder.');
  }
  await withDatabase(settings, startEmbeddedDatabase, async (db, server) => {
    const present = await collectionsOf(db);
    if (present.length > 0 && !replace) {
      throw new StartupError(
        'The database is not empty. To erase it and restore the backup, stop every server that ' +
          'uses it and add --replace.',
      );
    }
    const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'turnkey-restore-'));
    const run = { archive: path.join(folder, 'archive'), signal };
    try {
      const source = await extract(file, db.databaseName, run);
      console.log('Step 3 of 3: loading the database…');
      if (!present.includes(RESTORE_MARK)) await db.createCollection(RESTORE_MARK);
      for (const name of present) if (name !== RESTORE_MARK) await db.dropCollection(name);
      const renaming = [`--nsFrom=${source}.*`, `--nsTo=${db.databaseName}.*`];
      await runMongoTool('mongorestore', [...renaming, '--stopOnError'], {
        ...server,
        ...run,
        onProgress,
      });
      await db.dropCollection(RESTORE_MARK);
    } finally {
      await fs.rm(folder, { recursive: true, force: true });
    }
  });
}
