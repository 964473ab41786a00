// A valid request for every route, and the status that each kind of caller must get for it.
// The statuses are written out on purpose: derived from the rights table, they would test nothing.
import { BYTES } from './budget.js';
import { pdfOf } from './files.js';
import { CALLERS, SECRET_LINE } from './scene.js';

/**
 * `on` names the maker in scene.js of the record that `:id` stands for; by default, the project.
 * `body` is JSON, or a Buffer sent with `headers`; with `file` (`{ name, content }`) it is the
 * other fields of a multipart form. `body` and `params` may be `(scene, record) => value`.
 * `fresh` is for a request that spoils its scene for others. `note` tells apart two rows of a route.
 */
function row(signature, statuses, { on = 'project', ...request } = {}) {
  const [method, path] = signature.split(' ');
  const expected = statuses.split(/\s+/).map((status, index) => [CALLERS[index], Number(status)]);
  return { signature, method, path, on, expected: Object.fromEntries(expected), ...request };
}

async function codeEntry({ world }) {
  const phone = world.newPhone();
  await world.anonymous.post('/auth/sms/request', { phone });
  return { phone, code: world.lastCode(phone) };
}

const refreshToken = async ({ people }) => ({
  refreshToken: (await people.outsider.newSession()).refreshToken,
});
const newPhone = ({ world }) => ({ phone: world.newPhone() });
const invite = (scene) => ({ ...newPhone(scene), role: 'staff' });
const cardOnly = ({ people }) => ({ userId: people.cardOnly.id });
const heir = ({ people }) => ({ memberId: people.view.membershipId });
const itsExpense = (_scene, item) => ({ expenseId: item.expenses[0].id });
const anEstimate = async ({ make }) => ({ documentId: (await make.estimate()).id });
const ownersLink = async ({ people }, { id }) => ({
  id: (await people.owner.get(`/documents/${id}/download`)).path.split('/').at(-1),
});

const FILE = { name: 'План.pdf', content: pdfOf() };
const STAGE = { name: 'Планировка', durationDays: 3 };
const CSV = Buffer.from('Наименование;Ед.;Кол-во;Цена\nПлитка;м²;2;1500\n');

