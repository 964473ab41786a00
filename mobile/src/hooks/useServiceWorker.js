import { useEffect } from 'react';
import { afterFirstScreen } from '@/config/afterFirstScreen';

// Phones have no workers, nor have pages on plain HTTP. A browser may also refuse, as when its
// storage is full: the app then needs a connection to start, and tries again when it next does.
const register = () =>
  globalThis.navigator?.serviceWorker
    ?.register('/sw.js')
    // Left to itself, a browser looks for a new release only once the worker has gone idle.
    .then((registration) => registration.update())
    .catch(() => {});

/** Has the browser store the web app's files, so that it starts with no connection. */
export function useServiceWorker() {
  useEffect(() => (__DEV__ ? undefined : afterFirstScreen(register)), []);
}
