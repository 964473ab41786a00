import { utils, write } from '@e965/xlsx';

export const cellOf = (text) => {
  const [, number, percent] = /^(-?\d+(?:,\d+)?)(%?)$/.exec(text) ?? [];
  if (!number) return text || null;
  const value = Number(number.replace(',', '.'));
  return percent ? { t: 'n', v: value / 100, z: '0%' } : value;
};

/** A workbook of `{ name: rows }`. A row is cells, or text with semicolons as typed into a sheet. */
export function workbookOf(sheets, bookType = 'xlsx', merges = []) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const cells = rows.map((row) => (Array.isArray(row) ? row : row.split(';').map(cellOf)));
    const sheet = { ...utils.aoa_to_sheet(cells), '!merges': merges.map(utils.decode_range) };
    utils.book_append_sheet(book, sheet, name);
  }
  return write(book, { type: 'buffer', bookType, compression: true });
}
