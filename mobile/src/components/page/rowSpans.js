// Where a list's rows lie. `heights` has, by id, those of the rows that have been drawn.

const GUESSED_HEIGHT = 80;

export const heightOf = (row, heights) => heights.get(row.id) ?? GUESSED_HEIGHT;

/** The height of the rows from the index `from` up to `to`. */
export function spanOf(rows, heights, from = 0, to = rows.length) {
  let span = 0;
  for (let index = from; index < to; index += 1) span += heightOf(rows[index], heights);
  return span;
}

/** How far the rows can scroll through a window of this `height`. */
export const scrollRange = (rows, heights, height) => Math.max(0, spanOf(rows, heights) - height);

/** Goes down the rows, without `skipped`, while `y` is past the part `share` of each. */
function descend(rows, heights, y, share, skipped) {
  const reached = { index: 0, top: 0 };
  for (const row of rows) {
    if (row.id === skipped?.id) continue;
    const height = heightOf(row, heights);
    if (y < reached.top + height * share) break;
    reached.index += 1;
    reached.top += height;
  }
  return reached;
}

/** The `index` and `top` of the row at `y`, or of the end of the list. */
export const rowAt = (rows, heights, y) => descend(rows, heights, y, 1);

/** The `index` and `top` of the place among the other rows that is nearest to `row` held at `y`. */
export const slotAt = (rows, heights, row, y) => descend(rows, heights, y, 0.5, row);

/** The rows that lie between `from` and `to`: from the index `first` up to `end`. */
export const rowsBetween = (rows, heights, from, to) => ({
  first: rowAt(rows, heights, from).index,
  end: Math.min(rows.length, rowAt(rows, heights, to).index + 1),
});
