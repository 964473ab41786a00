import { Redirect, Stack, useLocalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { ProjectContext } from '@/context/ProjectContext';
import { useKeptOnDevice } from '@/hooks/useOffline';
import { useProjectQuery } from '@/hooks/useProjects';
import { Header } from '@/kit/Header';
import { stackOptions } from '@/theme';
import { QueryState } from '../page/QueryState';
import { Screen } from '../page/Screen';
import { Unavailable } from '../page/Unavailable';
import { audienceOf, ownLink } from './projectLinks';

/**
 * Loads the project that the address names, and shows its screens to those of its members
 * who are the `audience`. The others are sent to their own area.
 */
export function ProjectGate({ audience }) {
  const { projectId } = useLocalSearchParams();
  const query = useProjectQuery(projectId);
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
  // Whatever the router does, a screen whose address names another project never gets this one.
  const ifOwn = ({ route: { params }, children }) =>
    params?.projectId && params.projectId !== projectId ? <Unavailable back="/" /> : children;
  return (
    <ProjectContext value={query.data}>
      <Stack screenOptions={stackOptions} screenLayout={ifOwn} />
    </ProjectContext>
  );
}
