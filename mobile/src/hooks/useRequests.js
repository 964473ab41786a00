import { isRequest } from '@turnkey/domain/board/cards';
import { useResource } from './useResource';

const latestFirst = (timeOf) => (a, b) => Date.parse(timeOf(b)) - Date.parse(timeOf(a));

const sorted = (cards) => ({
  awaiting: cards
    .filter(isRequest)
    .sort(latestFirst(({ waitingSince }) => waitingSince))
    .reverse(),
  answered: cards
    .filter((card) => !isRequest(card))
    .sort(latestFirst(({ closedAt, decisions }) => closedAt ?? decisions.at(-1).at)),
});

/** A client's cards: `awaiting`, the longest wait first, and `answered` or closed, the latest first. */
export function useRequests(projectId) {
  const query = useResource('cards', projectId);
  return { ...query, data: query.data && sorted(query.data.cards) };
}
