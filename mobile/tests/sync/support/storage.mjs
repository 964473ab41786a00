const ANDROID_ENTRY_BYTES = 2 * 1024 * 1024;
const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;

/**
 * A device's disk, with Android's limits unless `capacity` is changed. Each run of the app, or
 * each tab, gets AsyncStorage's interface from `connect`, with createFolder's as its `folder`.
 */
export function createDisk() {
  const items = new Map();
  const files = new Map();
  const watchers = new Set();
  const sizeOf = (key, text = items.get(key)) => (text ? Buffer.byteLength(key + text) : 0);
  const disk = { items, files, used: 0, capacity: ANDROID_TOTAL_BYTES, writes: 0, connect };

  /** `onOthersChange(key, text)` is the browser's `storage` event. */
  function connect(onOthersChange) {
    let isCut = false;
    if (onOthersChange) watchers.add(onOthersChange);

    function put(key, text) {
      const growth = sizeOf(key, text) - sizeOf(key);
      if (sizeOf(key, text) > ANDROID_ENTRY_BYTES) throw new Error('Row too big');
      if (growth > 0 && disk.used + growth > disk.capacity) throw new Error('Disk is full');
      disk.used += growth;
      disk.writes += 1;
      // Native storage holds UTF-8, which has no room for half a surrogate pair.
      if (text === null) items.delete(key);
      else items.set(key, Buffer.from(text).toString());
      for (const watcher of watchers) {
        if (watcher !== onOthersChange) setImmediate(watcher, key, text);
      }
    }

    const get = (key) => items.get(key) ?? null;
    const later =
      (operation) =>
      async (...given) => {
        await new Promise(setImmediate);
        return isCut ? new Promise(() => {}) : operation(...given);
      };

    return {
      getItem: later(get),
      setItem: later(put),
      getAllKeys: later(() => [...items.keys()].sort()),
      multiGet: later((keys) => keys.map((key) => [key, get(key)])),
      multiSet: later((entries) => entries.forEach(([key, text]) => put(key, text))),
      multiRemove: later((keys) => keys.forEach((key) => put(key, null))),
      folder: {
        names: later(() => [...files.keys()]),
        read: later((name) => files.get(name)),
        write: later((name, text) => void files.set(name, Buffer.from(text).toString())),
        remove: later((name) => void files.delete(name)),
      },
      /** The process is killed: nothing that it has begun reaches the disk. */
      cut() {
        isCut = true;
        watchers.delete(onOthersChange);
      },
    };
  }

  return disk;
}
