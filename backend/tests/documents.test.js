import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { createLogger } from '../src/config/logger.js';
import { Notification } from '../src/models/Notification.js';
import { download, follow, pdfOf, settledCounts, tryUpload, upload } from './support/files.js';
import { assertRefused, worldForFile } from './support/suite.js';

const log = [];
const world = worldForFile({ logger: createLogger('info', { write: (line) => log.push(line) }) });

async function setUp() {
  const scene = await world.ownerWithProject();
  return {
    ...scene,
    path: `/projects/${scene.project.id}/documents`,
    client: await world.member(scene, 'client'),
    foreman: await world.member(scene, 'staff', { documents: 'edit' }),
    buyer: await world.member(scene, 'staff', { documents: 'view', budget: 'view' }),
  };
}

const namesFor = async (caller, path) =>
  (await caller.get(path)).documents.map(({ fileName }) => fileName);

const newsFor = async ({ id }) =>
  (await Notification.find({ userId: id, kind: 'new_document' })).map((row) => row.targetId);

test('a client sees a document, and hears of it, only while it is marked visible', async () => {
  const { owner, client, foreman, path } = await setUp();
  const document = await upload(owner, path, { category: 'drawing' });
  const own = `/documents/${document.id}`;
  assert.deepEqual(
    [document.clientVisible, document.phaseKind, document.sizeBytes, document.storageKey],
    [false, 'design', 64, undefined],
  );
  assert.deepEqual(await namesFor(client, path), []);
  await assertRefused(client.try.get(`${own}/download`), 403, 'forbidden');
  assert.deepEqual(await newsFor(client), []);

  await owner.patch(own, { clientVisible: true });
  await owner.patch(own, { clientVisible: true, category: 'rendering' });
  assert.deepEqual(await namesFor(client, path), ['План.pdf']);
  assert.deepEqual((await download(client, document)).body, pdfOf());
  for (const reader of [client, foreman]) assert.deepEqual(await newsFor(reader), [document.id]);
  assert.deepEqual(await newsFor(owner), []);

  await owner.patch(own, { clientVisible: false });
  assert.deepEqual([await newsFor(client), await newsFor(foreman)], [[], [document.id]]);
});

test('an estimate does not reach staff without budget access', async () => {
  const { owner, foreman, buyer, path } = await setUp();
  const estimate = await upload(owner, path, { category: 'estimate', name: 'Смета.pdf' });
  const drawing = await upload(foreman, path, { category: 'drawing' });
  assert.deepEqual(await namesFor(buyer, path), ['План.pdf', 'Смета.pdf']);
  assert.deepEqual(await namesFor(foreman, path), ['План.pdf']);
  assert.deepEqual(await newsFor(foreman), []);

  const own = `/documents/${estimate.id}`;
  await assertRefused(foreman.try.get(`${own}/download`), 403, 'forbidden');
  await assertRefused(foreman.try.patch(own, { category: 'other' }), 403, 'forbidden');
  await assertRefused(foreman.try.delete(own), 403, 'forbidden');
  const asEstimate = { category: 'estimate' };
  await assertRefused(tryUpload(foreman, path, asEstimate), 403, 'estimate_needs_budget');
  const refiled = foreman.try.patch(`/documents/${drawing.id}`, asEstimate);
  await assertRefused(refiled, 403, 'estimate_needs_budget');
});

test('the feed stops showing an estimate to someone who loses the budget', async () => {
  const { owner, buyer, path } = await setUp();
  const feed = async () =>
    (await buyer.get('/notifications')).notifications.map(({ details }) => details.fileName);
  await upload(owner, path, { category: 'estimate', name: 'Смета.pdf' });
  await upload(owner, path);
  assert.deepEqual(await feed(), ['План.pdf', 'Смета.pdf']);
  await owner.patch(`/members/${buyer.membershipId}`, { rights: { budget: 'none' } });
  assert.deepEqual(await feed(), ['План.pdf']);
});

test('a link is for one document, lasts five minutes, and is not logged', async () => {
  const { owner, path } = await setUp();
  const [document, other] = [await upload(owner, path), await upload(owner, path)];
  const { url } = await owner.get(`/documents/${document.id}/download`);
  const token = new URL(url).searchParams.get('token');
  await assertRefused(follow(url.replace(document.id, other.id)), 403, 'link_expired');
  await assertRefused(follow(url.replace(token, owner.token())), 403, 'link_expired');
  await assertRefused(world.withToken(token).try.get('/me'), 401, 'signed_out');

  world.advance(4 * MINUTE_MS);
  const { status, headers } = await follow(url);
  assert.deepEqual(
    [status, headers['content-type'], headers['x-content-type-options']],
    [200, 'application/pdf', 'nosniff'],
  );
  assert.match(headers['content-disposition'], /^attachment;/);
  assert.match(headers['content-security-policy'], /sandbox/);
  world.advance(MINUTE_MS);
  await assertRefused(follow(url), 403, 'link_expired');
  assert.match(log.join(), /\/files\/:id/);
  assert.ok(!log.join().includes(token));
});

test('a link dies with the right to its document, and with the document', async () => {
  const { owner, client, buyer, path } = await setUp();
  const before = await settledCounts();
  const own = `/documents/${(await upload(owner, path, { clientVisible: true })).id}`;
  const [owners, clients, buyers] = await Promise.all(
    [owner, client, buyer].map(async (caller) => (await caller.get(`${own}/download`)).url),
  );
  await owner.patch(own, { clientVisible: false });
  await assertRefused(follow(clients), 403, 'forbidden');
  await owner.delete(`/members/${buyer.membershipId}`);
  await assertRefused(follow(buyers), 404, 'not_found');
  await owner.delete(own);
  await assertRefused(follow(owners), 404, 'not_found');
  assert.deepEqual(await settledCounts(), before);
});
