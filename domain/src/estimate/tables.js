// Splits a file into tables: a header, the roles of its columns, and the rows under it.
import { isBlank, readRow } from './cells.js';
import { FIGURE_ROLES, rolesFromContent, rolesFromHeader, rolesFromMapping } from './columns.js';
import { findHeaders } from './headers.js';

export const readRows = (rawRows) => rawRows.map(readRow).filter((row) => row.raw.some(Boolean));

const sameRoles = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** `{above, tables}`, where `above` are the rows before the first header. */
export function findTables(allRows, mapping) {
  const rows = allRows.filter((row) => !isBlank(row));
  const headers = findHeaders(rows);
  const tables = headers.map((header, at) => {
    const start = header.index + header.height;
    const body = rows.slice(start, headers[at + 1]?.index);
    return {
      header: { cells: header.cells, rows: rows.slice(header.index, start) },
      rows: body,
      roles: rolesFromHeader(header.cells, body),
    };
  });
  if (!tables.length) tables.push({ header: null, rows, roles: rolesFromContent(rows) });

  if (mapping) {
    const detected = mainTable(tables).roles;
    const roles = rolesFromMapping(mapping, rows, detected);
    for (const table of tables) if (sameRoles(table.roles, detected)) table.roles = roles;
  }
  return {
    above: rows.slice(0, headers[0]?.index ?? 0),
    tables: tables.filter((table) => table.roles),
  };
}

/** The table whose columns the user sees and corrects: the longest. */
export const mainTable = (tables) =>
  tables.reduce((main, table) => (table.rows.length > main.rows.length ? table : main));

/** How well rows of cells read as an estimate; 0 if not at all. It tells the right delimiter. */
export function estimateScore(rawRows) {
  const { tables } = findTables(readRows(rawRows));
  if (!tables.length) return 0;
  const { header, rows, roles } = mainTable(tables);
  const figures = rows.flatMap((row) => FIGURE_ROLES.filter((role) => row.figures[roles[role]]));
  // Any header outweighs any number of figures.
  return (header ? Object.keys(roles).length * 1e6 : 0) + figures.length;
}

/** The decimal mark that the file's figures prove, if they prove one and only one. */
export function decimalMarkOf(tables) {
  const marks = new Set();
  for (const { rows, roles } of tables) {
    for (const row of rows) {
      for (const role of FIGURE_ROLES) marks.add(row.figures[roles[role]]?.decimalMark);
    }
  }
  marks.delete(undefined);
  return marks.size === 1 ? [...marks][0] : undefined;
}
