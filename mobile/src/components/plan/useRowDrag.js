import { atom } from 'nanostores';
import { useState } from 'react';
import { Animated } from 'react-native';
import { clamp, edgeDepth, INTENT, scrollStep } from '../page/edgeScroll';

/** The place that a row from `from` has reached, once carried `distance` past rows of these heights. */
function placeReached(heights, from, distance) {
  const step = Math.sign(distance);
  let place = from;
  for (let left = Math.abs(distance); left > heights[place + step] / 2; left -= heights[place]) {
    place += step;
  }
  return place;
}

const sum = (heights) => heights.reduce((total, height) => total + height, 0);

function createRowDrag() {
  const heights = new Map();
  /** `{ from, to, height }` while a row is held. */
  const held = atom(null);
  const offset = new Animated.Value(0);
  const page = { scroller: null, scroll: 0, height: 0, contentHeight: 0, listTop: 0 };
  let listed, start, carried, frame, frameAt;

  /** The row keeps under the finger, however far the page has scrolled beneath it. */
  function carry(distance) {
    carried = distance;
    start.hasLeft ||= Math.abs(carried) > INTENT;
    const travelled = carried + page.scroll - start.scroll;
    offset.setValue(travelled);
    const to = placeReached(listed, held.get().from, travelled);
    if (to !== held.get().to) held.set({ ...held.get(), to });
  }

  function scrollAtEdges() {
    if (!held.get() || !page.scroller) return;
    const now = Date.now();
    const depth = start.hasLeft ? edgeDepth(start.middle + carried, 0, page.height) : 0;
    if (depth !== 0) {
      const room = page.contentHeight - page.height;
      page.scroll = clamp(page.scroll + scrollStep(depth, now - frameAt), 0, room);
      page.scroller.scrollTo({ y: page.scroll, animated: false });
    }
    carry(carried);
    frameAt = now;
    frame = requestAnimationFrame(scrollAtEdges);
  }

  return {
    held,
    offset,
    carry,
    measure: (id, height) => heights.set(id, height),
    onListLayout: ({ nativeEvent }) => void (page.listTop = nativeEvent.layout.y),
    scrollProps: {
      ref: (scroller) => void (page.scroller = scroller),
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (page.scroll = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => void (page.height = nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => void (page.contentHeight = height),
    },
    pickUp(from, ids) {
      listed = ids.map((id) => heights.get(id));
      const middle = page.listTop + sum(listed.slice(0, from)) + listed[from] / 2 - page.scroll;
      start = { middle, scroll: page.scroll };
      held.set({ from, to: from, height: listed[from] });
      carry(0);
      scrollAtEdges();
    },
    /** Returns the place that the row was over. */
    letGo() {
      cancelAnimationFrame(frame);
      const { to } = held.get();
      held.set(null);
      return to;
    },
  };
}

export const useRowDrag = () => useState(createRowDrag)[0];

/** How far the row at `index` stands aside for the one that is held; null for that one itself. */
export function shiftAt(index, held) {
  if (!held) return 0;
  const { from, to, height } = held;
  if (index === from) return null;
  if (index > from) return index <= to ? -height : 0;
  return index >= to ? height : 0;
}
