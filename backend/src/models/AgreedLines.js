import { defineModel } from './define.js';

/** Some of a budget's lines as they were last agreed, as JSON. All may not fit in one document. */
export const AgreedLines = defineModel(
  'AgreedLines',
  { projectId: String, from: Number, json: String },
  [[{ projectId: 1, from: 1 }]],
);
