import { randomUUID } from 'node:crypto';
import { withExpense, withoutExpense } from '@turnkey/domain/budget/rules';
import { moscowDate } from '@turnkey/domain/dates';
import { Refusal } from '@turnkey/domain/errors';
import { BudgetItem } from '../../models/BudgetItem.js';
import { aboutItem, logChange } from './history.js';
import { targetItem } from './store.js';

/** An expense for a line that has `expenses`. With no date, it is dated the day it was typed. */
export function newExpense(write, expenses, { id = randomUUID(), amount, date, note = '' }) {
  if (expenses.some((expense) => expense.id === id)) {
    throw new Refusal('id_taken', { status: 409, field: 'id' });
  }
  return { id, amount, date: date ?? moscowDate(write.editedAt), note, authorId: write.userId };
}

export const logExpense = (write, kind, { section, item }, { id, amount, date, note }) =>
  logChange(write, kind, { ...aboutItem(section, item), expense: { id, amount, date, note } });

// An expense counts as an edit of `spent`, so that a figure typed before it cannot cancel it.
const saveExpenses = (write, { _id, expenses }) =>
  BudgetItem.updateOne(
    { _id },
    { expenses, $max: { 'editedAt.spent': write.editedAt }, $unset: { 'editedBy.spent': 1 } },
  );

export async function addExpense(write, fields) {
  const place = await targetItem(write);
  const expense = newExpense(write, place.item.expenses, fields);
  const item = withExpense(place.item, expense);
  await saveExpenses(write, item);
  await logExpense(write, 'expense_added', place, expense);
  return { item, expense };
}

export async function deleteExpense(write, expenseId) {
  const place = await targetItem(write);
  const item = withoutExpense(place.item, expenseId);
  await saveExpenses(write, item);
  const expense = place.item.expenses.find(({ id }) => id === expenseId);
  await logExpense(write, 'expense_deleted', place, expense);
  return item;
}
