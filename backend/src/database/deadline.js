import { databaseAway } from './outage.js';

// Under the app's 15 s, so that it hears of an outage instead of timing out.
const DEADLINE_MS = 12_000;

/**
 * Refuses when `work` takes too long, as the driver has no timeout that spans calls. A call under
 * way cannot be taken back, so `work` gets a signal by which to do no more.
 */
export function withDeadline(work, ms = DEADLINE_MS) {
  const deadline = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      deadline.abort(databaseAway());
      reject(deadline.signal.reason);
    }, ms);
    work(deadline.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
