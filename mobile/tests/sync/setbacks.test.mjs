import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canRetry } from '../../src/sync/queue/problems.js';
import { NETWORKS, until } from './support/device.mjs';
import { setScene, textOn } from './support/scene.mjs';

const scene = setScene();
const { up, down } = NETWORKS;
const LINE = { name: 'Плитка', qty: '1', unitPrice: '100' };

const answer = (status, data) => Promise.reject({ response: { status, headers: {}, data } });
const serverError = () => answer(500, { code: 'server_error', message: 'Ошибка' });
const stuckOn = ({ sync }) => sync.edits.get().find(({ isStuck }) => isStuck);

async function tryOften({ sync }) {
  for (let tries = 0; tries < 4; tries += 1) await sync.flush();
}

for (const [name, fail] of [
  ['a 500', serverError],
  ['a proxy’s 413', () => answer(413, '<html>')],
]) {
  test(`an edit that always gets ${name} is set aside, and sent later with what depends on it`, async () => {
    const { id, device, onServer } = await scene.project();
    device.network = (pass, { data }) => (data?.includes('Плинтус') ? fail() : pass());
    const card = await device.submit('createCard', id, null, { title: 'Плинтус' });
    await device.submit('moveCard', id, card.id, { column: 'done' });
    await device.submit('createCard', id, null, { title: 'Двери' });
    await tryOften(device);
    assert.deepEqual(await onServer(), []);

    await device.sync.setAside(stuckOn(device));
    await device.sendAll();
    assert.deepEqual(await onServer(), ['Двери: todo']);

    const restarted = await scene.restart(device, { network: up });
    assert.deepEqual(restarted.problems().map(canRetry), [true, true]);
    for (const edit of restarted.problems()) await restarted.sync.retry(edit);
    await restarted.sendAll();
    assert.deepEqual(await onServer(), ['Двери: todo', 'Плинтус: done']);
    assert.deepEqual(restarted.problems(), []);
  });
}

test('an edit that was set aside but had arrived is not made twice', async () => {
  const { id, device, onServer } = await scene.project();
  device.network = (pass) => pass().then(serverError);
  await device.submit('createCard', id, null, { title: 'Плинтус' });
  await tryOften(device);
  await device.sync.setAside(stuckOn(device));

  device.network = up;
  await device.sync.retry(device.problems()[0]);
  await device.sendAll();
  assert.deepEqual(await onServer(), ['Плинтус: todo']);
  assert.deepEqual(device.problems(), []);
});

test('an outage is not blamed on the edit', async () => {
  const { id, device } = await scene.project();
  device.network = down;
  await device.submit('createCard', id, null, { title: 'Плинтус' });
  for (const network of [down, () => answer(502, '<html>'), () => answer(503, { code: 'away' })]) {
    device.network = network;
    await tryOften(device);
    assert.equal(stuckOn(device), undefined);
  }
});

test('a deleted account’s other device erases all it holds, unsent edits too', async () => {
  const { id, project } = await scene.project('Замер');
  const foreman = await scene.world.member({ project }, 'staff', { board: 'edit' });
  const device = await scene.deviceOf(foreman);
  await device.fetch('cards', id);
  await device.sync.saveReplies();
  device.network = down;
  await device.submit('createCard', id, null, { title: 'Плинтус' });
  await foreman.delete('/me');

  device.network = up;
  await device.sync.flush();
  await until(() => !device.session.get());
  await device.sync.ready();
  assert.doesNotMatch(textOn(device), new RegExp(foreman.id));
});

test('a section restored offline does not count a line that has been moved out of it', async () => {
  const { id, owner, path, device } = await scene.project();
  const addSection = (name) => owner.post(`${path}/budget/sections`, { name });
  const [kitchen, hall] = [await addSection('Кухня'), await addSection('Холл')];
  const tile = await owner.post(`/budget/sections/${kitchen.id}/items`, LINE);
  const budget = await device.fetch('budget', id);
  device.network = (pass, { method }) => (method === 'get' ? up : down)(pass);
  await device.submit('deleteSection', id, kitchen.id);
  await device.submit('restoreSection', id, kitchen.id, { budget });

  await owner.post(`/budget/items/${tile.id}/move`, { sectionId: hall.id });
  await device.fetch('budget', id);
  assert.equal((await device.shown('budget', id)).total, '100.00');
});
