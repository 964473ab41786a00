// Adds and takes out many lines at once, for imports and their versions.
import { randomUUID } from 'node:crypto';
import { ZERO } from '@turnkey/domain/budget/figures';
import { requireSectionRoom } from '@turnkey/domain/budget/rules';
import { sectionsToJoin } from '@turnkey/domain/import/overlap';
import { BudgetItem } from '../../models/BudgetItem.js';
import { BudgetSection } from '../../models/BudgetSection.js';
import { positionsFrom } from '../ordering.js';
import { newExpense } from './expenses.js';
import { itemPosition, loadSections, sectionPosition } from './store.js';

// Encoding or decoding more lines in one go would keep other people's requests waiting.
const BATCH = 200;

export async function inBatches(records, save) {
  for (let at = 0; at < records.length; at += BATCH) await save(records.slice(at, at + BATCH));
}

/** The sections in sight with the lines that match `filter`, as an estimate is compared with them. */
export async function loadPlan(project, filter) {
  const stored = await loadSections(project);
  const sections = new Map(stored.map(({ _id: id, name }) => [id, { id, name, items: [] }]));
  const lines = BudgetItem.find({ projectId: project._id, deleted: false, ...filter })
    .select('sectionId importId name qty unit unitPrice expenses.id')
    .sort({ sectionId: 1, position: 1 })
    .lean()
    .cursor({ batchSize: BATCH });
  for await (const { _id: id, sectionId, expenses, ...line } of lines) {
    // The expense that a file brought has its line's id.
    const hasLaterExpenses = expenses.some((expense) => expense.id !== id);
    sections
      .get(sectionId)
      ?.items.push({ id, ...line, hasExpenses: expenses.length > 0, hasLaterExpenses });
  }
  return [...sections.values()];
}

/** Appends `records` to a list whose next position is `first`, skipping Mongoose's slow casting. */
function appended(records, first, shared) {
  const positions = positionsFrom(first, records.length);
  return records.map((record, index) => ({
    ...record,
    ...shared,
    position: positions[index],
    deleted: false,
    editedAt: {},
  }));
}

function storedLine(write, { name, qty, unit, unitPrice, importedSpent: amount = ZERO }) {
  const id = randomUUID();
  const expenses = amount === ZERO ? [] : [newExpense(write, [], { id, amount })];
  return { _id: id, name, qty, unit, unitPrice, expenses };
}

/**
 * Adds the lines of `sections` as those of an import. A section named like an existing one adds its
 * lines to the end of that one. Returns the ids of what it made.
 */
export async function addLines(write, importId, sections) {
  const existing = await loadSections(write.project);
  const sectionToJoin = sectionsToJoin(existing);
  const fresh = [];
  const linesBySection = new Map();
  for (const { name, items } of sections) {
    const joined = sectionToJoin(name);
    const _id = joined?._id ?? randomUUID();
    if (!joined) fresh.push({ _id, name });
    linesBySection.set(_id, (linesBySection.get(_id) ?? []).concat(items));
  }
  requireSectionRoom(existing.length, fresh.length);

  const shared = { projectId: write.project._id, importId };
  const items = [];
  for (const [sectionId, lines] of linesBySection) {
    const first = await itemPosition(write, sectionId, null);
    items.push(
      ...appended(
        lines.map((line) => storedLine(write, line)),
        first,
        { ...shared, sectionId },
      ),
    );
  }
  const newSections = appended(fresh, await sectionPosition(write, null), shared);
  await BudgetSection.insertMany(newSections, { lean: true });
  await inBatches(items, (batch) => BudgetItem.insertMany(batch, { lean: true }));
  return { sectionIds: fresh.map(({ _id }) => _id), itemIds: items.map(({ _id }) => _id) };
}

/** Deletes those of the sections that match `filter` which have no lines, and returns their ids. */
export async function dropEmptySections({ project }, filter) {
  const inSight = { projectId: project._id, deleted: false };
  const inUse = await BudgetItem.distinct('sectionId', inSight);
  const ids = await BudgetSection.distinct('_id', {
    $and: [inSight, filter, { _id: { $nin: inUse } }],
  });
  await BudgetSection.updateMany({ _id: ids }, { deleted: true });
  return ids;
}

/**
 * Erases the lines that match `filter`, as they are now and wherever they have moved. A line with
 * expenses stays, unless its file brought them. Returns those in sight, as `removed` and `kept`.
 */
export async function eraseLines({ project }, filter) {
  const shown = (await loadPlan(project, filter)).flatMap(({ items }) => items);
  // Deleted lines go too, or restoring a section would bring a part of the import back.
  await BudgetItem.deleteMany({
    projectId: project._id,
    ...filter,
    $expr: { $setIsSubset: ['$expenses.id', ['$_id']] },
  });
  return {
    removed: shown.filter(({ hasLaterExpenses }) => !hasLaterExpenses),
    kept: shown.filter(({ hasLaterExpenses }) => hasLaterExpenses),
  };
}
