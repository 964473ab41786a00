import { defineModel, NEWEST_FIRST, timeline } from './define.js';

export const Message = defineModel(
  'Message',
  {
    projectId: String,
    phaseKind: String,
    authorId: String,
    text: String,
    documentId: { type: String, default: null },
    ...timeline,
  },
  [[{ projectId: 1, ...NEWEST_FIRST }]],
);
