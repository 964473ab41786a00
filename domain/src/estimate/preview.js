// From rows of cells to what an import would add, with every row accounted for. Each stage has a
// folder, and uses only the stages before it:
//   columns/  splits the rows into tables, and finds the columns whose products give the sums
//   rows/     makes an entry of each row by its shape alone: priced, a heading, or other
//   sums/     finds the reading of the priced entries under which the file's totals add up
//   outcome/  gives each entry its use in the budget, and lists what the user should know
import { Refusal, requireRoom } from '../errors.js';
import { settleDraft } from '../import/draft.js';
import { addUp, count } from '../import/lists.js';
import { LIMITS } from '../limits.js';
import { readRows } from './cells.js';
import { describeColumns } from './columns/layout.js';
import { decimalMarkOf, findTables, mainTable } from './columns/tables.js';
import { refuseOtherCurrency, refuseStateNorms } from './otherForms.js';
import { offeredDifference, withAdjustments } from './outcome/adjustments.js';
import { columnProblems } from './outcome/columnProblems.js';
import { settleHeadings } from './outcome/outline.js';
import { otherRows, rowProblems } from './outcome/problems.js';
import { toDraft } from './outcome/toDraft.js';
import { decideUses, effectOf } from './outcome/uses.js';
import { isOwnExport, ownTable, readOwnEntries } from './ownFormat.js';
import { readEntries } from './rows/entries.js';
import { roundingOf } from './rows/line.js';
import { markCover } from './sums/cover.js';
import { findTotal } from './sums/ending.js';
import { readSums } from './sums/search.js';

function readableTables(all, rows) {
  const tables = all.filter(({ roles }) => roles);
  refuseOtherCurrency(mainTable(tables) ?? mainTable(all));
  if (tables.length) return tables;
  refuseStateNorms(rows, false);
  throw new Refusal('estimate_not_found');
}

/**
 * `mapping` (role -> column index) replaces the columns that we would choose. `names` are the words
 * for what the file leaves unnamed: the keys of `estimate_names` among the messages.
 */
export function previewRows(rawRows, { mapping, names }) {
  const rows = readRows(rawRows);
  if (!rows.length) throw new Refusal('estimate_empty');
  const isOwn = isOwnExport(rows, mapping);

  const found = isOwn ? { tables: [ownTable(rows)] } : findTables(rows, mapping);
  const tables = readableTables(found.tables, rows);

  const file = { decimalMark: decimalMarkOf(tables), names };
  const shapes = isOwn ? readOwnEntries(tables[0], file) : readEntries(found, file);

  const rounding = readSums(shapes);
  markCover(shapes);
  const { end, stated } = findTotal(shapes, { openEnded: isOwn });

  decideUses(shapes, end);
  const entries = withAdjustments(shapes, end, names);
  const lineCount = count(entries, ({ use }) => use === 'line');
  requireRoom(0, LIMITS.budgetItems, 'estimate_too_many_lines', lineCount);
  settleHeadings(entries);

  const slack = Math.floor(rounding + roundingOf(stated ?? 0));
  const difference = stated === null ? 0 : addUp(entries, effectOf) - stated;
  // Rounding of over a rouble gets a switch too. Over a quarter is a misreading, which one would hide.
  if (Math.abs(difference) > Math.min(slack, 100) && Math.abs(difference) <= stated / 4) {
    entries.push(offeredDifference(shapes[end].row, -difference, names));
  }

  const draft = toDraft(entries, { stated, slack }, names);
  const settled = settleDraft(draft);
  if (!isOwn) refuseStateNorms(rows, settled.reconciles);
  requireRoom(0, LIMITS.budgetSections, 'estimate_too_many_sections', settled.sections.length);

  const problems = rowProblems(entries, difference, slack);
  if (!settled.sections.length && !mapping && !problems.some(({ leftOut }) => leftOut)) {
    throw new Refusal('estimate_no_lines');
  }
  if (!mapping && !isOwn) problems.push(...columnProblems(tables));
  return {
    ...settled,
    problems,
    otherRows: otherRows(entries, problems),
    columns: describeColumns(mainTable(tables)),
    draft,
  };
}
