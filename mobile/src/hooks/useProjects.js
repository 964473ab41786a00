import { useQuery } from '@tanstack/react-query';
import { api, fetchJson } from '@/config/api';
import { projectKey, PROJECTS_KEY, queryClient, refreshParts } from '@/config/queryClient';

export const projectsQuery = { queryKey: PROJECTS_KEY, queryFn: () => fetchJson('/projects') };

export const useProjects = () => useQuery(projectsQuery);

const listed = (projectId) =>
  queryClient.getQueryData(PROJECTS_KEY)?.projects.find(({ id }) => id === projectId);

/** A project opens at once from its entry in the list, which has the same fields. */
export const projectQuery = (projectId) => ({
  queryKey: projectKey(projectId, 'project'),
  queryFn: () => fetchJson(`/projects/${projectId}`),
  initialData: () => listed(projectId),
  initialDataUpdatedAt: () => queryClient.getQueryState(PROJECTS_KEY)?.dataUpdatedAt,
});

export const useProjectQuery = (projectId) => useQuery(projectQuery(projectId));

/** Sending the same `id` and details again makes no second project. */
export async function createProject(details) {
  const headers = { 'Idempotency-Key': details.id };
  const { data } = await api.post('/projects', details, { headers });
  queryClient.setQueryData(projectKey(data.id, 'project'), data);
  queryClient.invalidateQueries({ queryKey: PROJECTS_KEY });
  return data;
}

export async function editProject(projectId, changes) {
  await api.patch(`/projects/${projectId}`, changes);
  await refreshParts(projectId, ['project', 'schedule']);
}

/** Shows a change in the list at once, and has the server confirm it. */
function relist(projectId, change) {
  queryClient.setQueryData(
    PROJECTS_KEY,
    (list) => list && { ...list, projects: change(list.projects) },
  );
  refreshParts(projectId, ['project']);
}

/** With the same `key`, a retry after a lost reply succeeds. So it does in `deleteProject`. */
export async function transferProject(projectId, memberId, key) {
  const headers = { 'Idempotency-Key': key };
  const { data } = await api.post(`/projects/${projectId}/transfer`, { memberId }, { headers });
  relist(projectId, (all) =>
    all.map((each) => (each.id === projectId ? { ...each, ...data } : each)),
  );
}

export async function deleteProject(projectId, key) {
  await api.delete(`/projects/${projectId}`, { headers: { 'Idempotency-Key': key } });
  relist(projectId, (all) => all.filter(({ id }) => id !== projectId));
}
