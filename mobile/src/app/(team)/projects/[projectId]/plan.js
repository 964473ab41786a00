import { QueryState } from '@/components/page/QueryState';
import { Screen } from '@/components/page/Screen';
import { Unavailable } from '@/components/page/Unavailable';
import { PlanEditor } from '@/components/plan/PlanEditor';
import { sectionLink } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';
import { useSchedule } from '@/hooks/useSchedule';
import { Header } from '@/kit/Header';

export default function PlanScreen() {
  const { project, can } = useProject();
  const query = useSchedule(project.id);
  if (!can('editSchedule')) return <Unavailable />;
  if (query.data) return <PlanEditor schedule={query.data} />;
  return (
    <Screen header={<Header title={project.name} back={sectionLink(project, 'schedule')} />}>
      <QueryState query={query} />
    </Screen>
  );
}
