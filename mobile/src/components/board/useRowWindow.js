import { startTransition, useLayoutEffect, useState } from 'react';
import { rowsBetween, spanOf } from './rows';

// How much of the row above is left in sight over a card that is scrolled to.
const LEAD = 40;

/** The window moves by half its spare room at a time: several rows cost little more than one. */
function rowsAround({ cards, height, spare }, { top, heights }) {
  const step = spare / 2 || 1;
  const from = Math.round(top / step) * step;
  return rowsBetween(cards, heights, from - spare, from + height + spare);
}

/** Watches a column's scroll and its rows' heights, and calls `redraw` when other rows are due. */
function createWatcher(view, name, redraw) {
  const { heights, scroll } = view;
  let list, due, sought;

  function check() {
    const sight = { top: scroll[name], heights };
    const { first, end } = rowsAround(list, sight);
    if (first === due.first && end === due.end) return;
    due = { first, end };
    startTransition(() => redraw(sight));
  }

  // Where a far card lies is a guess, which is made again until the rows round it are measured.
  function approach() {
    const { cards } = list;
    const index = cards.findIndex(({ id }) => id === sought);
    if (index >= 0) view.jump(name, Math.max(0, spanOf(cards, heights, 0, index) - LEAD));
    check();
    if (cards.slice(due.first, due.end).every(({ id }) => heights.has(id))) sought = null;
  }

  return {
    noteDrawn(drawnList, rows) {
      list = drawnList;
      due = rows;
      check();
    },
    onScroll(offset) {
      view.noteScroll(name, offset);
      check();
    },
    onMeasure({ id }, height) {
      // On the web a screen that lies under another measures zero.
      if (height === 0) return;
      heights.set(id, height);
      if (sought) approach();
      else check();
    },
    scrollToCard(id) {
      sought = id;
      approach();
    },
  };
}

/**
 * Which of a column's `cards` to draw: those in its `height` and `spare` points beyond, from `first`
 * up to `end`, with the room that the others take `above` and `below`. FlatList draws new rows in
 * batches that cost a drag its frames, and cannot go to a row that it has not measured.
 */
export function useRowWindow(view, name, { cards, height, spare }) {
  const { heights } = view;
  const [sight, setSight] = useState({ top: view.scroll[name], heights });
  const [watcher] = useState(() => createWatcher(view, name, setSight));
  const { first, end } = rowsAround({ cards, height, spare }, sight);
  useLayoutEffect(() => watcher.noteDrawn({ cards, height, spare }, { first, end }));

  const above = spanOf(cards, sight.heights, 0, first);
  return { watcher, first, end, above, below: spanOf(cards, sight.heights, end) };
}
