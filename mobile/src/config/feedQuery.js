import { fetchJson } from './api';
import { NOTIFICATIONS_KEY } from './queryClient';

/** One query serves the tab, its count and the push gateway. */
export const feedQuery = {
  queryKey: NOTIFICATIONS_KEY,
  queryFn: ({ pageParam, signal }) =>
    fetchJson('/notifications', { params: { before: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: ({ notifications, hasMore }) => (hasMore ? notifications.at(-1).id : null),
};
