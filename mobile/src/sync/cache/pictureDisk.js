import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'pictures');
const fileOf = (name) => new File(folder(), name);

/** Where thumbnails are kept, by name. `uriOf` gives the address to draw one from, if it is there. */
export const pictureDisk = {
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  uriOf: async (name) => (fileOf(name).exists ? fileOf(name).uri : undefined),
  /** Resolves to the picture's address. */
  async write(name, bytes) {
    const file = fileOf(name);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(new Uint8Array(bytes));
    } catch (error) {
      file.delete();
      throw error;
    }
    return file.uri;
  },
  remove: async (name) => fileOf(name).delete(),
};
