// The edit that takes back one's own. It never takes back what someone else has done since.
import { keepForRestore } from './lookup.js';

const holds = (record, body) =>
  Object.entries(body).every(([field, value]) => record?.[field] === value);
const valuesIn = (record, body) =>
  Object.fromEntries(Object.keys(body).map((field) => [field, record[field]]));
const expenseOf = (place, id) => place?.record.expenses.find((expense) => expense.id === id);

/** Whether a record still has the values that it was made with. */
const isAsMade = (record, body, fields) =>
  fields.every((field) => !(field in body) || record[field] === body[field]);

const setBack = ({ kind, body, was, now }) =>
  holds(now?.record, body) && [kind, now.record, valuesIn(was.record, body)];

const restore =
  (kind) =>
  ({ was, now, before }) =>
    !now && [kind, was.record, { budget: before }];

const INVERSES = {
  addSection: ({ made }) => made?.items.length === 0 && ['deleteSection', made],
  editSection: setBack,
  moveSection: ({ kind, was, now }) => now && [kind, now.record, { afterId: was.afterId }],
  deleteSection: restore('restoreSection'),

  addItem: ({ made, body }) =>
    made?.expenses.every(({ id }) => id === body.expenseId) &&
    isAsMade(made, body, ['name', 'qty', 'unit', 'unitPrice']) && ['deleteItem', made],
  editItem: setBack,
  moveItem: ({ kind, was: { sectionId, afterId }, now }) =>
    now && [kind, now.record, { sectionId, afterId }],
  deleteItem: restore('restoreItem'),

  addExpense: ({ body, now }) =>
    expenseOf(now, body.id) &&
    isAsMade(expenseOf(now, body.id), body, ['amount', 'date', 'note']) && [
      'deleteExpense',
      now.record,
      body,
    ],
  editExpense: ({ kind, body, typed: { expenseId }, was, now }) =>
    holds(expenseOf(now, expenseId), body) && [
      kind,
      now.record,
      { expenseId, ...valuesIn(expenseOf(was, expenseId), body) },
    ],
  deleteExpense: ({ typed: { amount, date, note, cardId }, now }) =>
    now && ['addExpense', now.record, { amount, date, note, cardId }],
};

export const canUndo = (kind) => kind in INVERSES;

/**
 * `[kind, seen, typed]` that undoes a step in `budget`, or null if its record has since changed.
 * A step is an edit's `kind`, `targetId` and `body`, what was `typed`, and the budget `before` it.
 */
export function inverseOf(step, budget) {
  const was = keepForRestore(step.before, step.targetId);
  const now = keepForRestore(budget, step.targetId);
  const made = keepForRestore(budget, step.body.id)?.record;
  return INVERSES[step.kind]({ ...step, was, now, made }) || null;
}
