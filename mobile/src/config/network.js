import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './serverUrl';

const HEALTH_URL = `${serverUrl}/api/health`;
const PROBE_MS = 5000;

// "Online" means that our server answers. Left to itself, netinfo would ask Google.
NetInfo.configure({
  reachabilityUrl: HEALTH_URL,
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
});

export const isOnline = () => onlineManager.isOnline();

const checkConnection = () => void NetInfo.refresh();

/** For when a call got no answer. While offline, checks are being made already. */
export const doubtConnection = () => isOnline() && checkConnection();

onlineManager.setEventListener((setOnline) => {
  let probeTimer;
  // With no network netinfo stops asking, though a server on this same computer still answers.
  const probe = () =>
    fetch(HEALTH_URL, { method: 'HEAD' }).then(
      ({ ok }) => ok && setOnline(true),
      () => {},
    );

  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    clearInterval(probeTimer);
    if (isConnected === false) {
      setOnline(false);
      probe();
      probeTimer = setInterval(() => isOnline() || probe(), PROBE_MS);
    } else if (typeof isInternetReachable === 'boolean') {
      // It is null during a check: the last verdict stands, so that the banner does not flicker.
      setOnline(isInternetReachable);
    }
  });
  return () => {
    clearInterval(probeTimer);
    unsubscribe();
  };
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
    if (state === 'active' && !isOnline()) checkConnection();
  });
  return () => subscription?.remove();
});

// In Chromium netinfo listens only for a change in the kind of connection, and misses these.
for (const event of ['online', 'offline']) {
  globalThis.document?.defaultView.addEventListener(event, checkConnection);
}
