import { COLUMN_ROLES } from '@turnkey/domain/estimate/columns';
import { LIMITS } from '@turnkey/domain/limits';
import * as schemas from '@turnkey/domain/schemas/budgetImport';
import { wholeNumber } from '@turnkey/domain/schemas/fields';
import express from 'express';
import * as z from 'zod';
import * as files from '../controllers/budgetFiles.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { BudgetChange } from '../models/BudgetChange.js';
import { editing, onBudget, reading } from './budget.js';
import { route } from './define.js';

const onImport = editing((id) => BudgetChange.findOne({ _id: id, kind: 'import' }).lean());

// Which column plays which role, as in `?name=1&qty=3&price=4`.
const mappingQuery = z.strictObject(
  Object.fromEntries(COLUMN_ROLES.map((role) => [role, wholeNumber(0, 255).optional()])),
);

export default [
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
