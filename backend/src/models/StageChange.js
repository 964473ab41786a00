import { defineModel, NEWEST_FIRST, timeline } from './define.js';

export const StageChange = defineModel(
  'StageChange',
  {
    projectId: String,
    stageId: String,
    stageName: String,
    phaseKind: String,
    kind: { type: String, enum: ['shift', 'pause', 'resume', 'edit'] },
    edit: Object,
    days: Number,
    reason: String,
    newEndDate: String,
    previousHandoverWeek: String,
    handoverWeek: String,
    authorId: String,
    ...timeline,
  },
  [[{ projectId: 1, ...NEWEST_FIRST }]],
);
