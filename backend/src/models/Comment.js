import { defineModel, NEWEST_FIRST, timeline } from './define.js';

export const Comment = defineModel(
  'Comment',
  {
    projectId: String,
    cardId: String,
    authorId: String,
    text: String,
    documentIds: [String],
    forClient: Boolean,
    ...timeline,
  },
  [[{ cardId: 1, ...NEWEST_FIRST }], [{ projectId: 1 }]],
);
