import { COLUMN_ROLES } from '@turnkey/domain/estimate/columns';
import { LIMITS } from '@turnkey/domain/limits';
import * as schemas from '@turnkey/domain/schemas/budget';
import { pageQuery, wholeNumber } from '@turnkey/domain/schemas/fields';
import express from 'express';
import * as z from 'zod';
import * as budget from '../controllers/budget.js';
import * as files from '../controllers/budgetFiles.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { BudgetChange } from '../models/BudgetChange.js';
import { BudgetItem } from '../models/BudgetItem.js';
import { BudgetSection } from '../models/BudgetSection.js';
import { projectTarget, recordTarget } from '../services/access.js';
import { route } from './define.js';

const reading = (needs, options) => ({ target: projectTarget, needs, ...options });
const editing = (target) => (options) => ({
  target,
  needs: 'editBudget',
  part: 'budget',
  ...options,
});
const onBudget = editing(projectTarget);
const onSection = editing(recordTarget(BudgetSection));
const onItem = editing(recordTarget(BudgetItem));
const onImport = editing((id) => BudgetChange.findOne({ _id: id, kind: 'import' }).lean());

// Which column plays which role, as in `?name=1&qty=3&price=4`.
const mappingQuery = z.strictObject(
  Object.fromEntries(COLUMN_ROLES.map((role) => [role, wholeNumber(0, 255).optional()])),
);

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

  route(
    'POST /projects/:id/budget/import/preview',
    onBudget({
      readOnly: true,
      query: mappingQuery,
      receive: express.raw({ limit: LIMITS.estimateBytes, type: () => true }),
    }),
    files.preview,
  ),
  route(
    'POST /projects/:id/budget/import',
    onBudget({ body: schemas.importSchema, receive: jsonBody(LIMITS.importBytes), status: 201 }),
    files.confirm,
  ),
  route('POST /budget/imports/:id/undo', onImport(), files.undo),
  route('GET /projects/:id/budget/export', reading('viewBudget'), files.download),
];
