import { Redirect } from 'expo-router';
import { projectLink } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';

export default function ProjectIndex() {
  return <Redirect href={projectLink(useProject().project)} />;
}
