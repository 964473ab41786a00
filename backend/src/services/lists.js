// The records of a board or a budget, one at a time: at the limits they do not fit in memory.
import { eachRecord } from '../database/largeReads.js';
import { BudgetItem } from '../models/BudgetItem.js';
import { Card } from '../models/Card.js';

/** The records of a list in order: all, or those with these `ids`. */
const eachOf = (Model, list, sort, ids) =>
  eachRecord(Model, ids ? { ...list, _id: { $in: ids } } : list, {
    sort,
    projection: { editedAt: 0, editedBy: 0 },
    // MongoDB might rather walk the whole list, to save itself the sorting.
    ...(ids && { hint: '_id_' }),
  });

export const eachCard = (project, ids) =>
  eachOf(Card, { projectId: project._id }, { column: 1, position: 1 }, ids);

const linesIn = (project, sectionId) => ({ projectId: project._id, sectionId, deleted: false });

export const eachLine = (project, sectionId, ids) =>
  eachOf(BudgetItem, linesIn(project, sectionId), { position: 1 }, ids);

export async function lineIdsIn(project, sectionId) {
  const [found] = await BudgetItem.aggregate()
    .match(linesIn(project, sectionId))
    .sort({ position: 1 })
    .group({ _id: null, ids: { $push: '$_id' } });
  return found?.ids ?? [];
}

export const sectionsHolding = (lineIds) =>
  BudgetItem.distinct('sectionId', { _id: { $in: lineIds } });
