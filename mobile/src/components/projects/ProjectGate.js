import { Redirect, useLocalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { ProjectContext } from '@/context/ProjectContext';
import { useKeptOnDevice } from '@/hooks/useOffline';
import { useProjectQuery } from '@/hooks/useProjects';
import { Header } from '@/kit/Header';
import { QueryState } from '../page/QueryState';
import { Screen } from '../page/Screen';
import { Unavailable } from '../page/Unavailable';
import { audienceOf, ownLink } from './projectLinks';

/**
 * Loads the project that the address names, and shows `children(project)` to those of its members
 * who are the `audience`. The others are sent to their own area.
 */
export function ProjectGate({ audience, children }) {
  const query = useProjectQuery(useLocalSearchParams().projectId);
  // The address loses its end while no navigator below is mounted, so it is read at the start.
  const [openedPath] = useState(usePathname());
  useKeptOnDevice(query.data);
  if (query.error?.status === 404) return <Unavailable />;
  if (!query.data) {
    return (
      <Screen header={<Header back="/" />}>
        <QueryState query={query} />
      </Screen>
    );
  }
  if (audienceOf(query.data) !== audience) {
    return <Redirect href={ownLink(query.data, openedPath)} />;
  }
  return <ProjectContext value={query.data}>{children(query.data)}</ProjectContext>;
}
