// Splits a file into tables: a `header`, the `rows` under it, and their layout.
import { bestOf, groupBy } from '../../import/lists.js';
import { FIGURE_ROLES } from '../../import/roles.js';
import { isBlank, readRows } from '../cells.js';
import { findLayout, layoutFromMapping } from './layout.js';
import { countsColumns, findHeaders } from './headers.js';

/** The table whose columns the user sees and corrects: the longest. */
export const mainTable = (tables) => bestOf(tables, ({ rows }) => rows.length);

function splitAtHeaders(rows) {
  const headers = findHeaders(rows);
  if (!headers.length) return [{ header: null, rows }];
  return headers.map(({ index, height, cells }, at) => ({
    header: { cells, rows: rows.slice(index, index + height) },
    rows: rows.slice(index + height, headers[at + 1]?.index),
  }));
}

/** `{above, tables}`: the rows before the first header, and tables, with `roles` if readable. */
export function findTables(allRows, mapping) {
  const rows = allRows.filter((row) => !isBlank(row));
  let tables = splitAtHeaders(rows);
  // A repeated header continues its table, so all of those rows choose the columns together.
  for (const alike of groupBy(tables, ({ header }) => header?.cells.join()).values()) {
    const layout = findLayout(
      alike[0].header?.cells ?? [],
      alike.flatMap((table) => table.rows).filter((row) => !countsColumns(row)),
    );
    for (const table of alike) Object.assign(table, layout);
  }
  if (mapping) {
    const main = mainTable(tables);
    const layout = layoutFromMapping(mapping, main);
    const isLikeMain = ({ roles }) => JSON.stringify(roles) === JSON.stringify(main.roles);
    tables = tables.map((table) =>
      isLikeMain(table) ? { header: table.header, rows: table.rows, ...layout } : table,
    );
  }
  const { header } = tables[0];
  return { above: header ? rows.slice(0, rows.indexOf(header.rows[0])) : [], tables };
}

/** How well rows of cells read as an estimate; 0 if not at all. It tells the right delimiter. */
export function estimateScore(rawRows) {
  const { header, rows, roles } = mainTable(findTables(readRows(rawRows)).tables);
  if (!roles) return header ? 1e6 : 0;
  const figures = rows.flatMap((row) => FIGURE_ROLES.filter((role) => row.figures[roles[role]]));
  // Any header outweighs any number of figures.
  return (header ? Object.keys(roles).length * 1e6 : 0) + figures.length;
}

/** The decimal mark that the file's figures prove, if they prove one and only one. */
export function decimalMarkOf(tables) {
  const marks = new Set();
  for (const { rows, roles } of tables) {
    for (const row of rows) {
      for (const role of FIGURE_ROLES) marks.add(row.figures[roles?.[role]]?.decimalMark);
    }
  }
  marks.delete(undefined);
  return marks.size === 1 ? [...marks][0] : undefined;
}
