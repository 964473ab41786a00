// What each row is by its shape alone. An entry has its `row` and a `type`:
//   priced   it holds money, as `readLine` gives it; the sums will tell what it is
//   heading  text alone, its `label`
//   other    a title, header or remark, by `kind`, or a row that is left out for a `problem`
import { FIGURE_ROLES } from '../../import/roles.js';
import { LIMITS } from '../../limits.js';
import {
  fold,
  hasFigures,
  holdsText,
  isEmptyMark,
  rateIn,
  readRow,
  unguardText,
} from '../cells.js';
import { headerKind } from '../columns/headerWords.js';
import { readLine, roundingOf } from './line.js';
import { isRemark, isTitle, rowSays, saysSection } from './rowWords.js';

const AMOUNT_AFTER_LABEL =
  /^(\D+?(?:\d+ ?%)?)[\s:=—–]+(\d[\d\s.,]*)(?:р\.?$|$|(?:\(.*?\) ?)?(?:руб|₽|rub)\S*(?: (\d\d) коп)?)/i;
const MONEY_IN_TEXT = /\d ?(₽|руб|р\.|rub)/i;

export const other = (row, kind) => ({ type: 'other', row, kind });
export const leftOut = (row, code) => ({ type: 'other', row, problem: [code] });
export const remark = (row) =>
  row.cells.some((cell) => /\d/.test(cell))
    ? leftOut(row, 'estimate_remark')
    : other(row, 'remark');
const heading = (row, label, rest) => ({ type: 'heading', row, label, ...rest });

/** A row that may be a line. `facts` are its `label` and `unit`, and whatever else is known. */
export function pricedEntry(row, table, { unit = '', ...facts }, { decimalMark, names }) {
  const read = readLine(row, table, { name: facts.label || names.unnamed, unit }, decimalMark);
  if (!facts.label) read.doubt = ['estimate_no_name'];
  return { type: read.line || read.amount ? 'priced' : 'other', row, ...facts, ...read };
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

/** A merged cell is saved in its first column, so a label may stand outside the name's column. */
function labelColumn(row, roles, measured) {
  const named = !isEmptyMark(row.cells[roles.name]);
  const texts = [...row.cells.keys()].filter(
    (at) => (!named || at < roles.name) && holdsText(row, at),
  );
  const total = texts.find((at) => rowSays(row.cells[at], measured) === 'total');
  return total ?? (named ? roles.name : texts.find((at) => !measured || at !== roles.unit));
}

/** A total or an adjustment may have its sum in any column, or after its words: «Итого: 35 руб.». */
function strayAmount(row, label, file) {
  const [, words = label, amount, kopecks] =
    (!hasFigures(row) &&
      /:|[.,]\d\d|\d{3}/.test(label) &&
      AMOUNT_AFTER_LABEL.exec(label.slice(0, 200))) ||
    [];
  const source = amount ? readRow([kopecks ? `${amount.trim()},${kopecks}` : amount]) : row;
  const sum = source.figures.findLastIndex(Boolean);
  const says = rowSays(words);
  if (!says || sum < 0 || (!amount && sum < row.cells.indexOf(label))) return undefined;
  return { ...pricedEntry(source, { roles: { sum } }, { label: words, says }, file), row };
}

function textEntry(row, roles, { label, column, position }) {
  if (rowSays(label) === 'total') return other(row, 'total');
  const isAside = column > Math.max(roles.name, roles.section ?? 0, roles.subsection ?? 0);
  const isName = label && !isAside && label.length <= LIMITS.nameLength && !isRemark(label);
  return isName && !MONEY_IN_TEXT.test(label)
    ? heading(row, label, { column, position })
    : remark(row);
}

function readEntry(row, table, file) {
  const { roles } = table;
  if (isColumnNumbers(row, table)) return other(row, 'header');
  const isFigure = (at) => Boolean(Number(row.figures[at]?.value));
  const textOf = (role) => (isEmptyMark(row.cells[roles[role]]) ? '' : row.cells[roles[role]]);
  const hasPrice = isFigure(roles.price) || isFigure(roles.materialPrice);
  const measured =
    isFigure(roles.qty) && textOf('unit') !== '%' && (hasPrice || textOf('unit') !== '');
  const column = labelColumn(row, roles, measured);
  const label = unguardText(row.cells[column] ?? '');
  const unit = column === roles.unit ? '' : unguardText(textOf('unit'));
  const position = column === roles.position ? '' : textOf('position');

  const cells = FIGURE_ROLES.map((role) => roles[role]).filter((at) => at !== column);
  if (
    !cells.some((at) => at !== roles.qty && isFigure(at)) ||
    (!textOf('qty') && !isFigure(roles.sum))
  ) {
    const stray = strayAmount(row, label, file);
    if (stray?.amount) return stray;
  }
  if (!cells.some(isFigure)) {
    const words = cells.filter((at) => holdsText(row, at));
    if (!table.header && words.length > 1 && row === table.rows[0]) return other(row, 'header');
    if (!label && !words.length && !hasFigures(row)) return remark(row);
    if (!label || (!unit && !words.length)) {
      const hasOthers = row.cells.some((_, at) => isFigure(at) && at !== roles.position);
      return hasOthers
        ? leftOut(row, 'estimate_unread')
        : textEntry(row, roles, { label, column, position });
    }
  }

  // «Резерв плитки, 3 м²» is a purchase.
  const isGoods = measured && unit && !label.includes('%') && label.includes(' ');
  const said = rowSays(label, measured);
  const says = isGoods && (said === 'reserve' || said === 'payment') ? undefined : said;
  return pricedEntry(row, table, { label, unit, column, position, says, measured, hasPrice }, file);
}

/** Materials that stand beside a job with a quantity of their own are a second line. */
function readRowEntries(row, table, file) {
  const { roles, beside } = table;
  if (!roles) return [hasFigures(row) ? leftOut(row, 'estimate_unread') : remark(row)];
  if (!row.figures[beside?.qty] || !row.figures[beside.price] || isColumnNumbers(row, table)) {
    return [readEntry(row, table, file)];
  }
  const hasJob = holdsText(row, roles.name) || row.figures[roles.price];
  const sides = hasJob ? [{ ...roles, materialSum: undefined }, beside] : [beside];
  return sides.map((side) => readEntry(row, { ...table, roles: side }, file));
}

/** A section column names the section on its first row at least; a change starts the next. */
function withColumnSections(entries, roles) {
  if (roles?.section === undefined) return entries;
  let path = [];
  return entries.flatMap((entry) => {
    if (!entry.label || entry.says === 'total') return [entry];
    const [outer, inner] = [roles.section, roles.subsection].map((at) =>
      isEmptyMark(entry.row.cells[at]) ? '' : unguardText(entry.row.cells[at]),
    );
    const next = outer && outer !== path[0] ? [outer, inner] : [path[0], inner || path[1]];
    const changed = (outer || inner) && next.some((name, level) => name !== path[level]);
    path = next;
    const start = heading(entry.row, next.filter(Boolean).join(' / '), { gathers: true });
    if (entry.type !== 'heading' || !(outer || inner)) return changed ? [start, entry] : [entry];
    const own = entry.column === roles.name ? [leftOut(entry.row, 'estimate_no_price')] : [];
    return changed || !own.length ? [start, ...own] : own;
  });
}

/** Rows above the first header are titles. One may state the total, and the last name a section. */
function entriesAbove(rows, opensSection, file) {
  return rows.map((row, index) => {
    const label = row.cells.find(Boolean);
    const [total] = row.cells
      .map((cell, at) => holdsText(row, at) && strayAmount(row, cell, file))
      .filter((entry) => entry?.says === 'total' || entry?.says === 'cost');
    if (total) return { ...other(row, 'total'), announced: total.amount };
    if (hasFigures(row) || row.cells.some((cell) => MONEY_IN_TEXT.test(cell))) {
      return leftOut(row, 'estimate_above_table');
    }
    const isName = index === rows.length - 1 && !isRemark(label) && !isTitle(label);
    return isName && (opensSection || saysSection(label))
      ? heading(row, label, { column: row.cells.indexOf(label) })
      : other(row, 'title');
  });
}

/** Stacked tables may name their section in the header: «Кухня | Ед. | Кол-во | Цена». */
function headerEntries({ header, roles }, namesVary) {
  if (!header) return [];
  const entries = header.rows.map((row) => other(row, 'header'));
  const label = header.cells[roles?.name];
  if (!namesVary || !label || ['name', 'section'].includes(headerKind(label))) return entries;
  return [heading(header.rows[0], label, { column: -1 }), ...entries.slice(1)];
}

/** The share in a row whose figure is no money: «Скидка, % | 10», «Коэффициент | 1,2». */
function factorOf({ label = '', amount, measured }) {
  if (measured || !(amount > 0 && amount <= 100_00)) return undefined;
  if (/^[^\d]*%\)?:?$/.test(label)) return amount / 100_00;
  return /коэф/i.test(label) ? Math.abs(amount / 100 - 1) : undefined;
}

