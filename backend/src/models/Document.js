import { defineModel, editTimes, NEWEST_FIRST, timeline } from './define.js';

/** A file in the chat, on a card or in a comment is a document too, but is kept out of the list. */
export const Document = defineModel(
  'Document',
  {
    projectId: String,
    phaseKind: String,
    inChat: Boolean,
    cardId: String,
    commentId: String,
    // Set while no edit has named the upload: when it is to be swept away.
    keepUntil: Number,
    category: String,
    clientVisible: Boolean,
    fileName: String,
    contentType: String,
    sizeBytes: Number,
    // Absent on a file from before thumbnails, which is then judged by its type.
    isPicture: Boolean,
    width: Number,
    height: Number,
    sha256: String,
    storageKey: String,
    uploadedBy: String,
    ...timeline,
    ...editTimes,
  },
  [
    [{ projectId: 1, inChat: 1, ...NEWEST_FIRST }],
    [{ projectId: 1, sizeBytes: 1 }],
    [{ cardId: 1 }, { sparse: true }],
    [{ keepUntil: 1 }, { sparse: true }],
  ],
);
