import { QueryState } from '@/components/page/QueryState';
import { People } from '@/components/people/People';
import { useProject } from '@/context/ProjectContext';
import { useMembers } from '@/hooks/usePeople';

export default function PeopleScreen() {
  const query = useMembers(useProject().project.id);
  return (
    <QueryState query={query}>
      {({ members, appUrl }) => <People members={members} appUrl={appUrl} />}
    </QueryState>
  );
}
