import { atom } from 'nanostores';
import { useState } from 'react';
import { Animated } from 'react-native';

/** The place that a row from `from` has reached, once carried `distance` past rows of these heights. */
function placeReached(heights, from, distance) {
  const step = Math.sign(distance);
  let place = from;
  for (let left = Math.abs(distance); left > heights[place + step] / 2; left -= heights[place]) {
    place += step;
  }
  return place;
}

function createRowDrag() {
  const heights = new Map();
  /** `{ from, to, height }` while a row is held. */
  const held = atom(null);
  const offset = new Animated.Value(0);
  let listed = [];

  return {
    held,
    offset,
    measure: (id, height) => heights.set(id, height),
    pickUp(from, ids) {
      listed = ids.map((id) => heights.get(id));
      offset.setValue(0);
      held.set({ from, to: from, height: listed[from] });
    },
    carry(distance) {
      offset.setValue(distance);
      const to = placeReached(listed, held.get().from, distance);
      if (to !== held.get().to) held.set({ ...held.get(), to });
    },
    /** Returns the place that the row was over. */
    letGo() {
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
