import { randomUUID } from 'node:crypto';
import { spentOf } from '@turnkey/domain/budget/figures';
import { lineChanges, newLine, withFields } from '@turnkey/domain/budget/rules';
import { BudgetItem } from '../../models/BudgetItem.js';
import { insert } from '../../models/define.js';
import { claimFields, claimMove } from '../writes/claims.js';
import { logExpense, newExpense } from './expenses.js';
import { aboutItem, logChange } from './history.js';
import { countItems, inSight, itemPosition, loadSection, targetItem } from './store.js';

const differenceOf = (write, expenses, id) => (amount) =>
  newExpense(write, expenses, { id, amount });

async function saveItem({ target }, fields) {
  await BudgetItem.updateOne({ _id: target._id }, fields);
  return { ...target, ...fields };
}

export async function createItem(write, { id = randomUUID(), afterId, expenseId, ...fields }) {
  const section = inSight(write.target);
  const line = newLine(fields, differenceOf(write, [], expenseId ?? id));
  await countItems(write, 1);
  const item = await insert(BudgetItem, {
    ...line,
    _id: id,
    projectId: section.projectId,
    sectionId: section._id,
    position: await itemPosition(write, section._id, id, afterId),
  });
  await logChange(write, 'item_added', { ...aboutItem(section, item), added: [item] });
  for (const expense of item.expenses) {
    await logExpense(write, 'expense_added', { section, item }, expense);
  }
  return item;
}

export async function editItem(write, { expenseId, ...fields }) {
  const { item: before, section } = await targetItem(write);
  const current = { ...before, spent: spentOf(before.expenses) };
  const { editedAt, editedBy, ...accepted } = claimFields(write, current, fields);
  const line = withFields(before, accepted, differenceOf(write, before.expenses, expenseId));
  const changes = lineChanges(before, line);
  const recorded = line.expenses.slice(before.expenses.length);

  const item = await saveItem(write, {
    ...Object.fromEntries(changes.map(({ field, to }) => [field, to])),
    ...(recorded.length > 0 && { expenses: line.expenses }),
    editedAt,
    editedBy,
  });
  if (changes.length > 0) {
    const details = { ...aboutItem(section, item), changes, removed: [before], added: [item] };
    await logChange(write, 'item_edited', details);
  }
  for (const expense of recorded) {
    await logExpense(write, 'expense_added', { section, item }, expense);
  }
  return item;
}

export async function moveItem(write, { sectionId: named, afterId }) {
  const { item: before, section: from } = await targetItem(write);
  const sectionId = named ?? from._id;
  const to = sectionId === from._id ? from : await loadSection(write, sectionId);
  // To name a section is to move the line, even if someone else has since put it there.
  const move = { field: 'sectionId', from: named ? null : sectionId, to: sectionId, afterId };
  const { takesPlace, accepted } = claimMove(write, before, move);
  const staysPut = to === from && afterId === before._id;
  if (!takesPlace || staysPut) return saveItem(write, accepted);

  const position = await itemPosition(write, sectionId, before._id, afterId);
  const item = await saveItem(write, { ...accepted, position });
  if (to !== from) {
    const changes = [{ field: 'section', from: from.name, to: to.name }];
    await logChange(write, 'item_moved', { ...aboutItem(to, item), changes });
  }
  return item;
}

export async function deleteItem(write) {
  const { item, section } = await targetItem(write);
  await countItems(write, -1);
  await saveItem(write, { deleted: true });
  await logChange(write, 'item_deleted', { ...aboutItem(section, item), removed: [item] });
}

export async function restoreItem(write) {
  const item = write.target;
  const section = await loadSection(write, item.sectionId);
  if (!item.deleted) return item;
  await countItems(write, 1);
  await saveItem(write, { deleted: false });
  await logChange(write, 'item_restored', { ...aboutItem(section, item), added: [item] });
  return item;
}
