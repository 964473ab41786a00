import { useQuery } from '@tanstack/react-query';
import { api, fetchJson } from '@/config/api';
import { projectKey } from '@/config/queryClient';
import { sendOnce, thenRefresh } from '@/config/sendOnce';

export const useMembers = (projectId) =>
  useQuery({
    queryKey: projectKey(projectId, 'project', 'members'),
    queryFn: () => fetchJson(`/projects/${projectId}/members`),
  });

// A change of access is never queued: the owner must not believe that it holds before it does.
const changeAccess = (projectId, write) => thenRefresh(write, projectId, ['project', 'board']);

const nationalDigits = (phone) => phone.replace(/\D/g, '').slice(-10);

function sendInvite(projectId, details) {
  const { id, phone, role, rights } = details;
  const path = `/projects/${projectId}/members`;

  async function amend(nextId) {
    const earlier = (await fetchJson(path)).members.find((member) => member.id === id);
    if (earlier && nationalDigits(earlier.phone) === nationalDigits(phone)) {
      return role === 'staff' ? api.patch(`/members/${id}`, { rights }) : { data: earlier };
    }
    // The number has been corrected, so the mistyped one must not keep its access.
    if (earlier) await api.delete(`/members/${id}`);
    return sendInvite(projectId, { ...details, id: nextId });
  }
  return sendOnce(id, (options) => api.post(path, details, options), amend);
}

export const invite = (projectId, details) =>
  changeAccess(projectId, sendInvite(projectId, details));

export function changeRights({ projectId, id }, { changes, values }, key) {
  const send = (rights, options) => api.patch(`/members/${id}`, { rights }, options);
  const sent = sendOnce(
    key,
    (options) => send(changes, options),
    () => send(values),
  );
  return changeAccess(projectId, sent);
}

export const revoke = ({ projectId, id }) => changeAccess(projectId, api.delete(`/members/${id}`));

export const setShare = ({ projectId, id }, userId, isShared) =>
  changeAccess(projectId, api[isShared ? 'put' : 'delete'](`/cards/${id}/shares/${userId}`));
