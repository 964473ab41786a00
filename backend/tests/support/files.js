// Small files of the allowed types, and ways to send them.
import assert from 'node:assert/strict';
import sharp from 'sharp';
import supertest from 'supertest';
import { LooseFile, StoredChunk, StoredFile } from '../../src/models/StoredFile.js';
import { eventually } from './serverProcess.js';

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

/** A sharp picture of one colour, still to be given its format. */
export const canvas = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#9aa98f' }, limitInputPixels: false });

/** A 12-megapixel JPEG of about 3 MB, with detail that a thumbnail does not smooth away. */
export function phonePhoto() {
  const raw = { width: 400, height: 300, channels: 3 };
  const grain = Buffer.alloc(400 * 300 * 3).map(
    (_, index) => 80 + ((Math.abs(Math.sin(index)) * 1e6) % 96),
  );
  return sharp(grain, { raw })
    .resize(4000)
    .withExif({ IFD0: { Make: 'Phone' } })
    .jpeg({ quality: 94 })
    .toBuffer();
}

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

export const storedCounts = async () => ({
  files: await StoredFile.countDocuments(),
  chunks: await StoredChunk.countDocuments(),
});

/** What is stored once the clean-up that follows a reply has ended. */
export async function settledCounts() {
  await eventually(async () => !(await LooseFile.exists({})));
  return storedCounts();
}
