import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fillProject } from '../../../bench/seed.js';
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

/** A board of about 5 MB, with an invoice, on the device of someone who may see its sum. */
async function storedLargeBoard() {
  const made = await staffWithMoney();
  const fieldsOf = () => ({ description: 'я'.repeat(10_000) });
  await fillProject(made, { cards: 250, fieldsOf });
  await made.device.fetch('cards', made.id);
  await made.device.sync.saveReplies();
  assert.equal(made.device.disk.files.size, 1);
  return made;
}

test('a board too large for AsyncStorage opens offline, and a change does not rewrite it', async () => {
  const { id, owner, path, device } = await storedLargeBoard();
  const stored = [...device.disk.files.keys()];
  await owner.post(`${path}/cards`, { title: 'Новая' });
  const board = await device.fetch('cards', id);
  await device.sync.saveReplies();
  assert.deepEqual([...device.disk.files.keys()], stored);

  const offline = await scene.restart(device, { network: down });
  assert.equal(board.cards.length, 252);
  assert.deepEqual(await offline.shown('cards', id), board);
});

test('a board whose file the system took away is stored whole again', async () => {
  const { id, ...made } = await storedLargeBoard();
  made.device.disk.files.clear();
  const device = await scene.restart(made.device);
  assert.equal(await device.shown('cards', id), undefined);
  const board = await device.fetch('cards', id);
  await device.sync.saveReplies();
  assert.deepEqual(await (await scene.restart(device)).shown('cards', id), board);
});

for (const [loss, lose] of Object.entries({
  async 'the right to its sums'({ owner, member, rights, device }) {
    await owner.patch(member, { rights: { ...rights, budget: 'none' } });
    await device.fetchProjects();
  },
  async 'signing out'({ device }) {
    await device.sync.wipe();
    assert.equal(device.disk.files.size, 0);
  },
  'an expired sign-in': ({ device }) => device.session.set(null),
})) {
  test(`a large board's file goes with ${loss}`, async () => {
    const made = await storedLargeBoard();
    await lose(made);
    await until(() => made.device.disk.files.size === 0);
    assert.doesNotMatch(textOn(made.device), /7654321/);
  });
}

/** One tab's copies. */
function copiesOn(disk = createDisk()) {
  const storage = disk.connect();
  const given = { storage, folder: storage.folder, userId: 'anna', newId: randomUUID };
  const copies = createStoredCopies({ ...given, isVital: ([name]) => name === 'list' });
  const kept = (...names) =>
    Promise.all(names.map(async (name) => Boolean(await copies.read([name]))));
  return { disk, storage, kept, ...copies };
}

const megabytes = (count) => ({ text: 'я'.repeat(count * 500_000) });

test('a copy that an earlier release cut into entries comes back whole, or not at all', async () => {
  const { storage, read } = copiesOn();
  const key = 'turnkey.copy:anna:board';
  const head = { format: 1, key, queryKey: ['board'], stamp: 'S', bytes: 22, pieces: 2 };
  await storage.multiSet([
    [key, JSON.stringify(head)],
    [`${key}#0`, 'S{"text":"Об'],
    [`${key}#1`, 'Sмеры"}'],
  ]);
  assert.deepEqual((await read(['board'])).data, { text: 'Обмеры' });
  await storage.multiRemove([`${key}#1`]);
  assert.equal(await read(['board']), undefined);
});

test('the least recently used copy gives way, by bytes, and never the project list', async () => {
  const { kept, read, write } = copiesOn();
  for (const name of ['list', 'first', 'second', 'third']) {
    await write([name], megabytes(0.9), 1);
    await sleep(5);
  }
  await read(['first']);
  assert.equal(await write(['fourth'], megabytes(0.9), 1), true);
  const left = await kept('list', 'first', 'second', 'third', 'fourth');
  assert.deepEqual(left, [true, true, false, true, true]);
});

test('a large copy takes room only from other large ones', async () => {
  const { kept, write } = copiesOn();
  await write(['small'], megabytes(0.9), 1);
  await write(['first'], megabytes(21), 1);
  assert.equal(await write(['huge'], megabytes(41), 1), false);
  assert.equal(await write(['second'], megabytes(21), 1), true);
  assert.deepEqual(await kept('small', 'first', 'second'), [true, false, true]);
});

const longBoard = (mark) => ({ ...megabytes(1.1), mark });
const markOn = async (disk) => (await copiesOn(disk).read(['board']))?.data.mark;

test('two tabs that store one board leave one file, which goes even without its head', async () => {
  const disk = createDisk();
  const [one, other] = [copiesOn(disk), copiesOn(disk)];
  await one.write(['board'], longBoard('a'), 1);
  const later = (tab) => tab.write(['board'], longBoard('b'), 2);
  await Promise.all([later(one), other.read(['board']), later(other)]);
  assert.deepEqual([disk.files.size, await markOn(disk)], [1, 'b']);

  disk.items.clear();
  await one.removeWhere(([name]) => name === 'board');
  assert.equal(disk.files.size, 0);
});

test('a tab that closes while it rewrites a file leaves the old board or the new', async () => {
  for (const [isWritten, expected] of [
    [false, 'a'],
    [true, 'b'],
  ]) {
    const { disk, storage, write } = copiesOn();
    await write(['board'], longBoard('a'), 1);
    const { write: writeFile } = storage.folder;
    await new Promise((closed) => {
      storage.folder.write = async (...file) => {
        if (isWritten) await writeFile(...file);
        storage.cut();
        closed();
      };
      write(['board'], longBoard('b'), 2);
    });
    assert.equal(await markOn(disk), expected);

    // The head of "a" is not taken to vouch for the file of "b".
    await copiesOn(disk).write(['board'], longBoard('a'), 3);
    assert.equal(await markOn(disk), 'a');
  }
});

test('a failed read or write of a file, or a full AsyncStorage, costs no other file', async (t) => {
  const { storage, kept, read, write, giveWay } = copiesOn();
  await write(['board'], longBoard('a'), 1);
  await write(['small'], { text: 'я' }, 1);
  const fail = () => Promise.reject(new Error('The database is closed'));
  t.mock.method(storage.folder, 'read', fail, { times: 1 });
  t.mock.method(storage.folder, 'write', fail, { times: 1 });

  await assert.rejects(read(['board']));
  assert.equal(await write(['budget'], longBoard('a'), 1), false);
  await giveWay();
  assert.deepEqual(await kept('board', 'budget', 'small'), [true, false, false]);
});
