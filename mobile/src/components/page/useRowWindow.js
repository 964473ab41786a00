import { startTransition, useLayoutEffect, useState } from 'react';
import { clamp } from './edgeScroll';
import { rowsBetween, scrollRange, spanOf } from './rowSpans';

// How much of the row above is left in sight over a row that is scrolled to.
const LEAD = 40;

/** The window moves by half its spare room at a time: several rows cost little more than one. */
function rowsAround({ rows, height, spare }, { top, heights }) {
  const step = spare / 2 || 1;
  const from = Math.round(top / step) * step;
  return rowsBetween(rows, heights, from - spare, from + height + spare);
}

/** Watches a list's scroll and its rows' heights, and calls `redraw` when other rows are due. */
function createWatcher(view, name, redraw) {
  const { heights, scroll } = view;
  let list, due, sought;

  function check() {
    const sight = { top: scroll[name], heights };
    // Any change of rows costs a frame, so there is none while half the spare room is left.
    const margin = list.spare / 2;
    const needed = rowsBetween(
      list.rows,
      heights,
      sight.top - margin,
      sight.top + list.height + margin,
    );
    if (needed.first >= due.first && needed.end <= due.end) return;
    due = rowsAround(list, sight);
    startTransition(() => redraw(sight));
  }

  // Where a far row lies is a guess, which is made again until the rows round it are measured.
  function approach() {
    const { rows, height, foot } = list;
    // A list that cannot go that far sends no event to say so, and the view would keep a false offset.
    view.jump(name, clamp(sought(rows), 0, scrollRange(rows, heights, height - foot)));
    check();
    if (rows.slice(due.first, due.end).every(({ id }) => heights.has(id))) sought = null;
  }

  function seek(offsetIn) {
    sought = offsetIn;
    approach();
  }

  return {
    noteDrawn(drawnList, range) {
      list = drawnList;
      due = range;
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
    scrollTo: (offset) => seek(() => offset),
    scrollToRow: (id) =>
      seek((rows) => {
        const index = rows.findIndex((row) => row.id === id);
        return index < 0 ? scroll[name] : spanOf(rows, heights, 0, index) - LEAD;
      }),
  };
}

/**
 * Which of a list's `rows` to draw: those in its `height` and `spare` points beyond, from `first`
 * up to `end`, with the room that the others take `above` and `below`. The list scrolls on by
 * `foot` past its last row. FlatList draws new rows in batches that cost a scroll its frames, and
 * cannot go to a row that it has not measured.
 */
export function useRowWindow(view, name, { rows, height, spare, foot }) {
  const { heights } = view;
  const [sight, setSight] = useState({ top: view.scroll[name], heights });
  const [watcher] = useState(() => createWatcher(view, name, setSight));
  const { first, end } = rowsAround({ rows, height, spare }, sight);
  useLayoutEffect(() => watcher.noteDrawn({ rows, height, spare, foot }, { first, end }));

  const above = spanOf(rows, sight.heights, 0, first);
  return { watcher, first, end, above, below: spanOf(rows, sight.heights, end) };
}
