import { defineModel, editTimes, embedded } from './define.js';

const expense = embedded({
  id: String,
  amount: String,
  date: String,
  note: String,
  authorId: String,
});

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
  [[{ projectId: 1, sectionId: 1, position: 1 }]],
);
