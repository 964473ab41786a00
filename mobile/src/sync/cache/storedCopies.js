// The server's replies on disk. A copy is a small head entry, which is all that eviction reads,
// its JSON in an entry or a file and, for a list that is fed changes, a log of those that came since.
import pLimit from 'p-limit';
import { keysUnder, parseEntry, readKeys, removeKeys } from '../entries.js';
import { changesAfter, MERGES } from './changes.js';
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

async function readHeads(storage, keys) {
  const headKeys = keys.filter((key) => key === headKeyOf(key));
  const entries = await readKeys(storage, headKeys);
  return entries.map(([, text]) => parseEntry(text, FORMAT)).filter(Boolean);
}

/** Removes the copies of everyone but this user, if there is one. */
export async function eraseOthersCopies(storage, userId) {
  const keys = await keysUnder(storage, PREFIX);
  await removeKeys(
    storage,
    keys.filter((key) => !key.startsWith(`${PREFIX}${userId}:`)),
  );
}

/** Removes the files that no head names. A head is written before its file, and read here after. */
export async function eraseStrayFiles(storage, files) {
  const names = await files.names().catch(() => []);
  const heads = await readHeads(storage, await keysUnder(storage, PREFIX));
  const strays = names.filter((name) => !heads.some(({ file }) => file === name));
  await Promise.allSettled(strays.map(files.remove));
}

/** One user's copies, by query key. Those for which `isVital(queryKey)` holds give way last. */
export function createStoredCopies({ storage, files, userId, newId, isVital }) {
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
    if (head.file) await files.remove(head.file).catch(() => {});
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
    const heads = await readHeads(storage, keys);
    const inUse = new Set(heads.flatMap(keysOf));
    await removeKeys(
      storage,
      keys.filter((key) => !inUse.has(key)),
    );
    return heads.sort((a, b) => isVital(a.queryKey) - isVital(b.queryKey) || a.usedAt - b.usedAt);
  }

  async function tryToWrite(head, text) {
    const entries = pieceKeysOf(head).map((key) => [key, head.stamp + text]);
    try {
      await storage.multiSet([...entries, headEntry(head)]);
      if (head.file) await files.write(head.file, text);
      return true;
    } catch {
      await remove(head);
      return false;
    }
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
    // If the new copy does not fit, the old must not outlive the edits that were shown on it.
    if (old) await remove(old);

    if (changesAfter(oversized.get(key), data)) return false;
    const text = JSON.stringify(data);
    const bytes = text.length > FILE_ROOM_BYTES ? Infinity : bytesOf(text);
    const { mark } = data;
    if (bytes > FILE_ROOM_BYTES) {
      oversized.set(key, mark);
      return false;
    }
    oversized.delete(key);
    const stamp = newId();
    const isLong = text.length > ENTRY_CHARS;
    const place = isLong ? { pieces: 0, file: `${stamp}.json` } : { pieces: 1 };
    const head = { format: FORMAT, key, queryKey, stamp, mark, syncedAt, bytes, ...place };

    if (isLong) await eraseStrayFiles(storage, files);
    const others = (await listHeads()).filter(({ file }) => Boolean(file) === isLong);
    const room = isLong ? FILE_ROOM_BYTES : ENTRY_ROOM_BYTES;
    let total = others.reduce((sum, other) => sum + roomOf(other), bytes);
    while (total > room || !(await tryToWrite(head, text))) {
      const oldest = others.shift();
      if (!oldest || isVital(oldest.queryKey)) return false;
      await remove(oldest);
      total -= roomOf(oldest);
    }
    stamps.set(data, stamp);
    return true;
  }

  async function readJson(head) {
    if (head.file) return JSON.parse(await files.read(head.file));
    // 0.2.0 and 0.3.0 cut long JSON into several entries.
    const pieces = (await storage.multiGet(pieceKeysOf(head))).map(([, text]) => text);
    // Pieces of two writes, as when the app was killed between them, do not make a reply.
    if (!pieces.every((text) => text?.startsWith(head.stamp))) return undefined;
    return JSON.parse(pieces.map((text) => text.slice(head.stamp.length)).join(''));
  }

  async function read(queryKey) {
    const head = await readHead(keyOf(queryKey));
    if (!head) return undefined;
    let data = await readJson(head).catch(() => undefined);
    // Left in place, the head would have later changes logged on top of nothing.
    if (!data) return remove(head);
    const merge = MERGES[partsOfKey(queryKey).resource];
    for (const changes of await readLog(head)) data = merge(data, changes);
    stamps.set(data, head.stamp);
    await storage.setItem(...headEntry(head)).catch(() => {});
    return { data, syncedAt: head.syncedAt };
  }

  return {
    /** Resolves to `{ data, syncedAt }`, if there is a whole copy. */
    read: (queryKey) => inTurn(() => read(queryKey)),
    /** Resolves to whether it fitted. Either way no older copy is left. */
    write: (queryKey, data, syncedAt) => inTurn(() => write(queryKey, data, syncedAt)),

    removeWhere: (matches) =>
      inTurn(async () => {
        for (const head of await listHeads()) if (matches(head.queryKey)) await remove(head);
      }),

    /** Removes the least recently used copy, and resolves to whether there was one. */
    giveWay: () =>
      inTurn(async () => {
        const [oldest] = await listHeads();
        if (oldest) await remove(oldest);
        return Boolean(oldest);
      }),

    idle: () => inTurn(() => {}),
  };
}