/** What only a row's neighbours tell. */
function amongNeighbours(entry, index, entries) {
  const [before, after] = [entries[index - 1], entries[index + 1]];
  if (entry.type === 'priced' && !entry.measured) {
    if (factorOf(entry)) return remark(entry.row);
    // «Скидка 10%» may have no sum, and leave it to the total below.
    const rows = before && before.type !== 'priced' ? [entry.row, before.row] : [entry.row];
    entry.rate =
      rows.flatMap(({ cells }) => cells.map(rateIn)).find(Boolean) ?? factorOf(before ?? {});
    // A share of other rows is rounded apart from them.
    if (entry.rate) entry.slack = roundingOf(entry.amount);
  }
  if (entry.type !== 'heading' || entry.gathers) return entry;
  if (isTitle(entry.label) && after?.type === 'heading') return remark(entry.row);
  const isNumbered = (next, step) =>
    next?.type === 'priced' && Number(next.position) === Number(entry.position) + step;
  const isUnpricedLine = entry.position && isNumbered(before, -1) && isNumbered(after, 1);
  return isUnpricedLine ? leftOut(entry.row, 'estimate_no_price') : entry;
}

/** `file` has its `decimalMark`, and the `names` for what it leaves unnamed. */
export function readEntries({ above, tables }, file) {
  const nameHeaders = new Set(
    tables.map(({ header, roles }) => fold(header?.cells[roles?.name] ?? '')),
  );
  const entries = tables
    .flatMap((table) => [
      ...headerEntries(table, nameHeaders.size > 1),
      ...withColumnSections(
        table.rows.flatMap((row) => readRowEntries(row, table, file)),
        table.roles,
      ),
    ])
    .map(amongNeighbours);
  const flow = entries.filter(({ type }) => type !== 'other');
  const lacksFirstHeading =
    flow[0]?.type === 'priced' &&
    flow.some(({ type }, at) => type === 'heading' && flow[at + 1]?.measured);
  return [...entriesAbove(above, lacksFirstHeading, file), ...entries];
}
