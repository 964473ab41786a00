import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { projectKey } from '../../config/queryClient.js';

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
  return {
    queryKey: projectKey(projectId, part, resource, id),
    queryFn: async ({ signal }) => (await api.get(path(id), { signal })).data,
  };
}

/** `[resource, projectId, id]` of each resource that shows an edit. */
export const resourcesOf = ({ kind, projectId, targetId, params }) =>
  Object.keys(EDIT_KINDS[kind].apply).map((resource) => [
    resource,
    projectId,
    resource === 'comments' ? (params?.cardId ?? targetId) : projectId,
  ]);
