import { useTranslation } from 'react-i18next';
import { PanelList } from '@/components/page/PanelList';
import { QueryState } from '@/components/page/QueryState';
import { Screen } from '@/components/page/Screen';
import { TodayRow } from '@/components/projects/TodayRow';
import { useProjects } from '@/hooks/useProjects';
import { useStandings } from '@/hooks/useStandings';
import { EmptyState } from '@/kit/EmptyState';
import { Header } from '@/kit/Header';

function TodayList({ listed }) {
  const { t } = useTranslation();
  const { projects, items, query } = useStandings(listed);
  const empty = (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('projects.nothingTodayTitle')}
      text={t('projects.nothingTodayText')}
    />
  );
  return (
    <QueryState query={query}>
      {() => (
        <PanelList
          data={items}
          keyExtractor={({ targetId }) => targetId}
          renderItem={({ item }) => <TodayRow item={item} projects={projects} />}
          ListEmptyComponent={empty}
          refetch={query.refetch}
        />
      )}
    </QueryState>
  );
}

export default function TodayScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      edges={['top', 'left', 'right', 'bottom']}
      header={<Header title={t('projects.today')} back="/" />}
    >
      <QueryState query={useProjects()}>
        {({ projects }) => <TodayList listed={projects} />}
      </QueryState>
    </Screen>
  );
}
