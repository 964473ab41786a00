import { useQuery } from '@tanstack/react-query';
import { api, fetchJson } from '@/config/api';
import { projectKey, PROJECTS_KEY, queryClient, refreshParts } from '@/config/queryClient';

export const projectsQuery = { queryKey: PROJECTS_KEY, queryFn: () => fetchJson('/projects') };

export const useProjects = () => useQuery(projectsQuery);

const listed = (projectId) =>
  queryClient.getQueryData(PROJECTS_KEY)?.projects.find(({ id }) => id === projectId);

/** A project opens at once from its entry in the list, which has the same fields. */
export const useProjectQuery = (projectId) =>
  useQuery({
    queryKey: projectKey(projectId, 'project'),
    queryFn: () => fetchJson(`/projects/${projectId}`),
    initialData: () => listed(projectId),
    initialDataUpdatedAt: () => queryClient.getQueryState(PROJECTS_KEY)?.dataUpdatedAt,
  });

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
