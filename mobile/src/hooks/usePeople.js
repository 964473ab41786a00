import { useQuery } from '@tanstack/react-query';
import { api, fetchJson } from '@/config/api';
import { projectKey, refreshParts } from '@/config/queryClient';

export const useMembers = (projectId) =>
  useQuery({
    queryKey: projectKey(projectId, 'project', 'members'),
    queryFn: () => fetchJson(`/projects/${projectId}/members`),
  });

// A change of access is never queued: the owner must not believe that it holds before it does.
async function changeAccess(projectId, call) {
  const refresh = () => refreshParts(projectId, ['project', 'board']);
  try {
    await call;
  } catch (error) {
    // The change may have been made and its reply lost, or the screen may be out of date.
    refresh();
    throw error;
  }
  await refresh();
}

export const invite = (projectId, details) =>
  changeAccess(projectId, api.post(`/projects/${projectId}/members`, details));

export const changeRights = ({ projectId, id }, rights) =>
  changeAccess(projectId, api.patch(`/members/${id}`, { rights }));

export const revoke = ({ projectId, id }) => changeAccess(projectId, api.delete(`/members/${id}`));

export const setShare = ({ projectId, id }, userId, isShared) =>
  changeAccess(projectId, api[isShared ? 'put' : 'delete'](`/cards/${id}/shares/${userId}`));
