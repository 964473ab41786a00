import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/kit/EmptyState';
import { Spinner } from '@/kit/Spinner';
import { outbox } from '@/sync';
import { useStore } from '@/utils/useStore';

/** Calls `children(data)` once a React Query result has data, even if a refetch has failed. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  const isRestoring = useStore(outbox.restoring);

  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    if (isRestoring) return <Spinner />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        text={t('common.offlineText')}
      />
    );
  }
  if (!query.error) return <Spinner />;
  return (
    <EmptyState
      role="alert"
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      text={query.error.message}
      action={{ label: t('common.retry'), busy: query.isFetching, onPress: () => query.refetch() }}
    />
  );
}
