import { queryClient } from '@/config/queryClient';
import { session } from '@/config/session';
import { resourceQuery } from '@/sync';
import { projectQuery, projectsQuery } from './useProjects';

const IN_PROJECT = /^\/(?:projects|client)\/([\da-f-]{36})(?:\/(\w+))?/;
const RESOURCE_OF_SCREEN = new Map([
  ['board', 'cards'],
  ['cards', 'cards'],
  ['schedule', 'schedule'],
  ['budget', 'budget'],
  ['documents', 'documents'],
]);

function queriesAt(pathname) {
  if (pathname === '/') return [projectsQuery];
  const [, projectId, screen] = IN_PROJECT.exec(pathname) ?? [];
  if (!projectId) return [];
  const resource = RESOURCE_OF_SCREEN.get(screen);
  return [projectQuery(projectId), ...(resource ? [resourceQuery(resource, projectId)] : [])];
}

/**
 * Asks at once for what the screen at this address shows. Left to the screens, each request would
 * wait for the reply to the one before, and for its layout to be drawn.
 */
export function prefetchAddress(pathname) {
  if (!session.get()?.user.name) return;
  for (const query of queriesAt(pathname)) queryClient.prefetchQuery(query);
}
