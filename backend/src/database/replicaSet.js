import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { REPLICA_SET } from './mongodProcess.js';

const ELECTION_TIMEOUT_MS = 60_000;
const POLL_MS = 25;

async function configure(client, host) {
  const admin = client.db('admin');
  const stored = await client
    .db('local')
    .collection('system.replset')
    .findOne({}, { readPreference: 'nearest' });
  const config = { _id: REPLICA_SET, members: [{ _id: 0, host }] };
  if (!stored) {
    await admin.command({ replSetInitiate: config });
  } else if (stored.members[0].host !== host) {
    await admin.command({
      replSetReconfig: { ...config, version: stored.version + 1 },
      force: true,
    });
  }
}

/**
 * A new primary has yet to load the keys that sign its clock, and may refuse a sign-in until it has
 * (KeyNotFound). From then on it tells the time even to a `guest`, who has not signed in.
 */
async function isReady(guest) {
  // mongod drops its connections on finding that its stored address is no longer its own.
  const hello = await guest
    .db('admin')
    .command({ hello: 1 })
    .catch(() => ({}));
  return hello.isWritablePrimary && '$clusterTime' in hello;
}

/**
 * Makes the mongod at `uri` the primary of a one-member replica set, which transactions need.
 * The set remembers its member's port, so it is told when that has changed.
 */
export async function becomePrimary(uri) {
  const { host } = new URL(uri);
  const client = new mongoose.mongo.MongoClient(uri);
  const guest = new mongoose.mongo.MongoClient(`mongodb://${host}`, { directConnection: true });
  const deadline = Date.now() + ELECTION_TIMEOUT_MS;
  let refusal;
  try {
    while (!(await isReady(guest))) {
      if (Date.now() > deadline) throw refusal ?? new Error('It did not start taking writes.');
      // mongod refuses a configuration until it has loaded the stored one.
      refusal = await configure(client, host).catch((error) => error);
      await sleep(POLL_MS);
    }
  } finally {
    await Promise.all([client.close(), guest.close()]);
  }
}
