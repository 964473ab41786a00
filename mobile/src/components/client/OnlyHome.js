import { ProjectContext } from '@/context/ProjectContext';
import { LazyHome } from './LazyHome';

/** The project of someone who is a client in it and has no other. */
export const onlyHomeAmong = (projects) =>
  projects?.length === 1 && projects[0].role === 'client' ? projects[0] : undefined;

/** Their home, which takes the place of the project list, above the tabs. */
export function OnlyHome({ project }) {
  return (
    <ProjectContext value={project}>
      <LazyHome key={project.id} isOnly />
    </ProjectContext>
  );
}
