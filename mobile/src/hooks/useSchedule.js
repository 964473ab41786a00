import { createCalendar } from '@turnkey/domain/calendar';
import { describeSchedule } from '@turnkey/domain/schedule/describe';
import { api } from '@/config/api';
import { queryClient } from '@/config/queryClient';
import { sendOnce, thenRefresh } from '@/config/sendOnce';
import { resourceQuery } from '@/sync';
import { useToday } from './useNow';
import { useResource } from './useResource';

/**
 * The schedule with the `calendar` and `today` it was described for. It is described again here,
 * since a reply that was read yesterday has yesterday's states.
 */
export function useSchedule(projectId) {
  const query = useResource('schedule', projectId);
  const today = useToday();
  if (!query.data) return query;
  const calendar = createCalendar(query.data.holidays);
  return { ...query, data: { ...describeSchedule(query.data, calendar, today), calendar, today } };
}

/** The stages of another project's phase: from the server, or else as this device last saw them. */
export async function loadStages(projectId, kind) {
  const query = resourceQuery('schedule', projectId);
  const { phases } = await queryClient
    .fetchQuery({ ...query, networkMode: 'always' })
    .catch((error) => {
      const stored = queryClient.getQueryData(query.queryKey);
      if (!stored) throw error;
      return stored;
    });
  return phases.find((phase) => phase.kind === kind)?.stages ?? [];
}

const changePhase = (projectId, write) => thenRefresh(write, projectId, ['schedule', 'project']);

export function startRenovation(projectId, phase) {
  const sent = sendOnce(
    phase.id,
    (options) => api.post(`/projects/${projectId}/renovation`, phase, options),
    () => api.patch(`/projects/${projectId}`, { renovationStartDate: phase.startDate }),
  );
  return changePhase(projectId, sent);
}

export const handOver = (projectId) =>
  changePhase(projectId, api.post(`/projects/${projectId}/handover`));

export const undoHandover = (projectId) =>
  changePhase(projectId, api.delete(`/projects/${projectId}/handover`));
