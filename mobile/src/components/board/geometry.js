import { COLUMNS } from '@turnkey/domain/board/cards';
import { sizes, space } from '@/theme';
import { clamp } from '../page/edgeScroll';
import { rowAt, slotAt } from '../page/rowSpans';

/** Room under a column's last row, where a card can land and a toast hides nothing. */
const FOOT = 160;

export const GUTTER = space.md;
export const INSET = space.sm;
const HEADER_HEIGHT = sizes.touch + space.sm;
const NEXT_COLUMN_PEEK = 40;
const MIN_SWIPED_COLUMN = 300;

/**
 * `inSight` columns fit whole, `stride` is a column with the gutter before it, and cards start
 * `listTop` down. A column that is alone in sight has no header, since the strip names it.
 */
export function boardLayout({ width, height, isWide }) {
  const room = width - (isWide ? GUTTER : NEXT_COLUMN_PEEK);
  const inSight = isWide ? COLUMNS.length : clamp(Math.floor(room / MIN_SWIPED_COLUMN), 1, 2);
  const stride = room / inSight;
  const hasHeaders = inSight > 1;
  const listTop = hasHeaders ? HEADER_HEIGHT : INSET;
  const cardWidth = stride - GUTTER - 2 * INSET;
  // On a phone held sideways, the whole of it would leave no card in sight.
  const foot = Math.min(FOOT, (height - listTop) / 2);
  return { width, height, foot, inSight, stride, hasHeaders, listTop, cardWidth };
}

/** A page is the index of the first column in sight. This is the nearest one that exists. */
export const nearestPage = (layout, page) =>
  clamp(Math.round(page), 0, COLUMNS.length - layout.inSight);

export const columnsOn = (layout, page) => COLUMNS.slice(page, page + layout.inSight);

const columnIndexAt = (layout, scroll, x) => Math.floor((x + scroll.x) / layout.stride);

/** The column at `x`, among those that fill the screen: the next one's edge does not count. */
function columnAt(layout, scroll, x) {
  const page = nearestPage(layout, scroll.x / layout.stride);
  return COLUMNS[clamp(columnIndexAt(layout, scroll, x), page, page + layout.inSight - 1)];
}

/** The card under a point of the board, with its top left corner; or null. */
export function cardAt({ layout, scroll, heights, columns }, { x, y }) {
  const column = columnAt(layout, scroll, x);
  const columnIndex = columnIndexAt(layout, scroll, x);
  const listTop = layout.listTop - scroll[column];
  const { index, top } = rowAt(columns[column], heights, y - listTop);
  const card = columns[column][index];
  if (!card || y < layout.listTop || COLUMNS[columnIndex] !== column) return null;
  return { card, x: columnIndex * layout.stride + GUTTER + INSET - scroll.x, y: listTop + top };
}

/** Where `card` would land with the finger at `x` and its own top edge at `y`. */
export function landingAt({ layout, scroll, heights, columns }, card, { x, y }) {
  const column = columnAt(layout, scroll, x);
  return { column, ...slotAt(columns[column], heights, card, y - layout.listTop + scroll[column]) };
}

/** Null for the top. Undefined below the last card, to stay last whatever others have added. */
export function cardToFollow(others, index) {
  if (index >= others.length) return undefined;
  return index === 0 ? null : others[index - 1].id;
}
