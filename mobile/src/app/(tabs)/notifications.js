import { useTranslation } from 'react-i18next';
import { NotificationPanel } from '@/components/notifications/NotificationPanel';
import { PagedList } from '@/components/page/PagedList';
import { Screen } from '@/components/page/Screen';
import { markAllRead, useNotifications, useUnreadCount } from '@/hooks/useNotifications';
import { EmptyState } from '@/kit/EmptyState';
import { Header } from '@/kit/Header';
import { showFailure } from '@/kit/showFailure';

const renderRow = ({ item }) => <NotificationPanel row={item} />;

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const query = useNotifications();
  const readAll = useUnreadCount() > 0 && {
    icon: 'checkmark-done',
    label: t('notifications.readAll'),
    onPress: () => markAllRead().catch(showFailure),
  };

  return (
    <Screen header={<Header title={t('notifications.title')} action={readAll} />}>
      <PagedList
        query={query}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            text={t('notifications.emptyText')}
          />
        }
      />
    </Screen>
  );
}
