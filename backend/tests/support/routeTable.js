// A valid request for every route, and the status that each kind of caller must get for it.
// The statuses are written out on purpose: derived from the rights table, they would test nothing.
import { AREAS } from './routes/index.js';

export const ROUTE_TABLE = AREAS.flatMap(({ rows }) => rows);

/** Makes the row's record in the scene, and gives the request that acts on it. */
export async function requestFor(entry, scene) {
  const record = await scene.make[entry.on]();
  const resolve = (value) => (typeof value === 'function' ? value(scene, record) : value);
  const params = { id: record.id, ...(await resolve(entry.params)) };
  const path = entry.path.replace(/:(\w+)/g, (_match, name) => params[name]);
  return { ...entry, path, body: await resolve(entry.body) };
}

/** Resolves to the whole response, whatever its status. */
export function send(caller, { method, path, body, headers, file }) {
  const call = caller.try[method.toLowerCase()](path, file ? undefined : body, headers);
  return file ? call.field(body ?? {}).attach('file', file.content, file.name) : call;
}
