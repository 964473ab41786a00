import { useQuery } from '@tanstack/react-query';
import { api, fetchJson } from '@/config/api';
import { projectKey, PROJECTS_KEY, queryClient, refreshParts } from '@/config/queryClient';
import { sendOnce, thenRefresh } from '@/config/sendOnce';
import { showToast } from '@/kit/Toast';
import { i18n } from '@/locales';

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

// By a new project's id, what each try at creating it was to copy.
const triedModels = new Map();

export async function createProject({ id, likeProjectId, ...details }) {
  triedModels.set(id, new Set(triedModels.get(id)).add(likeProjectId));
  async function amend() {
    const amended = await api.patch(`/projects/${id}`, details);
    // A copy cannot be amended, and it has let the other project's staff in.
    if (triedModels.get(id).size > 1) {
      showToast({ text: i18n.t('common.copiedEarlier'), tone: 'danger' });
    }
    return amended;
  }
  const send = (options) => api.post('/projects', { id, likeProjectId, ...details }, options);
  const { data } = await sendOnce(id, send, amend);
  queryClient.setQueryData(projectKey(data.id, 'project'), data);
  queryClient.invalidateQueries({ queryKey: PROJECTS_KEY });
  return data;
}

/** `values` are all that the form holds: a field may have been put back since an earlier try. */
export function editProject(projectId, { changes, values }, key) {
  const path = `/projects/${projectId}`;
  const sent = sendOnce(
    key,
    (options) => api.patch(path, changes, options),
    () => api.patch(path, values),
  );
  return thenRefresh(sent, projectId, ['project', 'schedule']);
}

/** Shows a change in the list at once, and has the server confirm it. */
function relist(projectId, change) {
  queryClient.setQueryData(
    PROJECTS_KEY,
    (list) => list && { ...list, projects: change(list.projects) },
  );
  refreshParts(projectId, ['project']);
}

export async function transferProject(projectId, memberId, key) {
  const send = (options) => api.post(`/projects/${projectId}/transfer`, { memberId }, options);
  const { data } = await sendOnce(key, send).catch((error) => {
    if (!error.isPassing) refreshParts(projectId, ['project']);
    throw error;
  });
  relist(projectId, (all) =>
    all.map((each) => (each.id === projectId ? { ...each, ...data } : each)),
  );
}

export async function deleteProject(projectId, key) {
  await sendOnce(key, (options) => api.delete(`/projects/${projectId}`, options));
  relist(projectId, (all) => all.filter(({ id }) => id !== projectId));
}
