import { QueryState } from '@/components/page/QueryState';
import { ScheduleView } from '@/components/schedule/ScheduleView';
import { useProject } from '@/context/ProjectContext';
import { useSchedule } from '@/hooks/useSchedule';

export default function ScheduleScreen() {
  const query = useSchedule(useProject().project.id);
  return (
    <QueryState query={query}>
      {(schedule) => <ScheduleView schedule={schedule} refetch={query.refetch} />}
    </QueryState>
  );
}
