import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { projectKey } from '../../config/queryClient.js';
import { fetchChanges, MERGES } from './changes.js';

/** What edits are shown on top of: the part of a project that each belongs to, and its address. */
export const RESOURCES = {
  cards: { part: 'board', path: (projectId) => `/projects/${projectId}/cards` },
  comments: { part: 'board', path: (cardId) => `/cards/${cardId}/comments` },
  schedule: { part: 'schedule', path: (projectId) => `/projects/${projectId}/schedule` },
  budget: { part: 'budget', path: (projectId) => `/projects/${projectId}/budget` },
  documents: { part: 'documents', path: (projectId) => `/projects/${projectId}/documents` },
  messages: { part: 'chat', path: (projectId) => `/projects/${projectId}/messages` },
};

/** The React Query options of a resource. `id` is needed when it is not the project's. */
export function queryOf(api, resource, projectId, id = projectId) {
  const { part, path } = RESOURCES[resource];
  const queryKey = projectKey(projectId, part, resource, id);
  const get = async ({ signal }, params) => (await api.get(path(id), { signal, params })).data;
  const merge = MERGES[resource];
  if (!merge) return { queryKey, queryFn: (context) => get(context) };
  return {
    queryKey,
    queryFn: (context) => fetchChanges(context, merge, (params) => get(context, params)),
    // A merge keeps the objects of unchanged records, so comparing them all would be wasted.
    structuralSharing: false,
  };
}

/** `[resource, projectId, id]` of each resource that shows an edit. */
export const resourcesOf = ({ kind, projectId, targetId, params }) =>
  Object.keys(EDIT_KINDS[kind].apply).map((resource) => [
    resource,
    projectId,
    resource === 'comments' ? (params?.cardId ?? targetId) : projectId,
  ]);
