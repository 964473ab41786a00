// The server's replies on disk. A copy is a small head entry, which is all that eviction reads,
// its JSON in an entry or a file and, for a list that is fed changes, a log of those that came since.
import pLimit from 'p-limit';
import { keysUnder, parseEntry, readKeys, removeKeys } from '../entries.js';
import { changesAfter, MERGES } from './changes.js';
import { copyFilesOf } from './copyFiles.js';
import { partsOfKey } from './queryKinds.js';

// Raise this when a reply changes shape. Copies in another format are dropped and fetched anew.
const FORMAT = 1;
const PREFIX = 'turnkey.copy:';
// Android holds about 6 MB and a browser 5 million characters. The rest is left for the queue.
const ENTRY_ROOM_BYTES = 4_000_000;
const FILE_ROOM_BYTES = 40_000_000;
// Longer JSON goes into a file. At three bytes a character, this is well under Android's 2 MB an entry.
const ENTRY_CHARS = 500_000;
// A log that grows past this share of its copy is folded into it.
const LOG_SHARE = 1 / 16;

const headKeyOf = (key) => key.split('#')[0];
const pieceKeysOf = ({ key, pieces }) => Array.from({ length: pieces }, (_, at) => `${key}#${at}`);
const logKeyOf = ({ key }) => `${key}#log`;
const keysOf = (head) => [head.key, logKeyOf(head), ...pieceKeysOf(head)];
const roomOf = ({ bytes, logBytes = 0 }) => bytes + logBytes;
const bytesOf = (text) => new TextEncoder().encode(text).length;

/** Removes the copies of everyone but this user, if there is one. */
export async function eraseOthersCopies(storage, userId) {
  const keys = await keysUnder(storage, PREFIX);
  await removeKeys(
    storage,
    keys.filter((key) => !key.startsWith(`${PREFIX}${userId}:`)),
  );
}

