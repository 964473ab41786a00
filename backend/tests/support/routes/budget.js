import { randomUUID } from 'node:crypto';
import { SECRET, SECRET_LINE } from '../callers.js';
import { row } from './row.js';

const itsExpense = (_scene, item) => ({ expenseId: item.expenses[0].id });

// prettier-ignore
export const rows = [
  //                                                     owner   view    none    client  outsider
  //                                                         edit    noBudget cardOnly revoked noToken
  row('POST /projects/:id/budget/sections',             '201 201 403 403 403 403 403 404 404 401', { body: { name: 'Свет' } }),
  row('PATCH /budget/sections/:id',                     '200 200 403 403 403 403 403 404 404 401', { on: 'section', body: { name: 'Свет' } }),
  row('POST /budget/sections/:id/move',                 '200 200 403 403 403 403 403 404 404 401', { on: 'section', body: { afterId: null } }),
  row('DELETE /budget/sections/:id',                    '200 200 403 403 403 403 403 404 404 401', { on: 'section' }),
  row('POST /budget/sections/:id/restore',              '200 200 403 403 403 403 403 404 404 401', { on: 'deletedSection' }),
  row('POST /budget/sections/:id/items',                '201 201 403 403 403 403 403 404 404 401', { on: 'section', body: SECRET_LINE }),
  row('PATCH /budget/items/:id',                        '200 200 403 403 403 403 403 404 404 401', { on: 'item', body: { qty: '2' } }),
  row('POST /budget/items/:id/move',                    '200 200 403 403 403 403 403 404 404 401', { on: 'item', body: { afterId: null } }),
  row('DELETE /budget/items/:id',                       '200 200 403 403 403 403 403 404 404 401', { on: 'item' }),
  row('POST /budget/items/:id/restore',                 '200 200 403 403 403 403 403 404 404 401', { on: 'deletedItem' }),
  row('POST /budget/items/:id/expenses',                '201 201 403 403 403 403 403 404 404 401', { on: 'item', body: { amount: '100' } }),
  row('POST /budget/items/:id/expenses/keep',           '200 200 403 403 403 403 403 404 404 401', { on: 'item', body: { expenseIds: [randomUUID()] } }),
  row('PATCH /budget/items/:id/expenses/:expenseId',    '200 200 403 403 403 403 403 404 404 401', { on: 'item', params: itsExpense, body: { amount: '100' } }),
  row('DELETE /budget/items/:id/expenses/:expenseId',   '200 200 403 403 403 403 403 404 404 401', { on: 'item', params: itsExpense }),
  row('GET /projects/:id/budget',                       '200 200 200 403 403 403 200 404 404 401'),
  row('POST /projects/:id/budget/agree',                '200 403 403 403 403 403 403 404 404 401'),
  row('GET /projects/:id/budget/changes',               '200 200 200 403 403 403 200 404 404 401'),
  row('GET /projects/:id/budget/invoices',              '200 200 200 403 403 403 403 404 404 401'),
  row('GET /projects/:id/budget/history',               '200 200 200 403 403 403 403 404 404 401'),
];

export function makers({ owner, path, make, after }) {
  const line = { ...SECRET_LINE, spent: SECRET.spent };
  return {
    section: () => owner.post(`${path}/budget/sections`, { name: `${SECRET.words} кухня` }),
    deletedSection: after('section', ({ id }) => owner.delete(`/budget/sections/${id}`)),
    item: async () => owner.post(`/budget/sections/${(await make.section()).id}/items`, line),
    deletedItem: after('item', ({ id }) => owner.delete(`/budget/items/${id}`)),
  };
}
