import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS } from '@turnkey/domain/limits';
import { Project } from '../src/models/Project.js';
import { deleteFilesOf, storeFile, sweepFiles } from '../src/services/files.js';
import {
  download,
  pdfOf,
  settledCounts,
  storedCounts,
  tryUpload,
  upload,
} from './support/files.js';
import { eventually } from './support/serverProcess.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const MEGABYTE = 1024 * 1024;

async function setUp() {
  const scene = await world.ownerWithProject();
  const path = `/projects/${scene.project.id}/documents`;
  return { ...scene, path, before: await settledCounts() };
}

/** A form whose file has begun to arrive. */
function beginUpload(caller, path, headers) {
  const sending = request(`${world.url}/api${path}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${caller.token()}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  sending.on('error', () => {});
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  sending.write(pdfOf(3 * MEGABYTE));
  return sending;
}

const chunksArrive = (before) =>
  eventually(async () => (await storedCounts()).chunks > before.chunks);

async function replyTo(sending) {
  const [response] = await once(sending, 'response');
  return { status: response.statusCode, body: await json(response) };
}

test('a file of exactly the limit comes back whole, and one byte more is refused', async () => {
  const { owner, path } = await setUp();
  const bytes = pdfOf(104_857_601);
  const largest = bytes.subarray(0, -1);
  const document = await upload(owner, path, { bytes: largest });
  assert.ok((await download(owner, document)).body.equals(largest));

  const before = await settledCounts();
  const refusal = await assertRefused(tryUpload(owner, path, { bytes }), 413, 'file_too_large');
  assert.match(refusal.message, /100 МБ/);
  assert.deepEqual(await settledCounts(), before);
});

test('an upload under way is stopped once others have nearly filled the disk', async (t) => {
  const { owner, path, before } = await setUp();
  const sending = beginUpload(owner, path);
  await chunksArrive(before);
  t.mock.method(fs, 'statfs', async () => ({ bavail: 1000, bsize: MEGABYTE }));
  sending.write(Buffer.alloc(MEGABYTE));
  await assertRefused(replyTo(sending), 507, 'disk_nearly_full');
  sending.destroy();
  assert.deepEqual(await settledCounts(), before);
});

test('a declared size over the limit, or a missing right, is refused before the body ends', async () => {
  const { owner, path, ...scene } = await setUp();
  const huge = beginUpload(owner, path, { 'Content-Length': 500 * MEGABYTE });
  await assertRefused(replyTo(huge), 413, 'file_too_large');
  const reader = beginUpload(await world.member(scene, 'staff', { documents: 'view' }), path);
  await assertRefused(replyTo(reader), 403, 'forbidden');
  [huge, reader].forEach((sending) => sending.destroy());
  assert.deepEqual(await storedCounts(), scene.before);
});

test('a refusal reaches a caller who is still sending', async () => {
  const { path, ...scene } = await setUp();
  const client = await world.member(scene, 'client');
  await assertRefused(tryUpload(client, path, { bytes: pdfOf(30 * MEGABYTE) }), 403, 'forbidden');
});

test('a refused upload leaves nothing stored', async () => {
  const { owner, path, before } = await setUp();
  const post = () => owner.try.post(path);
  await assertRefused(tryUpload(owner, path, { bytes: Buffer.alloc(0) }), 422, 'file_empty');
  await assertRefused(tryUpload(owner, path, { category: 'memo' }), 422, 'invalid_value');
  await assertRefused(tryUpload(owner, path, { clientVisible: 'maybe' }), 422, 'invalid_value');
  const name = `${'я'.repeat(300)}.pdf`;
  await assertRefused(tryUpload(owner, path, { name }), 422, 'file_name_too_long');
  await assertRefused(post().field('category', 'other'), 422, 'file_required');
  await assertRefused(post().attach('scan', pdfOf(), 'a.pdf'), 422, 'file_required');
  await assertRefused(owner.try.post(path, { category: 'other' }), 422, 'file_required');
  const two = post().attach('file', pdfOf(), 'a.pdf').attach('file', pdfOf(), 'b.pdf');
  await assertRefused(two, 422, 'file_required');
  await assertRefused(replyTo(beginUpload(owner, path).end()), 422, 'unreadable_request');
  assert.deepEqual(await settledCounts(), before);
  assert.deepEqual((await owner.get(path)).documents, []);
});

test('a broken upload leaves nothing stored', async () => {
  const { owner, path, before } = await setUp();
  const sending = beginUpload(owner, path);
  await chunksArrive(before);
  sending.destroy();
  assert.deepEqual(await settledCounts(), before);
});

test('a stalled upload is cut off and leaves nothing stored', async (t) => {
  const { owner, path, before } = await setUp();
  const { uploadStallMs } = LIMITS;
  t.after(() => Object.assign(LIMITS, { uploadStallMs }));
  LIMITS.uploadStallMs = 500;
  const [error] = await once(beginUpload(owner, path), 'error');
  assert.equal(error.code, 'ECONNRESET');
  assert.deepEqual(await settledCounts(), before);
});

test('fields may follow the file, and rights are checked again when it has arrived', async () => {
  const { owner, path, ...scene } = await setUp();
  const staff = await world.member(scene, 'staff', { documents: 'edit' });
  const ending =
    '\r\n--edge\r\nContent-Disposition: form-data; name="category"\r\n\r\ndrawing\r\n--edge--';
  assert.equal((await replyTo(beginUpload(staff, path).end(ending))).body.category, 'drawing');

  const before = await settledCounts();
  const sending = beginUpload(staff, path);
  await chunksArrive(before);
  await owner.patch(`/members/${staff.membershipId}`, { rights: { documents: 'view' } });
  await assertRefused(replyTo(sending.end(ending)), 403, 'forbidden');
  assert.deepEqual(await settledCounts(), before);
});

test('a repeated upload never makes two', async () => {
  const { owner, path, before } = await setUp();
  const id = randomUUID();
  const send = (file) => tryUpload(owner, path, { id, ...file }).set('Idempotency-Key', id);
  const [first, second] = await Promise.all([send(), send()]);
  assert.deepEqual([first.status, second.status], [201, 201]);
  assert.deepEqual(second.body, first.body);
  await assertRefused(send({ bytes: pdfOf(99) }), 422, 'key_reused');
  await assertRefused(tryUpload(owner, path, { id }), 409, 'id_taken');

  assert.equal((await owner.get(path)).documents.length, 1);
  assert.deepEqual(await settledCounts(), { files: before.files + 1, chunks: before.chunks + 1 });
  assert.deepEqual((await download(owner, first.body)).body, pdfOf());
});

test('the sweep erases what a crash left, and spares an upload under way', async () => {
  const { owner, project, path } = await setUp();
  const kept = await upload(owner, path);
  const before = await settledCounts();
  async function* dying() {
    yield pdfOf(2 * MEGABYTE);
    throw new Error('crash');
  }
  await assert.rejects(storeFile(randomUUID(), project.id, dying()));
  await storeFile(randomUUID(), project.id, Readable.from([pdfOf()]));
  await sweepFiles();
  assert.deepEqual(await storedCounts(), { files: before.files + 1, chunks: before.chunks + 3 });

  world.advance(LIMITS.uploadMs + 1);
  await sweepFiles();
  assert.deepEqual(await storedCounts(), before);
  assert.deepEqual((await download(owner, kept)).body, pdfOf());
});

test("a project's files go with it, even if the server died in between", async () => {
  const [first, second] = [await setUp(), await setUp()];
  for (const { owner, path } of [first, second]) await upload(owner, path);
  await deleteFilesOf(first.project.id);
  assert.equal((await storedCounts()).files, first.before.files + 1);
  await Project.deleteOne({ _id: second.project.id });
  await sweepFiles();
  assert.deepEqual(await storedCounts(), first.before);
});
