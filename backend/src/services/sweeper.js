import { MINUTE_MS } from '@turnkey/domain/dates';
import pLimit from 'p-limit';

const EVERY_MS = 10 * MINUTE_MS;

/**
 * Runs `sweep` in the background: at the start, from time to time, and when woken. Stopping does
 * not wait for it, since a sweep must bear a crash anyway.
 */
export function createSweeper(sweep, logger) {
  const inTurn = pLimit(1);
  let timer;

  async function run() {
    try {
      if (timer) await sweep();
    } catch (error) {
      if (timer) logger.error({ err: error }, `${sweep.name} failed, and will be tried again`);
    }
  }

  function wake() {
    if (inTurn.pendingCount === 0) inTurn(run);
  }

  return {
    wake,
    start() {
      timer = setInterval(wake, EVERY_MS).unref();
      wake();
    },
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
