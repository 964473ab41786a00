import * as SecureStore from 'expo-secure-store';

const KEY = 'turnkey.session';

/** Where the sign-in is kept: the keychain or keystore. */
export const vault = {
  read: () => SecureStore.getItem(KEY) || null,
  write: (text) => SecureStore.setItem(KEY, text ?? ''),
  // On a phone only this process writes it.
  watch() {},
};
