import * as schemas from '@turnkey/domain/schemas/budget';
import { pageQuery } from '@turnkey/domain/schemas/fields';
import * as budget from '../controllers/budget.js';
import { BudgetItem } from '../models/BudgetItem.js';
import { BudgetSection } from '../models/BudgetSection.js';
import { projectTarget, recordTarget } from '../services/access.js';
import { route } from './define.js';

export const reading = (needs, options) => ({ target: projectTarget, needs, ...options });
export const editing = (target) => (options) => ({
  target,
  needs: 'editBudget',
  part: 'budget',
  ...options,
});
export const onBudget = editing(projectTarget);
const onSection = editing(recordTarget(BudgetSection));
const onItem = editing(recordTarget(BudgetItem));
export default [
  route('GET /projects/:id/budget', reading('viewBudget'), budget.show),
  route(
    'GET /projects/:id/budget/history',
    reading('viewBudgetRecords', { query: pageQuery }),
    budget.history,
  ),

  route(
    'POST /projects/:id/budget/sections',
    onBudget({ body: schemas.newSectionSchema, status: 201 }),
    budget.createSection,
  ),
  route(
    'PATCH /budget/sections/:id',
    onSection({ body: schemas.sectionEditSchema }),
    budget.editSection,
  ),
  route(
    'POST /budget/sections/:id/move',
    onSection({ body: schemas.sectionMoveSchema }),
    budget.moveSection,
  ),
  route('DELETE /budget/sections/:id', onSection(), budget.deleteSection),
  route('POST /budget/sections/:id/restore', onSection(), budget.restoreSection),

  route(
    'POST /budget/sections/:id/items',
    onSection({ body: schemas.newItemSchema, status: 201 }),
    budget.createItem,
  ),
  route('PATCH /budget/items/:id', onItem({ body: schemas.itemEditSchema }), budget.editItem),
  route('POST /budget/items/:id/move', onItem({ body: schemas.itemMoveSchema }), budget.moveItem),
  route('DELETE /budget/items/:id', onItem(), budget.deleteItem),
  route('POST /budget/items/:id/restore', onItem(), budget.restoreItem),

  route(
    'POST /budget/items/:id/expenses',
    onItem({ body: schemas.newExpenseSchema, status: 201 }),
    budget.addExpense,
  ),
  route('DELETE /budget/items/:id/expenses/:expenseId', onItem(), budget.deleteExpense),
];
