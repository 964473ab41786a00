// Small files of the allowed types, and ways to send them.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import supertest from 'supertest';
import { LooseFile, StoredChunk, StoredFile } from '../../src/models/StoredFile.js';

/** A file that starts as a PDF does, padded to `size` bytes. */
export function pdfOf(size = 64) {
  const bytes = Buffer.alloc(size, 'turnkey ');
  bytes.write('%PDF-1.7\n');
  return bytes;
}

export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/** The whole response to posting a form with a file and these fields. */
export function tryUpload(caller, path, { name = 'План.pdf', bytes = pdfOf(), ...fields } = {}) {
  return caller.try.post(path).field(fields).attach('file', bytes, name);
}

export async function upload(caller, path, file) {
  const response = await tryUpload(caller, path, file);
  assert.equal(response.status, 201, response.text);
  return response.body;
}

export function follow(url) {
  const { origin, pathname, search } = new URL(url);
  return supertest(origin).get(pathname + search);
}

export async function download(caller, { id }) {
  const { url } = await caller.get(`/documents/${id}/download`);
  return follow(url).responseType('blob');
}

export async function until(isTrue) {
  while (!(await isTrue())) await sleep(20);
}

export const storedCounts = async () => ({
  files: await StoredFile.countDocuments(),
  chunks: await StoredChunk.countDocuments(),
});

/** What is stored once the clean-up that follows a reply has ended. */
export async function settledCounts() {
  await until(async () => !(await LooseFile.exists({})));
  return storedCounts();
}
