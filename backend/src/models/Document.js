import { defineModel, editTimes, NEWEST_FIRST, timeline } from './define.js';

/** A file sent in the chat is a document too, marked `inChat` and kept out of the list. */
export const Document = defineModel(
  'Document',
  {
    projectId: String,
    phaseKind: String,
    inChat: Boolean,
    category: String,
    clientVisible: Boolean,
    fileName: String,
    contentType: String,
    sizeBytes: Number,
    sha256: String,
    storageKey: String,
    uploadedBy: String,
    ...timeline,
    ...editTimes,
  },
  [[{ projectId: 1, inChat: 1, ...NEWEST_FIRST }]],
);
