// Says what each row is. An entry has its `row` and a `type`:
//   item     a budget line, as `readLine` gives it; `lump` if the row has a sum alone
//   heading  a section's `label`
//   total    stated `amounts` and their `scope`
//   leftOut  a row that is not imported, with its `problem`
//   other    a title, header or remark, by `kind`
import { LIMITS } from '../limits.js';
import { fold, hasFigures, hasLetters, isEmptyMark, readFigure, unguardText } from './cells.js';
import { FIGURE_ROLES } from './columns.js';
import { headerKind, headerPart } from './headerWords.js';
import { adjustmentCode, isRemark, saysSection, totalScope } from './labels.js';
import { readLine, statedAmounts } from './line.js';

const AMOUNT_AFTER_LABEL = /^(\D+?)[\s:=—–]+(\d[\d\s.,]*\D{0,8})$/;
const MONEY_IN_TEXT = /\d ?(₽|руб|р\.|rub)/i;

export const other = (row, kind) => ({ type: 'other', row, kind });
export const leftOut = (row, code, params) => ({ type: 'leftOut', row, problem: [code, params] });
const heading = (row, label, column, position) => ({
  type: 'heading',
  row,
  label,
  column,
  position,
});

export function lineEntry(row, table, text, decimalMark) {
  const line = readLine(row, table, text, decimalMark);
  return line.leftOut ? leftOut(row, ...line.leftOut) : { type: 'item', row, ...line };
}

export function totalEntry(row, roles, scope, decimalMark, inLabel) {
  const sums = [row.figures[roles.sum], row.figures[roles.materialSum]].filter(Boolean);
  const last = row.figures.findLast((figure, at) => figure && at !== roles.position) ?? inLabel;
  if (!sums.length && !last) return other(row, 'total');
  const amounts = statedAmounts(sums.length ? sums : [last], decimalMark);
  return { type: 'total', row, scope, amounts };
}

/** The `1 2 3 4 5` row. Right under the header it may have gaps, where columns were removed. */
function isColumnNumbers(row, { header, roles, rows }) {
  const filled = row.cells.filter(Boolean);
  if (filled.length >= 3 && filled.every((cell, index) => cell === String(index + 1))) return true;
  if (!header || row !== rows[0]) return false;
  const indexes = Object.values(roles).filter((index) => index !== undefined);
  const numbers = indexes.map((index) => Number(row.figures[index]?.value));
  const isSmall = (number) => Number.isInteger(number) && number > 0 && number < 100;
  return numbers.every(isSmall) && new Set(numbers).size === numbers.length;
}

export const remark = (row) =>
  row.cells.some((cell) => /\d/.test(cell))
    ? leftOut(row, 'estimate_remark')
    : other(row, 'remark');

/** A merged cell is saved in its first column, so a label may stand outside the name's column. */
function labelColumn(row, roles) {
  if (!isEmptyMark(row.cells[roles.name])) return roles.name;
  const isLabel = (cell, at) => !row.figures[at] && hasLetters(cell) && !isEmptyMark(cell);
  const total = row.cells.findIndex((cell, at) => isLabel(cell, at) && totalScope(cell));
  return total >= 0 ? total : row.cells.findIndex(isLabel);
}

