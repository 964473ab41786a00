import * as SecureStore from 'expo-secure-store';

const KEY = 'turnkey.session';

/** Where the sign-in is kept: the keychain or keystore. */
export const vault = {
  read() {
    try {
      return SecureStore.getItem(KEY) || null;
    } catch {
      // Android's keystore can lose its key. Signing in again writes a new one.
      return null;
    }
  },
  write: (text) => SecureStore.setItem(KEY, text ?? ''),
  // On a phone only this process writes it.
  watch() {},
};
