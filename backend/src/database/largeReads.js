// Reading more than fits in memory, or in the time that other people's requests can wait.
import { setImmediate as nextLoop, setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import pLimit from 'p-limit';

const SLICE_MS = 2;
const LONG_STEP_MS = 25;
const BATCH = 250;

const oneAtATime = pLimit(1);

/**
 * Resolves when it is the caller's turn for a piece of long work. However many wait, one goes per
 * round of the event loop, and a piece that took long is followed by as long a rest.
 */
export const nextTurn = () =>
  new Promise((start) => {
    oneAtATime(async () => {
      const startedAt = performance.now();
      start();
      await nextLoop();
      const spent = performance.now() - startedAt;
      if (spent > LONG_STEP_MS) await sleep(spent);
    });
  });

/** The same records, with a pause whenever the loop that takes them has run for a few milliseconds. */
export async function* paced(records) {
  let pauseAt = performance.now() + SLICE_MS;
  for await (const record of records) {
    if (performance.now() > pauseAt) {
      await nextTurn();
      pauseAt = performance.now() + SLICE_MS;
    }
    yield record;
  }
}

/** The records that match, paced. Each is decoded only when it is taken. The options are the driver's. */
export async function* eachRecord(Model, filter, options) {
  const { session } = mongoose.transactionAsyncLocalStorage.getStore() ?? {};
  const cursor = Model.collection.find(filter, {
    batchSize: BATCH,
    ...options,
    session,
    raw: true,
  });
  for await (const bson of paced(cursor)) yield mongoose.mongo.BSON.deserialize(bson);
}

/** What `keep` makes of each record, as an array. */
export async function mapRecords(records, keep = (record) => record) {
  const kept = [];
  for await (const record of records) kept.push(keep(record));
  return kept;
}
