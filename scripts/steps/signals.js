export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const WATCH_EVERY_MS = 200;

/**
 * npm passes a stop signal to the shell that it started us with, and some shells (Debian's) then
 * die without passing it on. So under npm, losing our parent counts as being told to stop.
 */
export function stopWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid !== parent) process.kill(process.pid, 'SIGTERM');
  }, WATCH_EVERY_MS).unref();

  for (const signal of STOP_SIGNALS) {
    process.once(signal, () => {
      clearInterval(watch);
      // Listening has switched off the default, which is to end the process.
      if (process.listenerCount(signal) === 0) process.kill(process.pid, signal);
    });
  }
}
