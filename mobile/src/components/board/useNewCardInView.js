import { atom } from 'nanostores';
import { useEffect, useRef } from 'react';
import { useStore } from '@/utils/useStore';

const awaited = atom(null);

/** Has the column that holds this card scroll to it, once. */
export const revealCard = (id) => awaited.set(id);

/** A ref for the list of `cards`, whose rows are `rowHeight` high. */
export function useNewCardInView(cards, rowHeight) {
  const list = useRef(null);
  const id = useStore(awaited);
  const index = id ? cards.findIndex((card) => card.id === id) : -1;

  useEffect(() => {
    if (index < 0) return;
    awaited.set(null);
    // Not animated: a long column would draw every card on the way.
    list.current.scrollToOffset({ offset: Math.max(0, index - 1) * rowHeight, animated: false });
  }, [index, rowHeight]);

  return list;
}
