import { COLUMNS } from '@turnkey/domain/board/cards';
import { useResource } from './useResource';

const byColumn = (cards) =>
  Object.fromEntries(COLUMNS.map((name) => [name, cards.filter(({ column }) => column === name)]));

/** A query result whose data is each column's cards, in order. */
export function useBoard(projectId) {
  const query = useResource('cards', projectId);
  const cards = query.data?.cards;
  return { ...query, data: cards && byColumn(cards) };
}
