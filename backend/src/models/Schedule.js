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
  editedAt: Object,
  editedBy: Object,
});

const phase = embedded({ id: String, kind: String, startDate: String, stages: [stage] });

/** A project's phases and stages. `_id` is the project's. */
export const Schedule = defineModel('Schedule', { phases: [phase] }, [[{ 'phases.stages.id': 1 }]]);
