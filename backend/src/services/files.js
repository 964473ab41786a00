// The bytes of documents, in GridFS, under their `storageKey`.
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { Refusal } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import mongoose from 'mongoose';
import { clock } from '../config/clock.js';
import { Document } from '../models/Document.js';
import { Project } from '../models/Project.js';
import { LooseFile, StoredChunk, StoredFile, Thumbnail } from '../models/StoredFile.js';

// Each chunk waits for the journal, so four times the default is four times fewer waits.
const CHUNK_BYTES = 1024 * 1024;

const bucket = () =>
  new mongoose.mongo.GridFSBucket(mongoose.connection.db, { chunkSizeBytes: CHUNK_BYTES });

async function writeBytes(storageKey, projectId, stream) {
  const upload = bucket().openUploadStream(storageKey, { id: storageKey, metadata: { projectId } });
  // A failure reaches the callbacks below as well.
  upload.on('error', () => {});
  const write = promisify(upload.write.bind(upload));
  const hash = createHash('sha256');
  let sizeBytes = 0;
  // Unlike a pipeline, this never fails with a chunk in flight, to land after the clean-up.
  for await (const piece of stream) {
    hash.update(piece);
    sizeBytes += piece.length;
    await write(piece);
  }
  await promisify(upload.end.bind(upload))();
  return { sizeBytes, sha256: hash.digest('hex') };
}

async function eraseBytes(storageKey) {
  await StoredChunk.deleteMany({ files_id: storageKey });
  await StoredFile.deleteOne({ _id: storageKey });
  await Thumbnail.deleteOne({ _id: storageKey });
}

/** Stores a stream as a loose file, which is swept away unless `keepFile` is called for it. */
export async function storeFile(storageKey, projectId, stream) {
  await LooseFile.create({ _id: storageKey, keepUntil: clock.now() + LIMITS.uploadMs });
  return writeBytes(storageKey, projectId, stream);
}

/** For a file that is still loose. */
export async function replaceFile({ storageKey, projectId }, bytes) {
  await eraseBytes(storageKey);
  return writeBytes(storageKey, projectId, [bytes]);
}

export const noteFindings = (storageKey, findings) =>
  LooseFile.updateOne({ _id: storageKey }, { findings });

/** In the transaction that stores the file's document. Resolves to the findings noted for it. */
export async function keepFile(storageKey) {
  const mark = await LooseFile.findOneAndDelete({ _id: storageKey, keepUntil: { $gt: 0 } }).lean();
  if (!mark) throw new Refusal('upload_expired', { status: 409 });
  return mark.findings;
}

/** Erases a file unless it was kept. Zeroing the mark first settles a race with `keepFile`. */
export async function discardFile(storageKey) {
  const { matchedCount } = await LooseFile.updateOne({ _id: storageKey }, { keepUntil: 0 });
  if (matchedCount === 0) return;
  await eraseBytes(storageKey);
  await LooseFile.deleteOne({ _id: storageKey });
}

/** In the transaction that deletes the files' documents. `discardFile` then erases each. */
export const releaseFiles = (storageKeys) =>
  LooseFile.bulkWrite(
    storageKeys.map((_id) => ({
      updateOne: { filter: { _id }, update: { keepUntil: 0 }, upsert: true },
    })),
  );

export async function deleteFilesOf(projectId) {
  for (const storageKey of await StoredFile.distinct('_id', { 'metadata.projectId': projectId })) {
    await releaseFiles([storageKey]);
    await discardFile(storageKey);
  }
}

export const readFilePart = async (storageKey, start, end) =>
  Buffer.concat(await bucket().openDownloadStream(storageKey, { start, end }).toArray());

/** A chunk at a time: left to itself, the driver holds batches of 16 MB for each reader. */
export async function* readFile({ storageKey, sizeBytes }) {
  for (let start = 0; start < sizeBytes; start += CHUNK_BYTES) {
    yield readFilePart(storageKey, start, Math.min(start + CHUNK_BYTES, sizeBytes));
  }
}

/** Erases uploads that were never finished or never named, and the files of what was deleted. */
export async function sweepFiles() {
  // No write names an upload past its time, and one that began just before has ended by now.
  const unnamed = { keepUntil: { $lt: clock.now() - MINUTE_MS } };
  for await (const { _id, storageKey } of Document.find(unnamed, 'storageKey').lean()) {
    await releaseFiles([storageKey]);
    await Document.deleteOne({ _id });
  }

  const loose = await LooseFile.distinct('_id', { keepUntil: { $lt: clock.now() } });
  for (const storageKey of loose) await discardFile(storageKey);

  const owners = await StoredFile.distinct('metadata.projectId');
  const existing = new Set(await Project.distinct('_id', { _id: { $in: owners } }));
  for (const projectId of owners) if (!existing.has(projectId)) await deleteFilesOf(projectId);
}
