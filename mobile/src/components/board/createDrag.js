import { atom } from 'nanostores';
import { cardAt, cardToFollow, landingAt } from './geometry';
import { clamp, edgeDepth, INTENT, scrollStep } from '../page/edgeScroll';
import { heightOf, scrollRange } from '../page/rowSpans';

/** As long as a phone's own long press, so that a finger which rests before it scrolls lifts nothing. */
export const HOLD_MS = 500;
const SIDE_EDGE = 48;
const FIRST_TURN_MS = 250;
// Time for a column to slide in, and for the finger to be lifted once it has.
const NEXT_TURN_MS = 1200;

/**
 * One drag at a time for the whole board. It belongs to no card, because a column unmounts a card
 * that has scrolled away. `held` is null or `{ card, height, column, index, top, isDropped }`, which
 * says where the gap is, and `onCarry` gets the held card's corner.
 */
export function createDrag({ view, onCarry, onDrop }) {
  const held = atom(null);
  const { scroll, heights } = view;
  let board, origin, start, finger, frame, frameAt, turnAt;

  const corner = () => ({ x: origin.x + finger.x - start.x, y: origin.y + finger.y - start.y });

  function placeGap() {
    const { card } = origin;
    const landing = landingAt(board, card, { x: finger.x, y: corner().y });
    const shown = held.get();
    if (Object.keys(landing).some((key) => landing[key] !== shown?.[key]))
      held.set({ card, height: heightOf(card, heights), ...landing });
  }

  function carry({ x, y }) {
    if (!origin) return;
    finger = { x, y };
    onCarry(corner());
    placeGap();
  }

  function fingerDepth(axis, from, to, edge) {
    const carried = finger[axis] - start[axis];
    if (Math.abs(carried) > INTENT) start.hasLeft[axis] = true;
    return start.hasLeft[axis] ? edgeDepth(finger[axis], from, to, edge) : 0;
  }

  function scrollAtEdges() {
    const { width, height, listTop, foot } = board.layout;
    const now = Date.now();
    const side = Math.sign(fingerDepth('x', 0, width, SIDE_EDGE));
    if (side === 0) turnAt = Math.max(turnAt, now + FIRST_TURN_MS);
    else if (now >= turnAt) {
      turnAt = now + NEXT_TURN_MS;
      view.turnTo(view.page.get() + side);
    }

    const { column } = held.get();
    const step = scrollStep(fingerDepth('y', listTop, height), now - frameAt);
    if (step !== 0) {
      const range = scrollRange(board.columns[column], heights, height - listTop - foot);
      view.jump(column, clamp(scroll[column] + step, 0, range));
    }
    placeGap();
    frameAt = now;
    frame = requestAnimationFrame(scrollAtEdges);
  }

  function release() {
    cancelAnimationFrame(frame);
    origin = null;
    // A turn that has only begun goes back, so that the card's column is the one on screen.
    view.turnTo(view.page.get());
  }

  return {
    held,
    carry,
    isActive: () => Boolean(origin),
    /** `{ layout, columns, mayMove }` as they are on screen now. */
    setBoard: (next) => void (board = { ...next, scroll, heights }),

    aim({ x, y }) {
      if (!origin) start = { x, y, hasLeft: {} };
    },

    pickUp(point) {
      const found = cardAt(board, start);
      if (origin || !found || !board.mayMove(found.card)) return;
      origin = found;
      frameAt = Date.now();
      turnAt = frameAt + FIRST_TURN_MS;
      carry(point);
      frame = requestAnimationFrame(scrollAtEdges);
    },

    cancel() {
      if (!origin) return;
      release();
      held.set(null);
    },

    async drop() {
      if (!origin) return;
      const dropped = { ...held.get(), isDropped: true };
      const { card, column, index } = dropped;
      const cards = board.columns[column];
      release();
      // Other people's cards may have come or gone above it since it was picked up.
      if (cards[index]?.id === card.id) return held.set(null);

      // The card waits in its gap until the move shows, so that it never jumps back first.
      held.set(dropped);
      const others = cards.filter(({ id }) => id !== card.id);
      try {
        await onDrop(card, column, cardToFollow(others, index));
      } finally {
        if (held.get() === dropped) held.set(null);
      }
    },
  };
}
