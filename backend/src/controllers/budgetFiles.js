import { markOverlap } from '@turnkey/domain/budget/overlap';
import { problemParams } from '@turnkey/domain/estimate/problems';
import { formatMoney, sumMoney } from '@turnkey/domain/money';
import { translate } from '../config/translate.js';
import { importEstimate, undoImport } from '../services/budget/imports.js';
import { loadBudget } from '../services/budget/store.js';
import { exportEstimate, previewEstimate } from '../services/estimateFile.js';
import { presentBudget, presentChange } from './presentBudget.js';

// Short enough in Cyrillic for file systems that allow a name 255 bytes.
const FILE_NAME_CHARACTERS = 60;

const currentBudget = async (call) => presentBudget(call, await loadBudget(call.project));

/** One note for all the lines that the budget already has, at the first of them. */
function duplicatesNote(duplicates, language) {
  const [{ row, name }] = duplicates;
  const total = formatMoney(sumMoney(duplicates.map((line) => line.total)), language);
  const params = { lines: duplicates.length, total };
  return {
    row,
    kind: 'note',
    leftOut: false,
    code: 'estimate_already_in_budget',
    params,
    text: name,
  };
}

export async function preview(call) {
  const { language, query, rawBody } = call;
  const estimate = previewEstimate(Buffer.isBuffer(rawBody) ? rawBody : Buffer.alloc(0), {
    mapping: Object.keys(query).length > 0 ? query : undefined,
    defaultSectionName: translate(language, 'budget_default_section'),
  });
  const sections = markOverlap(estimate.sections, await currentBudget(call));
  const duplicates = sections.flatMap(({ items }) => items.filter((item) => item.duplicate));
  const notes = duplicates.length > 0 ? [duplicatesNote(duplicates, language)] : [];
  return {
    ...estimate,
    sections,
    duplicateCount: duplicates.length,
    problems: [...notes, ...estimate.problems].map((problem) => ({
      ...problem,
      message: translate(language, problem.code, problemParams(problem, language)),
    })),
  };
}

export const confirm = async (write) =>
  presentChange(write, await importEstimate(write, write.body));

export const undo = async (write) => presentChange(write, await undoImport(write));

function fileNameOf({ project, language }) {
  const name = project.name.replace(/[\p{C}\s\\/:*?"<>|%]+/gu, ' ');
  const short = [...name].slice(0, FILE_NAME_CHARACTERS).join('').trim();
  return `${translate(language, 'budget_file_name', { project: short })}.csv`;
}

export async function download(call) {
  const csv = exportEstimate(await currentBudget(call), call.language);
  return (_request, response) => response.attachment(fileNameOf(call)).send(csv);
}
