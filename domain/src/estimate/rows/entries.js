// Turns tables into one list of entries: each row's shape, and what its place and neighbours add.
import { toKopecks } from '../../import/kopecks.js';
import { addUp } from '../../import/lists.js';
import { fold, hasFigures, holdsText, rateIn, textAt } from '../cells.js';
import { countsColumns } from '../columns/headers.js';
import { headerKind } from '../columns/headerWords.js';
import { roundingOf } from './line.js';
import {
  isBulleted,
  isNumberedUnder,
  isRemark,
  isTitle,
  mentionsMoney,
  totalScope,
} from './rowWords.js';
import { heading, leftOut, other, readEntry, remark, strayAmount } from './shape.js';

/** Right under the header, the columns' numbers may be in any order. */
function isColumnNumbers(row, { header, roles, rows }) {
  if (countsColumns(row)) return true;
  if (!header || row !== rows[0]) return false;
  const indexes = Object.values(roles).filter((index) => index !== undefined);
  const numbers = indexes.map((index) => Number(row.figures[index]?.value));
  const isSmall = (number) => Number.isInteger(number) && number > 0 && number < 100;
  return numbers.every(isSmall) && new Set(numbers).size === numbers.length;
}

/** Materials that stand beside a job with a quantity of their own are a second line. */
function entriesOfRow(row, table, file) {
  const { roles, beside } = table;
  if (!roles) return [hasFigures(row) ? leftOut(row, 'estimate_unread') : remark(row)];
  if (isColumnNumbers(row, table)) return [other(row, 'header')];
  if (!row.figures[beside?.qty] || !row.figures[beside.price]) return [readEntry(row, table, file)];
  const hasJob = holdsText(row, roles.name) || row.figures[roles.price];
  const sides = hasJob ? [{ ...roles, materialSum: undefined }, beside] : [beside];
  return sides.map((side) => readEntry(row, { ...table, roles: side }, file));
}

/** A section column names the section on its first row at least; a change starts the next. */
function withColumnSections(entries, roles) {
  if (roles?.section === undefined) return entries;
  let path = [];
  return entries.flatMap((entry) => {
    const { row, type, label, says, column } = entry;
    const [outer, inner] = [textAt(row, roles.section), textAt(row, roles.subsection)];
    if (!label || says === 'total' || !(outer || inner)) return [entry];
    const next = outer && outer !== path[0] ? [outer, inner] : [path[0], inner || path[1]];
    const changes = next.some((name, level) => name !== path[level]);
    path = next;
    const start = heading(row, next.filter(Boolean).join(' / '), { gathers: true });
    if (type === 'heading' && column !== roles.name) return [start];
    const own = type === 'heading' ? leftOut(row, 'estimate_no_price') : entry;
    return changes ? [start, own] : [own];
  });
}

/** Rows above the first header are titles. One may state the total, and the last name a section. */
function entriesAbove(rows, opensSection, file) {
  return rows.map((row) => {
    const label = row.cells.find(Boolean);
    const total = row.cells
      .map((cell, at) => holdsText(row, at) && strayAmount(row, cell, file))
      .find((entry) => entry?.says === 'total' || entry?.says === 'cost');
    if (total) return { ...other(row, 'total'), announced: total };
    if (hasFigures(row) || row.cells.some(mentionsMoney)) {
      return leftOut(row, 'estimate_above_table');
    }
    const isName = row === rows.at(-1) && !isRemark(label) && !isTitle(label);
    return isName && opensSection
      ? heading(row, label, { column: row.cells.indexOf(label) })
      : other(row, 'title');
  });
}

const nameHeaderOf = ({ header, roles }) => header?.cells[roles?.name] ?? '';

/** Stacked tables may name their section in the header: «Кухня | Ед. | Кол-во | Цена». */
function headerEntries(table, namesVary) {
  const label = nameHeaderOf(table);
  const namesSection = namesVary && label && !['name', 'section'].includes(headerKind(label));
  return (table.header?.rows ?? []).map((row, at) =>
    namesSection && at === 0 ? heading(row, label, { column: -1 }) : other(row, 'header'),
  );
}

/** The share in a row whose figure is no money: «Скидка, % | 10», «Коэффициент | 1,2». */
function factorOf({ row, label, amount, measured } = {}) {
  if (measured || !(amount > 0 && amount <= 100_00)) return undefined;
  if (row.cells.some((cell) => /^[^\d]*%\)?:?$/.test(cell))) return amount / 100_00;
  return /коэф/i.test(label) ? Math.abs(amount / 100 - 1) : undefined;
}

/** A sum gets the `rate` that its row names, or the row above, if that has no sum: «Скидка 10%». */
function withRate(entry, index, entries) {
  if (entry.type !== 'priced' || entry.measured) return entry;
  if (factorOf(entry)) return remark(entry.row);
  const above = entries[index - 1];
  const rows = above && above.type !== 'priced' ? [entry.row, above.row] : [entry.row];
  const rate = rows.flatMap(({ cells }) => cells.map(rateIn)).find(Boolean) ?? factorOf(above);
  // A share of other rows is rounded apart from them.
  return rate ? { ...entry, rate, slack: roundingOf(entry.amount) } : entry;
}

/** A total before any line is of the whole, wherever it stands. */
function markAnnounced(entries) {
  const first = entries.find(({ type }) => type === 'priced');
  if (first?.says === 'total' && totalScope(first.label) === 'grand') first.announced = first;
}

/** The rows of a wardrobe's parts, «1.1 Корпус» or «- двери», are inside the price that they come to. */
function markParts(entries) {
  for (const [index, whole] of entries.entries()) {
    if (!whole.measured || !whole.line || isBulleted(whole)) continue;
    let end = index + 1;
    while (
      entries[end]?.line &&
      (isBulleted(entries[end]) || isNumberedUnder(whole, entries[end]))
    ) {
      end += 1;
    }
    const parts = entries.slice(index + 1, end);
    const sum = addUp(parts, ({ amount }) => amount);
    // Numbered rows that come to its whole sum make it a section instead.
    const isIncluded =
      sum === whole.amount ? parts.every(isBulleted) : sum === toKopecks(whole.line.unitPrice);
    // A single row may have that price by chance.
    if (isIncluded && parts.length > 1) for (const part of parts) part.says = 'included';
  }
}

/** `file` has its `decimalMark`, and the `names` for what it leaves unnamed. */
export function readEntries({ above, tables }, file) {
  const namesVary = new Set(tables.map(nameHeaderOf).map(fold)).size > 1;
  const entries = tables
    .flatMap((table) => {
      const own = table.rows.flatMap((row) => entriesOfRow(row, table, file));
      return [...headerEntries(table, namesVary), ...withColumnSections(own, table.roles)];
    })
    .map(withRate);
  markAnnounced(entries);
  markParts(entries);
  const flow = entries.filter(({ type }) => type !== 'other');
  const lacksFirstHeading =
    flow[0]?.type === 'priced' &&
    flow.some(({ type }, at) => type === 'heading' && flow[at + 1]?.measured);
  return [...entriesAbove(above, lacksFirstHeading, file), ...entries];
}
