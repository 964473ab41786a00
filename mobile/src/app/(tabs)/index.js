import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OnlyHome, onlyHomeAmong } from '@/components/client/OnlyHome';
import { QueryState } from '@/components/page/QueryState';
import { Screen } from '@/components/page/Screen';
import { ProjectList } from '@/components/projects/ProjectList';
import { useUser } from '@/context/UserContext';
import { useProjects } from '@/hooks/useProjects';
import { EmptyState } from '@/kit/EmptyState';
import { Header } from '@/kit/Header';

export default function ProjectsScreen() {
  const { t } = useTranslation();
  const query = useProjects();
  const hasStudio = Boolean(useUser()?.studioName);
  const create = { label: t('projects.new'), onPress: () => router.push('/projects/new') };
  const home = onlyHomeAmong(query.data?.projects);
  if (home) return <OnlyHome project={home} />;

  const empty = hasStudio ? (
    <EmptyState
      icon="home-outline"
      title={t('projects.firstTitle')}
      text={t('projects.firstText')}
      action={{ ...create, label: t('projects.create') }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('projects.noneSharedTitle')}
      text={t('projects.noneSharedText')}
    />
  );

  return (
    <Screen
      header={
        <Header
          fullWidth
          title={t('projects.title')}
          action={{ ...create, icon: 'add', variant: 'primary' }}
        />
      }
    >
      <QueryState query={query}>
        {({ projects }) => <ProjectList listed={projects} empty={empty} refetch={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
