import { defineModel, NEWEST_FIRST, timeline } from './define.js';

/**
 * `details` holds no person's name, and no money unless it says `holdsMoney`: both depend on who
 * reads it, and when.
 */
export const Notification = defineModel(
  'Notification',
  {
    userId: String,
    projectId: String,
    kind: String,
    targetId: String,
    authorId: String,
    details: Object,
    readAt: { type: Date, default: null },
    ...timeline,
  },
  [[{ userId: 1, ...NEWEST_FIRST }], [{ userId: 1, readAt: 1 }], [{ projectId: 1 }]],
);
