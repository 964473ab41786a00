import { defineModel, NEWEST_FIRST, timeline } from './define.js';

/** An entry in a budget's history. An import's entry is also the record of that import. */
export const BudgetChange = defineModel(
  'BudgetChange',
  {
    projectId: String,
    kind: String,
    // What it did to the grand total.
    effect: String,
    details: Object,
    authorId: String,
    ...timeline,
  },
  [[{ projectId: 1, ...NEWEST_FIRST }]],
);
