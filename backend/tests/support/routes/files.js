import { SECRET } from '../callers.js';
import { pdfOf, PNG, upload } from '../files.js';
import { row } from './row.js';

const anEstimate = async ({ make }) => ({ documentId: (await make.estimate()).id });
const ownersLink = async ({ people }, { id }) => ({
  id: (await people.owner.get(`/documents/${id}/download`)).path.split('/').at(-1),
});
const FILE = { name: 'План.pdf', content: pdfOf() };
const PICTURE = { name: 'Кухня.png', bytes: PNG };
const SECRET_PICTURE = { name: `${SECRET.words} сумма.png`, bytes: PNG };
const aDrawing = async ({ make }) => ({ documentIds: [(await make.drawing()).id] });
const toPublish = async (scene) => ({ ...(await aDrawing(scene)), category: 'drawing' });
const itsFile = async ({ people }, { id }) => ({
  documentId: (await upload(people.owner, `/cards/${id}/attachments`)).id,
});

/** A picture and its thumbnail are read by the same people. */
const readRows = (on, statuses) => [
  row('GET /documents/:id/download', statuses, { on }),
  row('GET /documents/:id/download', statuses, {
    on,
    path: '/documents/:id/download?size=thumb',
    note: 'its thumbnail',
  }),
];

// prettier-ignore
export const rows = [
  //                                                     owner   view    none    client  outsider
  //                                                         edit    noBudget cardOnly revoked noToken
  row('POST /projects/:id/documents',                   '201 201 403 201 403 403 403 404 404 401', { file: FILE }),
  row('POST /projects/:id/documents',                   '201 201 403 403 403 403 403 404 404 401', { file: FILE, body: { category: 'estimate' }, note: 'an estimate' }),
  row('PATCH /documents/:id',                           '200 200 403 200 403 403 403 404 404 401', { on: 'drawing', body: { clientVisible: true } }),
  row('PATCH /documents/:id',                           '200 200 403 403 403 403 403 404 404 401', { on: 'estimate', body: { clientVisible: false } }),
  row('DELETE /documents/:id',                          '200 200 403 200 403 403 403 404 404 401', { on: 'drawing' }),
  row('DELETE /documents/:id',                          '200 200 403 403 403 403 403 404 404 401', { on: 'estimate' }),
  row('DELETE /documents/:id',                          '200 403 403 403 403 403 403 404 404 401', { on: 'attachment' }),
  ...readRows('drawing',                                '200 200 200 200 403 403 403 404 404 401'),
  ...readRows('estimate',                               '200 200 200 403 403 403 200 404 404 401'),
  ...readRows('attachment',                             '200 200 200 200 403 403 200 404 404 401'),
  ...readRows('unnamedUpload',                          '403 200 403 403 403 403 403 404 404 401'),
  ...readRows('taskFile',                               '200 200 200 200 403 403 403 404 404 401'),
  ...readRows('draftFile',                              '200 403 403 403 403 403 403 404 404 401'),
  ...readRows('approvalFile',                           '200 200 200 200 403 200 200 404 404 401'),
  ...readRows('invoiceFile',                            '200 200 200 403 403 403 200 404 404 401'),
  ...readRows('teamCommentFile',                        '200 200 200 200 403 200 403 404 404 401'),
  ...readRows('openCommentFile',                        '200 200 200 200 403 200 200 404 404 401'),
  ...readRows('invoiceCommentFile',                     '200 200 200 403 403 403 200 404 404 401'),
  row('GET /files/:id',                                 '200 200 200 200 200 200 200 200 200 200', { on: 'drawing', params: ownersLink, note: 'with a link' }),
  row('GET /files/:id',                                 '403 403 403 403 403 403 403 403 403 403', { on: 'drawing' }),
  row('GET /projects/:id/documents',                    '200 200 200 200 403 403 200 404 404 401'),
  row('POST /projects/:id/messages/attachments',        '201 201 403 201 403 403 201 404 404 401', { file: FILE }),
  row('POST /projects/:id/messages',                    '201 201 403 201 403 403 201 404 404 401', { body: { text: 'Добрый день' } }),
  row('POST /projects/:id/messages',                    '201 201 403 403 403 403 201 404 404 401', { body: anEstimate, note: 'with an estimate' }),
  row('DELETE /messages/:id',                           '403 403 403 403 403 403 200 404 404 401', { on: 'clientsMessage' }),
  row('POST /projects/:id/documents/uploads',           '201 201 403 201 403 403 403 404 404 401', { file: FILE }),
  row('POST /projects/:id/documents/publish',           '201 201 403 201 403 403 403 404 404 401', { body: toPublish }),
  row('POST /cards/:id/attachments',                    '201 201 403 201 403 403 403 404 404 401', { on: 'task', file: FILE }),
  row('POST /cards/:id/attachments',                    '201 201 403 403 403 403 403 404 404 401', { on: 'request', file: FILE }),
  row('POST /cards/:id/uploads',                        '201 201 403 201 403 403 403 404 404 401', { on: 'task', file: FILE }),
  row('POST /cards/:id/uploads',                        '201 201 403 201 403 201 201 404 404 401', { on: 'request', file: FILE }),
  row('POST /cards/:id/documents',                      '200 200 403 200 403 403 403 404 404 401', { on: 'task', body: aDrawing }),
  row('POST /cards/:id/documents',                      '200 200 403 403 403 403 403 404 404 401', { on: 'request', body: aDrawing }),
  row('DELETE /cards/:id/attachments/:documentId',      '200 200 403 200 403 403 403 404 404 401', { on: 'task', params: itsFile }),
  row('DELETE /cards/:id/attachments/:documentId',      '200 200 403 403 403 403 403 404 404 401', { on: 'request', params: itsFile }),
  row('GET /projects/:id/cards',                        '200 200 200 200 200 200 200 404 404 401', { on: 'invoiceFile', params: ({ project }) => project }),
  row('GET /cards/:id/comments',                        '200 200 200 200 403 200 200 404 404 401', { on: 'invoiceCommentFile', params: (_scene, { cardId }) => ({ id: cardId }) }),
  row('GET /projects/:id/messages',                     '200 200 200 200 403 403 200 404 404 401'),
];

