import { CALLERS } from '../callers.js';

/**
 * `on` names the maker of the record that `:id` stands for; by default, the project.
 * `body` is JSON, or a Buffer sent with `headers`; with `file` (`{ name, content }`) it is the
 * other fields of a multipart form. `body` and `params` may be `(scene, record) => value`.
 * `fresh` is for a request that spoils its scene for others. `note` tells apart two rows of a route.
 */
export function row(signature, statuses, { on = 'project', ...request } = {}) {
  const [method, path] = signature.split(' ');
  const expected = statuses.split(/\s+/).map((status, index) => [CALLERS[index], Number(status)]);
  return { signature, method, path, on, expected: Object.fromEntries(expected), ...request };
}
