// A page loses its picked files when it is closed, and with them its locks. On plain HTTP there
// are no locks, so another tab's upload is taken for lost until it arrives.
const { locks } = navigator;
const lockOf = ({ id }) => `turnkey.upload:${id}`;

export function noteOfFile(upload) {
  locks?.request(lockOf(upload), () => new Promise(() => {}));
  return { name: upload.file.name, size: upload.file.size };
}

/** Nothing, if an open tab still has the file. */
export async function whatBecameOf(upload) {
  const { held = [] } = (await locks?.query()) ?? {};
  return held.some(({ name }) => name === lockOf(upload)) ? undefined : 'lost';
}
