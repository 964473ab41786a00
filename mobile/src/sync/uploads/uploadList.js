import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom } from 'nanostores';
import { onUserChange } from '@/config/onUserChange';
import { session } from '@/config/session';
import { noteOfFile, whatBecameOf } from './pickedFiles';
import { createStoredUploads } from './storedUploads';

/**
 * The queue of uploads.js, in order, apart from the code that works on it, which is loaded later.
 * `state` is `waiting`, `sending` (with `progress`), `failed` (with `problem`), or `lost` when the
 * app was closed and the file is no longer at hand.
 */
export const uploads = atom([]);

export const hasFailed = ({ state }) => state === 'failed' || state === 'lost';

const signedInId = () => session.get()?.user.id;
const notes = () => createStoredUploads({ storage: AsyncStorage, userId: signedInId() });
// A full disk is no reason to hold an upload back.
const ignore = () => {};

export function listUpload(upload) {
  notes()
    .write({ ...upload, file: noteOfFile(upload), addedAt: Date.now() })
    .catch(ignore);
  uploads.set([...uploads.get(), upload]);
}

export function unlistUpload(id) {
  notes().remove(id).catch(ignore);
  uploads.set(uploads.get().filter((upload) => upload.id !== id));
}

/** Lists what the signed-in user left unsent when the app was closed, and sends what it can. */
export async function restoreUploads() {
  const userId = signedInId();
  uploads.set([]);
  const left = [];
  for (const note of (await notes().readAll()).sort((a, b) => a.addedAt - b.addedAt)) {
    left.push({ ...note, state: await whatBecameOf(note) });
  }
  if (signedInId() !== userId) return;
  const isNew = ({ id, state }) => state && !uploads.get().some((upload) => upload.id === id);
  uploads.set([...left.filter(isNew), ...uploads.get()]);
  if (left.some(({ state }) => state === 'waiting')) (await import('./uploads')).sendNext();
}

onUserChange(() => restoreUploads().catch(ignore));
restoreUploads().catch(ignore);
