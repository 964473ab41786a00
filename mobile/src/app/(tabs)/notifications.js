import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<Header title={t('notifications.title')} />}>
      <EmptyState
        icon="notifications-outline"
        title={t('notifications.emptyTitle')}
        text={t('notifications.emptyText')}
      />
    </Screen>
  );
}
