import * as reducers from '../budget/edits.js';
import { findItem, findSection, keepForRestore } from '../budget/lookup.js';
import { expenseIn, withExpenseFields } from '../budget/rules.js';
import {
  expenseEditSchema,
  itemEditSchema,
  itemMoveSchema,
  keptExpensesSchema,
  newExpenseSchema,
  newItemSchema,
  newSectionSchema,
  sectionEditSchema,
  sectionMoveSchema,
} from '../schemas/budget.js';
import { buildChanges, buildNew } from './builders.js';

const define = (request, reducer, options) => ({
  part: 'budget',
  request,
  apply: { budget: reducer },
  mayComeBack: true,
  ...options,
});

const findLine = (budget, id) => findItem(budget, id)?.item;

/** A typed `spent` records an expense, which may be deleted before the server has heard of it. */
const withExpenseId = (build) => (seen, typed, tools) => {
  const built = build(seen, typed, tools);
  if (built?.body.spent === undefined) return built;
  return { ...built, body: { expenseId: tools.newId(), ...built.body } };
};

function buildCorrection(item, { expenseId, ...typed }, tools) {
  const built = buildChanges(expenseIn(item, expenseId), typed, tools);
  return built && { ...built, params: { expenseId } };
}

const restoring = {
  // `budget` is as it was before the record was deleted.
  build: ({ id }, { budget }) => ({ local: keepForRestore(budget, id) }),
  showsOldCopy: ({ local }, id) =>
    [local?.record].concat(local?.record.items).some((record) => record?.id === id),
  // That copy of the server's records must not stay on a device that has been turned away.
  mayComeBack: false,
};

export const budgetEdits = {
  addSection: define('POST /projects/:id/budget/sections', reducers.addSection, {
    schema: () => newSectionSchema,
    build: buildNew,
  }),
  editSection: define('PATCH /budget/sections/:id', reducers.editSection, {
    schema: () => sectionEditSchema,
    find: findSection,
    build: buildChanges,
  }),
  moveSection: define('POST /budget/sections/:id/move', reducers.moveSection, {
    schema: () => sectionMoveSchema,
    find: findSection,
  }),
  deleteSection: define('DELETE /budget/sections/:id', reducers.deleteSection),
  restoreSection: define('POST /budget/sections/:id/restore', reducers.restoreSection, restoring),

  addItem: define('POST /budget/sections/:id/items', reducers.addItem, {
    schema: () => newItemSchema,
    build: withExpenseId(buildNew),
  }),
  editItem: define('PATCH /budget/items/:id', reducers.editItem, {
    schema: () => itemEditSchema,
    find: findLine,
    build: withExpenseId(buildChanges),
  }),
  moveItem: define('POST /budget/items/:id/move', reducers.moveItem, {
    schema: () => itemMoveSchema,
    find: findLine,
  }),
  deleteItem: define('DELETE /budget/items/:id', reducers.deleteItem),
  restoreItem: define('POST /budget/items/:id/restore', reducers.restoreItem, restoring),

  addExpense: define('POST /budget/items/:id/expenses', reducers.addExpense, {
    schema: () => newExpenseSchema,
    build: buildNew,
  }),
  editExpense: define('PATCH /budget/items/:id/expenses/:expenseId', reducers.editExpense, {
    schema: () => expenseEditSchema,
    find: findLine,
    withValues: (line, values, { expenseId }) => withExpenseFields(line, [expenseId], values),
    build: buildCorrection,
  }),
  keepExpenses: define('POST /budget/items/:id/expenses/keep', reducers.keepExpenses, {
    schema: () => keptExpensesSchema,
  }),
  deleteExpense: define('DELETE /budget/items/:id/expenses/:expenseId', reducers.deleteExpense, {
    build: (_item, expense) => ({ params: { expenseId: expense.id } }),
  }),
};
