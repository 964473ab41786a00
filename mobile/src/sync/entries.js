/** The keys in `storage` that start with `prefix`. */
export const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** A stored record, or undefined if it is missing, damaged or in another format. */
export function parseEntry(text, format) {
  try {
    const record = JSON.parse(text);
    return record?.format === format ? record : undefined;
  } catch {
    return undefined;
  }
}

export async function removeKeys(storage, keys) {
  // AsyncStorage refuses an empty list on a phone.
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** `[key, text]` for each key. */
export const readKeys = async (storage, keys) => (keys.length > 0 ? storage.multiGet(keys) : []);
