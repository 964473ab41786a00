import { ProjectSettingsForm } from '@/components/projects/ProjectSettingsForm';
import { Unavailable } from '@/components/Unavailable';
import { useProject } from '@/context/ProjectContext';

export default function ProjectSettingsScreen() {
  const { project, can } = useProject();
  return can('manageProject') ? <ProjectSettingsForm project={project} /> : <Unavailable />;
}
