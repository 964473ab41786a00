import { COLUMN_ROLES } from '@turnkey/domain/import/roles';
import { LIMITS } from '@turnkey/domain/limits';
import { id, wholeNumber } from '@turnkey/domain/schemas/fields';
import express from 'express';
import * as z from 'zod';
import * as files from '../controllers/budgetFiles.js';
import { languageOf } from '../middleware/readCall.js';
import { BudgetChange } from '../models/BudgetChange.js';
import { IMPORT_KINDS } from '../services/budget/importVersions.js';
import { inWorker } from '../services/estimates/pool.js';
import { editing, onBudget, reading } from './budget.js';
import { route } from './define.js';

const onImport = editing((_id) => BudgetChange.findOne({ _id, kind: IMPORT_KINDS }).lean());

const index = wholeNumber(0, 255).optional();
const previewQuery = z.strictObject({
  sheet: index,
  updates: id.optional(),
  // Which column plays which role, as in `?name=1&qty=3&price=4`.
  ...Object.fromEntries(COLUMN_ROLES.map((role) => [role, index])),
});

const bytes = (limit) => express.raw({ limit, type: () => true });

// Checking ten thousand lines here would hold up everyone else.
async function checkInWorker(request, _response, next) {
  const input = { bytes: request.body, language: languageOf(request) };
  request.body = await inWorker(request.userId, 'confirmation', input);
  next();
}

export default [
  route(
    'POST /projects/:id/budget/import/preview',
    onBudget({ readOnly: true, query: previewQuery, receive: bytes(LIMITS.workbookBytes) }),
    files.preview,
  ),
  route(
    'POST /projects/:id/budget/import',
    onBudget({ body: z.any(), receive: [bytes(LIMITS.importBytes), checkInWorker], status: 201 }),
    files.confirm,
  ),
  route('POST /budget/imports/:id/undo', onImport(), files.undo),
  route('GET /projects/:id/budget/export', reading('viewBudget'), files.download),
];
