import { randomUUID } from 'node:crypto';
import { conflict, Refusal } from '@turnkey/domain/errors';
import { BudgetChange } from '../../models/BudgetChange.js';
import { logChange } from './history.js';
import { addLines, dropEmptySections, eraseLines } from './importedLines.js';
import { countItems } from './store.js';

export async function importEstimate(write, { id = randomUUID(), fileName, sections }) {
  const added = sections.flatMap(({ items }) => items);
  await countItems(write, added.length);
  const change = await logChange(write, 'import', {
    id,
    added,
    fileName: fileName || null,
    sectionCount: sections.length,
    itemCount: added.length,
    undone: false,
  });
  const { sectionIds } = await addLines(write, id, sections);
  if (sectionIds.length + added.length === 0) throw new Refusal('import_adds_nothing');
  return change;
}

/** Takes out the import's lines, of every version, and the sections that it made and leaves empty. */
export async function undoImport(write) {
  const { _id: importId, projectId, details } = write.target;
  if (details.undone) throw conflict('import_already_undone');

  const { removed, kept } = await eraseLines(write, { importId });
  await countItems(write, -removed.length);
  const emptied = await dropEmptySections(write, { importId });
  const versions = { projectId, kind: 'import_updated', 'details.importId': importId };
  await BudgetChange.updateMany({ $or: [{ _id: importId }, versions] }, { 'details.undone': true });
  return logChange(write, 'import_undone', {
    removed,
    importId,
    fileName: details.fileName,
    sectionCount: emptied.length,
    itemCount: removed.length,
    keptCount: kept.length,
  });
}
