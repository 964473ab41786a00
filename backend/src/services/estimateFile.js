// Estimates as files: bytes to rows of cells and back. Their meaning is in domain/src/estimate.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '@turnkey/domain/errors';
import { bestOf } from '@turnkey/domain/estimate/columns';
import { budgetToRows, isOwnHeader } from '@turnkey/domain/estimate/ownFormat';
import { previewRows } from '@turnkey/domain/estimate/preview';
import { estimateScore } from '@turnkey/domain/estimate/tables';
import { LIMITS } from '@turnkey/domain/limits';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { detect } from 'jschardet';

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1251'];
const XLS_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE = { characters: 32_000, rows: 120 };
// Room for a heading, a note or a blank row beside every line of the largest budget.
const MAX_ROWS = 3 * LIMITS.budgetItems;
const MAX_COLUMNS = 256;
const MAX_CELLS = 20 * MAX_ROWS;
const MAX_ROW_BYTES = 64_000;

function refuseBinary(bytes, mimeType) {
  if (mimeType === 'application/pdf') return new Refusal('estimate_pdf');
  const isSpreadsheet = /zip|spreadsheet/.test(mimeType) || bytes.indexOf(XLS_SIGNATURE) === 0;
  return new Refusal(isSpreadsheet ? 'estimate_spreadsheet' : 'estimate_not_text');
}

function decode(bytes) {
  const { encoding, mimeType } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw refuseBinary(bytes, mimeType);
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

const tooWide = () => new Refusal('estimate_too_wide', { params: { limit: MAX_COLUMNS } });
const openQuote = (row) => new Refusal('estimate_open_quote', { params: { row } });

/** Refuses by counting alone, since parsing millions of cells would take seconds. */
function requireSaneSize(text, delimiter) {
  let cells = 0;
  for (let at = text.indexOf(delimiter); at >= 0; at = text.indexOf(delimiter, at + 1)) cells += 1;
  if (cells <= MAX_CELLS) return;
  throw text.split('\n', MAX_ROWS + 1).length > MAX_ROWS ? tooManyRows() : tooWide();
}

const tooManyRows = () =>
  new Refusal('estimate_too_many_rows', { params: { limit: MAX_ROWS, lines: LIMITS.budgetItems } });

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

/**
 * What importing a file or a paste would add. Throws a Refusal that names the cause. Word each
 * problem from its `code` and `problemParams(problem, language)` of estimate/problems.js.
 */
export function previewEstimate(bytes, { mapping, defaultSectionName }) {
  if (bytes.length > LIMITS.estimateBytes) {
    const params = { limit: LIMITS.estimateBytes / 1024 ** 2 };
    throw new Refusal('estimate_file_too_large', { status: 413, params });
  }
  const text = bytes.length ? withoutPadding(decode(bytes)) : '';
  if (!text) throw new Refusal('estimate_empty');
  const { delimiter, score } = chooseDelimiter(text);
  if (!delimiter || (!score && !mapping)) throw new Refusal('estimate_not_found');
  return previewRows(readCells(text, delimiter), { mapping, defaultSectionName });
}

/** The budget as CSV that Russian Excel opens right. The rows come with formulas guarded. */
export const exportEstimate = (budget, language) =>
  stringify(budgetToRows(budget, language), {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t]/,
  });
