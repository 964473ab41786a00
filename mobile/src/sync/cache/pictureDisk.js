import { createFolder } from './folder';

const folder = createFolder('pictures');

/** Where thumbnails are kept, by name. `uriOf` gives the address to draw one from, if it is there. */
export const pictureDisk = {
  names: folder.names,
  uriOf: async (name) => folder.uriOf(name),
  /** Resolves to the picture's address. */
  async write(name, bytes) {
    await folder.write(name, new Uint8Array(bytes));
    return folder.uriOf(name);
  },
  remove: folder.remove,
};