/** One user's copies, by query key. Those for which `isVital(queryKey)` holds give way last. */
export function createStoredCopies({ storage, folder, userId, newId, isVital }) {
  const files = copyFilesOf(folder, userId);
  const prefix = `${PREFIX}${userId}:`;
  const keyOf = (queryKey) => prefix + queryKey.join('/');
  const inTurn = pLimit(1);
  // A refetch that changed nothing gives the same object, whose JSON needs no rewriting.
  const stamps = new WeakMap();
  // By key, the mark of a copy that was too large, so that it is not measured after every change.
  const oversized = new Map();

  const readHead = async (key) => parseEntry(await storage.getItem(key), FORMAT);
  const headEntry = (head) => [head.key, JSON.stringify({ ...head, usedAt: Date.now() })];

  async function remove(head) {
    await removeKeys(storage, keysOf(head));
    if (head.isInFile) await files.remove(head.queryKey);
  }

  async function readLog(head) {
    const text = head.mark && (await storage.getItem(logKeyOf(head)));
    return text?.startsWith(head.stamp) ? JSON.parse(text.slice(head.stamp.length)) : [];
  }

  /** Stores only the changes that lead from the stored copy to `data`. Resolves to whether it could. */
  async function tryToLog(head, data) {
    const log = await readLog(head);
    const { mark } = log.at(-1) ?? head;
    const changes = changesAfter(mark, data);
    if (!changes) return false;
    const text = JSON.stringify([...log, ...changes]);
    const logBytes = bytesOf(text);
    if (logBytes > Math.min(head.bytes, ENTRY_ROOM_BYTES) * LOG_SHARE) return false;
    await storage.multiSet([[logKeyOf(head), head.stamp + text], headEntry({ ...head, logBytes })]);
    return true;
  }

  /** The heads, next to give way first. They are read each time, as other tabs write too. */
  async function listHeads() {
    const keys = await keysUnder(storage, prefix);
    const entries = await readKeys(
      storage,
      keys.filter((key) => key === headKeyOf(key)),
    );
    const heads = entries.map(([, text]) => parseEntry(text, FORMAT)).filter(Boolean);
    const inUse = new Set(heads.flatMap(keysOf));
    await removeKeys(
      storage,
      keys.filter((key) => !inUse.has(key)),
    );
    return heads.sort((a, b) => isVital(a.queryKey) - isVital(b.queryKey) || a.usedAt - b.usedAt);
  }

  /** Whether `tryToStore()` succeeded, once enough of the copies kept alike with `head` gave way. */
  async function withRoomFor(head, room, tryToStore) {
    const others = (await listHeads()).filter(
      ({ key, isInFile }) => key !== head.key && isInFile === head.isInFile,
    );
    let total = others.reduce((sum, other) => sum + roomOf(other), head.bytes);
    while (total > room || !(await tryToStore())) {
      const oldest = others.shift();
      if (!oldest || isVital(oldest.queryKey)) return false;
      await remove(oldest);
      total -= roomOf(oldest);
    }
    return true;
  }

  async function writeEntry(fields, text, old) {
    const head = { ...fields, pieces: 1 };
    if (old) await remove(old);
    const entries = [[pieceKeysOf(head)[0], head.stamp + text], headEntry(head)];
    const tryToStore = () =>
      storage.multiSet(entries).then(
        () => true,
        () => remove(head).then(() => false),
      );
    return withRoomFor(head, ENTRY_ROOM_BYTES, tryToStore);
  }

  /** The old copy stays until the file is written, which a page that is closing never sees. */
  async function writeFile(fields, text, old) {
    const head = { ...fields, pieces: 0, isInFile: true };
    try {
      const tryToStore = () => files.write(head.queryKey, text).then(() => true);
      if (!(await withRoomFor(head, FILE_ROOM_BYTES, tryToStore))) return false;
      if (old) await removeKeys(storage, keysOf(old));
      await storage.setItem(...headEntry(head));
      return true;
    } catch {
      await remove(head);
      return false;
    }
  }

  async function writeWhole(fields, data, old) {
    const { key, mark, stamp } = fields;
    if (changesAfter(oversized.get(key), data)) return false;
    const text = JSON.stringify(data);
    const bytes = text.length > FILE_ROOM_BYTES ? Infinity : bytesOf(text);
    if (bytes > FILE_ROOM_BYTES) {
      oversized.set(key, mark);
      return false;
    }
    oversized.delete(key);
    stamps.set(data, stamp);
    return (text.length > ENTRY_CHARS ? writeFile : writeEntry)({ ...fields, bytes }, text, old);
  }

  async function write(queryKey, data, syncedAt) {
    const key = keyOf(queryKey);
    const old = await readHead(key);
    // Another tab has stored a later reply, unless the clock has been set back since.
    if (old?.syncedAt > syncedAt && old.syncedAt <= Date.now()) return true;
    if (old?.mark) {
      if (await tryToLog({ ...old, syncedAt }, data).catch(() => false)) return true;
    } else if (old && old.stamp === stamps.get(data)) {
      await storage.setItem(...headEntry({ ...old, syncedAt })).catch(() => {});
      return true;
    }
    const fields = { format: FORMAT, key, queryKey, stamp: newId(), mark: data.mark, syncedAt };
    const hasFitted = await writeWhole(fields, data, old);
    // The old copy must not outlive the edits that were shown on it.
    if (old && !hasFitted) await remove(old);
    return hasFitted;
  }

  async function readEntries(head) {
    // 0.2.0 and 0.3.0 cut long JSON into several entries.
    const pieces = (await storage.multiGet(pieceKeysOf(head))).map(([, text]) => text);
    // Pieces of two writes, as when the app was killed between them, do not make a reply.
    if (!pieces.every((text) => text?.startsWith(head.stamp))) return undefined;
    return JSON.parse(pieces.map((text) => text.slice(head.stamp.length)).join(''));
  }

  async function read(queryKey) {
    const head = await readHead(keyOf(queryKey));
    if (!head) return undefined;
    // Before the file is waited for, as another tab may replace the copy meanwhile.
    await storage.setItem(...headEntry(head)).catch(() => {});
    const log = await readLog(head);
    let data = await (head.isInFile ? files.read(queryKey) : readEntries(head));
    if (data && data.mark === head.mark) {
      const merge = MERGES[partsOfKey(queryKey).resource];
      for (const changes of log) data = merge(data, changes);
      stamps.set(data, head.stamp);
    } else if ((await readHead(head.key))?.stamp === head.stamp) {
      // The JSON is gone, or is another write's. With no mark, no changes are logged on top of it.
      await storage.setItem(...headEntry({ ...head, mark: undefined })).catch(() => {});
    }
    return data && { data, syncedAt: head.syncedAt };
  }

  return {
    /** Resolves to `{ data, syncedAt }`, if there is a whole copy. */
    read: (queryKey) => inTurn(() => read(queryKey)),
    /** Resolves to whether it fitted. Either way no older copy is left. */
    write: (queryKey, data, syncedAt) => inTurn(() => write(queryKey, data, syncedAt)),

    async removeWhere(matches) {
      await inTurn(async () => {
        for (const head of await listHeads()) if (matches(head.queryKey)) await remove(head);
      });
      // A crash or another tab may have left a file with no head.
      await files.removeWhere(matches);
    },

    /** Frees AsyncStorage of the least recently used copy, and resolves to whether there was one. */
    giveWay: () =>
      inTurn(async () => {
        const heads = await listHeads();
        const freesMuch = ({ isInFile, queryKey }) => !isInFile && !isVital(queryKey);
        const oldest = heads.find(freesMuch) ?? heads[0];
        if (oldest) await remove(oldest);
        return Boolean(oldest);
      }),

    idle: () => inTurn(() => {}),
  };
}
