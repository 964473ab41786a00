import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import { newAttachmentSchema } from '@turnkey/domain/schemas/documents';
import { pageQuery } from '@turnkey/domain/schemas/fields';
import * as chat from '../controllers/chat.js';
import { receiveAttachment } from '../middleware/receiveFile.js';
import { Message } from '../models/Message.js';
import { projectTarget, recordTarget } from '../services/access.js';
import { editRoute, route } from './define.js';

const reading = { target: projectTarget, needs: 'viewChat' };
const writing = { target: projectTarget, needs: 'writeInChat', part: 'chat', status: 201 };

export default [
  route('GET /projects/:id/messages', { ...reading, query: pageQuery }, chat.list),
  editRoute('sendMessage', writing, chat.create),
  route(
    EDIT_KINDS.sendMessage.upload,
    { ...writing, receive: receiveAttachment, body: newAttachmentSchema },
    chat.upload,
  ),
  editRoute(
    'deleteMessage',
    { target: recordTarget(Message), needs: 'deleteMessage' },
    chat.remove,
  ),
];
