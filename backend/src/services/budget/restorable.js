import { BudgetItem } from '../../models/BudgetItem.js';
import { BudgetSection } from '../../models/BudgetSection.js';

const recordIdOf = ({ details }) => details.itemId ?? details.sectionId;

/**
 * For each entry of a page of history that deleted what is still deleted, by its id: `alone`, or
 * `with_section` for a line whose section has gone too.
 */
export async function restorableAmong(project, entries) {
  const deletions = entries.filter(({ kind }) =>
    ['item_deleted', 'section_deleted'].includes(kind),
  );
  const deletedOf = (Model, ids) =>
    Model.distinct('_id', { _id: { $in: ids }, projectId: project._id, deleted: true });
  const sectionIds = await deletedOf(
    BudgetSection,
    deletions.map(({ details }) => details.sectionId),
  );
  const waiting = new Set([
    ...sectionIds,
    ...(await deletedOf(BudgetItem, deletions.map(recordIdOf))),
  ]);

  const ways = new Map();
  for (const entry of deletions) {
    // Of several deletions of one record, the latest stands for it.
    if (!waiting.delete(recordIdOf(entry))) continue;
    const { itemId, sectionId } = entry.details;
    ways.set(entry._id, itemId && sectionIds.includes(sectionId) ? 'with_section' : 'alone');
  }
  return ways;
}
