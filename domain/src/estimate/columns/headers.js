// Finds the header rows of a file.
import { hasFigures } from '../cells.js';
import { headerKind, isMoneyKind } from './headerWords.js';

const countKnown = (cells) => cells.filter(headerKind).length;

/** The `1 2 3 4 5` row. It may have gaps or a «2а», where columns were removed or added. */
export function countsColumns({ cells }) {
  const numbers = cells.filter((cell) => cell && !/^\d\d?[а-г]$/.test(cell));
  const rises = (cell, at) => /^\d\d?$/.test(cell) && Number(cell) > Number(numbers[at - 1] ?? 0);
  return numbers.length >= 3 && /^1\D?$/.test(cells.find(Boolean)) && numbers.every(rises);
}

function mayBeHeader(row) {
  if (!row) return false;
  // A rate or a year may stand beside a header, but then its words must leave no doubt.
  const needed = hasFigures(row) ? 4 : 2;
  const texts = row.cells.filter((cell, at) => cell && !row.figures[at]);
  return texts.length >= needed && countKnown(texts) >= needed;
}

/** A merged upper cell is saved in its first column only, and covers those that follow. */
function joinRows(upper, lower) {
  let spanning = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    spanning = upper[index] || (lower[index] && lower[index - 1] ? spanning : '');
    return [...new Set([spanning, lower[index]])].filter(Boolean).join(' ');
  });
}

function isHeader(cells) {
  const kinds = cells.map(headerKind);
  const has = (...wanted) => kinds.some((kind) => wanted.includes(kind));
  return kinds.some(isMoneyKind) && has('name', 'subject', 'section', 'qty', 'unit', 'position');
}

function headerAt(rows, index) {
  const [row, next] = [rows[index], rows[index + 1]];
  if (!mayBeHeader(row)) return null;
  if (mayBeHeader(next)) {
    const cells = joinRows(row.cells, next.cells);
    if (isHeader(cells)) return { index, height: 2, cells };
  }
  return isHeader(row.cells) ? { index, height: 1, cells: row.cells } : null;
}

/** Every header, as `{index, height, cells}`: a file may repeat it, or stack unlike tables. */
export function findHeaders(rows) {
  const headers = [];
  for (let index = 0; index < rows.length; index += 1) {
    const header = headerAt(rows, index);
    if (!header) continue;
    // Further down, two header words are too few: «Работы на высоте | цена уточняется» is a line.
    const first = headers[0];
    if (first && countKnown(header.cells) < Math.min(3, countKnown(first.cells))) continue;
    headers.push(header);
    index += header.height - 1;
  }
  return headers;
}
