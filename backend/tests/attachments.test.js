import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { DAY_MS } from '@turnkey/domain/dates';
import { Thumbnail } from '../src/models/StoredFile.js';
import { sweepFiles } from '../src/services/files.js';
import { download, pdfOf, PNG, settledCounts, tryUpload, upload } from './support/files.js';
import { eventually } from './support/serverProcess.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile({ env: { FILE_QUOTA_MB: '1' } });

const namesOn = ({ attachments }) => attachments.map(({ fileName }) => fileName);
const stored = async () => (await settledCounts()).files + (await Thumbnail.countDocuments());

async function setUp() {
  const studio = await world.ownerWithProject();
  const { owner, project } = studio;
  const client = await world.member(studio, 'client');
  const path = `/projects/${project.id}`;
  const request = { title: 'Кухня', type: 'approval', column: 'waiting_client' };
  const card = `/cards/${(await owner.post(`${path}/cards`, request)).id}`;
  const send = (to, name = 'Фото.png', fields) =>
    upload(owner, to, { name, bytes: PNG, ...fields });
  return { owner, project, client, path, card, send, before: await stored() };
}

test("a change to a request's files asks again, and the client keeps what they decided on", async () => {
  const { owner, client, card, send } = await setUp();
  const first = await send(`${card}/attachments`, 'Первый.png');
  const { version } = await client.get(card);
  await send(`${card}/attachments`, 'Второй.png');
  const decision = { decision: 'approved', version };
  await assertRefused(client.try.post(`${card}/decision`, decision), 409, 'request_changed');
  await client.post(`${card}/decision`, { ...decision, version: version + 1 });

  await owner.delete(`/documents/${first.id}`);
  const third = await send(`${card}/attachments`, 'Третий.png');
  assert.deepEqual(namesOn(await owner.get(card)), ['Второй.png', 'Третий.png']);
  assert.deepEqual(namesOn(await client.get(card)), ['Первый.png', 'Второй.png']);
  assert.deepEqual((await download(client, first)).body, PNG);
  await assertRefused(client.try.get(`/documents/${third.id}/download`), 403, 'forbidden');
});

test('a document on a card keeps its own rules and name, and outlives the card', async () => {
  const { owner, client, path, card, send } = await setUp();
  const [plan, act] = [await send(`${path}/documents`), await send(`${path}/documents`, 'Акт.png')];
  await owner.post(`${card}/documents`, { documentIds: [plan.id, act.id, plan.id] });
  assert.deepEqual(namesOn(await client.get(card)), []);
  await owner.patch(`/documents/${plan.id}`, { clientVisible: true, fileName: 'План 1/2' });
  assert.deepEqual(namesOn(await client.get(card)), ['План 1_2.png']);
  await owner.delete(`/documents/${plan.id}`);
  assert.deepEqual(namesOn(await owner.get(card)), ['Акт.png']);
  await owner.delete(card);
  assert.deepEqual((await download(owner, act)).body, PNG);
});

test("a card's file is not listed, and cannot be led into another place", async () => {
  const { owner, path, card, send } = await setUp();
  const documentIds = [(await send(`${card}/attachments`)).id];
  await assertRefused(owner.try.post(`${path}/messages`, { documentIds }), 403, 'forbidden');
  await assertRefused(owner.try.post(`${card}/comments`, { documentIds }), 403, 'forbidden');
  const listing = { documentIds, category: 'other' };
  await assertRefused(owner.try.post(`${path}/documents/publish`, listing), 403, 'forbidden');
  assert.deepEqual((await owner.get(`${path}/documents`)).documents, []);
});

test('a card takes 20 files, which go with it, as do those of its comments', async () => {
  const { owner, card, send, before } = await setUp();
  await Promise.all(Array.from({ length: 20 }, () => send(`${card}/attachments`)));
  const refusal = await assertRefused(
    tryUpload(owner, `${card}/attachments`),
    422,
    'too_many_attachments',
  );
  assert.match(refusal.message, /20/);
  const comment = async () =>
    owner.post(`${card}/comments`, { documentIds: [(await send(`${card}/uploads`)).id] });
  await comment();
  await owner.delete(`${card}/attachments/${(await owner.get(card)).attachments[0].id}`);
  const { id } = await comment();
  await owner.delete(`/comments/${id}`);
  assert.equal(await stored(), before + 2 * 20);
  await owner.delete(card);
  assert.equal(await stored(), before);
});

