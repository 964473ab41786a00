import { newAttachmentSchema } from '@turnkey/domain/schemas/documents';
import { pageQuery } from '@turnkey/domain/schemas/fields';
import * as chat from '../controllers/chat.js';
import { receiveFile } from '../middleware/receiveFile.js';
import { projectTarget } from '../services/access.js';
import { editRoute, route } from './define.js';

const reading = { target: projectTarget, needs: 'viewChat' };
const writing = { target: projectTarget, needs: 'writeInChat', part: 'chat', status: 201 };

export default [
  route('GET /projects/:id/messages', { ...reading, query: pageQuery }, chat.list),
  editRoute('sendMessage', writing, chat.create),
  route(
    'POST /projects/:id/messages/attachments',
    { ...writing, receive: receiveFile, body: newAttachmentSchema },
    chat.attach,
  ),
];
