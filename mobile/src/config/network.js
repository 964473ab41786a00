import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { LIMITS } from '@turnkey/domain/limits';
import axios from 'axios';
import { AppState } from 'react-native';
import { serverUrl } from './serverUrl';

const ONLINE_CHECK_MS = 60_000;
const OFFLINE_CHECK_MS = 5000;

/** "Online" means that our server answers. */
export const isOnline = () => onlineManager.isOnline();

const serverAnswers = () =>
  axios.head(`${serverUrl}/api/health`, { timeout: LIMITS.requestMs, withXSRFToken: false }).then(
    // A captive portal answers too, but not with our header.
    ({ headers }) => Boolean(headers['server-time']),
    () => false,
  );

let lastStarted = 0;
let lastHeeded = 0;
let nextCheck;

async function checkConnection() {
  const check = (lastStarted += 1);
  const isAnswered = await serverAnswers();
  // One that hung on a network since left must not overrule a later one.
  if (check < lastHeeded) return;
  lastHeeded = check;
  onlineManager.setOnline(isAnswered);
  clearTimeout(nextCheck);
  nextCheck = setTimeout(checkConnection, isAnswered ? ONLINE_CHECK_MS : OFFLINE_CHECK_MS);
}

/** For when a call got no answer. While offline, checks are being made already. */
export const doubtConnection = () => isOnline() && checkConnection();

// NetInfo only tells when to check. Its verdicts are about reaching Google: Android's own, which it
// passes on however it is configured, and elsewhere that of a poll, which is switched off here.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener(() => {
  let lastNetwork;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // It repeats itself at the start, and on each change of a network's details.
    const network = `${type} ${isConnected}`;
    if (network !== lastNetwork) checkConnection();
    lastNetwork = network;
  });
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
