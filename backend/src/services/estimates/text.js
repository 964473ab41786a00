// Estimates as CSV or pasted text: bytes to rows of cells, and a budget back to text.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '@turnkey/domain/errors';
import { budgetToRows, isOwnHeader } from '@turnkey/domain/estimate/ownFormat';
import { estimateScore } from '@turnkey/domain/estimate/columns/tables';
import { bestOf } from '@turnkey/domain/import/lists';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { detect } from 'jschardet';
import { MAX_CELLS, MAX_COLUMNS, MAX_ROWS, tooManyRows, tooWide } from './sizes.js';

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1251'];
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE = { characters: 32_000, rows: 120 };
const MAX_ROW_BYTES = 64_000;

export function decode(bytes) {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw new Refusal('estimate_not_text');
  return legacyHookDecode(bytes, encoding.replace(/-sig$/i, ''));
}

/** Drops Excel's `sep=` hint, and the empty rows that it saves below a formatted table. */
function withoutPadding(text) {
  let end = text.length;
  while (end > 0 && ' \t\r\n;,'.includes(text[end - 1])) end -= 1;
  return text.slice(0, end).replace(/^"?sep=."?\r?\n/i, '');
}

const split = (text, delimiter, options) =>
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_quotes: true,
    relax_column_count: true,
    ...options,
  });

/** Titles and decimal commas mislead a count of delimiters; the right one yields an estimate. */
function chooseDelimiter(text) {
  const sample = text.slice(0, SAMPLE.characters);
  const options = { to: SAMPLE.rows, skip_records_with_error: true };
  const score = (delimiter, quote) =>
    estimateScore(
      split(sample, delimiter, { ...options, quote }).map((row) => row.slice(0, MAX_COLUMNS)),
    );
  const scored = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map((delimiter) => ({
    delimiter,
    score: score(delimiter, '"') || score(delimiter, null),
  }));
  return bestOf(scored, (candidate) => candidate.score) ?? { score: 0 };
}

const openQuote = (row) => new Refusal('estimate_open_quote', { params: { row } });

/** Refuses by counting alone, since parsing millions of cells would take seconds. */
function requireSaneSize(text, delimiter) {
  let cells = 0;
  for (let at = text.indexOf(delimiter); at >= 0; at = text.indexOf(delimiter, at + 1)) cells += 1;
  if (cells <= MAX_CELLS) return;
  throw text.split('\n', MAX_ROWS + 1).length > MAX_ROWS ? tooManyRows() : tooWide();
}

/** A stray quote that a later one closes hides the rows between them in one cell. */
function findSwallowedRow(rows, delimiter) {
  if (isOwnHeader(rows[0] ?? [])) return -1;
  const figureCell = new RegExp(`[${delimiter}]\\d[^${delimiter}\\r\\n]{0,30}[${delimiter}\\r\\n]`);
  const hidesRows = (cell) =>
    /[\r\n]/.test(cell) && cell.split(delimiter, 3).length > 2 && figureCell.test(cell);
  return rows.findIndex((row) => row.some(hidesRows));
}

function splitWithinLimits(text, delimiter, quote) {
  let rows;
  try {
    rows = split(text, delimiter, { quote, to: MAX_ROWS + 1, max_record_size: MAX_ROW_BYTES });
  } catch (error) {
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') throw openQuote(error.records + 1);
    if (error.code !== 'CSV_MAX_RECORD_SIZE') throw error;
    throw error.quoting ? openQuote(error.records + 1) : tooWide();
  }
  if (rows.length > MAX_ROWS) throw tooManyRows();
  if (rows.some((row) => row.length > MAX_COLUMNS)) throw tooWide();
  const swallowed = findSwallowedRow(rows, delimiter);
  if (swallowed >= 0) throw openQuote(swallowed + 1);
  return rows;
}

function readCells(text, delimiter) {
  requireSaneSize(text, delimiter);
  try {
    return splitWithinLimits(text, delimiter, '"');
  } catch (error) {
    // The clipboard leaves a cell's own quotes as they are, so there a stray one is just text.
    if (error.code !== 'estimate_open_quote' || delimiter !== '\t') throw error;
    return splitWithinLimits(text, delimiter, null);
  }
}

/** Rows of cells. With `hasMapping`, the user has said that it is an estimate. */
export function textToRows(padded, hasMapping) {
  const text = withoutPadding(padded);
  if (!text) throw new Refusal('estimate_empty');
  const { delimiter, score } = chooseDelimiter(text);
  if (!delimiter || (!score && !hasMapping)) throw new Refusal('estimate_not_found');
  return readCells(text, delimiter);
}

/** The budget as lines of CSV that Excel in that language opens right. Formulas come guarded. */
export function* estimateLines(budget, language) {
  const options = {
    delimiter: language === 'en' ? ',' : ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t;]/,
  };
  yield '\ufeff';
  for (const row of budgetToRows(budget, language)) yield stringify([row], options);
}
