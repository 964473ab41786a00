import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './serverUrl';

// "Online" means that our server answers. Left to itself, netinfo would ask Google.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/api/health`,
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
});

export const checkConnection = () => void NetInfo.refresh();

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setOnline(false);
    // While a check is under way the last verdict stands, so that the banner does not flicker.
    else if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable);
  }),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
    if (state === 'active' && !onlineManager.isOnline()) checkConnection();
  });
  return () => subscription?.remove();
});

// In Chromium netinfo listens only for a change in the kind of connection, and misses these.
for (const event of ['online', 'offline']) {
  globalThis.document?.defaultView.addEventListener(event, checkConnection);
}
