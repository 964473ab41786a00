import { describeBudget, describeSection } from '@turnkey/domain/budget/figures';
import { translate } from '../config/translate.js';
import { mapRecords, paced } from '../database/largeReads.js';
import {
  listImports,
  loadPlanToCompare,
  requireImport,
  undoUpdate,
  updateImport,
} from '../services/budget/importVersions.js';
import { importEstimate, undoImport } from '../services/budget/imports.js';
import { inOneSnapshot, loadBudgetWithFigures } from '../services/budget/store.js';
import { inWorker } from '../services/estimates/pool.js';
import { estimateLines } from '../services/estimates/text.js';
import { collect } from './jsonPieces.js';
import { presentChange } from './presentBudget.js';

// Short enough in Cyrillic for file systems that allow a name 255 bytes.
const FILE_NAME_CHARACTERS = 60;

export async function preview({ project, userId, language, query, rawBody }) {
  const { sheet, updates, ...mapping } = query;
  const json = await inWorker(userId, 'preview', {
    bytes: Buffer.isBuffer(rawBody) ? rawBody : Buffer.alloc(0),
    sheet,
    mapping: Object.keys(mapping).length > 0 ? mapping : undefined,
    language,
    updates: updates && (await requireImport(project, updates)),
    imports: await listImports(project),
    budget: { sections: await loadPlanToCompare(project) },
  });
  return (_request, response) => response.type('json').send(json);
}

export async function confirm(write) {
  // Checked already, in a worker.
  const estimate = write.rawBody;
  return presentChange(
    write,
    await (estimate.updates ? updateImport : importEstimate)(write, estimate),
  );
}

export const undo = async (write) =>
  presentChange(write, await (write.target.kind === 'import' ? undoImport : undoUpdate)(write));

function fileNameOf({ project, language }) {
  const name = project.name.replace(/[\p{C}\s\\/:*?"<>|%]+/gu, ' ');
  const short = [...name].slice(0, FILE_NAME_CHARACTERS).join('').trim();
  return `${translate(language, 'budget_file_name', { project: short })}.csv`;
}

export async function download(call) {
  const stored = await inOneSnapshot(() => loadBudgetWithFigures(call.project));
  const sections = await mapRecords(paced(stored), (each) => describeSection(each, each.items));
  const csv = await collect(
    paced(estimateLines(describeBudget(sections), call.language)),
    Infinity,
  );
  return (_request, response) => response.attachment(fileNameOf(call)).send(csv);
}
