// Reading more than fits in memory, or in the time that other people's requests can wait.
import { setImmediate as nextLoop, setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import pLimit from 'p-limit';
import { isWriting } from '../models/watched.js';

const SLICE_MS = 3;
const BATCH = 250;

// A write has a deadline and holds up its project, so it does not queue behind the readers. Its
// pieces follow each other with no trip to the database between, so it rests sooner.
const READS = { oneAtATime: pLimit(1), longStepMs: 25 };
const WRITES = { oneAtATime: pLimit(1), longStepMs: 2 * SLICE_MS };

/**
 * Resolves when it is the caller's turn for a piece of long work. However many wait, one reader
 * and one writer go per round of the event loop, and a piece that took long is followed by as
 * long a rest.
 */
export const nextTurn = () =>
  new Promise((start) => {
    const { oneAtATime, longStepMs } = isWriting() ? WRITES : READS;
    oneAtATime(async () => {
      const startedAt = performance.now();
      start();
      await nextLoop();
      const spent = performance.now() - startedAt;
      if (spent > longStepMs) await sleep(spent);
    });
  });

/** `isDue()` once the caller has run for a few milliseconds since its last `pause()`. */
function createPacer() {
  let pauseAt = performance.now() + SLICE_MS;
  return {
    isDue: () => performance.now() > pauseAt,
    async pause() {
      await nextTurn();
      pauseAt = performance.now() + SLICE_MS;
    },
  };
}

/** The same records, with pauses for the loop that takes them. */
export async function* paced(records) {
  const pacer = createPacer();
  for (const record of records) {
    if (pacer.isDue()) await pacer.pause();
    yield record;
  }
}

/** The result of a generator, with pauses where it yields. */
export async function inSteps(steps) {
  const pacer = createPacer();
  for (;;) {
    const { done, value } = steps.next();
    if (pacer.isDue()) await pacer.pause();
    if (done) return value;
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
  const pacer = createPacer();
  try {
    while (await cursor.hasNext()) {
      for (const bson of cursor.readBufferedDocuments()) {
        if (pacer.isDue()) await pacer.pause();
        yield mongoose.mongo.BSON.deserialize(bson);
      }
    }
  } finally {
    await cursor.close();
  }
}

/** What `keep` makes of each record, as an array. */
export async function mapRecords(records, keep = (record) => record) {
  const kept = [];
  for await (const record of records) kept.push(keep(record));
  return kept;
}
