import { Suspense } from 'react';
import { useProject } from '@/context/ProjectContext';
import { useProjects } from '@/hooks/useProjects';
import { Header } from '@/kit/Header';
import { Spinner } from '@/kit/Spinner';
import { Screen } from '../page/Screen';
import { projectLink } from '../projects/projectLinks';
import { onlyHomeAmong } from './OnlyHome';

/** A screen under the client's home. Takes Screen's props; its content may be a `lazy` import. */
export function ClientScreen({ title, back, dirty, fullWidth, children, ...props }) {
  const { project } = useProject();
  const home = onlyHomeAmong(useProjects().data?.projects) ? '/' : projectLink(project);
  const header = (
    <Header
      title={title}
      fullWidth={fullWidth}
      subtitle={project.name}
      back={back ?? home}
      dirty={dirty}
    />
  );
  return (
    <Screen header={header} {...props}>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </Screen>
  );
}
