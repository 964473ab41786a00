import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { reportingConflicts } from '../services/writes/conflicts.js';

/**
 * A route is data, so that one pipeline guards them all and a test can list them. Its options:
 *
 * - `public`: needs no token. Such a route runs outside the write pipeline.
 * - `target`: finds the record that `:id` names, and so the project. Without one, the route is
 *   about the signed-in user.
 * - `needs`: the action in the rights table, checked against that record.
 * - `part`: the part of the project that a write changes.
 * - `body`, `query`: their schemas. A write without `body` takes none.
 * - `receive`: middleware that reads a body other than small JSON, once the caller is admitted.
 * - `readOnly`: a POST that saves nothing, and so needs no transaction.
 * - `status`: of a success, 200 by default.
 *
 * `handle(call)` returns the JSON to send. A read may return `(request, response) => …` instead.
 */
export function route(signature, options, handle) {
  const [method, path] = signature.split(' ');
  return { method, path, status: 200, ...options, handle };
}

/** The route of an edit that devices queue. Its definition gives the signature, `part` and `body`. */
export function editRoute(kind, options, handle) {
  const { request, part, schema } = EDIT_KINDS[kind];
  return route(
    request,
    { ...options, part, body: schema?.() },
    reportingConflicts({ kind, part }, handle),
  );
}
