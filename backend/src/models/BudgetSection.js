import { defineModel, editTimes } from './define.js';

/** A deleted section keeps its place and its lines, which are out of sight until it is restored. */
export const BudgetSection = defineModel(
  'BudgetSection',
  {
    projectId: String,
    name: String,
    position: Number,
    deleted: { type: Boolean, default: false },
    importId: String,
    ...editTimes,
  },
  [[{ projectId: 1, position: 1 }]],
);
