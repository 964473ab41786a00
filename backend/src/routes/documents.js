import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import * as schemas from '@turnkey/domain/schemas/documents';
import * as documents from '../controllers/documents.js';
import * as downloads from '../controllers/downloads.js';
import { receiveDocument } from '../middleware/receiveFile.js';
import { projectTarget } from '../services/access.js';
import { documentTarget } from '../services/documents.js';
import { editRoute, route } from './define.js';

const onList = { target: projectTarget, part: 'documents' };
const adding = { ...onList, needs: 'editDocuments', status: 201 };
const uploading = (body) => ({ ...adding, receive: receiveDocument, body });
const onDocument = { target: documentTarget };

export default [
  route('GET /projects/:id/documents', { ...onList, needs: 'viewDocuments' }, documents.list),
  route('POST /projects/:id/documents', uploading(schemas.newDocumentSchema), documents.create),
  route(
    EDIT_KINDS.publishDocuments.upload,
    uploading(schemas.newAttachmentSchema),
    documents.upload,
  ),
  editRoute('publishDocuments', adding, documents.publish),
  editRoute('editDocument', { ...onDocument, needs: 'editDocument' }, documents.edit),
  editRoute('deleteDocument', { ...onDocument, needs: 'deleteDocument' }, documents.remove),
  route(
    'GET /documents/:id/download',
    { ...downloads.READING, query: schemas.sizeQuery },
    downloads.link,
  ),
  // The link's own token says who asked for it.
  route('GET /files/:id', { public: true, query: schemas.linkQuery }, downloads.send),
];
