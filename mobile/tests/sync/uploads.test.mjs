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
