import { storeUpload } from '../services/attachments.js';
import {
  addMessage,
  countMessages,
  deleteMessage,
  documentIdsOf,
  loadMessages,
} from '../services/chat.js';
import { nameOf } from '../services/members.js';
import { presentDocument, presentFiles } from './documents.js';

function presentMessage(project, { message, documents }) {
  const { documentId } = message;
  const files = presentFiles(project, documents, documentIdsOf(message));
  return {
    id: message._id,
    projectId: message.projectId,
    phaseKind: message.phaseKind,
    authorId: message.authorId,
    authorName: nameOf(project, message.authorId),
    text: message.text,
    ...files,
    documentId,
    document: files.attachments.find(({ id }) => id === documentId) ?? null,
    at: message.at,
  };
}

export async function list(call) {
  const { rows, hasMore } = await loadMessages(call);
  return {
    messages: rows.map((row) => presentMessage(call.project, row)),
    hasMore,
    total: call.query.before ? undefined : await countMessages(call),
    revision: call.project.revisions.chat,
  };
}

export const create = async (write) =>
  presentMessage(write.project, await addMessage(write, write.body));

export async function remove(write) {
  await deleteMessage(write);
  return { id: write.target._id };
}

export const upload = async (write) =>
  presentDocument(write.project, await storeUpload(write, { inChat: true, clientVisible: true }));
