import { defineModel } from './define.js';

/** Counts the lines in sight, so that adding one need not. `_id` is the project's. */
export const Budget = defineModel('Budget', { projectId: String, itemCount: Number }, [
  [{ projectId: 1 }],
]);
