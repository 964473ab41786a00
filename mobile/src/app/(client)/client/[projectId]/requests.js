import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientScreen } from '@/components/client/ClientScreen';
import { RequestPanel } from '@/components/client/RequestPanel';
import { PanelList } from '@/components/page/PanelList';
import { QueryState } from '@/components/page/QueryState';
import { useProject } from '@/context/ProjectContext';
import { useRequests } from '@/hooks/useRequests';
import { EmptyState } from '@/kit/EmptyState';
import { Pills } from '@/kit/Pills';

const LISTS = ['awaiting', 'answered'];

export default function RequestsScreen() {
  const { t } = useTranslation();
  const query = useRequests(useProject().project.id);
  const [list, setList] = useState(LISTS[0]);
  const options = LISTS.map((value) => ({
    value,
    label: t(`client.${value}`),
    count: query.data?.[value].length,
  }));

  return (
    <ClientScreen title={t('client.requests')}>
      <Pills
        joined
        label={t('client.requests')}
        options={options}
        value={list}
        onChange={setList}
      />
      <QueryState query={query}>
        {(requests) => (
          <PanelList
            key={list}
            data={requests[list]}
            renderItem={({ item }) => <RequestPanel card={item} />}
            refetch={query.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="checkmark-done-outline"
                title={t(`client.${list}EmptyTitle`)}
                text={t(`client.${list}EmptyText`)}
              />
            }
          />
        )}
      </QueryState>
    </ClientScreen>
  );
}
