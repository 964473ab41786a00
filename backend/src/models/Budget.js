import { defineModel, embedded } from './define.js';

/** `_id` is the project's. */
export const Budget = defineModel(
  'Budget',
  {
    projectId: String,
    // The lines in sight, so that adding one need not count them.
    itemCount: Number,
    // Oldest first. The lines of the last one are in AgreedLines.
    agreements: [embedded({ total: String, at: Date })],
  },
  [[{ projectId: 1 }]],
);
