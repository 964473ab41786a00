import { utils, write } from '@e965/xlsx';

export const cellOf = (text) => {
  const [, number, percent] = /^(-?\d+(?:,\d+)?)(%?)$/.exec(text) ?? [];
  if (!number) return text || null;
  const value = Number(number.replace(',', '.'));
  return percent ? { t: 'n', v: value / 100, z: '0%' } : value;
};

/** A workbook of `{ name: rows }`. A row is cells, or text with semicolons as typed into a sheet. */
export function workbookOf(sheets, bookType = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const cells = rows.map((row) => (Array.isArray(row) ? row : row.split(';').map(cellOf)));
    utils.book_append_sheet(book, utils.aoa_to_sheet(cells), name);
  }
  return write(book, { type: 'buffer', bookType, compression: true });
}
