import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5000,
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

// The project list shows a project's details, its stage and its count of late cards.
const SUMMARISED_PARTS = ['project', 'schedule', 'board'];

/** Refetches what shows these parts of a project. */
export function refreshParts(projectId, parts) {
  const keys = parts.map((part) => projectKey(projectId, part));
  if (parts.some((part) => SUMMARISED_PARTS.includes(part))) keys.push(PROJECTS_KEY);
  if (parts.includes('schedule') && !parts.includes('project')) {
    keys.push(projectKey(projectId, 'project'));
  }
  return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
