import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { newAttachmentSchema } from '@turnkey/domain/schemas/documents';
import * as cardFiles from '../controllers/cardFiles.js';
import { receiveAttachment } from '../middleware/receiveFile.js';
import { Card } from '../models/Card.js';
import { recordTarget } from '../services/access.js';
import { editRoute, route } from './define.js';

const changing = { target: recordTarget(Card), needs: 'changeCardFiles', part: 'board' };
const uploading = {
  ...changing,
  receive: receiveAttachment,
  body: newAttachmentSchema,
  status: 201,
};

export default [
  route('POST /cards/:id/attachments', uploading, cardFiles.uploadAndAttach),
  // For the card itself or for a comment.
  route(EDIT_KINDS.attachToCard.upload, { ...uploading, needs: 'commentOnCard' }, cardFiles.upload),
  editRoute('attachToCard', changing, cardFiles.attach),
  editRoute('detachFromCard', changing, cardFiles.detach),
];
