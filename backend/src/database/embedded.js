import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import {
  keptSecret,
  prepareDataFolder,
  readDataFile,
  writeDataFile,
} from '../config/dataFolder.js';
import { THROWAWAY_DATA_DIR } from '../config/settings.js';
import { StartupError } from '../config/startupError.js';
import { admitServer, signInUris } from './accounts.js';
import { explainNoSpace } from './disk.js';
import { launchMongod, LOOPBACK } from './mongodProcess.js';
import { findMongod, versionOf } from './mongoProgram.js';
import { becomePrimary } from './replicaSet.js';

const DATABASE_FOLDER = 'mongodb';
// Holds {port, pid}: the last port used, and the server that has the folder open, if any does.
const STATE_FILE = 'mongodb.json';
const PASSWORD_FILE = 'mongodb-password';
const VERSION_FILE = 'mongodb-version';
const FOLDER_WAIT_MS = 30_000;
const RETRY_MS = 300;
const REVIVE_RETRY_MS = 5000;

const urisOf = (dataDir, port) => signInUris(port, readDataFile(dataDir, PASSWORD_FILE));

function readState(dataDir) {
  const text = readDataFile(dataDir, STATE_FILE);
  try {
    return text && JSON.parse(text);
  } catch {
    // The port and the process are only hints, and the next start writes them afresh.
    return {};
  }
}

const writeState = (dataDir, state) => writeDataFile(dataDir, STATE_FILE, JSON.stringify(state));

/** The preferred port if it is free, or else any free one. */
export async function freePort(preferred = 0) {
  const probe = net.createServer().listen(preferred, LOOPBACK);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (preferred === 0) throw error;
    return freePort();
  }
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

function isAnotherLiveProcess(pid) {
  try {
    // In a container a restarted server has its predecessor's id.
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

function refuseIfDataIsGone(dataDir, dbPath) {
  if (!readState(dataDir) || fs.existsSync(path.join(dbPath, 'WiredTiger'))) return;
  throw new StartupError(
    `The database that was in ${dbPath} is missing. Put it back, or delete ` +
      `${path.join(dataDir, STATE_FILE)} to start with an empty one.`,
  );
}

/** mongod's own lock says who has the folder. A killed server's mongod holds it a few seconds. */
async function launchWhenFree(dataDir, launch) {
  const deadline = Date.now() + FOLDER_WAIT_MS;
  let announced = false;
  for (;;) {
    try {
      return await launch(await freePort(readState(dataDir)?.port));
    } catch (error) {
      const late = Date.now() > deadline;
      if (error.message.includes('DBPathInUse')) {
        const owner = readState(dataDir)?.pid;
        const ownerIsRunning = isAnotherLiveProcess(owner);
        if (ownerIsRunning || late) {
          throw new StartupError(
            `${dataDir} is in use by ${ownerIsRunning ? `another Turnkey server (process ${owner})` : 'another mongod'}. ` +
              'Stop it, or set DATA_DIR to another folder.',
          );
        }
        if (!announced) console.error('Waiting for the previous database process to stop…');
        announced = true;
      } else if (late || !/address already in use|only one usage of each/i.test(error.message)) {
        throw error;
      }
      await sleep(RETRY_MS);
    }
  }
}

/** Starts mongod again, on the same port, whenever it dies. Returns the way to stop it for good. */
function keepAlive(first, launch) {
  const stopping = new AbortController();
  let mongod = first;
  let reviving;

  async function revive(complaints) {
    console.error(
      ['The database stopped unexpectedly. Starting it again…', ...complaints].join('\n'),
    );
    while (!stopping.signal.aborted) {
      try {
        mongod = await launch(first.port);
        return watch();
      } catch (error) {
        console.error(`The database did not start, and will be tried again.\n${error.message}`);
        await sleep(REVIVE_RETRY_MS, null, { signal: stopping.signal }).catch(() => {});
      }
    }
  }
  const watch = () => mongod.onCrash((complaints) => (reviving = revive(complaints)));
  watch();

  return async () => {
    stopping.abort();
    await reviving;
    await mongod.stop();
  };
}

async function startIn(dataDir) {
  const dbPath = path.join(dataDir, DATABASE_FOLDER);
  prepareDataFolder(dataDir);
  refuseIfDataIsGone(dataDir, dbPath);
  prepareDataFolder(dbPath);

  const keptVersion = readDataFile(dataDir, VERSION_FILE);
  const program = await findMongod(keptVersion);
  const keyFile = path.join(dataDir, PASSWORD_FILE);
  const launch = (port) => launchMongod({ program, dbPath, keyFile, port });

  let mongod;
  try {
    keptSecret(dataDir, PASSWORD_FILE);
    // mongod refuses a key that others can read, as they may in a copied folder.
    fs.chmodSync(keyFile, 0o600);
    mongod = await launchWhenFree(dataDir, launch);
    writeState(dataDir, { port: mongod.port, pid: process.pid });
    const { systemUri } = urisOf(dataDir, mongod.port);
    await becomePrimary(systemUri);
    await admitServer(systemUri);
    if (!keptVersion) writeDataFile(dataDir, VERSION_FILE, `${await versionOf(program)}\n`);
  } catch (cause) {
    await mongod?.stop();
    if (cause instanceof StartupError) throw cause;
    const message = `The database in ${dbPath} did not start.\n${cause.message}`;
    throw explainNoSpace({ dataDir }, new StartupError(message, { cause }));
  }
  const stopMongod = keepAlive(mongod, launch);
  return {
    ...urisOf(dataDir, mongod.port),
    async stop() {
      try {
        writeState(dataDir, { port: mongod.port });
      } finally {
        await stopMongod();
      }
    },
  };
}

async function startThrowaway() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'turnkey-'));
  const remove = () => fs.rmSync(folder, { recursive: true, force: true });
  try {
    const database = await startIn(folder);
    return { ...database, stop: () => database.stop().finally(remove) };
  } catch (error) {
    remove();
    throw error;
  }
}

/** Starts the MongoDB that lives in the data folder, and resolves to {uri, systemUri, stop}. */
export function startEmbeddedDatabase(dataDir) {
  return dataDir === THROWAWAY_DATA_DIR ? startThrowaway() : startIn(dataDir);
}

/** The URI of the mongod that has this folder open. A copied folder names its original's port. */
async function findRunning(dataDir) {
  const { port, pid } = readState(dataDir);
  if (!isAnotherLiveProcess(pid)) return undefined;
  const { uri } = urisOf(dataDir, port);
  const client = new mongoose.mongo.MongoClient(uri, { serverSelectionTimeoutMS: 5000 });
  try {
    const { parsed } = await client.db('admin').command({ getCmdLineOpts: 1 });
    const ours = fs.realpathSync(path.join(dataDir, DATABASE_FOLDER));
    return fs.realpathSync(parsed.storage.dbPath) === ours ? uri : undefined;
  } catch {
    return undefined;
  } finally {
    await client.close();
  }
}

export const hasEmbeddedDatabase = (dataDir) => Boolean(readState(dataDir));

/** Like `startEmbeddedDatabase`, but uses the database of a server that is running on the folder. */
export async function joinEmbeddedDatabase(dataDir) {
  const uri = hasEmbeddedDatabase(dataDir) && (await findRunning(dataDir));
  return uri ? { uri, stop() {} } : startEmbeddedDatabase(dataDir);
}