export function makers({ owner, path, people, make }) {
  async function approval() {
    const fields = { title: 'Кухня', type: 'approval', column: 'waiting_client' };
    const { id } = await owner.post(`${path}/cards`, fields);
    return owner.put(`/cards/${id}/shares/${people.cardOnly.id}`);
  }
  const fileOn = async (card, file = PICTURE) =>
    upload(owner, `/cards/${(await card).id}/attachments`, file);
  async function commentFileOn(card, forClient, file = PICTURE) {
    const { id } = await card;
    const document = await upload(owner, `/cards/${id}/uploads`, file);
    await owner.post(`/cards/${id}/comments`, { documentIds: [document.id], forClient });
    return document;
  }

  return {
    drawing: () => upload(owner, `${path}/documents`, { ...PICTURE, category: 'drawing' }),
    estimate: () =>
      upload(owner, `${path}/documents`, {
        ...SECRET_PICTURE,
        category: 'estimate',
        clientVisible: true,
      }),
    attachment: () => upload(owner, `${path}/messages/attachments`, PICTURE),
    unnamedUpload: () => upload(people.edit, `${path}/documents/uploads`, PICTURE),
    clientsMessage: () => people.client.post(`${path}/messages`, { text: 'Добрый день' }),
    taskFile: () => fileOn(make.task()),
    draftFile: () => fileOn(make.draft()),
    approvalFile: () => fileOn(approval()),
    invoiceFile: () => fileOn(make.request(), SECRET_PICTURE),
    teamCommentFile: () => commentFileOn(approval(), false),
    openCommentFile: () => commentFileOn(approval(), true),
    invoiceCommentFile: () => commentFileOn(make.request(), true, SECRET_PICTURE),
  };
}
