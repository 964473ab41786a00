import { addMessage, countMessages, loadMessages } from '../services/chat.js';
import { addAttachment } from '../services/documents.js';
import { nameOf } from '../services/members.js';
import { presentDocument } from './documents.js';

/** `document` is null beside a `documentId` when it was deleted or is not the viewer's to read. */
const presentMessage = (project, message, document) => ({
  id: message._id,
  projectId: message.projectId,
  phaseKind: message.phaseKind,
  authorId: message.authorId,
  authorName: nameOf(project, message.authorId),
  text: message.text,
  documentId: message.documentId,
  document: document ? presentDocument(project, document) : null,
  at: message.at,
});

export async function list(call) {
  const { messages, documents, hasMore } = await loadMessages(call);
  return {
    messages: messages.map((message) =>
      presentMessage(call.project, message, documents.get(message.documentId)),
    ),
    hasMore,
    total: call.query.before ? undefined : await countMessages(call),
    revision: call.project.revisions.chat,
  };
}

export async function create(write) {
  const { message, document } = await addMessage(write, write.body);
  return presentMessage(write.project, message, document);
}

export const attach = async (write) =>
  presentDocument(write.project, await addAttachment(write, write.body));
