import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Card } from '../../../backend/src/models/Card.js';
import { JournalEntry } from '../../../backend/src/models/JournalEntry.js';
import { gather } from '../../../backend/tests/support/callers.js';
import { createDice } from './simulation/dice.mjs';
import { NETWORKS } from './support/device.mjs';
import { setScene, textOn } from './support/scene.mjs';
import { studioActs } from './support/studioActs.mjs';

const scene = setScene();
const LISTS = ['cards', 'budget'];
// No list has come this far, so the answer is whole, and from the database rather than from memory.
const AFRESH = '?since=999999999';

/** A device that keeps the text of each reply in `replies`. */
async function listeningDevice(person) {
  const replies = [];
  async function network(pass) {
    const response = await pass();
    replies.push(response.data);
    return response;
  }
  return Object.assign(await scene.deviceOf(person, { network }), { replies, person });
}

const unlessForbidden = (error) => assert.equal(error.status, 403, error.stack);

test('a device fed only changes ends equal to a full read, in every role', async () => {
  const succeeded = new Set();
  let acts;
  for (const seed of [1, 2]) {
    const dice = createDice(seed);
    const studio = await scene.world.ownerWithProject();
    const { id } = studio.project;
    const path = `/projects/${id}`;
    const people = await gather(scene.world, studio);
    const roles = ['owner', 'view', 'noBudget', 'none', 'cardOnly', 'client'];
    const devices = await Promise.all(roles.map((role) => listeningDevice(people[role])));
    acts = studioActs(dice, { path, people });
    const weights = Object.fromEntries(Object.entries(acts).map(([name, [n]]) => [name, n]));

    async function act(name) {
      const { ok, status, text } = await acts[name][1]();
      assert.ok(status < 500, text);
      if (ok) succeeded.add(name);
    }
    const read = (device, list) => device.fetch(list, id).catch(unlessForbidden);

    async function compare(device, list, where) {
      const whole = await device.person.try.get(`${path}/${list}${AFRESH}`);
      if (whole.status === 403) return;
      assert.deepEqual(await read(device, list), whole.body, where);
      assert.deepEqual(await device.person.get(`${path}/${list}`), whole.body, where);
    }

    // Each act comes at least once, among others.
    for (const name of Object.keys(acts)) {
      const some = (share) =>
        devices.filter(() => dice.chance(share)).flatMap((one) => LISTS.map((list) => [one, list]));
      await act(name);
      await Promise.all([
        ...[1, 2, 3].map(() => act(dice.weighted(weights))),
        ...some(0.4).map(([device, list]) => read(device, list).then(() => read(device, list))),
      ]);
      await Promise.all(some(0.5).map((pair) => compare(...pair, `seed ${seed}, after ${name}`)));
    }
    for (const device of devices) {
      for (const list of LISTS) await compare(device, list, `seed ${seed}, at the end`);
      const changes = device.replies.filter((text) => 'since' in JSON.parse(text));
      assert.ok(changes.length > device.replies.length / 2, 'most replies were changes');
    }
    for (const text of devices[roles.indexOf('none')].replies) {
      const { cards, removed = [] } = JSON.parse(text);
      assert.deepEqual([...cards, ...removed], []);
    }
  }
  assert.deepEqual([...succeeded].sort(), Object.keys(acts).sort());
});

test('a card that left someone’s sight is named to them once, and one never seen is not', async () => {
  const { owner, project, path, cards } = await scene.project('Своя', 'Чужая');
  const worker = await scene.world.member({ project }, 'staff', { board: 'none' });
  const since = ({ revision }) => worker.get(`${path}/cards?since=${revision}`);
  await owner.put(`/cards/${cards[0].id}/shares/${worker.id}`);
  const shared = await worker.get(`${path}/cards`);

  await owner.delete(`/cards/${cards[0].id}/shares/${worker.id}`);
  await owner.delete(`/cards/${cards[1].id}`);
  const closed = await since(shared);
  assert.deepEqual([closed.cards, closed.removed], [[], [cards[0].id]]);

  await owner.patch(`/cards/${cards[0].id}`, { title: 'Тайна' });
  const later = await since(closed);
  assert.deepEqual([later.cards, later.removed], [[], []]);
});

async function longProject() {
  const { owner, id, path } = await scene.project();
  const cards = [];
  for (const letter of 'абвгд') {
    const fields = { title: `Карточка ${letter}`, description: letter.repeat(10_000) };
    cards.push(await owner.post(`${path}/cards`, fields));
  }
  const line = { name: 'Плитка', unit: 'м²', qty: '1', unitPrice: '100' };
  const sections = [{ name: 'Полы', items: Array(1100).fill(line) }];
  const device = await listeningDevice(owner);
  await device.fetch('budget', id);
  await owner.post(`${path}/budget/import`, { sections });
  const [{ items }] = (await device.fetch('budget', id)).sections;
  assert.equal(items.length, 1100);
  await device.fetch('cards', id);
  await device.sync.saveReplies();
  return { owner, id, path, cards, items, device };
}

test('one edit is under 2 kB to read and to store, and is there after a restart', async () => {
  const { owner, id, path, cards, items, device } = await longProject();
  const stored = new Map(device.disk.items);
  await owner.post(`/cards/${cards[0].id}/move`, { column: 'done' });
  await owner.patch(`/budget/items/${items[700].id}`, { qty: '3' });
  for (const list of LISTS) {
    await device.fetch(list, id);
    assert.ok(Buffer.byteLength(device.replies.at(-1)) < 2000, list);
  }
  await device.sync.saveReplies();
  for (const [key, text] of device.disk.items) {
    assert.ok(text === stored.get(key) || text.length < 2000, key);
  }

  const { network } = device;
  const offline = await scene.restart(device, { network: NETWORKS.down });
  for (const list of LISTS) {
    assert.deepEqual(await offline.shown(list, id), await owner.get(`${path}/${list}${AFRESH}`));
  }
  await (await scene.restart(offline, { network })).fetch('budget', id);
  assert.deepEqual(JSON.parse(device.replies.at(-1)).items, []);
});

test('a removed card leaves the disk', async () => {
  const { owner, id, cards, device } = await longProject();
  await owner.delete(`/cards/${cards[1].id}`);
  await device.fetch('cards', id);
  await device.sync.saveReplies();
  assert.ok(textOn(device).includes('Карточка а') && !textOn(device).includes('Карточка б'));
});

test('the answer is everything where the changes cannot be told', async () => {
  const { owner, id, path, cards } = await scene.project('Замер', 'План');
  async function titlesAfter(change, query = ({ mark }) => `mark=${mark}`) {
    const held = await owner.get(`${path}/cards`);
    for (const text of ['Когда?', 'Завтра'])
      await owner.post(`/cards/${cards[0].id}/comments`, { text });
    await change?.();
    const reply = await owner.get(`${path}/cards?since=${held.revision}&${query(held)}`);
    return reply.cards.map(({ title }) => title);
  }
  assert.deepEqual(await titlesAfter(), ['Замер']);
  assert.deepEqual(await titlesAfter(null, () => 'mark=before-a-restore'), ['Замер', 'План']);
  const expire = () => JournalEntry.deleteMany({ projectId: id });
  assert.deepEqual(await titlesAfter(expire), ['Замер', 'План']);
  const migrate = () => Card.updateOne({ _id: cards[1].id }, { title: 'Схема' });
  assert.deepEqual(await titlesAfter(migrate), ['Замер', 'Схема']);
});
