import { NO_SEARCH } from '@turnkey/domain/board/search';
import { atom } from 'nanostores';
import { useEffect } from 'react';
import { useStore } from '@/utils/useStore';

const awaited = atom(null);

/** Has the board go to this card, once. */
export const revealCard = (id) => awaited.set(id);

/** Goes to the awaited card if it is among `all` of a column's. A search that hides it is dropped. */
export function useNewCardInView(view, column, { all, cards, scrollToCard }) {
  const id = useStore(awaited);

  useEffect(() => {
    const isAwaited = (card) => card.id === id;
    if (!id || !all.some(isAwaited)) return;
    if (!cards.some(isAwaited)) return view.find(NO_SEARCH);
    awaited.set(null);
    if (!view.isInSight(column)) view.jumpToColumn(column);
    scrollToCard(id);
  }, [id, all, cards, view, column, scrollToCard]);
}
