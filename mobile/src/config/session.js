import { atom } from 'nanostores';
import { vault } from './vault';

const readVault = () => JSON.parse(vault.read());
const current = atom(readVault());
vault.watch(() => current.set(readVault()));

/** `{ accessToken, refreshToken, user }`, or null when nobody is signed in. */
export const session = {
  ...current,
  set(next) {
    current.set(next);
    vault.write(next && JSON.stringify(next));
  },
  update: (fields) => current.get() && session.set({ ...current.get(), ...fields }),
};
