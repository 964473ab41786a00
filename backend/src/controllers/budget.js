import { spentOf } from '@turnkey/domain/budget/figures';
import { BudgetChange } from '../models/BudgetChange.js';
import { agreeBudget, loadChanges } from '../services/budget/agreements.js';
import * as expenses from '../services/budget/expenses.js';
import { loadPaidInvoices } from '../services/budget/invoices.js';
import * as items from '../services/budget/items.js';
import { restorableAmong } from '../services/budget/restorable.js';
import * as sections from '../services/budget/sections.js';
import { inOneSnapshot } from '../services/budget/store.js';
import { pageOf } from '../services/paging.js';
import {
  presentAgreed,
  presentChange,
  presentExpense,
  presentInvoice,
  presentItem,
} from './presentBudget.js';

export async function agree(write) {
  const agreements = await agreeBudget(write, write.body);
  const [{ total }] = agreements;
  return { total, agreed: presentAgreed(agreements, total) };
}

export async function changes({ project }) {
  const { agreements, ...now } = await inOneSnapshot(() => loadChanges(project));
  return { ...now, agreed: presentAgreed(agreements, now.total), earlier: agreements.slice(1) };
}

export const invoices = async (call) => ({
  invoices: (await loadPaidInvoices(call.project)).map((card) => presentInvoice(call, card)),
});

export async function history(call) {
  const filter = { projectId: call.project._id };
  const { records, hasMore } = await pageOf(BudgetChange, filter, call.query.before);
  const ways = await restorableAmong(call.project, records);
  const present = (change) => ({
    ...presentChange(call, change),
    restorable: ways.get(change._id),
  });
  return { entries: records.map(present), hasMore };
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

export const editExpense = async (write) =>
  itemReply(write, await expenses.editExpense(write, write.params.expenseId, write.body));
export const keepExpenses = async (write) =>
  itemReply(write, await expenses.keepExpenses(write, write.body));

export async function deleteExpense(write) {
  const id = write.params.expenseId;
  return { id, ...lineAfterExpense(await expenses.deleteExpense(write, id)) };
}
