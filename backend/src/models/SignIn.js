import { defineModel, PURGE_INDEX } from './define.js';

/** One device's sign-in. Its refresh token is derived from `generation`, and never stored. */
export const SignIn = defineModel(
  'SignIn',
  { userId: String, generation: Number, rotatedAt: Date, purgeAt: Date },
  [[{ userId: 1 }], PURGE_INDEX],
);
