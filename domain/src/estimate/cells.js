// What one cell of an estimate holds.
import Big from 'big.js';
import { shorten } from '../import/shorten.js';
import { numberReadings } from '../numbers.js';

const FORMULA = /^'*[-=+@\t\r＝＋－＠]/;
const EMPTY_MARK = /^(?:[-–—−]+ ?(?:₽|р\.?|руб\.?)?|[xх×])$/i;
const SCIENTIFIC = /^-?\d(?:[.,]\d{1,20})?e[-+]?\d{1,2}$/i;
const UNIT =
  '(?:(?:кв|пог|куб|п)\\.? ?м|м\\.? ?(?:кв|пог|п)|м/п|[мm][23²³]?|шт|компл|кг|л|т|уп|рул|час|ч|pcs?|kg)\\.?';
const WITH_UNIT = new RegExp(`^(.*?[^ /]) ?/? ?(${UNIT})$`, 'i');
const LONGEST_FIGURE = 64;

/** Keeps a spreadsheet from running the text as a formula. */
export const guardText = (text) => (FORMULA.test(text) ? `'${text}` : text);
export const unguardText = (text) => (text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text);

export const tidyText = (text) =>
  text
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** Text for matching words: lower case, with single spaces for all punctuation. */
export const fold = (text) =>
  text
    .slice(0, 200)
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^a-zа-я0-9%№#]+/g, ' ')
    .trim();

export const isEmptyMark = (text) => !text || EMPTY_MARK.test(text);

/**
 * The readings of a number as `numberReadings` gives them, or null. Beyond what people type, it
 * takes what spreadsheets write, and a `unit` after the number ("12 м2", "500 ₽/шт").
 */
export function readFigure(cell) {
  if (cell.length > LONGEST_FIGURE || !/\d/.test(cell)) return null;
  const text = cell.replace(/^'|^="(.*)"$/, '$1').replace(/^\((.*)\)$/, '-$1');
  const readings = numberReadings(text);
  if (readings) return readings;
  if (SCIENTIFIC.test(text)) return { value: Big(text.replace(',', '.')).toFixed() };
  const [, number, unit] = WITH_UNIT.exec(text) ?? [];
  const measured = unit && numberReadings(number);
  return measured ? { ...measured, unit } : null;
}

// A double is exact to 15 digits, and a few operations on it spoil the last two.
export const withoutNoise = (value) => Big(value).prec(13).round(8);

/** The share that a text names: 0.15 for «Скидка 15%». */
export function rateIn(text) {
  const [, percent] = /(\d{1,3}(?:[.,]\d{1,8})?) ?%/.exec(text.slice(0, 200)) ?? [];
  return percent && Number(percent.replace(',', '.')) / 100;
}

/**
 * A row of the file: its 1-based `number`, its tidy `cells` and the `figures` in them. A workbook's
 * numbers come as numbers, and so have one reading, and no comma can have split them.
 */
export function readRow(values, index) {
  const raw = values.map((cell) =>
    typeof cell === 'number' ? withoutNoise(cell).toFixed() : cell,
  );
  const cells = raw.map((cell) => cell && tidyText(cell));
  const figures = cells.map((cell, at) =>
    typeof values[at] === 'number' ? { value: cell } : readFigure(cell),
  );
  const isFromWorkbook = values.some((value) => typeof value === 'number');
  return { number: index + 1, raw, cells, figures, isFromWorkbook };
}

export const readRows = (rawRows) => rawRows.map(readRow).filter((row) => row.raw.some(Boolean));

export const textAt = (row, at) => (isEmptyMark(row.cells[at]) ? '' : unguardText(row.cells[at]));
export const holdsText = (row, at) =>
  !row.figures[at] && !isEmptyMark(row.cells[at]) && /\p{L}/u.test(row.cells[at]);
export const isBlank = (row) => row.cells.every(isEmptyMark);
export const hasFigures = (row) => row.figures.some(Boolean);
export const rowText = (row) => shorten(row.cells.filter(Boolean).join(' · '), 200);
