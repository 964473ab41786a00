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
    superseded: { type: [String], default: undefined },
    json: String,
    // Whose number the reply holds, to find it when they delete their account.
    phone: String,
    purgeAt: Date,
  },
  [[{ projectId: 1 }], [{ userId: 1 }], [{ phone: 1 }, { sparse: true }], PURGE_INDEX],
);
