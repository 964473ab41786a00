import { documentEditSchema, newMessageSchema } from '@turnkey/domain/schemas/documents';

export const documentEdits = {
  editDocument: {
    part: 'documents',
    request: 'PATCH /documents/:id',
    schema: () => documentEditSchema,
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
    creates: true,
    apply: {
      messages(thread, { body, local, author, editedAt }) {
        if (thread.messages.some(({ id }) => id === body.id)) return thread;
        const message = {
          ...body,
          phaseKind: local.phaseKind,
          document: local.document ?? null,
          authorId: author.id,
          authorName: author.name,
          at: new Date(editedAt).toISOString(),
        };
        return { ...thread, total: thread.total + 1, messages: [message, ...thread.messages] };
      },
    },
  },
};
