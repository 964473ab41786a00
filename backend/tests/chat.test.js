import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Notification } from '../src/models/Notification.js';
import { download, PNG, upload } from './support/files.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();

async function setUp() {
  const scene = await world.ownerWithProject();
  return {
    ...scene,
    path: `/projects/${scene.project.id}/messages`,
    documentsPath: `/projects/${scene.project.id}/documents`,
    client: await world.member(scene, 'client', {}, 'Ирина'),
    reader: await world.member(scene, 'staff', { chat: 'view', documents: 'view' }),
    archivist: await world.member(scene, 'staff', { documents: 'edit' }),
  };
}

const textsOf = ({ messages }) => messages.map(({ text }) => text);

test('the thread comes newest first, in pages that miss and repeat nothing', async () => {
  const { owner, client, path } = await setUp();
  const texts = Array.from({ length: 53 }, (_, index) => `Сообщение ${index}`);
  for (const text of texts) await client.post(path, { text });
  const first = await owner.get(path);
  await owner.post(path, { text: 'Между страницами' });
  const second = await owner.get(`${path}?before=${first.messages.at(-1).id}`);
  assert.deepEqual([...textsOf(first), ...textsOf(second)], texts.toReversed());
  assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
  assert.equal(first.messages[0].authorName, 'Ирина');
});

test('a message needs text of up to 4,000 characters or a file, and a repeat adds none', async () => {
  const { owner, path } = await setUp();
  await assertRefused(owner.try.post(path, { text: ' \n' }), 422, 'message_empty', 'text');
  await assertRefused(owner.try.post(path, { text: 'я'.repeat(4001) }), 422, 'too_long');
  const body = { id: randomUUID(), text: 'я'.repeat(4000) };
  const send = () => owner.post(path, body, { 'Idempotency-Key': body.id });
  assert.deepEqual(await send(), await send());
  assert.deepEqual(textsOf(await owner.get(path)), [body.text]);
});

test('a file sent in the chat is for those who read the chat, and stays out of Documents', async () => {
  const { owner, client, reader, archivist, path, documentsPath } = await setUp();
  const photo = await upload(client, `${path}/attachments`, { name: 'Стена.png', bytes: PNG });
  await client.post(path, { documentId: photo.id });
  assert.deepEqual((await reader.get(path)).messages[0].document, photo);
  assert.deepEqual((await download(reader, photo)).body, PNG);
  assert.deepEqual((await owner.get(documentsPath)).documents, []);

  const own = `/documents/${photo.id}`;
  await assertRefused(archivist.try.get(`${own}/download`), 403, 'forbidden');
  await assertRefused(archivist.try.delete(own), 403, 'forbidden');
  await assertRefused(owner.try.patch(own, { clientVisible: false }), 403, 'forbidden');
  await client.delete(own);
  assert.equal((await reader.get(path)).messages[0].document, null);
});

test('a document that a message points to keeps its own rules', async () => {
  const { owner, client, reader, path, documentsPath } = await setUp();
  const estimate = await upload(owner, documentsPath, { category: 'estimate', name: '990.pdf' });
  const pointer = { text: 'Смотрите', documentId: estimate.id };
  assert.deepEqual((await owner.post(path, pointer)).document, estimate);
  for (const caller of [client, reader]) {
    assert.doesNotMatch(JSON.stringify(await caller.get(path)), /990\.pdf/);
    await assertRefused(caller.try.get(`/documents/${estimate.id}/download`), 403, 'forbidden');
  }
  await assertRefused(client.try.post(path, pointer), 403, 'forbidden');

  const { revision } = await client.get(path);
  await owner.patch(`/documents/${estimate.id}`, { clientVisible: true });
  const after = await client.get(path);
  assert.equal(after.messages[0].document.fileName, '990.pdf');
  assert.ok(after.revision > revision);

  const other = await owner.post('/projects', { name: 'Дом', designStartDate: '2027-01-11' });
  await assertRefused(owner.try.post(`/projects/${other.id}/messages`, pointer), 404, 'not_found');
});

test("a reader's feed holds one unread row, for the latest message of someone else", async () => {
  const { owner, client, reader, archivist, path } = await setUp();
  const rowsOf = async ({ id }) =>
    (await Notification.find({ userId: id }).sort('order')).map((row) => row.targetId);
  const seen = await owner.post(path, { text: 'Раз' });
  await Notification.updateMany({ userId: reader.id }, { readAt: new Date() });
  const asked = await owner.post(path, { text: 'Два' });
  const answered = await client.post(path, { text: 'Три' });
  assert.deepEqual(await Promise.all([owner, client, reader, archivist].map(rowsOf)), [
    [answered.id],
    [asked.id],
    [seen.id, answered.id],
    [],
  ]);
});
