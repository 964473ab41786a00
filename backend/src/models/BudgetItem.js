import { defineModel, editTimes, embedded } from './define.js';

const expense = embedded({
  id: String,
  amount: String,
  date: String,
  note: String,
  authorId: String,
  // The invoice that it records.
  cardId: String,
  // Someone has said that it is no repeat.
  kept: Boolean,
  // As in `editTimes`, but absent until it is corrected.
  editedAt: Object,
  editedBy: Object,
});

export const RECORDS_INVOICE = { 'expenses.cardId': { $exists: true } };

/** A deleted line keeps its place and its expenses, so that it can be restored. */
export const BudgetItem = defineModel(
  'BudgetItem',
  {
    projectId: String,
    sectionId: String,
    name: String,
    qty: String,
    unit: String,
    unitPrice: String,
    expenses: [expense],
    position: Number,
    deleted: { type: Boolean, default: false },
    importId: String,
    ...editTimes,
  },
  [
    [{ projectId: 1, sectionId: 1, position: 1 }],
    [{ projectId: 1, 'expenses.cardId': 1 }, { partialFilterExpression: RECORDS_INVOICE }],
  ],
);
