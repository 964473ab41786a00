import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { NotificationPanel } from '@/components/notifications/NotificationPanel';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { markAllRead, useNotifications, useUnreadCount } from '@/hooks/useNotifications';
import { showFailure } from '@/utils/errors';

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
