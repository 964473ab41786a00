import { useTranslation } from 'react-i18next';
import { useBudgetHistory } from '@/hooks/useBudgetHistory';
import { EmptyState } from '@/kit/EmptyState';
import { PagedList } from '../page/PagedList';
import { HistoryEntry } from './HistoryEntry';

const renderEntry = ({ item }) => <HistoryEntry entry={item} />;

export function HistoryList({ projectId }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBudgetHistory(projectId)}
      renderItem={renderEntry}
      ListEmptyComponent={
        <EmptyState
          icon="time-outline"
          title={t('budgetHistory.noHistoryTitle')}
          text={t('budgetHistory.noHistoryText')}
        />
      }
    />
  );
}
