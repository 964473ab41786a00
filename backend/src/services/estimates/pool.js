// Estimates are read off the main thread, where one file can be stopped without harm to anyone else.
import { Refusal } from '@turnkey/domain/errors';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

const WAITING_PER_USER = 16;

/** `inWorker(userId, job, input)`, which runs a job of worker.js within `timeMs` and `heapMb`. */
export function createPool({ threads = 2, timeMs = 14_000, heapMb = 384 } = {}) {
  // With no thread until there is work, and an idle one unreferenced, it keeps no process alive.
  const pool = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: heapMb },
  });
  // Jobs wait here and not in the pool, so that their time starts when they do.
  const whenFree = pLimit(threads);
  const turns = new Map();

  async function run(task) {
    const { result, refusal } = await pool
      .run(task, { signal: AbortSignal.timeout(timeMs) })
      .catch((error) => {
        const isPastCap = error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
        throw isPastCap ? new Refusal('estimate_too_heavy') : error;
      });
    if (refusal) throw new Refusal(refusal.code, refusal);
    return result;
  }

  return async (userId, job, input) => {
    const turn = turns.get(userId) ?? { take: pLimit(1), jobs: 0 };
    if (turn.jobs > WAITING_PER_USER) {
      throw new Refusal('estimate_busy', { status: 429, params: { seconds: 5 } });
    }
    turns.set(userId, turn);
    turn.jobs += 1;
    try {
      return await turn.take(whenFree, run, { job, input });
    } finally {
      turn.jobs -= 1;
      if (turn.jobs === 0) turns.delete(userId);
    }
  };
}

export const inWorker = createPool();
