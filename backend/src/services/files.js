// The bytes of documents, in GridFS, under their `storageKey`.
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { Refusal } from '@turnkey/domain/errors';
import { LIMITS } from '@turnkey/domain/limits';
import mongoose from 'mongoose';
import { clock } from '../config/clock.js';
import { Project } from '../models/Project.js';
import { LooseFile, StoredChunk, StoredFile } from '../models/StoredFile.js';

// Each chunk waits for the journal, so four times the default is four times fewer waits.
const CHUNK_BYTES = 1024 * 1024;
const SWEEP_EVERY_MS = 10 * MINUTE_MS;

const bucket = () =>
  new mongoose.mongo.GridFSBucket(mongoose.connection.db, { chunkSizeBytes: CHUNK_BYTES });

/** Stores a stream as a loose file, which is swept away unless `keepFile` is called for it. */
export async function storeFile(storageKey, projectId, stream) {
  await LooseFile.create({ _id: storageKey, keepUntil: clock.now() + LIMITS.uploadMs });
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

/** In the transaction that stores the file's document. */
export async function keepFile(storageKey) {
  const { deletedCount } = await LooseFile.deleteOne({ _id: storageKey, keepUntil: { $gt: 0 } });
  if (deletedCount === 0) throw new Refusal('upload_expired', { status: 409 });
}

/** Erases a file unless it was kept. Zeroing the mark first settles a race with `keepFile`. */
export async function discardFile(storageKey) {
  const { matchedCount } = await LooseFile.updateOne({ _id: storageKey }, { keepUntil: 0 });
  if (matchedCount === 0) return;
  await StoredChunk.deleteMany({ files_id: storageKey });
  await StoredFile.deleteOne({ _id: storageKey });
  await LooseFile.deleteOne({ _id: storageKey });
}

/** In the transaction that deletes the file's document. `discardFile` then erases it. */
export const releaseFile = (storageKey) =>
  LooseFile.updateOne({ _id: storageKey }, { keepUntil: 0 }, { upsert: true });

export async function deleteFilesOf(projectId) {
  for (const storageKey of await StoredFile.distinct('_id', { 'metadata.projectId': projectId })) {
    await releaseFile(storageKey);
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

/** Erases what a crash left behind: unfinished uploads, and the files of what was deleted. */
export async function sweepFiles() {
  const loose = await LooseFile.distinct('_id', { keepUntil: { $lt: clock.now() } });
  for (const storageKey of loose) await discardFile(storageKey);

  const owners = await StoredFile.distinct('metadata.projectId');
  const existing = new Set(await Project.distinct('_id', { _id: { $in: owners } }));
  for (const projectId of owners) if (!existing.has(projectId)) await deleteFilesOf(projectId);
}

/** Sweeps now and from time to time. Returns the function that stops it. */
export function startSweepingFiles(logger) {
  const sweep = () =>
    sweepFiles().catch((error) => logger.error({ err: error }, 'Sweeping files failed'));
  let latest = sweep();
  const timer = setInterval(() => (latest = sweep()), SWEEP_EVERY_MS).unref();
  return () => {
    clearInterval(timer);
    return latest;
  };
}
