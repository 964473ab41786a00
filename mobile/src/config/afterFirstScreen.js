import { queryClient } from './queryClient';

const CHECK_MS = 500;
const MOST_CHECKS = 10;

/** Runs `task` once the app has stopped fetching, or after 5 s. Returns the way to cancel it. */
export function afterFirstScreen(task) {
  let checks = 0;
  let wasQuiet = false;
  const timer = setInterval(() => {
    checks += 1;
    // Twice in a row, since a screen loads its script between one request and the next.
    const isQuiet = queryClient.isFetching() === 0;
    if ((isQuiet && wasQuiet) || checks === MOST_CHECKS) {
      clearInterval(timer);
      task();
    }
    wasQuiet = isQuiet;
  }, CHECK_MS);
  return () => clearInterval(timer);
}
