import { ProjectGate } from '@/components/projects/ProjectGate';

export default function TeamProjectLayout() {
  return <ProjectGate audience="team" />;
}
