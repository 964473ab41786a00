import { COLUMNS } from '@turnkey/domain/board/cards';
import { useResource } from './useResource';

/** `valueOf(name)` under each column's name. */
export const perColumn = (valueOf) =>
  Object.fromEntries(COLUMNS.map((name) => [name, valueOf(name)]));

const areSame = (one, other) =>
  one.length === other.length && one.every((card, at) => card === other[at]);

let lastColumns = perColumn(() => []);

/** A column whose cards are as they were last time is the same array, and so is not drawn again. */
function byColumn(cards) {
  const columns = perColumn(() => []);
  for (const card of cards) columns[card.column].push(card);
  lastColumns = perColumn((name) =>
    areSame(lastColumns[name], columns[name]) ? lastColumns[name] : columns[name],
  );
  return lastColumns;
}

/** A query result whose data is each column's cards, in order. */
export function useBoard(projectId) {
  const query = useResource('cards', projectId);
  const cards = query.data?.cards;
  return { ...query, data: cards && byColumn(cards) };
}