test("a project's files and thumbnails go with it", async () => {
  const { owner, path, card, send, before } = await setUp();
  await send(`${card}/attachments`);
  await owner.delete(path);
  await eventually(async () => (await stored()) === before);
});

test('a deleted message takes its own files and its notification with it', async () => {
  const { owner, client, path, send, before } = await setUp();
  const own = await send(`${path}/messages/attachments`, 'Стена.png');
  const shared = await send(`${path}/messages/attachments`, 'Пол.png');
  const hidden = await send(`${path}/documents`);
  await owner.post(`${path}/messages`, { documentId: shared.id });
  const { id } = await owner.post(`${path}/messages`, {
    documentIds: [own.id, shared.id, hidden.id],
  });
  const [seen] = (await client.get(`${path}/messages`)).messages;
  assert.deepEqual([namesOn(seen), seen.missingAttachments], [['Стена.png', 'Пол.png'], 1]);

  await owner.delete(`/messages/${id}`);
  assert.deepEqual((await client.get(`${path}/messages`)).messages.map(namesOn), [['Пол.png']]);
  assert.equal(await stored(), before + 2 * 2);
  const { notifications } = await client.get('/notifications');
  assert.ok(!notifications.some(({ targetId }) => targetId === id));
});

test('deleting the last message leaves word of an earlier one that is still unread', async () => {
  const { owner, client, path } = await setUp();
  const say = (text) => owner.post(`${path}/messages`, { text });
  async function unreadAfterSlip() {
    await owner.delete(`/messages/${(await say('Не в тот чат')).id}`);
    const { notifications } = await client.get('/notifications');
    return notifications
      .filter(({ kind, readAt }) => kind === 'message' && !readAt)
      .map(({ targetId }) => targetId);
  }
  assert.deepEqual(await unreadAfterSlip(), []);
  const { id } = await say('Завтра замер в 10');
  assert.deepEqual(await unreadAfterSlip(), [id]);
  await client.post('/notifications/read');
  assert.deepEqual(await unreadAfterSlip(), []);
});

test('an upload is seen only once it is named, and is swept away if it never is', async () => {
  const { owner, client, path, send, before } = await setUp();
  const uploads = `${path}/documents/uploads`;
  const [named, left] = [await send(uploads), await send(uploads)];
  const publish = ({ id }) =>
    owner.try.post(`${path}/documents/publish`, {
      documentIds: [id],
      category: 'drawing',
      clientVisible: true,
    });
  assert.deepEqual((await owner.get(`${path}/documents`)).documents, []);
  await publish(named);
  assert.equal((await client.get('/notifications')).notifications[0].targetId, named.id);

  world.advance(31 * DAY_MS);
  await assertRefused(publish(left), 404, 'not_found');
  await sweepFiles();
  assert.equal(await stored(), before + 2);
  assert.deepEqual((await download(client, named)).body, PNG);
});

test("the quota covers all of an owner's projects, whoever uploads, and deleting frees it", async () => {
  const { owner, client, path } = await setUp();
  const other = await owner.post('/projects', { name: 'Дом', designStartDate: '2027-01-11' });
  const file = { id: randomUUID(), bytes: pdfOf(1024 * 1024 - 100) };
  const fill = () =>
    tryUpload(owner, `/projects/${other.id}/documents`, file).set('Idempotency-Key', file.id);
  assert.deepEqual([(await fill()).status, (await fill()).status], [201, 201]);

  const toChat = (size) =>
    tryUpload(client, `${path}/messages/attachments`, { bytes: pdfOf(size) });
  assert.match((await assertRefused(toChat(101), 422, 'quota_reached')).message, /1 МБ/);
  assert.equal((await toChat(100)).status, 201);
  const stranger = await world.ownerWithProject();
  await upload(stranger.owner, `/projects/${stranger.project.id}/documents`);
  await owner.delete(`/documents/${file.id}`);
  assert.equal((await toChat(500_000)).status, 201);
});

test('on a nearly full disk uploads are refused, and all else goes on', async (t) => {
  const { owner, path, send } = await setUp();
  const { id } = await send(`${path}/documents`);
  t.mock.method(fs, 'statfs', async () => ({ bavail: 1, bsize: 4096 }));
  await assertRefused(tryUpload(owner, `${path}/documents`), 507, 'disk_nearly_full');
  await owner.post(`${path}/messages`, { text: 'Файл пришлю позже' });
  await owner.delete(`/documents/${id}`);
});
