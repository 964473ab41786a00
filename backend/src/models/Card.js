import { PLAIN_FIELDS } from '@turnkey/domain/board/cards';
import { defineModel, editTimes, embedded } from './define.js';

// See services/cardFiles.js. Absent until there has been one.
const attachments = { type: [Object], default: undefined };

/** A client's answer, with the card as it read when they gave it. */
const decision = embedded({
  decision: String,
  answer: String,
  authorId: String,
  at: Date,
  type: String,
  title: String,
  description: String,
  amount: String,
  attachments,
});

// Of any type: their schema has checked them.
const plainFields = Object.fromEntries(Object.keys(PLAIN_FIELDS).map((name) => [name, Object]));

export const Card = defineModel(
  'Card',
  {
    projectId: String,
    phaseKind: String,
    ...plainFields,
    column: String,
    status: String,
    position: Number,
    assigneeId: String,
    amount: { type: String, default: null },
    // See services/budget/invoices.js. Absent while nothing is recorded.
    recordedAmount: String,
    clientDecision: String,
    decisions: [decision],
    waitingSince: Date,
    // While a request that the team finished stays in Done: when that was, and how it read then.
    closedAt: Date,
    closedAs: Object,
    attachments,
    sharedWith: [String],
    commentCount: Number,
    clientCommentCount: Number,
    // By user, the id of the first comment that they have yet to read.
    firstUnread: Object,
    // Rises when what the client decides on changes.
    version: Number,
    createdBy: String,
    createdAt: Date,
    ...editTimes,
  },
  [
    [{ projectId: 1, column: 1, position: 1 }],
    [{ projectId: 1, column: 1, dueDate: 1 }],
    [{ projectId: 1, waitingSince: 1 }],
    [{ sharedWith: 1, projectId: 1 }],
  ],
);