function readEntry(row, table, decimalMark) {
  if (isColumnNumbers(row, table)) return other(row, 'header');
  const { roles } = table;
  const textOf = (role) => (isEmptyMark(row.cells[roles[role]]) ? '' : row.cells[roles[role]]);
  const has = (...some) => some.some((role) => row.figures[roles[role]]);
  const column = labelColumn(row, roles);
  const label = unguardText(row.cells[column] ?? '');
  const unit = column === roles.unit ? '' : unguardText(textOf('unit'));
  const position = row.cells[roles.position] ?? '';
  const figures = row.figures.filter((figure, at) => figure && at !== roles.position);
  const priced = has('price', 'materialPrice');
  const measured = has('qty') && (priced || unit !== '');

  const adjustment = adjustmentCode(label, { measured, goods: measured && /^[^%]+$/.test(unit) });
  if (adjustment && (figures.length || /\d/.test(label))) return leftOut(row, adjustment);
  const [, words, amount = ''] =
    (!figures.length && AMOUNT_AFTER_LABEL.exec(label.slice(0, 200))) || [];
  const inLabel = /:|[.,]\d\d|\d{3}/.test(label) ? readFigure(amount) : null;
  const scope = totalScope(inLabel ? words : label, measured);
  // Work and materials side by side make one line, so a total of either has no twin of ours.
  const addsMaterials = (roles.materialPrice ?? roles.materialSum) !== undefined;
  if (scope === 'part' && addsMaterials && headerPart(label)) return other(row, 'total');
  if (scope) return totalEntry(row, roles, scope, decimalMark, inLabel);

  const filled = FIGURE_ROLES.filter((role) => textOf(role) && roles[role] !== column);
  if (!filled.length && !unit) {
    if (figures.length) return leftOut(row, 'estimate_unread');
    if (!label) return other(row, 'remark');
    const isAside = column > Math.max(roles.name, roles.section ?? 0, roles.subsection ?? 0);
    const isName = !isAside && label.length <= LIMITS.nameLength && !isRemark(label);
    if (!isName || MONEY_IN_TEXT.test(label)) return remark(row);
    return heading(row, label, column, column === roles.position ? '' : position);
  }

  const lump = !priced && !has('qty') && !unit;
  if (column !== roles.name && !(lump && label)) {
    if (figures.every(({ value }) => Number(value) === 0)) return remark(row);
    if (lump) return totalEntry(row, roles, 'unlabelled', decimalMark);
    return leftOut(row, 'estimate_no_name');
  }
  const entry = lineEntry(row, table, { name: label, unit }, decimalMark);
  return Object.assign(entry, { lump, label, column, position });
}

/** A section column names the section on its first row at least; a change starts the next. */
function withColumnSections(entries, roles) {
  if (roles.section === undefined) return entries;
  let path = [];
  return entries.flatMap((entry) => {
    const isLine = entry.type === 'item' || entry.type === 'heading' || entry.label;
    if (!isLine) return [entry];
    const [outer, inner] = [roles.section, roles.subsection].map((at) =>
      isEmptyMark(entry.row.cells[at]) ? '' : unguardText(entry.row.cells[at]),
    );
    const next = outer && outer !== path[0] ? [outer, inner] : [path[0], inner || path[1]];
    const changed = (outer || inner) && next.some((name, level) => name !== path[level]);
    path = next;
    const start = { ...heading(entry.row, outer || inner), path: next.filter(Boolean) };
    const fromColumn = entry.type === 'heading' && (outer || inner);
    if (!fromColumn) return changed ? [start, entry] : [entry];
    const own = entry.column === roles.name ? [leftOut(entry.row, 'estimate_no_price')] : [];
    return changed || !own.length ? [start, ...own] : own;
  });
}

/** Rows above the first header are titles, but for the last, which may name the first section. */
function entriesAbove(rows, opensSection) {
  return rows.map((row, index) => {
    const label = row.cells.find(Boolean);
    if (hasFigures(row) || row.cells.some((cell) => MONEY_IN_TEXT.test(cell))) {
      return leftOut(row, 'estimate_above_table');
    }
    const isName = index === rows.length - 1 && !isRemark(label);
    return isName && (opensSection || saysSection(label))
      ? heading(row, label, row.cells.indexOf(label), '')
      : other(row, 'title');
  });
}

/** Stacked tables may name their section in the header: «Кухня | Ед. | Кол-во | Цена». */
function headerEntries({ header, roles }, namesVary) {
  if (!header) return [];
  const entries = header.rows.map((row) => other(row, 'header'));
  const label = header.cells[roles.name];
  if (!namesVary || !label || ['name', 'section'].includes(headerKind(label))) return entries;
  return [heading(header.rows[0], label, -1, ''), ...entries.slice(1)];
}

export function readEntries({ above, tables }, decimalMark) {
  const nameHeaders = new Set(
    tables.map(({ header, roles }) => fold(header?.cells[roles.name] ?? '')),
  );
  const perTable = tables.map((table) => [
    ...headerEntries(table, nameHeaders.size > 1),
    ...withColumnSections(
      table.rows.map((row) => readEntry(row, table, decimalMark)),
      table.roles,
    ),
  ]);
  const entries = perTable.flat();
  const flow = entries.filter(({ type }) => type === 'item' || type === 'heading');
  const lacksFirstHeading = flow[0]?.type === 'item' && flow.some(({ type }) => type === 'heading');
  return [...entriesAbove(above, lacksFirstHeading), ...entries];
}
