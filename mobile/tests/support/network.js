import { act, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { DeviceEventEmitter } from 'react-native';
import { isOnline } from '@/config/network';

/** What NetInfo's native module sends when the phone's network changes. */
export const reportNetwork = (state) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { details: {}, ...state });

/** Takes the phone off the network or back on it, and waits for the app to notice. */
export async function setReachable(isConnected) {
  // Of the app's calls only the health check uses axios's default client.
  axios.interceptors.request.clear();
  if (!isConnected) {
    axios.interceptors.request.use(() => Promise.reject(new Error('No network')), null, {
      runWhen: ({ url }) => url.endsWith('/api/health'),
    });
  }
  await act(async () => reportNetwork({ type: isConnected ? 'wifi' : 'none', isConnected }));
  await waitFor(() => expect(isOnline()).toBe(isConnected));
}
