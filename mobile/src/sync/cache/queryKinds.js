// What a query key names. The keys are those of config/queryClient.js.
import { NOTIFICATIONS_KEY, PROJECTS_KEY } from '../../config/queryClient.js';
import { RESOURCES } from './resources.js';

export const isProjectList = (key) => key.length === 1 && key[0] === PROJECTS_KEY[0];

/** Under the list's key, so whatever refreshes the list refreshes this too. */
export const TODAY_KEY = [...PROJECTS_KEY, 'today'];

export const isToday = (key) => key.join() === TODAY_KEY.join();

export const isFeed = ([kind]) => kind === NOTIFICATIONS_KEY[0];

/** `{ projectId, part, resource, id }`, each undefined where the key has none. */
export function partsOfKey([kind, projectId, part, resource, id]) {
  return kind === 'project' ? { projectId, part, resource, id } : {};
}

export const isProjectDetails = (key) => key.length === 3 && partsOfKey(key).part === 'project';

/** Whether the query's reply is kept on the device. */
export const isStored = (key) =>
  isProjectList(key) ||
  isToday(key) ||
  isProjectDetails(key) ||
  partsOfKey(key).resource in RESOURCES;

/** Whether the server said that what was asked for is gone, or not for this person. */
export const isDenial = (error) => error?.status === 403 || error?.status === 404;
