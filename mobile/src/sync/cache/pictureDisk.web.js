// IndexedDB, since a page on plain HTTP has no Cache Storage, and no page can empty the HTTP cache.
const STORE = 'pictures';

const resultOf = (request) =>
  new Promise((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });

function openDatabase() {
  const request = indexedDB.open('turnkey');
  request.addEventListener('upgradeneeded', () => request.result.createObjectStore(STORE));
  return resultOf(request);
}

let database;
const inStore = async (mode, act) =>
  resultOf(act((await (database ??= openDatabase())).transaction(STORE, mode).objectStore(STORE)));

const uris = new Map();
const hold = (name, bytes) =>
  uris.set(name, URL.createObjectURL(new Blob([bytes], { type: 'image/webp' }))).get(name);

// A picture shows even if the browser will not store it.
const ignore = () => {};

export const pictureDisk = {
  names: () => inStore('readonly', (store) => store.getAllKeys()),
  async uriOf(name) {
    if (uris.has(name)) return uris.get(name);
    const bytes = await inStore('readonly', (store) => store.get(name)).catch(ignore);
    return bytes && hold(name, bytes);
  },
  async write(name, bytes) {
    await inStore('readwrite', (store) => store.put(bytes, name)).catch(ignore);
    return hold(name, bytes);
  },
  remove(name) {
    URL.revokeObjectURL(uris.get(name));
    uris.delete(name);
    return inStore('readwrite', (store) => store.delete(name));
  },
};
