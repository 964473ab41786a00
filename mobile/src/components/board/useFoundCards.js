import { COLUMNS } from '@turnkey/domain/board/cards';
import { cardMatcher, foldedTextOf, isSearching } from '@turnkey/domain/board/search';
import { phaseKindOf } from '@turnkey/domain/phases';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useProject } from '@/context/ProjectContext';
import { perColumn } from '@/hooks/useBoard';
import { useNow } from '@/hooks/useNow';
import { useStore } from '@/utils/useStore';

const FOLDED_AT_ONCE = 500;

function narrow(columns, search, context) {
  if (!isSearching(search)) return columns;
  const matches = cardMatcher(search, context);
  return perColumn((name) => columns[name].filter(matches));
}

/** `columns`, the view's `search` and the columns that it `found`. A new search turns to its cards. */
export function useFoundCards(view, columns) {
  const { project, viewer } = useProject();
  const search = useStore(view.search);
  const context = { userId: viewer.userId, now: useNow(), currentPhase: phaseKindOf(project) };
  const found = narrow(columns, search, context);
  const answered = useRef(search);

  useLayoutEffect(() => {
    if (answered.current === search) return;
    answered.current = search;
    const holding = COLUMNS.filter((name) => found[name].length > 0);
    if (holding.length > 0 && !holding.some(view.isInSight)) view.jumpToColumn(holding[0]);
  }, [view, search, found]);

  return { columns, search, found };
}

/** Folds the cards' texts in short steps while `isDue`, so that the first key typed need not. */
export function useFoldingAhead(columns, isDue) {
  useEffect(() => {
    if (!isDue) return;
    const waiting = Object.values(columns).flat();
    const timer = setInterval(() => {
      waiting.splice(-FOLDED_AT_ONCE).forEach(foldedTextOf);
      if (waiting.length === 0) clearInterval(timer);
    }, 0);
    return () => clearInterval(timer);
  }, [columns, isDue]);
}
