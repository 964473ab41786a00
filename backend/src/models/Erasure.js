import { defineModel } from './define.js';

/** A deleted project whose records and files are not all erased yet. `_id` is the project's. */
export const Erasure = defineModel('Erasure', {});
