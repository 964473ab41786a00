import { COLUMNS } from '@turnkey/domain/board/cards';
import { useResource } from './useResource';

/** `valueOf(name)` under each column's name. */
export const perColumn = (valueOf) =>
  Object.fromEntries(COLUMNS.map((name) => [name, valueOf(name)]));

function byColumn(cards) {
  const columns = perColumn(() => []);
  for (const card of cards) columns[card.column].push(card);
  return columns;
}

/** A query result whose data is each column's cards, in order. */
export function useBoard(projectId) {
  const query = useResource('cards', projectId);
  const cards = query.data?.cards;
  return { ...query, data: cards && byColumn(cards) };
}
