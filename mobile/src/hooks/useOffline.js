import { notifyManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { may } from '@turnkey/domain/rights';
import { useEffect, useSyncExternalStore } from 'react';
import { clock } from '@/config/clock';
import { PROJECTS_KEY, queryClient } from '@/config/queryClient';
import { resourceQuery } from '@/sync';
import { partsOfKey } from '@/sync/cache/queryKinds';
import { RESOURCES } from '@/sync/cache/resources';
import { useIsOnline } from './useIsOnline';
import { projectsQuery } from './useProjects';
import { todayQuery } from './useStandings';

// The open section comes first.
const PREFETCH_AFTER_MS = 1500;
// Seldom enough that a colleague's run of edits does not keep refetching what nobody looks at.
const CHECK_EVERY_MS = 5000;
const RECENT_MS = 10 * MINUTE_MS;

/** Asks for nothing unless the reply is missing, old, or marked as changed by a live update. */
function renewIfStale(query) {
  // A screen refetches for itself, and its error must stay up long enough to be read.
  if (queryClient.getQueryCache().find({ queryKey: query.queryKey })?.isActive()) return;
  queryClient.prefetchQuery({ ...query, staleTime: RECENT_MS });
}

/** Keeps an open project's stored board, schedule and budget current, whichever is looked at. */
export function useKeptOnDevice(project) {
  const isOnline = useIsOnline();
  const projectId = project?.id;
  const seesSchedule = project && may(project, 'viewSchedule');
  const seesBudget = project && may(project, 'viewBudget');

  useEffect(() => {
    if (!projectId || !isOnline) return;
    const resources = ['cards', seesSchedule && 'schedule', seesBudget && 'budget'].filter(Boolean);
    const queries = [
      projectsQuery,
      todayQuery,
      ...resources.map((name) => resourceQuery(name, projectId)),
    ];
    let timer = setTimeout(function prefetch() {
      queries.forEach(renewIfStale);
      timer = setTimeout(prefetch, CHECK_EVERY_MS);
    }, PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [projectId, isOnline, seesSchedule, seesBudget]);
}

// A query may be made while a component renders, so the news of it has to wait.
const watchQueries = (onChange) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

function oldestOnScreen() {
  const times = queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .filter(({ queryKey, state }) => state.data && partsOfKey(queryKey).resource in RESOURCES)
    .map(({ state }) => state.dataUpdatedAt);
  return times.length > 0
    ? Math.min(...times)
    : queryClient.getQueryState(PROJECTS_KEY)?.dataUpdatedAt;
}

/** When, on the server's clock, what is on screen was fetched; undefined if nothing was. */
export function useLastSynced() {
  const fetchedAt = useSyncExternalStore(watchQueries, oldestOnScreen);
  return fetchedAt ? clock.toServerTime(fetchedAt) : undefined;
}
