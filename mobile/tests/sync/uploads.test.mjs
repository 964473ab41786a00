import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { failedUploads } from '../../src/sync/uploads/held.js';
import { NETWORKS, until } from './support/device.mjs';
import { setScene } from './support/scene.mjs';

const scene = setScene();
const picked = (fileName) => ({ id: randomUUID(), fileName, uri: 'data:,%25PDF-1.7' });

test('what is deleted while its files wait is never published', async () => {
  const { owner, id, cards, device } = await scene.project('Кухня', 'Лишняя');
  const [kept, spare] = cards.map((card) => card.id);
  const [plan, wrong] = [picked('План.pdf'), picked('Чужой.pdf')];
  device.network = NETWORKS.losesReplies;
  await device.submit('attachToCard', id, kept, { files: [plan, wrong] });
  await device.submit('attachToCard', id, spare, { files: [picked('Акт.pdf')] });
  const comment = await device.submit('addComment', id, kept, { files: [picked('Чек.pdf')] });
  await until(() => failedUploads(device.sync.edits.get()).length === 4);

  await device.submit('detachFromCard', id, kept, wrong);
  await device.submit('deleteCard', id, spare);
  await device.sync.submit('deleteComment', id, { id: comment.id, cardId: kept }, cards[0]);
  device.network = NETWORKS.up;
  device.sync.uploads().resume();
  await device.sendAll();

  const { attachments, commentCount, version } = await owner.get(`/cards/${kept}`);
  assert.deepEqual([attachments.map((file) => file.id), commentCount, version], [[plan.id], 0, 2]);
  assert.ok(!device.writes.some(({ url }) => url.includes('comments')));
  assert.deepEqual(device.problems(), []);
});

test('a request goes to the client after its files, and holds up no other card', async () => {
  const { owner, id, path, cards, onServer, device } = await scene.project('Другая');
  const add = (fields) => owner.post(`${path}/cards`, fields);
  const moved = await add({ title: 'Фасады', type: 'approval' });
  const retyped = await add({ title: 'Ручки', column: 'waiting_client' });
  const undone = await add({ title: 'Пол', type: 'question' });
  const submit = (kind, card, typed) => device.sync.submit(kind, id, card, typed);
  let letThrough;
  const slowLink = new Promise((resolve) => (letThrough = resolve));
  device.network = (pass, { url }) => (url.endsWith('/uploads') ? slowLink.then(pass) : pass());

  for (const card of [moved, retyped, undone]) {
    await submit('attachToCard', card, { files: [picked('Эскиз.pdf')] });
  }
  await submit('moveCard', moved, { column: 'waiting_client' });
  await submit('editCard', retyped, { type: 'approval' });
  await submit('moveCard', undone, { column: 'waiting_client' });
  await submit('moveCard', { ...undone, column: 'waiting_client' }, { column: 'in_progress' });
  await submit('moveCard', cards[0], { column: 'done' });
  await until(async () => (await onServer()).includes('Другая: done'));
  const states = async () => {
    const now = await Promise.all(
      [moved, retyped, undone].map((card) => owner.get(`/cards/${card.id}`)),
    );
    return now.map(({ type, column, attachments }) => `${type} ${column} ${attachments.length}`);
  };
  assert.deepEqual(await states(), ['approval todo 0', 'task waiting_client 0', 'question todo 0']);

  letThrough();
  await device.sendAll();
  assert.deepEqual(await states(), [
    'approval waiting_client 1',
    'approval waiting_client 1',
    'question in_progress 1',
  ]);
  assert.deepEqual(device.problems(), []);
});
