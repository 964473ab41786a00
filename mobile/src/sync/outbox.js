import { createStore } from '../utils/createStore.js';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

/**
 * The queue of a device's edits, sent one at a time and in order. An edit is `pending` until the
 * server answers, and then `sent` (kept until a refetch shows it) or `refused`.
 */
export function createOutbox({ send, onSettled }) {
  const edits = createStore([]);
  let isSending = false;
  let failures = 0;
  let retryTimer;

  function settle(edit, outcome) {
    const settled = { ...edit, ...outcome };
    edits.set(edits.get().map((other) => (other.key === edit.key ? settled : other)));
    failures = 0;
    onSettled(settled);
  }

  async function flush() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    for (let edit; (edit = edits.get().find(({ state }) => state === 'pending'));) {
      try {
        settle(edit, { state: 'sent', ...(await send(edit)) });
      } catch (error) {
        if (error.isPassing) {
          const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
          retryTimer = setTimeout(flush, Math.max(backoff, error.retryAfterMs ?? 0));
          break;
        }
        settle(edit, { state: 'refused', cause: error.message });
      }
    }
    isSending = false;
  }

  return {
    edits,
    async add(edit) {
      edits.set([...edits.get(), { ...edit, state: 'pending' }]);
      flush();
    },
    forget: (isDone) => edits.set(edits.get().filter((edit) => !isDone(edit))),
  };
}