// prettier-ignore
export const ROUTE_TABLE = [
  //                                                     owner   view    none    client  outsider
  //                                                         edit    noBudget cardOnly revoked noToken
  row('GET /health',                                    '200 200 200 200 200 200 200 200 200 200'),
  row('POST /auth/sms/request',                         '200 200 200 200 200 200 200 200 200 200', { body: newPhone }),
  row('POST /auth/sms/verify',                          '200 200 200 200 200 200 200 200 200 200', { body: codeEntry }),
  row('POST /auth/refresh',                             '200 200 200 200 200 200 200 200 200 200', { body: refreshToken }),
  row('POST /auth/sign-out',                            '200 200 200 200 200 200 200 200 200 200', { body: refreshToken }),
  row('GET /me',                                        '200 200 200 200 200 200 200 200 200 401'),
  row('PATCH /me',                                      '200 200 200 200 200 200 200 200 200 401', { body: { name: 'Вера' } }),
  row('DELETE /me',                                     '422 200 200 200 200 200 200 200 422 401', { fresh: true }),

  row('POST /projects',                                 '201 201 201 201 201 201 201 201 201 401', { body: { name: 'Дом', designStartDate: '2027-02-01' } }),
  row('GET /projects',                                  '200 200 200 200 200 200 200 200 200 401'),
  row('GET /projects/:id',                              '200 200 200 200 200 200 200 404 404 401'),
  row('PATCH /projects/:id',                            '200 403 403 403 403 403 403 404 404 401', { body: { name: 'Лофт' } }),
  row('DELETE /projects/:id',                           '200 403 403 403 403 403 403 404 404 401', { fresh: true }),
  row('POST /projects/:id/transfer',                    '200 403 403 403 403 403 403 404 404 401', { body: heir, fresh: true }),

  row('GET /projects/:id/members',                      '200 403 403 403 403 403 403 404 404 401'),
  row('POST /projects/:id/members',                     '201 403 403 403 403 403 403 404 404 401', { body: invite }),
  row('PATCH /members/:id',                             '200 403 403 403 403 403 403 404 404 401', { on: 'member', body: { rights: { budget: 'edit' } } }),
  row('DELETE /members/:id',                            '200 403 403 403 403 403 403 404 404 401', { on: 'member' }),
  row('PUT /cards/:id/shares/:userId',                  '200 403 403 403 403 403 403 404 404 401', { on: 'task', params: cardOnly }),
  row('DELETE /cards/:id/shares/:userId',               '200 403 403 403 403 403 403 404 404 401', { on: 'request', params: cardOnly }),

  row('POST /projects/:id/stages',                      '201 201 403 201 403 403 403 404 404 401', { body: STAGE }),
  row('POST /projects/:id/stages/batch',                '201 201 403 201 403 403 403 404 404 401', { body: { stages: [STAGE] } }),
  row('PATCH /stages/:id',                              '200 200 403 200 403 403 403 404 404 401', { on: 'stage', body: STAGE }),
  row('DELETE /stages/:id',                             '200 200 403 200 403 403 403 404 404 401', { on: 'stage' }),
  row('POST /stages/:id/move',                          '200 200 403 200 403 403 403 404 404 401', { on: 'stage', body: {} }),
  row('POST /stages/:id/changes',                       '201 201 403 201 403 403 403 404 404 401', { on: 'stage', body: { kind: 'shift', days: 2, reason: 'Ждём плитку' } }),
  row('POST /stages/:id/complete',                      '200 200 403 200 403 403 403 404 404 401', { on: 'stage', fresh: true }),
  row('POST /stages/:id/reopen',                        '200 200 403 200 403 403 403 404 404 401', { on: 'doneStage', fresh: true }),
  row('POST /projects/:id/renovation',                  '201 403 403 403 403 403 403 404 404 401', { body: { startDate: '2027-02-01' }, fresh: true }),
  row('POST /projects/:id/handover',                    '200 403 403 403 403 403 403 404 404 401', { on: 'finished', fresh: true }),
  row('DELETE /projects/:id/handover',                  '200 403 403 403 403 403 403 404 404 401', { on: 'handedOver', fresh: true }),
  row('GET /projects/:id/schedule',                     '200 200 200 200 403 403 200 404 404 401'),

  row('POST /projects/:id/cards',                       '201 201 403 201 403 403 403 404 404 401', { body: { title: 'Замер' } }),
  row('POST /projects/:id/cards',                       '201 201 403 403 403 403 403 404 404 401', { body: { title: 'Счёт', type: 'invoice', amount: '1' }, note: 'with an amount' }),
  row('GET /cards/:id',                                 '200 200 200 200 403 200 200 404 404 401', { on: 'request' }),
  row('GET /cards/:id',                                 '200 200 200 200 403 403 403 404 404 401', { on: 'task' }),
  row('GET /cards/:id',                                 '200 404 404 404 404 404 404 404 404 401', { on: 'draft' }),
  row('PATCH /cards/:id',                               '200 200 403 200 403 403 403 404 404 401', { on: 'request', body: { title: 'Аванс' } }),
  row('PATCH /cards/:id',                               '200 200 403 403 403 403 403 404 404 401', { on: 'request', body: { amount: null }, note: 'its amount' }),
  row('DELETE /cards/:id',                              '200 200 403 200 403 403 403 404 404 401', { on: 'request' }),
  row('POST /cards/:id/move',                           '200 200 403 200 403 200 403 404 404 401', { on: 'request', body: { column: 'done' } }),
  row('POST /cards/:id/move',                           '200 200 403 200 403 403 403 404 404 401', { on: 'task', body: { column: 'done' } }),
  row('POST /cards/:id/comments',                       '201 201 403 201 403 201 201 404 404 401', { on: 'request', body: { text: 'Когда?' } }),
  row('POST /cards/:id/comments',                       '201 201 403 201 403 403 403 404 404 401', { on: 'task', body: { text: 'Когда?' } }),
  row('GET /cards/:id/comments',                        '200 200 200 200 403 200 200 404 404 401', { on: 'request' }),
  row('GET /cards/:id/comments',                        '200 200 200 200 403 403 403 404 404 401', { on: 'task' }),
  row('POST /cards/:id/decision',                       '403 403 403 403 403 403 200 404 404 401', { on: 'request', body: { decision: 'paid' } }),
  row('POST /cards/:id/decision',                       '403 403 403 403 403 403 403 404 404 401', { on: 'task', body: { decision: 'approved' } }),
  row('GET /projects/:id/cards',                        '200 200 200 200 200 200 200 404 404 401'),

  row('POST /projects/:id/documents',                   '201 201 403 201 403 403 403 404 404 401', { file: FILE }),
  row('POST /projects/:id/documents',                   '201 201 403 403 403 403 403 404 404 401', { file: FILE, body: { category: 'estimate' }, note: 'an estimate' }),
  row('PATCH /documents/:id',                           '200 200 403 200 403 403 403 404 404 401', { on: 'drawing', body: { clientVisible: true } }),
  row('PATCH /documents/:id',                           '200 200 403 403 403 403 403 404 404 401', { on: 'estimate', body: { clientVisible: false } }),
  row('DELETE /documents/:id',                          '200 200 403 200 403 403 403 404 404 401', { on: 'drawing' }),
  row('DELETE /documents/:id',                          '200 200 403 403 403 403 403 404 404 401', { on: 'estimate' }),
  row('DELETE /documents/:id',                          '200 403 403 403 403 403 403 404 404 401', { on: 'attachment' }),
  row('GET /documents/:id/download',                    '200 200 200 200 403 403 403 404 404 401', { on: 'drawing' }),
  row('GET /documents/:id/download',                    '200 200 200 403 403 403 200 404 404 401', { on: 'estimate' }),
  row('GET /documents/:id/download',                    '200 200 200 200 403 403 200 404 404 401', { on: 'attachment' }),
  row('GET /files/:id',                                 '200 200 200 200 200 200 200 200 200 200', { on: 'drawing', params: ownersLink, note: 'with a link' }),
  row('GET /files/:id',                                 '403 403 403 403 403 403 403 403 403 403', { on: 'drawing' }),
  row('GET /projects/:id/documents',                    '200 200 200 200 403 403 200 404 404 401'),
  row('POST /projects/:id/messages/attachments',        '201 201 403 201 403 403 201 404 404 401', { file: FILE }),
  row('POST /projects/:id/messages',                    '201 201 403 201 403 403 201 404 404 401', { body: { text: 'Добрый день' } }),
  row('POST /projects/:id/messages',                    '201 201 403 403 403 403 201 404 404 401', { body: anEstimate, note: 'with an estimate' }),
  row('GET /projects/:id/messages',                     '200 200 200 200 403 403 200 404 404 401'),

  row('GET /notifications',                             '200 200 200 200 200 200 200 200 200 401', { on: 'paidRequest' }),
  row('POST /notifications/read',                       '200 200 200 200 200 200 200 200 200 401'),
  row('POST /notifications/:id/read',                   '200 404 404 404 404 404 404 404 404 401', { on: 'notification' }),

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
  row('DELETE /budget/items/:id/expenses/:expenseId',   '200 200 403 403 403 403 403 404 404 401', { on: 'item', params: itsExpense }),
  row('POST /projects/:id/budget/import/preview',       '200 200 403 403 403 403 403 404 404 401', { body: CSV, headers: BYTES }),
  row('POST /projects/:id/budget/import',               '201 201 403 403 403 403 403 404 404 401', { body: { sections: [{ name: 'Стены', items: [SECRET_LINE] }] } }),
  row('POST /budget/imports/:id/undo',                  '200 200 403 403 403 403 403 404 404 401', { on: 'import' }),
  row('GET /projects/:id/budget',                       '200 200 200 403 403 403 200 404 404 401'),
  row('GET /projects/:id/budget/export',                '200 200 200 403 403 403 200 404 404 401'),
  row('GET /projects/:id/budget/history',               '200 200 200 403 403 403 403 404 404 401'),
];

/** Makes the row's record in the scene, and gives the request that acts on it. */
export async function requestFor(entry, scene) {
  const record = await scene.make[entry.on]();
  const resolve = (value) => (typeof value === 'function' ? value(scene, record) : value);
  const params = { id: record.id, ...(await resolve(entry.params)) };
  const path = entry.path.replace(/:(\w+)/g, (_match, name) => params[name]);
  return { ...entry, path, body: await resolve(entry.body) };
}

/** Resolves to the whole response, whatever its status. */
export function send(caller, { method, path, body, headers, file }) {
  const call = caller.try[method.toLowerCase()](path, file ? undefined : body, headers);
  return file ? call.field(body ?? {}).attach('file', file.content, file.name) : call;
}
