import { ProjectGate } from '@/components/projects/ProjectGate';

export default function ClientProjectLayout() {
  return <ProjectGate audience="client" />;
}
