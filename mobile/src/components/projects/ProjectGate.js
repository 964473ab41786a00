import { useLocalSearchParams } from 'expo-router';
import { ProjectContext } from '@/context/ProjectContext';
import { useProjectQuery } from '@/hooks/useProjects';
import { Header } from '../Header';
import { QueryState } from '../QueryState';
import { Screen } from '../Screen';
import { Unavailable } from '../Unavailable';

/** Loads the project that the address names, and shows `children(project)` to its members. */
export function ProjectGate({ children }) {
  const query = useProjectQuery(useLocalSearchParams().projectId);
  if (query.error?.status === 404) return <Unavailable />;
  if (!query.data) {
    return (
      <Screen header={<Header back="/" />}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return <ProjectContext value={query.data}>{children(query.data)}</ProjectContext>;
}
