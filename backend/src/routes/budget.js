import { agreementSchema } from '@turnkey/domain/schemas/budget';
import { pageQuery } from '@turnkey/domain/schemas/fields';
import { sinceQuery } from '@turnkey/domain/schemas/since';
import * as budget from '../controllers/budget.js';
import { showBudget } from '../controllers/budgetList.js';
import { BudgetItem } from '../models/BudgetItem.js';
import { BudgetSection } from '../models/BudgetSection.js';
import { projectTarget, recordTarget } from '../services/access.js';
import { editRoute, route } from './define.js';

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
  route('GET /projects/:id/budget', reading('viewBudget', { query: sinceQuery }), showBudget),
  route(
    'GET /projects/:id/budget/history',
    reading('viewBudgetRecords', { query: pageQuery }),
    budget.history,
  ),
  route('GET /projects/:id/budget/changes', reading('viewBudget'), budget.changes),
  route('GET /projects/:id/budget/invoices', reading('viewBudgetRecords'), budget.invoices),
  route(
    'POST /projects/:id/budget/agree',
    onBudget({ needs: 'manageProject', body: agreementSchema }),
    budget.agree,
  ),

  editRoute('addSection', onBudget({ status: 201 }), budget.createSection),
  editRoute('editSection', onSection(), budget.editSection),
  editRoute('moveSection', onSection(), budget.moveSection),
  editRoute('deleteSection', onSection(), budget.deleteSection),
  editRoute('restoreSection', onSection(), budget.restoreSection),

  editRoute('addItem', onSection({ status: 201 }), budget.createItem),
  editRoute('editItem', onItem(), budget.editItem),
  editRoute('moveItem', onItem(), budget.moveItem),
  editRoute('deleteItem', onItem(), budget.deleteItem),
  editRoute('restoreItem', onItem(), budget.restoreItem),

  editRoute('addExpense', onItem({ status: 201 }), budget.addExpense),
  editRoute('editExpense', onItem(), budget.editExpense),
  editRoute('keepExpenses', onItem(), budget.keepExpenses),
  editRoute('deleteExpense', onItem(), budget.deleteExpense),
];
