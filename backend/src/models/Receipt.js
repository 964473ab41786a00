import { defineModel, PURGE_INDEX } from './define.js';

/** The result of a write, kept so that a repeat gets it again. `_id` is the user and their key. */
export const Receipt = defineModel(
  'Receipt',
  {
    userId: String,
    projectId: String,
    fingerprint: String,
    access: String,
    revision: Number,
    recordId: String,
    json: String,
    purgeAt: Date,
  },
  [[{ projectId: 1 }], [{ userId: 1 }], PURGE_INDEX],
);
