import { randomUUID } from 'node:crypto';
import {
  expenseChanges,
  expenseIn,
  requireNotFuture,
  withExpense,
  withExpenseFields,
  withoutExpense,
} from '@turnkey/domain/budget/rules';
import { moscowDate } from '@turnkey/domain/dates';
import { Refusal } from '@turnkey/domain/errors';
import { BudgetItem } from '../../models/BudgetItem.js';
import { claimFields } from '../writes/claims.js';
import { aboutItem, logChange } from './history.js';
import { requireInvoiceRoom } from './invoices.js';
import { targetItem } from './store.js';

/** An expense for a line that has `expenses`. With no date, it is dated the day it was typed. */
export function newExpense(
  write,
  expenses,
  { id = randomUUID(), amount, date, note = '', ...invoice },
) {
  if (expenses.some((expense) => expense.id === id)) {
    throw new Refusal('id_taken', { status: 409, field: 'id' });
  }
  return {
    id,
    amount,
    date: date ?? moscowDate(write.editedAt),
    note,
    authorId: write.userId,
    ...invoice,
  };
}

export const logExpense = (
  write,
  kind,
  { section, item },
  { id, amount, date, note, cardId },
  more,
) =>
  logChange(write, kind, {
    ...aboutItem(section, item),
    expense: { id, amount, date, note, ...(cardId && { cardId }) },
    ...more,
  });

// An expense counts as an edit of `spent`, so that a figure typed before it cannot cancel it.
const saveExpenses = (write, { _id, expenses }) =>
  BudgetItem.updateOne(
    { _id },
    { expenses, $max: { 'editedAt.spent': write.editedAt }, $unset: { 'editedBy.spent': 1 } },
  );

export async function addExpense(write, fields) {
  const place = await targetItem(write);
  const expense = newExpense(write, place.item.expenses, fields);
  requireNotFuture(fields, write.now);
  await requireInvoiceRoom(write, expense);
  const item = withExpense(place.item, expense);
  await saveExpenses(write, item);
  await logExpense(write, 'expense_added', place, expense);
  return { item, expense };
}

export async function editExpense(write, expenseId, fields) {
  const place = await targetItem(write);
  const before = expenseIn(place.item, expenseId);
  requireNotFuture(fields, write.now);
  const expense = { ...before, ...claimFields(write, before, fields, { expenseId }) };
  await requireInvoiceRoom(write, expense, before);
  const item = withExpenseFields(place.item, [expenseId], expense);
  await saveExpenses(write, item);
  const changes = expenseChanges(before, expense);
  if (changes.length > 0) await logExpense(write, 'expense_edited', place, expense, { changes });
  return item;
}

export async function keepExpenses(write, { expenseIds }) {
  const item = withExpenseFields((await targetItem(write)).item, expenseIds, { kept: true });
  await saveExpenses(write, item);
  return item;
}

export async function deleteExpense(write, expenseId) {
  const place = await targetItem(write);
  const item = withoutExpense(place.item, expenseId);
  await saveExpenses(write, item);
  await logExpense(write, 'expense_deleted', place, expenseIn(place.item, expenseId));
  return item;
}
