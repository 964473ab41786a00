import { documentEditSchema, newMessageSchema } from '../schemas/documents.js';
import { buildChanges } from './builders.js';
import { signatureOf } from './signature.js';

const LABEL_CHARACTERS = 40;

export const documentEdits = {
  editDocument: {
    part: 'documents',
    request: 'PATCH /documents/:id',
    schema: () => documentEditSchema,
    find: ({ documents }, id) => documents.find((document) => document.id === id),
    build: buildChanges,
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
    build: (_project, { text, document, phaseKind }, { newId }) => ({
      body: { id: newId(), text, documentId: document?.id },
      local: { phaseKind, document },
      label: text ? [...text].slice(0, LABEL_CHARACTERS).join('') : document?.fileName,
    }),
    apply: {
      messages(thread, edit) {
        const { body, local } = edit;
        if (thread.messages.some(({ id }) => id === body.id)) return thread;
        const message = {
          ...body,
          phaseKind: local.phaseKind,
          document: local.document ?? null,
          ...signatureOf(edit),
        };
        return { ...thread, total: thread.total + 1, messages: [message, ...thread.messages] };
      },
    },
  },
};
