import { defineModel, PURGE_INDEX } from './define.js';

/** When a limited thing was last done, newest first, in milliseconds. `_id` names the limit. */
export const Allowance = defineModel('Allowance', { uses: [Number], purgeAt: Date }, [PURGE_INDEX]);
