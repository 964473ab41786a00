import { createCalendar } from '@turnkey/domain/calendar';
import { describeSchedule } from '@turnkey/domain/schedule/describe';
import { api } from '@/config/api';
import { refreshParts } from '@/config/queryClient';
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

async function changePhase(projectId, request) {
  await request;
  await refreshParts(projectId, ['schedule', 'project']);
}

export function startRenovation(projectId, phase) {
  const headers = { 'Idempotency-Key': phase.id };
  return changePhase(projectId, api.post(`/projects/${projectId}/renovation`, phase, { headers }));
}

export const handOver = (projectId) =>
  changePhase(projectId, api.post(`/projects/${projectId}/handover`));

export const undoHandover = (projectId) =>
  changePhase(projectId, api.delete(`/projects/${projectId}/handover`));
