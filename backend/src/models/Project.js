import { SECTIONS } from '@turnkey/domain/rights';
import { defineModel, embedded, uuid } from './define.js';

const member = embedded({
  id: uuid,
  userId: { type: String, default: null },
  phone: String,
  // A copy of the user's name, so that naming an author or an assignee costs no query.
  name: { type: String, default: null },
  role: { type: String, enum: ['owner', 'staff', 'client'] },
  rights: Object,
  status: { type: String, enum: ['pending', 'active', 'revoked'] },
  // `{ cause, at }`, if the SMS with their invite did not go out.
  unsentText: Object,
});

/** The parts of a project that change, and are fetched, apart from each other. */
export const PARTS = ['project', ...SECTIONS];

/**
 * Every write in a project raises a revision here. That makes this document the lock that puts
 * the writes of all server instances in one order, so rights and limits cannot be raced.
 */
export const Project = defineModel(
  'Project',
  {
    workspaceId: String,
    name: String,
    address: String,
    currentPhase: { type: String, enum: ['design', 'renovation', 'handed_over'] },
    members: [member],
    revisions: Object.fromEntries(PARTS.map((part) => [part, { type: Number, default: 0 }])),
    // By part, once it has changed: see services/writes/journal.js.
    marks: Object,
    createdAt: Date,
    // Absent until the first edit: see `lastWriteWins`.
    editedAt: Object,
  },
  [[{ 'members.userId': 1 }], [{ 'members.phone': 1 }], [{ 'members.id': 1 }, { unique: true }]],
);
