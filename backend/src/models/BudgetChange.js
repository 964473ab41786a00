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
    // What a new version of an import replaced. It may be large, so only its undo reads it.
    replaced: { type: Object, select: false },
    authorId: String,
    ...timeline,
  },
  [[{ projectId: 1, ...NEWEST_FIRST }]],
);
