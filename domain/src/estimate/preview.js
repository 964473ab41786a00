// From rows of cells to what an import would add, with every row accounted for.
import { Refusal, requireRoom } from '../errors.js';
import { settleDraft } from '../import/draft.js';
import { fromKopecks } from '../import/kopecks.js';
import { addUp, count } from '../import/lists.js';
import { LIMITS } from '../limits.js';
import { holdsText, rowText } from './cells.js';
import { describeColumns } from './columns/layout.js';
import { readEntries, remark } from './rows/entries.js';
import { roundingOf } from './rows/line.js';
import { refuseOtherCurrency, refuseStateNorms } from './otherForms.js';
import { nestHeadings } from './outcome/outline.js';
import { isOwnHeader, isOwnMapping, ownTable, readOwnEntries } from './ownFormat.js';
import { layoutProblems, rowProblems } from './outcome/problems.js';
import { readSums } from './sums/search.js';
import { decimalMarkOf, findTables, mainTable, readRows } from './columns/tables.js';
import { markCover } from './sums/cover.js';
import { findTotal } from './sums/ending.js';
import { decideUses, effectOf, offeredDifference } from './outcome/uses.js';

function readShapes(rows, mapping, names) {
  const isOwn = isOwnHeader(rows[0].cells) && (!mapping || isOwnMapping(mapping));
  const found = isOwn ? { tables: [ownTable(rows)] } : findTables(rows, mapping);
  const tables = found.tables.filter(({ roles }) => roles);
  refuseOtherCurrency(mainTable(tables) ?? mainTable(found.tables));
  if (!tables.length) refuseStateNorms(rows, false);
  if (!tables.length) throw new Refusal('estimate_not_found');
  const file = { decimalMark: decimalMarkOf(tables), names };
  return {
    isOwn,
    tables,
    entries: isOwn ? readOwnEntries(tables[0], file) : readEntries(found, file),
  };
}

/** Text that heads nothing priced was a remark after all. */
function dropIdleHeadings(entries) {
  const used = new Set();
  let heading;
  for (const entry of entries) {
    if (entry.use === 'heading') heading = entry;
    else if (heading && entry.line && entry.kind !== 'total') {
      for (const each of [heading, ...(heading.parents ?? [])]) used.add(each);
    }
  }
  for (const entry of entries) {
    if (entry.type !== 'heading' || entry.literal || entry.gathers || used.has(entry)) continue;
    Object.assign(entry, remark(entry.row), { use: 'out' });
  }
}

/** The entries as `settleDraft` takes them, here and on the device. */
function draftRows(entries) {
  const indexes = new Map(entries.map((entry, index) => [entry, index]));
  return entries.map(({ row, use, line, label, amount, adjustment, ...entry }) => {
    const title = label || row.cells.find((_, at) => entry.kind !== 'header' && holdsText(row, at));
    return {
      row: row.number,
      use,
      line,
      label:
        entry.literal || !title
          ? title
          : title.slice(0, LIMITS.itemNameLength).replace(/(.) ?:$/, '$1'),
      text: line || use === 'heading' ? undefined : rowText(row),
      owed: (entry.owed && amount !== 0) || undefined,
      adjustment,
      discount: entry.covers && { amount: fromKopecks(Math.abs(amount)), covers: entry.covers },
      section: entry.section,
      parents: entry.parents?.map((parent) => indexes.get(parent)),
      gathers: entry.gathers,
      keptEmpty: use === 'heading' ? entry.literal : undefined,
    };
  });
}

function otherRows(entries, problems) {
  const listed = new Set(problems.map(({ row }) => row));
  for (const { use, row } of entries) if (use === 'line') listed.add(row.number);
  return entries
    .filter(({ row }) => !listed.has(row.number) && listed.add(row.number))
    .map(({ row, use, kind }) => ({ row: row.number, kind: kind ?? use, text: rowText(row) }));
}

/**
 * `mapping` (role -> column index) replaces the columns that we would choose. `names` are the words
 * for what the file leaves unnamed: the keys of `estimate_names` among the messages.
 */
export function previewRows(rawRows, { mapping, names }) {
  const rows = readRows(rawRows);
  if (!rows.length) throw new Refusal('estimate_empty');
  const { isOwn, tables, entries: shapes } = readShapes(rows, mapping, names);
  const rounding = readSums(shapes);
  markCover(shapes);
  const { end, stated } = findTotal(shapes, { openEnded: isOwn });
  const entries = decideUses(shapes, end, names);
  const lineCount = count(entries, ({ use }) => use === 'line');
  requireRoom(0, LIMITS.budgetItems, 'estimate_too_many_lines', lineCount);
  nestHeadings(entries);
  dropIdleHeadings(entries);

  const slack = Math.floor(rounding + roundingOf(stated ?? 0));
  const difference = stated === null ? 0 : addUp(entries, effectOf) - stated;
  // A larger one means a misreading, which a switch would only hide.
  if (Math.abs(difference) > slack && Math.abs(difference) <= stated / 4) {
    entries.push(offeredDifference(shapes[end], -difference, names));
  }
  const draft = {
    rows: draftRows(entries),
    statedTotal: stated === null ? null : fromKopecks(stated),
    tolerance: fromKopecks(slack),
    names: { section: names.section, rounding: names.rounding },
  };
  const settled = settleDraft(draft);
  if (!isOwn) refuseStateNorms(rows, settled.reconciles);
  requireRoom(0, LIMITS.budgetSections, 'estimate_too_many_sections', settled.sections.length);

  const problems = rowProblems(entries, difference, slack);
  if (!settled.sections.length && !mapping && !problems.some(({ leftOut }) => leftOut)) {
    throw new Refusal('estimate_no_lines');
  }
  if (!mapping && !isOwn) problems.push(...layoutProblems(tables));
  return {
    ...settled,
    problems,
    otherRows: otherRows(entries, problems),
    columns: describeColumns(mainTable(tables)),
    draft,
  };
}
