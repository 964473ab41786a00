import { useTranslation } from 'react-i18next';
import { Button } from '@/kit/Button';
import { Notice } from '@/kit/Notice';
import { PanelList } from './PanelList';
import { QueryState } from './QueryState';

/** A PanelList of an infinite query whose data is one list. It grows as its end comes near. */
export function PagedList({ query, ...props }) {
  const { t } = useTranslation();
  const { error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = query;

  const failure = error && (
    <Notice tone="danger" action={{ label: t('common.retry'), onPress: () => refetch() }}>
      {error.message}
    </Notice>
  );
  const more = (
    <Button
      variant="plain"
      title={t(isFetchNextPageError ? 'common.earlierFailed' : 'common.earlier')}
      busy={isFetching}
      onPress={() => fetchNextPage()}
    />
  );

  return (
    <QueryState query={query}>
      {(records) => (
        <PanelList
          data={records}
          refetch={refetch}
          onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
          ListHeaderComponent={isFetchNextPageError ? null : failure}
          ListFooterComponent={hasNextPage ? more : null}
          {...props}
        />
      )}
    </QueryState>
  );
}
