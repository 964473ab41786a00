import { MINUTE_MS } from '@turnkey/domain/dates';
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { isDenial } from './cache/queryKinds.js';
import { queryOf, resourcesOf } from './cache/resources.js';
import { isCoveredBy } from './queue/overlay.js';

// Refetching a long list after each of a run of edits would get in the way of the next one.
const REFETCH_AFTER_MS = 2000;
const TRY_AGAIN_MS = 15_000;

/**
 * Refetches a part after its edits are answered, and lets go of a sent edit only once the replies
 * in memory and on disk show it. Until then it is what keeps the edit on screen after a restart.
 */
export function createCatchUp({ api, queryClient, cache, edits, forget, refresh }) {
  const timers = new Map();
  let isClosed = false;

  function holds(queryKey, edit) {
    const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
    if (!data) return false;
    // A server restored from a backup counts its revisions anew. No call lasts a minute.
    return isCoveredBy(edit, data) || dataUpdatedAt > edit.answeredAt + MINUTE_MS;
  }

  async function isShown(edit, fetches) {
    for (const resource of resourcesOf(edit)) {
      const query = queryOf(api, ...resource);
      if (holds(query.queryKey, edit)) continue;
      const name = resource.join();
      if (!fetches.has(name)) {
        const fetched = queryClient.fetchQuery({ ...query, staleTime: 0 });
        fetches.set(
          name,
          await fetched.then(
            () => ({}),
            (error) => ({ error }),
          ),
        );
      }
      if (isClosed) return false;
      if (!isDenial(fetches.get(name).error) && !holds(query.queryKey, edit)) return false;
    }
    return true;
  }

  async function run(projectId, part) {
    const sent = edits
      .get()
      .filter((edit) => edit.state === 'sent' && !edit.problem && edit.projectId === projectId)
      .filter(({ kind }) => EDIT_KINDS[kind].part === part);
    await refresh(projectId, [part]);
    const fetches = new Map();
    const shown = [];
    for (const edit of sent) if (!isClosed && (await isShown(edit, fetches))) shown.push(edit.key);
    if (isClosed) return;
    await cache.save();
    if (shown.length > 0) await forget(shown);
    if (shown.length < sent.length) schedule(projectId, part, TRY_AGAIN_MS);
  }

  function schedule(projectId, part, delayMs) {
    clearTimeout(timers.get(projectId + part));
    if (isClosed) return;
    const attempt = () => run(projectId, part).catch(() => schedule(projectId, part, TRY_AGAIN_MS));
    timers.set(projectId + part, setTimeout(attempt, delayMs));
  }

  return {
    after: ({ projectId, kind }) => schedule(projectId, EDIT_KINDS[kind].part, REFETCH_AFTER_MS),
    close() {
      isClosed = true;
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
}
