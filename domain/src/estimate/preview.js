// From rows of cell strings to what an import would add, with every row accounted for.
import { Refusal, requireRoom } from '../errors.js';
import { LIMITS } from '../limits.js';
import { sumMoney } from '../money.js';
import { rowText, shorten } from './cells.js';
import { describeColumns, headerDoubts } from './columns.js';
import { readEntries, remark } from './entries.js';
import { settleLumps } from './lumps.js';
import { nestHeadings } from './outline.js';
import { isOwnHeader, isOwnMapping, ownTable, readOwnEntries } from './ownFormat.js';
import { differenceAt, problemAt } from './problems.js';
import { decimalMarkOf, findTables, mainTable, readRows } from './tables.js';
import { checkTotals } from './totals.js';

function understand(rows, mapping) {
  if (isOwnHeader(rows[0].cells) && (!mapping || isOwnMapping(mapping))) {
    const table = ownTable(rows);
    const entries = readOwnEntries(table, decimalMarkOf([table]));
    return { tables: [table], ...checkTotals(entries, { openEnded: true }) };
  }
  const found = findTables(rows, mapping);
  if (!found.tables.length) throw new Refusal('estimate_not_found');
  const entries = readEntries(found, decimalMarkOf(found.tables));
  return { tables: found.tables, ...checkTotals(nestHeadings(settleLumps(entries))) };
}

/** Groups the lines, and marks each heading that names a section as `used`. */
function gatherSections(entries, defaultSectionName) {
  const sections = [];
  const byColumnValue = new Map();
  let heading = { path: [defaultSectionName] };
  let section;
  const open = () => {
    const name = heading.path.join(' / ');
    for (const entry of [heading, ...(heading.parents ?? [])]) entry.used = true;
    heading.shortened = name.length > LIMITS.nameLength;
    // Lines that name one section in a column belong together, wherever they stand.
    const fromColumn = !heading.parents && !heading.literal;
    if (fromColumn && byColumnValue.has(name)) return byColumnValue.get(name);
    sections.push({ name: shorten(name, LIMITS.nameLength), items: [] });
    if (fromColumn) byColumnValue.set(name, sections.at(-1));
    return sections.at(-1);
  };
  for (const entry of entries) {
    if (entry.type === 'heading') {
      heading = entry;
      section = entry.literal ? open() : undefined;
    } else if (entry.type === 'item') {
      section ??= open();
      section.items.push(entry.item);
    }
  }
  return sections.map(({ name, items }) => ({
    name,
    total: sumMoney(items.map((item) => item.total)),
    items,
  }));
}

function problemsOf(entry) {
  const { type, row, stated } = entry;
  if (type === 'leftOut') return [problemAt(row, 'left_out', ...entry.problem)];
  if (type === 'item') {
    const { total } = entry.item;
    return [
      ...(stated === total ? [] : [differenceAt(row, 'estimate_line_differs', stated, total)]),
      ...entry.notes.map((note) => problemAt(row, 'note', ...note)),
    ];
  }
  return [
    stated !== entry.ours && differenceAt(row, 'estimate_total_differs', stated, entry.ours),
    entry.inferred && problemAt(row, 'note', 'estimate_read_as_heading'),
    entry.shortened &&
      problemAt(row, 'note', 'estimate_text_shortened', { limit: LIMITS.nameLength }),
  ].filter(Boolean);
}

function layoutProblems(tables, firstLine) {
  const seen = new Set();
  return tables.flatMap(({ header, roles }) => {
    if (!header) {
      const isUsual = roles.qty === roles.name + 2 && roles.section === undefined;
      return isUsual || !firstLine ? [] : [problemAt(firstLine, 'note', 'estimate_no_header')];
    }
    const key = header.cells.join();
    if (seen.has(key)) return [];
    seen.add(key);
    const doubts = headerDoubts(header.cells, roles);
    return doubts.map((doubt) => problemAt(header.rows[0], 'note', ...doubt));
  });
}

/**
 * `mapping` (role -> column index) replaces the columns that we would choose. Lines before any
 * section go into one named `defaultSectionName`.
 */
export function previewRows(rawRows, { mapping, defaultSectionName }) {
  const rows = readRows(rawRows);
  if (!rows.length) throw new Refusal('estimate_empty');
  const { tables, statedTotal, entries: read } = understand(rows, mapping);
  const lineRows = read.filter((entry) => entry.type === 'item').map((entry) => entry.row);
  requireRoom(0, LIMITS.budgetItems, 'estimate_too_many_lines', lineRows.length);
  const sections = gatherSections(read, defaultSectionName);
  requireRoom(0, LIMITS.budgetSections, 'estimate_too_many_sections', sections.length);

  // Text that heads no lines was a remark after all.
  const isIdle = (entry) => entry.type === 'heading' && entry.parents && !entry.used;
  const entries = read.map((entry) =>
    isIdle(entry) && !entry.amounts ? remark(entry.row) : entry,
  );
  const problems = entries.flatMap(problemsOf);
  if (!sections.length && !mapping && !problems.some((problem) => problem.leftOut)) {
    throw new Refusal('estimate_no_lines');
  }
  if (!mapping) problems.push(...layoutProblems(tables, lineRows[0]));

  const listed = new Set([...problems.map(({ row }) => row), ...lineRows.map((row) => row.number)]);
  const main = mainTable(tables);
  const mainRows = new Set(main.rows);
  return {
    total: sumMoney(sections.map((section) => section.total)),
    statedTotal,
    sections,
    problems: problems.sort((a, b) => a.row - b.row),
    otherRows: entries
      .filter(({ row }) => !listed.has(row.number))
      .map(({ row, type, kind }) => ({ row: row.number, kind: kind ?? type, text: rowText(row) })),
    columns: describeColumns(
      main,
      lineRows.filter((row) => mainRows.has(row)),
    ),
  };
}
