/** The cells that can be typed in, from left to right, by the type of their row. */
const FIELDS = {
  section: [],
  item: ['name', 'unit', 'qty', 'unitPrice', 'spent'],
  blank: ['name', 'unit', 'qty', 'unitPrice'],
};

/** Sections as one flat list of `{type, id, section, item?}`. */
export function tableRows(sections, collapsedIds, isEditable) {
  const rows = [];
  for (const section of sections) {
    rows.push({ type: 'section', id: section.id, section });
    if (collapsedIds.has(section.id)) continue;
    for (const item of section.items) rows.push({ type: 'item', id: item.id, section, item });
    if (isEditable) rows.push({ type: 'blank', id: `${section.id}:blank`, section });
  }
  return rows;
}

/** The nearest row with cells below (`step` 1) or above (-1). */
function rowBeside(rows, row, step) {
  let index = rows.findIndex(({ id }) => id === row.id) + step;
  while (rows[index]?.type === 'section') index += step;
  return rows[index];
}

/** The next (`step` 1) or previous (-1) cell of the same row, as `{row, field}`. */
export function cellAcross({ row, field }, step) {
  const fields = FIELDS[row.type];
  const neighbour = fields[fields.indexOf(field) + step];
  return neighbour && { row, field: neighbour };
}

/** The cell below (`step` 1) or above (-1). A new line is begun at its name. */
export function cellDown(rows, { row, field }, step) {
  const next = rowBeside(rows, row, step);
  return next && { row: next, field: next.type === 'blank' ? 'name' : field };
}

export const blankCells = (row) => FIELDS.blank.map((field) => ({ row, field }));
