import { COLUMNS } from '@turnkey/domain/board/cards';
import { highlightOf } from '@turnkey/domain/board/highlight';
import { NO_SEARCH } from '@turnkey/domain/board/search';
import { atom } from 'nanostores';
import { perColumn } from '@/hooks/useBoard';
import { columnsOn, nearestPage } from './geometry';

/** The first column with a red card, or else with an amber one, or else the first of all. */
function neediestColumn(columns, now) {
  const firstWith = (highlight) =>
    COLUMNS.find((name) => columns[name].some((card) => highlightOf(card, now) === highlight));
  return firstWith('overdue') ?? firstWith('client_wait') ?? COLUMNS[0];
}

/**
 * What part of a board is on show: the `search`, the `page`, and how far each scroller has gone.
 * A scroller's name is its column's, or `x` for the board itself.
 */
export function createView(columns, now) {
  const search = atom(NO_SEARCH);
  const page = atom(COLUMNS.indexOf(neediestColumn(columns, now)));
  const scroll = { x: 0, ...perColumn(() => 0) };
  const scrollers = {};
  let layout;

  function noteScroll(name, offset) {
    scroll[name] = offset;
    if (name === 'x') page.set(nearestPage(layout, offset / layout.stride));
  }

  function jump(name, offset) {
    noteScroll(name, offset);
    scrollers[name]?.scrollTo({ [name === 'x' ? 'x' : 'y']: offset, animated: false });
  }

  const offsetOf = (wanted) => nearestPage(layout, wanted) * layout.stride;

  return {
    search,
    page,
    scroll,
    heights: new Map(),
    noteScroll,
    jump,
    setScroller: (name, scroller) => void (scrollers[name] = scroller),
    turnTo: (wanted) => scrollers.x?.scrollTo({ x: offsetOf(wanted) }),

    /** Stays on the same page when columns change their width. */
    fit(next) {
      layout = next;
      // Scrolling makes a browser lay the page out at once, which the first page can do without.
      if (page.get() > 0) jump('x', offsetOf(page.get()));
    },

    isInSight: (column) => columnsOn(layout, page.get()).includes(column),
    jumpToColumn: (column) => jump('x', offsetOf(COLUMNS.indexOf(column))),

    find(changes) {
      for (const name of COLUMNS) if (scroll[name] > 0) jump(name, 0);
      search.set({ ...search.get(), ...changes });
    },
  };
}
