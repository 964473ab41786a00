import { joinAttachments, withFiles, withoutAttachment } from '../documents/attachments.js';
import { renamed } from '../documents/files.js';
import { notFound } from '../errors.js';
import {
  attachingSchema,
  documentEditSchema,
  newMessageSchema,
  publishingSchema,
} from '../schemas/documents.js';
import { buildChanges } from './builders.js';
import { signatureOf, timeOf } from './signature.js';

const LABEL_CHARACTERS = 40;

const messageLabel = (text, files) =>
  text ? [...text].slice(0, LABEL_CHARACTERS).join('') : files?.[0]?.fileName;

const onAttachments = (change) => (board, edit) => {
  const card = board.cards.find(({ id }) => id === edit.targetId);
  if (!card) throw notFound();
  const changed = { ...card, attachments: change(card, edit) };
  return { ...board, cards: board.cards.map((other) => (other === card ? changed : other)) };
};

export const documentEdits = {
  attachToCard: {
    part: 'board',
    request: 'POST /cards/:id/documents',
    upload: 'POST /cards/:id/uploads',
    schema: () => attachingSchema,
    build: (_card, { files }) => withFiles({}, files),
    apply: { cards: onAttachments((card, { files }) => joinAttachments(card, files)) },
  },

  detachFromCard: {
    part: 'board',
    request: 'DELETE /cards/:id/attachments/:documentId',
    build: (_card, { id }) => ({ params: { documentId: id } }),
    apply: {
      cards: onAttachments((card, { params }) => withoutAttachment(card, params.documentId)),
    },
  },

  publishDocuments: {
    part: 'documents',
    request: 'POST /projects/:id/documents/publish',
    upload: 'POST /projects/:id/documents/uploads',
    schema: () => publishingSchema,
    build: (_project, { files, ...body }) => withFiles({ body, label: files[0].fileName }, files),
    apply: {
      documents(list, edit) {
        const { category, clientVisible } = edit.body;
        const added = edit.files
          .filter(({ id }) => !list.documents.some((document) => document.id === id))
          .map((file) => ({ at: timeOf(edit), ...file, category, clientVisible }));
        return { ...list, documents: [...added, ...list.documents] };
      },
    },
  },

  editDocument: {
    part: 'documents',
    request: 'PATCH /documents/:id',
    schema: () => documentEditSchema,
    find: ({ documents }, id) => documents.find((document) => document.id === id),
    build: (document, { fileName, ...typed }, tools) =>
      buildChanges(
        document,
        { ...typed, fileName: fileName && renamed(document, fileName) },
        tools,
      ),
    apply: {
      documents: (list, { targetId, body }) => ({
        ...list,
        documents: list.documents.map((one) => (one.id === targetId ? { ...one, ...body } : one)),
      }),
    },
  },

  deleteDocument: {
    part: 'documents',
    request: 'DELETE /documents/:id',
    apply: {
      documents: (list, { targetId }) => ({
        ...list,
        documents: list.documents.filter(({ id }) => id !== targetId),
      }),
    },
  },

  sendMessage: {
    part: 'chat',
    request: 'POST /projects/:id/messages',
    schema: () => newMessageSchema,
    upload: 'POST /projects/:id/messages/attachments',
    build: (_project, { text, files, phaseKind }, { newId }) =>
      withFiles(
        { body: { id: newId(), text }, local: { phaseKind }, label: messageLabel(text, files) },
        files,
      ),
    apply: {
      messages(thread, edit) {
        const { body, local } = edit;
        if (thread.messages.some(({ id }) => id === body.id)) return thread;
        const message = {
          ...body,
          ...local,
          attachments: edit.files,
          ...signatureOf(edit),
        };
        return { ...thread, total: thread.total + 1, messages: [message, ...thread.messages] };
      },
    },
  },

  deleteMessage: {
    part: 'chat',
    request: 'DELETE /messages/:id',
    build: ({ text, attachments }) => ({ label: messageLabel(text, attachments) }),
    apply: {
      messages(thread, { targetId }) {
        const messages = thread.messages.filter(({ id }) => id !== targetId);
        return {
          ...thread,
          messages,
          total: thread.total + messages.length - thread.messages.length,
        };
      },
    },
  },
};
