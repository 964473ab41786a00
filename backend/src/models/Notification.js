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
    // The comment that it tells of.
    sourceId: String,
    // `{ id, key }` of its run. Only a run's latest row is shown, with the `count` of them all.
    run: Object,
    count: Number,
    isFolded: Boolean,
    readAt: { type: Date, default: null },
    ...timeline,
  },
  [
    [{ userId: 1, ...NEWEST_FIRST }],
    [{ userId: 1, readAt: 1, isFolded: 1, at: -1 }],
    [{ projectId: 1, targetId: 1 }],
    [
      { 'run.id': 1, ...NEWEST_FIRST },
      { partialFilterExpression: { 'run.id': { $exists: true } } },
    ],
  ],
);
