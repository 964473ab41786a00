// The queue on disk: an entry per edit, so that no write puts another edit at risk and two tabs
// never overwrite each other's.
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { keysUnder, parseEntry, readKeys, removeKeys } from '../entries.js';

// Devices hold edits across releases, so a new format must come with a reader for this one.
const FORMAT = 1;
const PREFIX = 'turnkey.edit:';

/** An entry that this release cannot read is left alone: a newer one may have written it. */
function parseEdit(text) {
  const { edit } = parseEntry(text, FORMAT) ?? {};
  // Up to 0.2.0 a new line's first expense was made without an id. It then gets the line's.
  if (edit?.kind === 'deleteExpense') edit.params = { expenseId: edit.targetId, ...edit.params };
  return edit?.kind in EDIT_KINDS ? edit : undefined;
}

async function readEdits(storage, prefix) {
  const entries = await readKeys(storage, await keysUnder(storage, prefix));
  return entries.map(([, text]) => parseEdit(text)).filter(Boolean);
}

/** How many edits, of any user, have yet to be sent from this device. */
export const countWaitingEdits = async (storage) =>
  (await readEdits(storage, PREFIX)).filter(({ state }) => state === 'pending').length;

/** One user's edits. `makeRoom()` frees some storage, and resolves to whether it could. */
export function createStoredEdits({ storage, userId, makeRoom }) {
  const prefix = `${PREFIX}${userId}:`;
  return {
    readAll: () => readEdits(storage, prefix),
    read: async (key) => parseEdit(await storage.getItem(prefix + key)),

    /** Resolves to whether the edit is on disk. */
    async write(edit) {
      const text = JSON.stringify({ format: FORMAT, edit });
      do {
        try {
          await storage.setItem(prefix + edit.key, text);
          return true;
        } catch {
          // Each platform words a full disk differently, so any failure is taken for one.
        }
      } while (await makeRoom().catch(() => false));
      return false;
    },

    remove: (keys) =>
      removeKeys(
        storage,
        keys.map((key) => prefix + key),
      ),
    erase: async () => removeKeys(storage, await keysUnder(storage, prefix)),

    /** What another tab's change to storage means: `{ key, edit }`, with no edit if it is gone. */
    changeOf: (storageKey, text) =>
      storageKey?.startsWith(prefix) && {
        key: storageKey.slice(prefix.length),
        edit: parseEdit(text),
      },
  };
}
