// The queue's tests run this file in plain Node, so its imports name their files in full.
import { QueryClient } from '@tanstack/react-query';
import { keepUnchanged } from '../utils/keepUnchanged.js';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5000,
      structuralSharing: keepUnchanged,
      // A call that timed out has kept the user waiting long enough: they get Retry instead.
      retry: (failures, error) => failures < 1 && error.isPassing && error.code !== 'timeout',
    },
    // Without a connection a write fails at once in its form, and is never sent later unasked.
    mutations: { networkMode: 'always' },
  },
});

/** Queries are keyed by project and then by part, so that either can be refreshed as a whole. */
export const projectKey = (projectId, ...partAndMore) => ['project', projectId, ...partAndMore];
export const PROJECTS_KEY = ['projects'];
export const NOTIFICATIONS_KEY = ['notifications'];
/** Between them, these cover all that other people can change. */
export const SERVER_KEYS = [['project'], PROJECTS_KEY, NOTIFICATIONS_KEY];

// The project list shows a project's details, its stage and its count of late cards.
const SUMMARISED_PARTS = ['project', 'schedule', 'board'];

/** The keys of the queries that show these parts of a project. */
export function keysShowing(projectId, parts) {
  const keys = parts.map((part) =>
    part === 'notifications' ? NOTIFICATIONS_KEY : projectKey(projectId, part),
  );
  if (parts.some((part) => SUMMARISED_PARTS.includes(part))) keys.push(PROJECTS_KEY);
  if (parts.includes('schedule') && !parts.includes('project')) {
    keys.push(projectKey(projectId, 'project'));
  }
  return keys;
}

/** Refetches what shows these parts of a project. */
export const refreshParts = (projectId, parts) =>
  Promise.all(
    keysShowing(projectId, parts).map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
