import { spentOf } from '@turnkey/domain/budget/figures';
import { BudgetChange } from '../models/BudgetChange.js';
import * as expenses from '../services/budget/expenses.js';
import * as items from '../services/budget/items.js';
import * as sections from '../services/budget/sections.js';
import { loadBudget } from '../services/budget/store.js';
import { pageOf } from '../services/paging.js';
import { cachedReply } from './cachedReply.js';
import { presentBudget, presentChange, presentExpense, presentItem } from './presentBudget.js';

export const show = (call) =>
  cachedReply(call, 'budget', async (revision) => {
    const budget = presentBudget(call, await loadBudget(call.project));
    return { json: Buffer.from(JSON.stringify({ ...budget, revision })) };
  });

export async function history(call) {
  const filter = { projectId: call.project._id };
  const { records, hasMore } = await pageOf(BudgetChange, filter, call.query.before);
  return { entries: records.map((change) => presentChange(call, change)), hasMore };
}

// Without its figures, which would cost a reading of all its lines.
const sectionReply = ({ _id, projectId, name }) => ({ id: _id, projectId, name });

export const createSection = async (write) =>
  sectionReply(await sections.createSection(write, write.body));
export const restoreSection = async (write) => sectionReply(await sections.restoreSection(write));

export const editSection = async (write) =>
  sectionReply(await sections.editSection(write, write.body));
export const moveSection = async (write) =>
  sectionReply(await sections.moveSection(write, write.body));

export async function deleteSection(write) {
  await sections.deleteSection(write);
  return { id: write.target._id };
}

const itemReply = (write, item) => ({ ...presentItem(write, item), sectionId: item.sectionId });

export const createItem = async (write) =>
  itemReply(write, await items.createItem(write, write.body));
export const editItem = async (write) => itemReply(write, await items.editItem(write, write.body));
export const moveItem = async (write) => itemReply(write, await items.moveItem(write, write.body));
export const restoreItem = async (write) => itemReply(write, await items.restoreItem(write));

export async function deleteItem(write) {
  await items.deleteItem(write);
  return { id: write.target._id };
}

const lineAfterExpense = (item) => ({ itemId: item._id, spent: spentOf(item.expenses) });

export async function addExpense(write) {
  const { item, expense } = await expenses.addExpense(write, write.body);
  return { ...presentExpense(write, expense), ...lineAfterExpense(item) };
}

export async function deleteExpense(write) {
  const id = write.params.expenseId;
  return { id, ...lineAfterExpense(await expenses.deleteExpense(write, id)) };
}
