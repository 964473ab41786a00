// What an edit becomes once the server has answered it.
import { canRetry } from './problems.js';

// These say that the server is away or busy, whatever is sent to it.
const GENERAL_STATUSES = [401, 408, 429, 502, 503, 504];

/** Only the server's own verdict ends an edit. An expired sign-in says nothing about it. */
export const isRefusal = (error) => error.status >= 400 && error.status !== 401 && !error.isPassing;

/** Whether this very edit may be what fails, as with a bug or a proxy's limit on size. */
export function blamesEdit(error) {
  const status = error.status ?? error.proxyStatus;
  return !isRefusal(error) && status >= 400 && !GENERAL_STATUSES.includes(status);
}

const idsMadeBy = ({ body }) => [body.id, ...(body.stages ?? []).map(({ id }) => id)];

/** Whether the edit needs a record that is itself on the "Not sent" list, and may yet be sent. */
function followsUnsent({ targetId, body }, queue) {
  const isNeeded = (id) => id && (id === targetId || id === body.sectionId);
  return queue.some(
    (other) => other.state === 'refused' && canRetry(other) && idsMadeBy(other).some(isNeeded),
  );
}

export function refused(edit, { status, message }, queue) {
  const problem = { status, message };
  if (status === 404 && followsUnsent(edit, queue)) problem.followsUnsent = true;
  // Nothing is kept of what the person has no right to do, except that it was not done.
  const body = status === 403 ? {} : edit.body;
  // `local` may hold the server's records, and is needed only by an edit that can be sent again.
  const local = canRetry({ ...edit, problem }) ? edit.local : undefined;
  return { ...edit, body, local, state: 'refused', problem };
}

export const setAside = ({ isStuck: _isStuck, ...edit }) => ({
  ...edit,
  state: 'refused',
  problem: { isSetAside: true },
});

export const sent = (edit, { revision, superseded, conflicts }) => ({
  ...edit,
  state: 'sent',
  revision,
  answeredAt: Date.now(),
  superseded,
  conflicts,
  problem: superseded && {},
});
