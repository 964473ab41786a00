// Every card is equally high, so where a card is follows from its index and nothing is measured.
import { COLUMNS } from '@turnkey/domain/board/cards';
import { sizes, space } from '@/theme';

export const GUTTER = space.md;
export const INSET = space.sm;
export const HEADER_HEIGHT = sizes.touch + space.sm;
const CARD_TEXT_HEIGHT = 94;
const NEXT_COLUMN_PEEK = 40;
const MAX_SWIPED_COLUMN = 360;

export const clamp = (value, least, most) => Math.max(least, Math.min(most, value));

/** `stride` is a column with the gutter before it, and `row` a card with the space under it. */
export function boardLayout({ width, height, isWide, fontScale }) {
  const stride = isWide
    ? (width - GUTTER) / COLUMNS.length
    : Math.min(width - NEXT_COLUMN_PEEK, MAX_SWIPED_COLUMN);
  const cardHeight = Math.ceil(CARD_TEXT_HEIGHT * Math.max(1, fontScale)) + 2 * space.md;
  const cardWidth = stride - GUTTER - 2 * INSET;
  return { width, height, stride, cardWidth, cardHeight, row: cardHeight + INSET };
}

const columnIndexAt = (layout, scroll, x) =>
  clamp(Math.floor((x + scroll.x) / layout.stride), 0, COLUMNS.length - 1);

/** The card under a point of the board, with its place and its top left corner; or null. */
export function cardAt(layout, scroll, columns, { x, y }) {
  const columnIndex = columnIndexAt(layout, scroll, x);
  const column = COLUMNS[columnIndex];
  const index = Math.floor((y - HEADER_HEIGHT + scroll[column]) / layout.row);
  const card = columns[column][index];
  if (!card || y < HEADER_HEIGHT) return null;
  const left = columnIndex * layout.stride + GUTTER + INSET - scroll.x;
  return { card, column, index, left, top: HEADER_HEIGHT + index * layout.row - scroll[column] };
}

export const without = (cards, card) => cards.filter(({ id }) => id !== card.id);

/** Where a card would land with the finger at `x` and its own top edge at `top`. */
export function landingAt(layout, scroll, columns, card, { x, top }) {
  const column = COLUMNS[columnIndexAt(layout, scroll, x)];
  const index = Math.round((top - HEADER_HEIGHT + scroll[column]) / layout.row);
  return { column, index: clamp(index, 0, without(columns[column], card).length) };
}

/** Null for the top. Undefined below the last card, to stay last whatever others have added. */
export function cardToFollow(others, index) {
  if (index >= others.length) return undefined;
  return index === 0 ? null : others[index - 1].id;
}

/** The index at which a column keeps a gap for the held card: Infinity if it is not over it. */
export const gapIn = (column, held) => (held?.column === column ? held.index : Infinity);
