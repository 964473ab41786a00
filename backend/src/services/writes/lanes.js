import mongoose from 'mongoose';
import { isOutage } from '../../database/outage.js';

const MAX_BATCH = 32;

/**
 * Runs writes in transactions, one after another within a lane. Side by side, the writes of a
 * project would only abort each other. Those that arrive before one is committed join it, and those
 * that arrive while it is being journalled share the next: either way, one wait for the disk.
 *
 * `begin(namedIds)` makes the state that a transaction's jobs share; its `finish()` runs before the
 * commit and its `committed()` after. `namedIds()` gives the `ids` of the jobs that have joined so
 * far. A job whose `deadline` signal has fired is not committed.
 */
export function createLanes(begin) {
  const waiting = new Map();

  /** Commits `batch`, which grows from `queue` as it runs, up to `limit` jobs. */
  async function commit(batch, queue, limit) {
    let shared;
    let hasJobFailed;
    try {
      const results = await mongoose.connection.transaction(async () => {
        hasJobFailed = true;
        shared = begin(() => batch.flatMap(({ ids }) => ids));
        const done = [];
        for (const { job, deadline } of batch) {
          deadline.throwIfAborted();
          done.push(await job(shared));
          batch.push(...queue.splice(0, limit - batch.length));
        }
        await shared.finish();
        for (const { deadline } of batch) deadline.throwIfAborted();
        hasJobFailed = false;
        return done;
      });
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (isOutage(error)) {
        // Those behind would each wait as long again, past the app's patience.
        [...batch, ...queue.splice(0)].forEach(({ reject }) => reject(error));
      } else if (hasJobFailed && batch.length > 1) {
        // All was rolled back. Alone, each job meets only its own fate.
        for (const entry of batch) await commit([entry], queue, 1);
      } else {
        batch.forEach(({ reject }) => reject(error));
      }
      return;
    }
    shared.committed();
  }

  async function drain(lane, queue) {
    while (queue.length > 0) await commit([queue.shift()], queue, MAX_BATCH);
    waiting.delete(lane);
  }

  return (lane, job, deadline, ids = []) =>
    new Promise((resolve, reject) => {
      const queue = waiting.get(lane) ?? [];
      queue.push({ job, deadline, ids, resolve, reject });
      if (waiting.has(lane)) return;
      waiting.set(lane, queue);
      drain(lane, queue);
    });
}
