import { defineModel, PURGE_INDEX } from './define.js';

/** The latest code sent to a phone. `_id` is the phone's keyed hash. */
export const SmsCode = defineModel(
  'SmsCode',
  { codeHash: String, tries: Number, expiresAt: Date, purgeAt: Date },
  [PURGE_INDEX],
);
