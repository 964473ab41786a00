import { useTranslation } from 'react-i18next';
import { useBudgetHistory } from '@/hooks/useBudgetHistory';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { PanelList } from '../PanelList';
import { QueryState } from '../QueryState';
import { HistoryEntry } from './HistoryEntry';

const renderEntry = ({ item }) => <HistoryEntry entry={item} />;

export function HistoryList({ projectId }) {
  const { t } = useTranslation();
  const query = useBudgetHistory(projectId);
  const { error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = query;

  const failure = error && (
    <Notice tone="danger" action={{ label: t('common.retry'), onPress: () => refetch() }}>
      {error.message}
    </Notice>
  );
  const more = (
    <Button
      variant="plain"
      title={t(isFetchNextPageError ? 'budgetFiles.moreFailed' : 'budgetFiles.more')}
      busy={isFetching}
      onPress={() => fetchNextPage()}
    />
  );

  return (
    <QueryState query={query}>
      {(entries) => (
        <PanelList
          data={entries}
          renderItem={renderEntry}
          refetch={refetch}
          onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
          ListHeaderComponent={isFetchNextPageError ? null : failure}
          ListFooterComponent={hasNextPage ? more : null}
          ListEmptyComponent={
            <EmptyState
              icon="time-outline"
              title={t('budgetFiles.noHistoryTitle')}
              text={t('budgetFiles.noHistoryText')}
            />
          }
        />
      )}
    </QueryState>
  );
}
