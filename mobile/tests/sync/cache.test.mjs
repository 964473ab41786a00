import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createStoredCopies } from '../../src/sync/cache/storedCopies.js';
import { NETWORKS, until } from './support/device.mjs';
import { setScene, summary, textOn } from './support/scene.mjs';
import { createDisk } from './support/storage.mjs';

const scene = setScene();
const { up, down } = NETWORKS;

test('an answered edit is on screen after an offline restart, before and after its refetch', async () => {
  const { id, device, cards } = await scene.project('Замер');
  await device.fetch('cards', id);
  await device.sync.saveReplies();
  device.network = (pass, { method }) => (method === 'get' ? down : up)(pass);
  await device.submit('moveCard', id, cards[0].id, { column: 'done' });
  await device.submit('addComment', id, cards[0].id, { text: 'Сделано' });
  await device.sendAll();

  const early = await scene.restart(device, { network: down });
  assert.deepEqual(summary(await early.shown('cards', id)), ['Замер: done']);
  const online = await scene.restart(early, { network: up });
  await until(() => online.sync.edits.get().length === 0);

  const late = await scene.restart(online, { network: down });
  assert.deepEqual(summary(await late.shown('cards', id)), ['Замер: done']);
  assert.equal((await late.shown('comments', id, cards[0].id)).comments[0].text, 'Сделано');
});

async function staffWithMoney() {
  const made = await scene.project();
  const { id, owner, path, project } = made;
  await owner.post(`${path}/cards`, { type: 'invoice', title: 'Счёт', amount: '7654321' });
  await owner.post(`${path}/budget/sections`, { name: 'Кухня' });
  await owner.post(`${path}/stages`, { name: 'Обмеры', durationDays: 5 });
  const rights = { board: 'view', schedule: 'view', budget: 'view' };
  const staff = await scene.world.member({ project }, 'staff', rights);
  const device = await scene.deviceOf(staff);
  await device.fetchProjects();
  for (const resource of ['cards', 'schedule', 'budget']) await device.fetch(resource, id);
  await device.sync.saveReplies();
  assert.match(textOn(device), /7654321/);
  return { ...made, rights, device, member: `/members/${staff.membershipId}` };
}

test('the budget and the amounts on cards leave the device with the right to them', async () => {
  const { id, owner, rights, member, ...made } = await staffWithMoney();
  const device = await scene.restart(made.device);
  await device.fetchProjects();
  assert.ok(await device.shown('budget', id));

  await owner.patch(member, { rights: { ...rights, budget: 'none' } });
  await device.fetchProjects();
  await device.sync.saveReplies();
  assert.doesNotMatch(textOn(device), /7654321|Кухня/);
  assert.equal(await device.shown('budget', id), undefined);
  assert.equal(await device.shown('cards', id), undefined);
  assert.ok(await device.shown('schedule', id));
});

for (const [sign, notice] of Object.entries({
  'is missing from the list': (device) => device.fetchProjects(),
  'answers 404': (device, id) => assert.rejects(device.fetch('cards', id), { status: 404 }),
})) {
  test(`a project that ${sign} leaves memory and disk`, async () => {
    const { id, owner, member, device } = await staffWithMoney();
    await owner.delete(member);
    await notice(device, id);
    await device.sync.saveReplies();
    assert.ok(!textOn(device).includes(id));
    assert.equal(await device.shown('budget', id), undefined);
  });
}

test('a board that has outgrown the device is said not to fit, and its old copy goes', async () => {
  const { id, owner, path, device } = await scene.project('Замер');
  await device.fetch('cards', id);
  await device.sync.saveReplies();
  device.disk.capacity = device.disk.used + 1000;
  await owner.post(`${path}/cards`, { title: 'Большая', description: 'я'.repeat(5000) });
  await device.fetch('cards', id);
  await device.sync.saveReplies();

  assert.deepEqual(device.sync.tooLarge.get(), [{ projectId: id, resource: 'cards' }]);
  assert.equal(await (await scene.restart(device)).shown('cards', id), undefined);
});

function emptyCopies() {
  const disk = createDisk();
  const isVital = ([name]) => name === 'list';
  const storage = disk.connect();
  return { disk, ...createStoredCopies({ storage, userId: 'anna', newId: randomUUID, isVital }) };
}

test('a copy larger than an Android entry comes back whole, wherever an emoji falls', async () => {
  const { disk, read, write } = emptyCopies();
  for (const start of ['', 'я']) {
    const data = { text: start + '🏠'.repeat(800_000) };
    assert.equal(await write(['board'], data, 1), true);
    assert.ok((await read(['board'])).data.text === data.text);
  }
  disk.items.delete([...disk.items.keys()].find((key) => key.endsWith('#1')));
  assert.equal(await read(['board']), undefined);
});

test('the least recently used copy gives way, by bytes, and never the project list', async () => {
  const { read, write } = emptyCopies();
  const megabytes = (count) => ({ text: 'я'.repeat(count * 500_000) });
  for (const name of ['list', 'first', 'second']) await write([name], megabytes(1.2), 1);
  await sleep(5);
  await read(['first']);
  assert.equal(await write(['huge'], megabytes(4.1), 1), false);
  assert.equal(await write(['third'], megabytes(1.2), 1), true);

  const isKept = async (name) => Boolean(await read([name]));
  const kept = await Promise.all(['list', 'first', 'second', 'third'].map(isKept));
  assert.deepEqual(kept, [true, true, false, true]);
});
