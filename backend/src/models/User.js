import { defineModel, embedded, uuid } from './define.js';

export const User = defineModel(
  'User',
  {
    phone: String,
    name: { type: String, default: null },
    workspace: embedded({ id: uuid, name: { type: String, default: null } }),
    // Raised by a transaction that copies from this record, to shut out one that changes it.
    holds: Number,
    createdAt: Date,
  },
  [[{ phone: 1 }, { unique: true }]],
);
