// Where a column's rows lie. A row is a card with the space under it, and `heights` has, by id,
// those of the rows that have been drawn.

const GUESSED_HEIGHT = 80;
/** Room under the last row, where a card can land and a toast hides nothing. */
export const FOOT = 160;

export const heightOf = (card, heights) => heights.get(card.id) ?? GUESSED_HEIGHT;

/** The height of the rows from the index `from` up to `to`. */
export function spanOf(cards, heights, from = 0, to = cards.length) {
  let span = 0;
  for (let index = from; index < to; index += 1) span += heightOf(cards[index], heights);
  return span;
}

/** Goes down the rows, without `skipped`, while `y` is past the part `share` of each. */
function descend(cards, heights, y, share, skipped) {
  const reached = { index: 0, top: 0 };
  for (const card of cards) {
    if (card.id === skipped?.id) continue;
    const height = heightOf(card, heights);
    if (y < reached.top + height * share) break;
    reached.index += 1;
    reached.top += height;
  }
  return reached;
}

/** The `index` and `top` of the row at `y`, or of the end of the list. */
export const rowAt = (cards, heights, y) => descend(cards, heights, y, 1);

/** The `index` and `top` of the place among the other rows that is nearest to `card` held at `y`. */
export const slotAt = (cards, heights, card, y) => descend(cards, heights, y, 0.5, card);

/** The rows that lie between `from` and `to`: from the index `first` up to `end`. */
export const rowsBetween = (cards, heights, from, to) => ({
  first: rowAt(cards, heights, from).index,
  end: Math.min(cards.length, rowAt(cards, heights, to).index + 1),
});
