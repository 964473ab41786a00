import { defineModel, NEWEST_FIRST, timeline } from './define.js';

export const Message = defineModel(
  'Message',
  {
    projectId: String,
    phaseKind: String,
    authorId: String,
    text: String,
    // The first of `documentIds`, which a message from before 0.3.0 does not have.
    documentId: { type: String, default: null },
    documentIds: [String],
    ...timeline,
  },
  [[{ projectId: 1, ...NEWEST_FIRST }]],
);
