import { createFolder } from './folder';

// The database in which browsers already hold their pictures.
const folder = createFolder('pictures', 'turnkey');

const uris = new Map();
const hold = (name, bytes) =>
  uris.set(name, URL.createObjectURL(new Blob([bytes], { type: 'image/webp' }))).get(name);

// A picture shows even if the browser will not store it.
const ignore = () => {};

export const pictureDisk = {
  names: folder.names,
  async uriOf(name) {
    if (uris.has(name)) return uris.get(name);
    const bytes = await folder.read(name).catch(ignore);
    return bytes && hold(name, bytes);
  },
  async write(name, bytes) {
    await folder.write(name, bytes).catch(ignore);
    return hold(name, bytes);
  },
  remove(name) {
    URL.revokeObjectURL(uris.get(name));
    uris.delete(name);
    return folder.remove(name);
  },
};
