// A note on disk for each upload that has not arrived. The file itself is not copied.
import { keysUnder, parseEntry, readKeys, removeKeys } from '../entries.js';

const FORMAT = 1;

export function createStoredUploads({ storage, userId }) {
  const prefix = `turnkey.upload:${userId}:`;
  return {
    async readAll() {
      const entries = await readKeys(storage, await keysUnder(storage, prefix));
      return entries.map(([, text]) => parseEntry(text, FORMAT)?.upload).filter(Boolean);
    },
    write: (upload) =>
      storage.setItem(prefix + upload.id, JSON.stringify({ format: FORMAT, upload })),
    remove: (id) => removeKeys(storage, [prefix + id]),
    erase: async () => removeKeys(storage, await keysUnder(storage, prefix)),
  };
}
