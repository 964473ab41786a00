import { defineModel, embedded, uuid } from './define.js';

export const User = defineModel(
  'User',
  {
    phone: String,
    name: { type: String, default: null },
    workspace: embedded({ id: uuid, name: { type: String, default: null } }),
    // Each privacy policy that they agreed to, and when they first did.
    consents: [embedded({ url: String, at: Date })],
    // Raised by a transaction that copies from this record, to shut out one that changes it.
    holds: Number,
    createdAt: Date,
  },
  [[{ phone: 1 }, { unique: true }]],
);
