import { defineModel, embedded, uuid } from './define.js';

export const User = defineModel(
  'User',
  {
    phone: String,
    name: { type: String, default: null },
    workspace: embedded({ id: uuid, name: { type: String, default: null } }),
    createdAt: Date,
  },
  [[{ phone: 1 }, { unique: true }]],
);
