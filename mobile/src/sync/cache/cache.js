import { PROJECTS_KEY } from '../../config/queryClient.js';
import { restorations } from './changes.js';
import { isDenial, isProjectList, isStored, partsOfKey } from './queryKinds.js';

// Replies that come close together are saved together.
const SAVE_AFTER_MS = 300;

/**
 * Keeps React Query's replies in `copies`: each is saved shortly after it arrives, and restored
 * when a screen first asks for it. `onReply(queryKey, data, { isFresh })` sees both kinds.
 */
export function createCache(given) {
  const { queryClient, copies, onReply, onDenied, onFit, onRestored } = given;
  const { whenIdle = (task) => task() } = given;
  const queries = queryClient.getQueryCache();
  const unsaved = new Set();
  const restores = new Map();
  let removals = 0;
  let isClosed = false;
  let beingRestored, saveTimer;

  const isLive = (query) => !isClosed && queries.get(query.queryHash) === query;

  async function restore(query) {
    const removalsBefore = removals;
    const copy = await copies.read(query.queryKey).catch(() => undefined);
    if (!copy || !isLive(query) || isDenial(query.state.error)) return;
    // The right to it may have been lost during the read.
    if (removals !== removalsBefore) return restore(query);
    const { data, dataUpdateCount, dataUpdatedAt } = query.state;
    if (data !== undefined && (dataUpdateCount > 0 || dataUpdatedAt >= copy.syncedAt)) return;

    beingRestored = query;
    queryClient.setQueryData(query.queryKey, copy.data, { updatedAt: copy.syncedAt });
    beingRestored = undefined;
    query.invalidate();
  }

  async function write(query) {
    const { queryKey, state } = query;
    try {
      onFit(queryKey, await copies.write(queryKey, state.data, state.dataUpdatedAt));
    } catch (error) {
      unsaved.add(query);
      throw error;
    }
  }

  /** Saves what is waiting to be saved. Rejects if an older copy may have been left. */
  async function save() {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const due = [...unsaved].filter((query) => isLive(query) && query.state.data !== undefined);
    unsaved.clear();
    await Promise.all([...due.map(write), copies.idle()]);
  }

  function onUpdated(query, { type, error, manual }) {
    if (type === 'error' && isDenial(error)) onDenied(query.queryKey, error);
    if (type !== 'success' || !isStored(query.queryKey)) return;
    if (query !== beingRestored) {
      unsaved.add(query);
      saveTimer ??= setTimeout(() => whenIdle(() => save().catch(() => {})), SAVE_AFTER_MS);
    }
    onReply(query.queryKey, query.state.data, { isFresh: !manual });
  }

  const unsubscribe = queries.subscribe(({ type, query, action }) => {
    if (type === 'updated') onUpdated(query, action);
    if (type !== 'added' || !isStored(query.queryKey)) return;
    const restored = restore(query).finally(() => {
      restores.delete(query);
      onRestored();
    });
    restores.set(query, restored);
    restorations.set(query, restored);
  });

  function empty(query) {
    if (query.getObserversCount() === 0) return queries.remove(query);
    if (query.state.data === undefined) return;
    const filter = { queryKey: query.queryKey, exact: true };
    queryClient.cancelQueries(filter);
    const isDenied = isDenial(query.state.error);
    query.setState({ data: undefined, dataUpdatedAt: 0, status: isDenied ? 'error' : 'pending' });
    // An open screen then shows what is left to see, or the server's reason.
    if (!isDenied) queryClient.refetchQueries(filter);
  }

  // Any project opens from its entry in the list, so the list is always at hand.
  queries.build(queryClient, { queryKey: PROJECTS_KEY, gcTime: Infinity });

  return {
    save,
    isRestoring: () => restores.size > 0,
    restored: () => Promise.all(restores.values()),

    /** Takes out of memory and off the disk what `matches(partsOfKey(key), key)`. */
    remove(matches) {
      const isMatch = (key) => !isProjectList(key) && matches(partsOfKey(key), key);
      removals += 1;
      queries.findAll({ predicate: ({ queryKey }) => isMatch(queryKey) }).forEach(empty);
      return copies.removeWhere(isMatch).catch(() => {});
    },

    close() {
      isClosed = true;
      clearTimeout(saveTimer);
      unsubscribe();
      return copies.idle();
    },
  };
}
