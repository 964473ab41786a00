import { defineModel, embedded } from './define.js';

// A stage has no dates here: they are computed from these fields on every read.
const stage = embedded({
  id: String,
  name: String,
  durationDays: Number,
  shiftDaysTotal: Number,
  pausedDaysTotal: Number,
  // Time alone turns a planned stage into an active one, so "active" is never stored.
  state: { type: String, set: (state) => (state === 'active' ? 'planned' : state) },
  pausedAt: String,
  resumedAt: String,
  pauseReason: String,
  hasHistory: Boolean,
  // `{ changeId, days }` of the shift that it was completed with, which reopening takes back.
  completionShift: Object,
  editedAt: Object,
  editedBy: Object,
});

const phase = embedded({
  id: String,
  kind: String,
  startDate: String,
  stages: [stage],
  // How far edits of the plan have moved its end since it was promised. Absent until the first.
  replannedDays: Number,
});

/** A project's phases and stages. `_id` is the project's. */
export const Schedule = defineModel('Schedule', { phases: [phase], handoverDate: String }, [
  [{ 'phases.stages.id': 1 }],
]);
