/** The cells that can be typed in, from left to right, by the type of their row. */
const FIELDS = {
  section: [],
  item: ['name', 'unit', 'qty', 'unitPrice', 'spent'],
  blank: ['name', 'unit', 'qty', 'unitPrice'],
};

export const blankRowId = (sectionId) => `${sectionId}:blank`;

/** Sections as one flat list of `{type, id, section, item?}`. */
export function tableRows(sections, collapsedIds, isEditable) {
  const rows = [];
  for (const section of sections) {
    rows.push({ type: 'section', id: section.id, section });
    if (collapsedIds.has(section.id)) continue;
    for (const item of section.items) rows.push({ type: 'item', id: item.id, section, item });
    if (isEditable) rows.push({ type: 'blank', id: blankRowId(section.id), section });
  }
  return rows;
}

/** The next (`step` 1) or previous (-1) cell of the same row, as `{row, field}`. */
export function cellAcross({ row, field }, step) {
  const fields = FIELDS[row.type];
  const neighbour = fields[fields.indexOf(field) + step];
  return neighbour && { row, field: neighbour };
}

/**
 * The cell below (`step` 1) or above (-1), in the same column. A new line is begun at its name, so
 * the other columns pass over blank rows.
 */
export function cellDown(rows, { row, field }, step) {
  const isPassed = ({ type }) => type === 'section' || (type === 'blank' && field !== 'name');
  let index = rows.findIndex(({ id }) => id === row.id) + step;
  while (rows[index] && isPassed(rows[index])) index += step;
  return rows[index] && { row: rows[index], field };
}

export const blankCells = (row) => FIELDS.blank.map((field) => ({ row, field }));
