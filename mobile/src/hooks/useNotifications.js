import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '@/config/api';
import { feedQuery } from '@/config/feedQuery';
import { NOTIFICATIONS_KEY, queryClient } from '@/config/queryClient';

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
