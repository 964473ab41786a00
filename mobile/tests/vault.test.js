import keychain from 'expo-secure-store/build/ExpoSecureStore';

const SIGN_IN = { accessToken: 'a', refreshToken: 'r', user: { id: 'u', name: 'Анна' } };

/** The session as a new run of the app finds it. */
function restart() {
  jest.resetModules();
  jest.doMock('expo-secure-store/build/ExpoSecureStore', () => keychain);
  return require('@/config/session').session;
}

test('a sign-in survives a restart, and leaves no token behind when it ends', () => {
  restart().set(SIGN_IN);
  expect(restart().get()).toEqual(SIGN_IN);
  restart().set(null);
  expect(restart().get()).toBeNull();
  expect(keychain.getValueWithKeySync('turnkey.session')).toBe('');
});

test('a sign-in that the keystore can no longer decrypt asks for a new one', () => {
  restart().set(SIGN_IN);
  jest.spyOn(keychain, 'getValueWithKeySync').mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });
  expect(restart().get()).toBeNull();
});
