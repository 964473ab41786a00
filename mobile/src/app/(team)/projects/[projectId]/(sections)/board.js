import { Redirect } from 'expo-router';
import { Board } from '@/components/board/Board';
import { QueryState } from '@/components/page/QueryState';
import { SharedCards } from '@/components/people/SharedCards';
import { projectLink, sectionsFor } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';
import { useBoard } from '@/hooks/useBoard';

export default function BoardScreen() {
  const { project, can } = useProject();
  const board = useBoard(project.id);
  if (!sectionsFor(project).some(({ name }) => name === 'board')) {
    return <Redirect href={projectLink(project)} />;
  }
  return (
    <QueryState query={board}>
      {(columns) =>
        can('viewBoard') ? (
          <Board columns={columns} />
        ) : (
          <SharedCards columns={columns} refetch={board.refetch} />
        )
      }
    </QueryState>
  );
}
