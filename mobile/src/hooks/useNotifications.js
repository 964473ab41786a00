import { useInfiniteQuery } from '@tanstack/react-query';
import { api, fetchJson } from '@/config/api';
import { NOTIFICATIONS_KEY, queryClient } from '@/config/queryClient';

/** One query serves the tab, its count and the push gateway. */
export const feedQuery = {
  queryKey: NOTIFICATIONS_KEY,
  queryFn: ({ pageParam, signal }) =>
    fetchJson('/notifications', { params: { before: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: ({ notifications, hasMore }) => (hasMore ? notifications.at(-1).id : null),
};

const rowsOf = ({ pages }) => pages.flatMap(({ notifications }) => notifications);
const unreadCountOf = ({ pages }) => pages[0].unreadCount;

export const useNotifications = () => useInfiniteQuery({ ...feedQuery, select: rowsOf });

export const useUnreadCount = () =>
  useInfiniteQuery({ ...feedQuery, select: unreadCountOf }).data ?? 0;

async function mark(path) {
  await api.post(path);
  await queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}

export const markRead = ({ id }) => mark(`/notifications/${id}/read`);
export const markAllRead = () => mark('/notifications/read');
