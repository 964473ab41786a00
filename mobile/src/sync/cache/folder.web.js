// IndexedDB, since a page on plain HTTP has no Cache Storage, and no page can empty the HTTP cache.
import { createStore, del, get, keys, set } from 'idb-keyval';

/** idb-keyval makes one store in a database, so each folder names its own. */
export function createFolder(folderName, databaseName = `turnkey.${folderName}`) {
  const store = createStore(databaseName, folderName);
  return {
    names: async () => keys(store),
    read: async (name) => get(name, store),
    write: async (name, content) => set(name, content, store),
    remove: async (name) => del(name, store),
  };
}
