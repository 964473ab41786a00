import { randomUUID } from 'node:crypto';
import { sectionsToJoin } from '@turnkey/domain/budget/overlap';
import { requireSectionRoom } from '@turnkey/domain/budget/rules';
import { conflict, Refusal } from '@turnkey/domain/errors';
import { BudgetChange } from '../../models/BudgetChange.js';
import { BudgetItem } from '../../models/BudgetItem.js';
import { BudgetSection } from '../../models/BudgetSection.js';
import { positionsFrom } from '../ordering.js';
import { logChange } from './history.js';
import { countItems, itemPosition, loadItems, loadSections, sectionPosition } from './store.js';

/** Appends `records` to a list whose next position is `first`, skipping Mongoose's slow casting. */
function appended(records, first, shared) {
  const positions = positionsFrom(first, records.length);
  return records.map((record, index) => ({
    _id: randomUUID(),
    ...record,
    ...shared,
    position: positions[index],
    deleted: false,
    editedAt: {},
  }));
}

/** The lines for each section id, and the sections that have to be made for them. */
function distribute(sections, existing) {
  const sectionToJoin = sectionsToJoin(existing);
  const fresh = [];
  const linesBySection = new Map();
  for (const { name, items } of sections) {
    const joined = sectionToJoin(name);
    const _id = joined?._id ?? randomUUID();
    if (!joined) fresh.push({ _id, name });
    const lines = items.map((item) => ({ unit: '', ...item, expenses: [] }));
    linesBySection.set(_id, (linesBySection.get(_id) ?? []).concat(lines));
  }
  return { fresh, linesBySection };
}

/** Adds an estimate. A section named like an existing one adds its lines to the end of that one. */
export async function importEstimate(write, { id = randomUUID(), fileName, sections }) {
  const existing = await loadSections(write.project);
  const { fresh, linesBySection } = distribute(sections, existing);
  const added = sections.flatMap(({ items }) => items);
  if (fresh.length + added.length === 0) throw new Refusal('import_adds_nothing');
  requireSectionRoom(existing.length, fresh.length);
  await countItems(write, added.length);
  const change = await logChange(write, 'import', {
    id,
    added,
    fileName: fileName || null,
    sectionCount: sections.length,
    itemCount: added.length,
    undone: false,
  });

  const shared = { projectId: write.project._id, importId: id };
  const items = [];
  for (const [sectionId, lines] of linesBySection) {
    const first = await itemPosition(write, sectionId, null);
    items.push(appended(lines, first, { ...shared, sectionId }));
  }
  const newSections = appended(fresh, await sectionPosition(write, null), shared);
  await BudgetSection.insertMany(newSections, { lean: true });
  await BudgetItem.insertMany(items.flat(), { lean: true });
  return change;
}

/**
 * Takes out the import's lines as they are now, wherever they have moved, and the sections that it
 * made and leaves empty. A line with expenses stays: they are facts that the file did not bring.
 */
export async function undoImport(write) {
  const { _id: importId, projectId, details } = write.target;
  if (details.undone) throw conflict('import_already_undone');

  const sections = await loadSections(write.project);
  const shown = await loadItems(write.project, {
    importId,
    sectionId: { $in: sections.map(({ _id }) => _id) },
  });
  const removed = shown.filter(({ expenses }) => expenses.length === 0);
  await countItems(write, -removed.length);
  // Deleted lines go too, or restoring a section would bring a part of the import back.
  await BudgetItem.deleteMany({ projectId, importId, expenses: { $size: 0 } });

  const inUse = new Set(await BudgetItem.distinct('sectionId', { projectId, deleted: false }));
  const emptied = sections.filter((each) => each.importId === importId && !inUse.has(each._id));
  await BudgetSection.updateMany({ _id: emptied.map(({ _id }) => _id) }, { deleted: true });

  await BudgetChange.updateOne({ _id: importId }, { 'details.undone': true });
  return logChange(write, 'import_undone', {
    removed,
    importId,
    fileName: details.fileName,
    sectionCount: emptied.length,
    itemCount: removed.length,
    keptCount: shown.length - removed.length,
  });
}
