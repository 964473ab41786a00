// The server's replies on disk. A copy is a small head entry, which is all that eviction reads,
// its JSON in pieces and, for a list that is fed changes, a log of those that came since.
import pLimit from 'p-limit';
import { keysUnder, parseEntry, readKeys, removeKeys } from '../entries.js';
import { changesAfter, MERGES } from './changes.js';
import { partsOfKey } from './queryKinds.js';

// Raise this when a reply changes shape. Copies in another format are dropped and fetched anew.
const FORMAT = 1;
const PREFIX = 'turnkey.copy:';
// Android holds about 6 MB and a browser 5 million characters. The rest is left for the queue.
const ROOM_BYTES = 4_000_000;
// At three bytes a character, still well under Android's 2 MB an entry.
const PIECE_CHARS = 500_000;
// A log that grows past this share of its copy is folded into it.
const LOG_SHARE = 1 / 16;

const headKeyOf = (key) => key.split('#')[0];
const pieceKeysOf = ({ key, pieces }) => Array.from({ length: pieces }, (_, at) => `${key}#${at}`);
const logKeyOf = ({ key }) => `${key}#log`;
const keysOf = (head) => [head.key, logKeyOf(head), ...pieceKeysOf(head)];
const roomOf = ({ bytes, logBytes = 0 }) => bytes + logBytes;
const bytesOf = (text) => new TextEncoder().encode(text).length;
const isHighSurrogate = (code) => code >= 0xd800 && code < 0xdc00;

function cutIntoPieces(text) {
  const pieces = [];
  for (let from = 0, to; from < text.length; from = to) {
    to = from + PIECE_CHARS;
    // Half an emoji would not survive the trip to native storage.
    if (isHighSurrogate(text.charCodeAt(to - 1))) to += 1;
    pieces.push(text.slice(from, to));
  }
  return pieces;
}

/** Removes the copies of everyone but this user, if there is one. */
export async function eraseOthersCopies(storage, userId) {
  const keys = await keysUnder(storage, PREFIX);
  await removeKeys(
    storage,
    keys.filter((key) => !key.startsWith(`${PREFIX}${userId}:`)),
  );
}

/** One user's copies, by query key. Those for which `isVital(queryKey)` holds give way last. */
export function createStoredCopies({ storage, userId, newId, isVital }) {
  const prefix = `${PREFIX}${userId}:`;
  const keyOf = (queryKey) => prefix + queryKey.join('/');
  const inTurn = pLimit(1);
  // A refetch that changed nothing gives the same object, whose pieces need no rewriting.
  const stamps = new WeakMap();
  // By key, the mark of a copy that was too large, so that it is not measured after every change.
  const oversized = new Map();

  const readHead = async (key) => parseEntry(await storage.getItem(key), FORMAT);
  const headEntry = (head) => [head.key, JSON.stringify({ ...head, usedAt: Date.now() })];
  const remove = (head) => removeKeys(storage, keysOf(head));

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
    if (logBytes > head.bytes * LOG_SHARE) return false;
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

  async function tryToWrite(head, pieces) {
    const entries = pieceKeysOf(head).map((key, at) => [key, head.stamp + pieces[at]]);
    try {
      await storage.multiSet([...entries, headEntry(head)]);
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
    const bytes = text.length > ROOM_BYTES ? Infinity : bytesOf(text);
    const { mark } = data;
    if (bytes > ROOM_BYTES) {
      oversized.set(key, mark);
      return false;
    }
    oversized.delete(key);
    const pieces = cutIntoPieces(text);
    const stamp = newId();
    const head = {
      format: FORMAT,
      key,
      queryKey,
      stamp,
      mark,
      syncedAt,
      bytes,
      pieces: pieces.length,
    };

    const others = await listHeads();
    let total = others.reduce((sum, other) => sum + roomOf(other), bytes);
    while (total > ROOM_BYTES || !(await tryToWrite(head, pieces))) {
      const oldest = others.shift();
      if (!oldest || isVital(oldest.queryKey)) return false;
      await remove(oldest);
      total -= roomOf(oldest);
    }
    stamps.set(data, stamp);
    return true;
  }

  async function read(queryKey) {
    const head = await readHead(keyOf(queryKey));
    if (!head) return undefined;
    const pieces = (await storage.multiGet(pieceKeysOf(head))).map(([, text]) => text);
    // Pieces of two writes, as when the app was killed between them, do not make a reply.
    if (!pieces.every((text) => text?.startsWith(head.stamp))) return undefined;
    let data = JSON.parse(pieces.map((text) => text.slice(head.stamp.length)).join(''));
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
