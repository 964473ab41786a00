import { SECRET } from '../callers.js';
import { pdfOf, upload } from '../files.js';
import { row } from './row.js';

const anEstimate = async ({ make }) => ({ documentId: (await make.estimate()).id });
const ownersLink = async ({ people }, { id }) => ({
  id: (await people.owner.get(`/documents/${id}/download`)).path.split('/').at(-1),
});
const FILE = { name: 'План.pdf', content: pdfOf() };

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
];

export function makers({ owner, path }) {
  return {
    drawing: () => upload(owner, `${path}/documents`, { category: 'drawing' }),
    estimate: () =>
      upload(owner, `${path}/documents`, {
        category: 'estimate',
        clientVisible: true,
        name: `${SECRET.words} смета.pdf`,
      }),
    attachment: () => upload(owner, `${path}/messages/attachments`),
  };
}
