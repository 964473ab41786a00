import mongoose from 'mongoose';
import { defineModel } from './define.js';

// GridFS writes these two collections. They are models so that their indexes are made at start.
const gridModel = (name, collection, fields, ...index) =>
  mongoose.model(name, new mongoose.Schema(fields).index(...index), collection);

export const StoredFile = gridModel(
  'StoredFile',
  'fs.files',
  { _id: String, metadata: { projectId: String } },
  { 'metadata.projectId': 1 },
);

export const StoredChunk = gridModel(
  'StoredChunk',
  'fs.chunks',
  { files_id: String, n: Number },
  { files_id: 1, n: 1 },
  { unique: true },
);

/**
 * Marks stored bytes that no document owns: an upload under way, or a deleted document's. GridFS
 * cannot join a transaction but this mark can, so a crash at any point leaves nothing unaccounted
 * for. It has no `projectId`, because it must outlive the records of a deleted project.
 */
export const LooseFile = defineModel('LooseFile', {
  keepUntil: Number,
  // What was learnt of the file after it arrived, for its document.
  findings: Object,
});

/** A picture's smaller copies, under its `storageKey`. One that could not be made is null. */
export const Thumbnail = defineModel('Thumbnail', { thumb: Buffer, large: Buffer });
