import { Directory, File, Paths } from 'expo-file-system';

/** Files by name, for what is too large for AsyncStorage. The system may empty it to free room. */
export function createFolder(folderName) {
  const folder = () => new Directory(Paths.cache, folderName);
  const fileOf = (name) => new File(folder(), name);

  return {
    names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
    uriOf: (name) => (fileOf(name).exists ? fileOf(name).uri : undefined),
    read: async (name) => (fileOf(name).exists ? fileOf(name).text() : undefined),
    async write(name, content) {
      const file = fileOf(name);
      file.create({ intermediates: true, overwrite: true });
      try {
        file.write(content);
      } catch (error) {
        file.delete();
        throw error;
      }
    },
    remove: async (name) => fileOf(name).delete(),
  };
}
