import * as domainEdits from '@turnkey/domain/budget/edits';
import { moscowDate } from '@turnkey/domain/dates';
import {
  itemEditSchema,
  itemMoveSchema,
  newExpenseSchema,
  newItemSchema,
  newSectionSchema,
  sectionEditSchema,
  sectionMoveSchema,
} from '@turnkey/domain/schemas/budget';

const editsByKind = { ...domainEdits };

// A restore's `local` is what `keepForRestore` gave before the delete.
const applyEdit = (budget, { kind, targetId, params, body, author, editedAt, local }) =>
  editsByKind[kind](
    budget,
    { targetId, ...params, body, author, date: moscowDate(editedAt) },
    local,
  );

const kindOf = (request, schema, options) => ({
  part: 'budget',
  request,
  schema,
  apply: { budget: applyEdit },
  ...options,
});
const creates = { creates: true };

// These are named as the domain's edits are.
export const budgetEdits = {
  addSection: kindOf('POST /projects/:id/budget/sections', () => newSectionSchema, creates),
  editSection: kindOf('PATCH /budget/sections/:id', () => sectionEditSchema),
  moveSection: kindOf('POST /budget/sections/:id/move', () => sectionMoveSchema),
  deleteSection: kindOf('DELETE /budget/sections/:id'),
  restoreSection: kindOf('POST /budget/sections/:id/restore'),
  addItem: kindOf('POST /budget/sections/:id/items', () => newItemSchema, creates),
  editItem: kindOf('PATCH /budget/items/:id', () => itemEditSchema),
  moveItem: kindOf('POST /budget/items/:id/move', () => itemMoveSchema),
  deleteItem: kindOf('DELETE /budget/items/:id'),
  restoreItem: kindOf('POST /budget/items/:id/restore'),
  addExpense: kindOf('POST /budget/items/:id/expenses', () => newExpenseSchema, creates),
  deleteExpense: kindOf('DELETE /budget/items/:id/expenses/:expenseId'),
};
