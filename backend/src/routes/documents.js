import * as schemas from '@turnkey/domain/schemas/documents';
import * as documents from '../controllers/documents.js';
import * as downloads from '../controllers/downloads.js';
import { receiveFile } from '../middleware/receiveFile.js';
import { Document } from '../models/Document.js';
import { projectTarget, recordTarget } from '../services/access.js';
import { editRoute, route } from './define.js';

const onList = { target: projectTarget, part: 'documents' };
const onDocument = { target: recordTarget(Document) };

export default [
  route('GET /projects/:id/documents', { ...onList, needs: 'viewDocuments' }, documents.list),
  route(
    'POST /projects/:id/documents',
    {
      ...onList,
      needs: 'editDocuments',
      receive: receiveFile,
      body: schemas.newDocumentSchema,
      status: 201,
    },
    documents.create,
  ),
  editRoute('editDocument', { ...onDocument, needs: 'editDocument' }, documents.edit),
  editRoute('deleteDocument', { ...onDocument, needs: 'deleteDocument' }, documents.remove),
  route('GET /documents/:id/download', downloads.READING, downloads.link),
  // The link's own token says who asked for it.
  route('GET /files/:id', { public: true, query: schemas.linkQuery }, downloads.send),
];
