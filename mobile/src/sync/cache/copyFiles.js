// The JSON of long copies. A file's name tells whose it is and what it holds, so it can be removed
// whatever has become of its head.
const ignore = () => {};

const nameOf = (userId, queryKey) => [userId, ...queryKey].join('_');

/** `matches(userId, queryKey)` is asked of each file. */
async function removeFiles(folder, matches) {
  for (const name of await folder.names().catch(() => [])) {
    const [userId, ...queryKey] = name.split('_');
    if (matches(userId, queryKey)) await folder.remove(name).catch(ignore);
  }
}

/** Removes the files of everyone but this user, if there is one. */
export const eraseOthersFiles = (folder, userId) =>
  removeFiles(folder, (owner) => owner !== userId);

export const copyFilesOf = (folder, userId) => ({
  write: (queryKey, text) => folder.write(nameOf(userId, queryKey), text),

  /** Resolves to the reply, unless its file is missing or was cut short. */
  async read(queryKey) {
    const text = await folder.read(nameOf(userId, queryKey));
    try {
      return JSON.parse(text);
    } catch {
      return undefined;
    }
  },

  remove: (queryKey) => folder.remove(nameOf(userId, queryKey)).catch(ignore),
  removeWhere: (matches) =>
    removeFiles(folder, (owner, queryKey) => owner === userId && matches(queryKey)),
});
