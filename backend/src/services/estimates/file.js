// From a file's bytes to the preview of the sheet in it that reads best as an estimate.
import { detectCfbf } from '@file-type/cfbf';
import { Refusal } from '@turnkey/domain/errors';
import { previewRows } from '@turnkey/domain/estimate/preview';
import { addUp } from '@turnkey/domain/import/lists';
import { LIMITS } from '@turnkey/domain/limits';
import { fileTypeFromBuffer } from 'file-type';
import { chooseSheet } from './sheets.js';
import { decode, textToRows } from './text.js';

// A zip file, and the container of .xls and of any workbook with a password.
const WORKBOOK_STARTS = ['504b0304', 'd0cf11e0'];
// Accounting programs save these under the name .xls.
const MARKUP_TABLE = /^\s*(?=<)[^]*<(table|workbook)\b/i;

async function workbookSheets(content) {
  const { readWorkbook } = await import('./workbook.js');
  return readWorkbook(content);
}

async function explainDamage(error, bytes) {
  if (error.code !== 'estimate_damaged') throw error;
  const type = await fileTypeFromBuffer(bytes, { customDetectors: [detectCfbf] }).catch(() => {});
  throw /^(doc|ppt|od[tp])/.test(type?.ext) ? new Refusal('estimate_not_text') : error;
}

async function sheetsOf(bytes, hasMapping) {
  if (bytes.length === 0) throw new Refusal('estimate_empty');
  if (bytes.toString('latin1', 0, 5) === '%PDF-') throw new Refusal('estimate_pdf');
  if (WORKBOOK_STARTS.includes(bytes.toString('hex', 0, 4))) {
    return workbookSheets(bytes).catch((error) => explainDamage(error, bytes));
  }
  if (bytes.length > LIMITS.estimateBytes) {
    const params = { megabytes: LIMITS.estimateBytes / 2 ** 20 };
    throw new Refusal('body_too_large', { status: 413, params });
  }
  const text = decode(bytes);
  if (MARKUP_TABLE.test(text)) return workbookSheets(text.trimStart());
  return [{ readRows: () => textToRows(text, hasMapping) }];
}

function attempt({ name, hidden, readRows }, index, options) {
  try {
    const preview = previewRows(readRows(), options);
    return {
      name,
      hidden,
      index,
      preview,
      lineCount: addUp(preview.sections, ({ items }) => items.length),
    };
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    return { name, index, refusal, lineCount: 0 };
  }
}

/** `previewRows` of a file, with a workbook's `sheets`. Rejects with a Refusal that names the cause. */
export async function previewEstimate(bytes, { sheet, mapping, names }) {
  const sheets = await sheetsOf(bytes, Boolean(mapping));
  const attempts = sheets.map((each, index) =>
    attempt(each, index, { names, mapping: index === (sheet ?? index) ? mapping : undefined }),
  );
  const chosen = sheet === undefined ? chooseSheet(attempts) : attempts[sheet];
  if (!chosen) throw new Refusal('estimate_no_sheet', { field: 'sheet' });
  if (chosen.refusal) throw chosen.refusal;
  return {
    ...chosen.preview,
    sheet: chosen.index,
    sheets: attempts
      .filter(({ name }) => name !== undefined)
      .map(({ index, name, lineCount, preview }) => ({
        index,
        name,
        lineCount,
        total: preview?.total ?? null,
      })),
  };
}
