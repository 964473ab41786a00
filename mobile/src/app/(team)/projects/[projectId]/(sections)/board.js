import { Board } from '@/components/board/Board';
import { QueryState } from '@/components/QueryState';
import { useProject } from '@/context/ProjectContext';
import { useBoard } from '@/hooks/useBoard';

export default function BoardScreen() {
  const board = useBoard(useProject().project.id);
  return <QueryState query={board}>{(columns) => <Board columns={columns} />}</QueryState>;
}
