// How a list scrolls while something is dragged to one of its ends.
const END_EDGE = 64;
const MAX_SCROLL_PER_MS = 1;

/** What is picked up near an edge scrolls nothing until it has been carried this far. */
export const INTENT = 12;

export const clamp = (value, least, most) => Math.max(least, Math.min(most, value));

/** How deep `at` is in an edge: from -1 at `from` to 1 at `to`, and 0 between the edges. */
export function edgeDepth(at, from, to, edge = END_EDGE) {
  const past = (distance) => clamp(1 - distance / edge, 0, 1);
  return past(to - at) - past(at - from);
}

export const scrollStep = (depth, elapsedMs) => depth * MAX_SCROLL_PER_MS * elapsedMs;
