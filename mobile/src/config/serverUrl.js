import { Platform } from 'react-native';

const configured = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');

if (!configured && Platform.OS !== 'web') {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the Turnkey server.');
}

/** The web app is served by the server that it talks to. */
export const serverUrl = configured || globalThis.location.origin;
