import { COLUMNS } from '@turnkey/domain/board/cards';
import { atom } from 'nanostores';
import { cardAt, cardToFollow, clamp, HEADER_HEIGHT, landingAt, without } from './geometry';

const FRAME_MS = 16;
const SIDE_EDGE = 48;
const END_EDGE = 64;
const MAX_SCROLL_PER_FRAME = 18;
const FIRST_TURN_MS = 250;
const NEXT_TURN_MS = 700;
// A card picked up near an edge scrolls nothing until it has been carried this far.
const INTENT = 12;
// A browser follows the release with a click.
const CLICK_AFTER_DROP_MS = 250;

/**
 * One drag at a time for the whole board. It belongs to no card, because a virtualised column
 * unmounts a card that has scrolled away. `held` is null or
 * `{ card, column, index, scrolled, isDropped }`, and `onCarry` gets the held card's corner.
 */
export function createDrag({ onCarry, onDrop }) {
  const held = atom(null);
  const scroll = Object.fromEntries(['x', ...COLUMNS].map((name) => [name, 0]));
  const scrollers = {};
  let board, origin, start, finger, timer, turnAt;
  let releasedAt = 0;

  const corner = () => ({
    x: origin.left + finger.x - start.x,
    y: origin.top + finger.y - start.y,
  });

  function placeGap() {
    const { y: top } = corner();
    const { card } = origin;
    const landing = landingAt(board.layout, scroll, board.columns, card, { x: finger.x, top });
    const shown = held.get();
    if (shown?.column !== landing.column || shown.index !== landing.index)
      held.set({ card, ...landing, scrolled: { ...scroll } });
  }

  function follow() {
    onCarry(corner());
    placeGap();
  }

  /** How deep the finger is in an edge: from -1 at `from` to 1 at `to`, and 0 between the edges. */
  function edgeDepth(axis, from, to, edge) {
    const carried = finger[axis] - start[axis];
    if (Math.abs(carried) > INTENT) start.hasLeft[axis] = true;
    if (!start.hasLeft[axis]) return 0;
    const past = (distance) => clamp(1 - distance / edge, 0, 1);
    return past(to - finger[axis]) - past(finger[axis] - from);
  }

  function scrollAtEdges() {
    const { width, height, stride } = board.layout;
    const side = Math.sign(edgeDepth('x', 0, width, SIDE_EDGE));
    if (side === 0) turnAt = Date.now() + FIRST_TURN_MS;
    else if (Date.now() >= turnAt) {
      turnAt = Date.now() + NEXT_TURN_MS;
      const page = clamp(Math.round(scroll.x / stride) + side, 0, COLUMNS.length - 1);
      scrollers.x?.scrollTo({ x: page * stride });
    }

    const { column } = held.get();
    const step = edgeDepth('y', HEADER_HEIGHT, height, END_EDGE) * MAX_SCROLL_PER_FRAME;
    if (step !== 0) {
      const room = (board.columns[column].length + 1) * board.layout.row - height + HEADER_HEIGHT;
      scroll[column] = clamp(scroll[column] + step, 0, Math.max(0, room));
      scrollers[column]?.scrollToOffset({ offset: scroll[column], animated: false });
    }
    placeGap();
  }

  function release() {
    clearInterval(timer);
    origin = null;
    releasedAt = Date.now();
  }

  return {
    held,
    isActive: () => Boolean(origin),
    allowsPress: () => !origin && Date.now() - releasedAt > CLICK_AFTER_DROP_MS,
    /** `{ layout, columns, mayMove }` as they are on screen now. */
    setBoard: (next) => void (board = next),
    /** `name` is a column, or `x` for the board itself. */
    setScroller: (name, scroller) => void (scrollers[name] = scroller),
    setScroll(name, { contentOffset, layoutMeasurement }) {
      // On the web a scroll's last event comes late, and reads zero if a screen now lies on top.
      if (layoutMeasurement.width > 0) scroll[name] = contentOffset[name === 'x' ? 'x' : 'y'];
    },

    aim({ x, y }) {
      if (!origin) start = { x, y, hasLeft: {} };
    },

    pickUp({ x, y }) {
      const found = cardAt(board.layout, scroll, board.columns, start);
      if (origin || !found || !board.mayMove(found.card)) return;
      origin = found;
      finger = { x, y };
      turnAt = Date.now() + FIRST_TURN_MS;
      held.set({ card: found.card, column: found.column, index: found.index });
      follow();
      timer = setInterval(scrollAtEdges, FRAME_MS);
    },

    carry({ x, y }) {
      if (!origin) return;
      finger = { x, y };
      follow();
    },

    cancel() {
      if (!origin) return;
      release();
      held.set(null);
    },

    async drop() {
      if (!origin) return;
      const { card, column, index } = held.get();
      // Other people's cards may have come or gone above it since it was picked up.
      const isInPlace = board.columns[column][index]?.id === card.id;
      release();
      if (isInPlace) return held.set(null);

      // The card waits in its gap until the move shows, so that it never jumps back first.
      const dropped = { card, column, index, isDropped: true };
      held.set(dropped);
      try {
        await onDrop(card, column, cardToFollow(without(board.columns[column], card), index));
      } finally {
        if (held.get() === dropped) held.set(null);
      }
    },
  };
}
