// A workbook's sheets as rows of the values stored in them. No formula or macro is read or run.
import { read, set_cptable, SSF } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel.full.mjs';
import { Refusal } from '@turnkey/domain/errors';
import { count } from '@turnkey/domain/import/lists';
import { MAX_CELLS, MAX_COLUMNS, MAX_ROWS, tooManyRows, tooWide } from './sizes.js';
import { requireModestZip } from './unpackedSize.js';

set_cptable(codePages);

// Far enough past the limit that a table which runs over it is seen to.
const ROWS_READ = MAX_ROWS + 1000;
const OPTIONS = {
  dense: true,
  raw: true,
  // For an old .xls that names no code page, as 1C's do.
  codepage: 1251,
  cellNF: true,
  cellFormula: false,
  cellHTML: false,
  cellText: false,
  sheetRows: ROWS_READ,
};
// Dollars are `[$$-409]`. A bare `$` is how a file says "the currency of whoever opens me".
const FOREIGN_FORMAT = /(?<=\[\$)\$|[€£¥₸₴₹]|USD|EUR/;

function valueOf({ t: type, v: value, z: format = '' } = {}) {
  if (type === 'e') return '#N/A';
  if (type !== 'n' || !Number.isFinite(value)) return String(value ?? '');
  if (format.endsWith('%')) return `${Number((value * 100).toFixed(8))}%`;
  if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd', value);
  const currency = FOREIGN_FORMAT.exec(format)?.[0];
  return currency ? `${value} ${currency}` : value;
}

/** Some programs store a merged cell's value again in each column that it covers. */
function clearCovered(rows, merges) {
  for (const { s: start, e: end } of merges) rows[start.r]?.fill(undefined, start.c + 1, end.c + 1);
}

function rowsOf({ '!data': rows = [], '!merges': merges = [] } = {}) {
  let cells = 0;
  clearCovered(rows, merges);
  return Array.from(rows, (row = [], index) => {
    const isFilled = (cell) => valueOf(cell) !== '';
    // Estimating programs keep their own figures far to the right of the table.
    const length = row.slice(0, MAX_COLUMNS).findLastIndex(isFilled) + 1;
    cells += length;
    if (length > 0 && index >= MAX_ROWS) throw tooManyRows();
    if (count(row, isFilled) > MAX_COLUMNS || cells > MAX_CELLS) throw tooWide();
    return Array.from({ length }, (_, column) => valueOf(row[column]));
  });
}

function open(content) {
  try {
    if (content.indexOf('PK') === 0) requireModestZip(content);
    return read(content, { ...OPTIONS, type: typeof content === 'string' ? 'string' : 'buffer' });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      /password|Encrypted|ODS Encryption/.test(error.message)
        ? 'estimate_password'
        : 'estimate_damaged',
    );
  }
}

/** Each sheet as `{name, hidden, readRows}`, from a file's bytes or the text of an HTML or XML one. */
export function readWorkbook(content) {
  const { SheetNames: names, Sheets: sheets, Workbook: book } = open(content);
  return names.map((name, index) => ({
    name,
    hidden: Boolean(book?.Sheets?.[index]?.Hidden),
    readRows: () => rowsOf(sheets[name]),
  }));
}
