// A fixture is a made-up studio's database as a release wrote it, with that release's replies.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { after, before } from 'node:test';
import mongoose from 'mongoose';
import { startEmbeddedDatabase } from '../../src/database/embedded.js';
import { startWorld } from './world.js';

const { BSON, MongoClient } = mongoose.mongo;

export function readReleased(version) {
  const file = new URL(`../fixtures/release-${version}.json`, import.meta.url);
  return BSON.EJSON.parse(fs.readFileSync(file, 'utf8'));
}

async function load(uri, collections) {
  const client = new MongoClient(uri);
  for (const [name, { indexes, records }] of Object.entries(collections)) {
    const collection = await client.db().createCollection(name);
    // The fixture's age must not let MongoDB sweep its records away.
    const kept = records.map((each) =>
      each.purgeAt ? { ...each, purgeAt: new Date(2e13) } : each,
    );
    if (indexes.length > 0) await collection.createIndexes(indexes);
    if (kept.length > 0) await collection.insertMany(kept);
  }
  await client.close();
}

/** The release's fixture, and `world`: today's server on that database, for one test file. */
export function openReleased(version) {
  const fixture = readReleased(version);
  const TOKEN_SECRET = fixture.tokenSecret ?? randomBytes(32).toString('hex');
  const world = {};
  let database;
  before(async () => {
    database = await startEmbeddedDatabase(':memory:');
    await load(database.uri, fixture.collections);
    Object.assign(world, await startWorld({ env: { MONGODB_URI: database.uri, TOKEN_SECRET } }));
    world.setTime(fixture.readAt);
  });
  after(async () => {
    await world.stop?.();
    await database.stop();
  });
  return { ...fixture, world };
}

function cutTo(earlier, value) {
  if (!earlier || !value || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((each, index) => cutTo(earlier[index], each));
  return Object.fromEntries(
    Object.keys(earlier).map((key) => [key, cutTo(earlier[key], value[key])]),
  );
}

/** A reply may gain fields, and must hold all else as it was. */
export const assertReadsAsBefore = (reply, earlier) =>
  assert.deepEqual(cutTo(earlier, reply), earlier);
