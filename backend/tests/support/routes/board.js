import { SECRET } from '../callers.js';
import { row } from './row.js';

// prettier-ignore
export const rows = [
  //                                                     owner   view    none    client  outsider
  //                                                         edit    noBudget cardOnly revoked noToken
  row('POST /projects/:id/cards',                       '201 201 403 201 403 403 403 404 404 401', { body: { title: 'Замер' } }),
  row('POST /projects/:id/cards',                       '201 201 403 403 403 403 403 404 404 401', { body: { title: 'Счёт', type: 'invoice', amount: '1' }, note: 'with an amount' }),
  row('GET /cards/:id',                                 '200 200 200 200 403 200 200 404 404 401', { on: 'request' }),
  row('GET /cards/:id',                                 '200 200 200 200 403 403 403 404 404 401', { on: 'task' }),
  row('GET /cards/:id',                                 '200 404 404 404 404 404 404 404 404 401', { on: 'draft' }),
  row('GET /cards/:id',                                 '200 200 200 200 403 200 200 404 404 401', { on: 'closedRequest' }),
  row('PATCH /cards/:id',                               '200 200 403 200 403 403 403 404 404 401', { on: 'request', body: { title: 'Аванс' } }),
  row('PATCH /cards/:id',                               '200 200 403 403 403 403 403 404 404 401', { on: 'request', body: { amount: '1' }, note: 'its amount' }),
  row('DELETE /cards/:id',                              '200 200 403 200 403 403 403 404 404 401', { on: 'request' }),
  row('DELETE /cards/:id',                              '200 403 403 403 403 403 403 404 404 401', { on: 'paidRequest' }),
  row('POST /cards/:id/move',                           '200 200 403 403 403 403 403 404 404 401', { on: 'unsentInvoice', body: { column: 'waiting_client' } }),
  row('POST /cards/:id/move',                           '200 200 403 200 403 200 403 404 404 401', { on: 'request', body: { column: 'done' } }),
  row('POST /cards/:id/move',                           '200 200 403 200 403 403 403 404 404 401', { on: 'task', body: { column: 'done' } }),
  row('POST /cards/:id/comments',                       '201 201 403 201 403 201 201 404 404 401', { on: 'request', body: { text: 'Когда?' } }),
  row('POST /cards/:id/comments',                       '201 201 403 201 403 403 403 404 404 401', { on: 'task', body: { text: 'Когда?' } }),
  row('GET /cards/:id/comments',                        '200 200 200 200 403 200 200 404 404 401', { on: 'request' }),
  row('GET /cards/:id/comments',                        '200 200 200 200 403 403 403 404 404 401', { on: 'task' }),
  row('POST /cards/:id/comments/read',                  '200 200 200 200 403 200 200 404 404 401', { on: 'request', body: {} }),
  row('DELETE /comments/:id',                           '200 403 403 403 403 403 403 404 404 401', { on: 'comment' }),
  row('DELETE /comments/:id',                           '403 403 403 403 403 403 200 404 404 401', { on: 'clientComment' }),
  row('POST /cards/:id/decision',                       '403 403 403 403 403 403 200 404 404 401', { on: 'request', body: { decision: 'paid' } }),
  row('POST /cards/:id/decision',                       '403 403 403 403 403 403 403 404 404 401', { on: 'task', body: { decision: 'approved' } }),
  row('GET /projects/:id/cards',                        '200 200 200 200 200 200 200 404 404 401'),

  row('GET /notifications',                             '200 200 200 200 200 200 200 200 200 401', { on: 'paidRequest' }),
  row('POST /notifications/read',                       '200 200 200 200 200 200 200 200 200 401'),
  row('POST /notifications/:id/read',                   '200 404 404 404 404 404 404 404 404 401', { on: 'notification' }),
];

export function makers({ owner, path, people, make, after }) {
  const card = (fields) => owner.post(`${path}/cards`, { title: 'Плинтус', ...fields });
  const invoice = { type: 'invoice', amount: SECRET.amount, column: 'waiting_client' };
  const share = ({ id }) => owner.put(`/cards/${id}/shares/${people.cardOnly.id}`);
  const commentBy = (author) => async () =>
    author.post(`/cards/${(await make.request()).id}/comments`, { text: 'Когда?' });
  return {
    task: () => card(),
    /** An invoice that waits for the client, and is shared with `cardOnly`. */
    request: async () => share(await card({ ...invoice, assigneeId: people.noBudget.id })),
    paidRequest: after('request', ({ id }) =>
      people.client.post(`/cards/${id}/decision`, { decision: 'paid' }),
    ),
    closedRequest: after('request', ({ id }) =>
      owner.post(`/cards/${id}/move`, { column: 'done' }),
    ),
    unsentInvoice: async () => share(await card({ ...invoice, column: 'todo' })),
    comment: commentBy(owner),
    clientComment: commentBy(people.client),
    notification: () =>
      make.paidRequest().then(async () => (await owner.get('/notifications')).notifications[0]),
    draft: async () => share(await card({ ...invoice, status: 'draft' })),
  };
}
