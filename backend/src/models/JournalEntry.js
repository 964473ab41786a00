import { defineModel, PURGE_INDEX } from './define.js';

/** What one transaction did to a board or a budget. `_id` is the mark that it gave the part. */
export const JournalEntry = defineModel(
  'JournalEntry',
  {
    projectId: String,
    part: String,
    fromRevision: Number,
    fromMark: String,
    // `[{ model, id, seenBy, fields }]`: who saw the record before, and what was set, if that is known.
    records: Object,
    purgeAt: Date,
  },
  [[{ projectId: 1, part: 1, fromRevision: 1 }], PURGE_INDEX],
);
