import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { openPlanOf, planChanges } from '@turnkey/domain/schedule/planChanges';
import { LINE } from '../../../backend/tests/support/budget.js';
import { NOTIFICATIONS_KEY } from '../../src/config/queryClient.js';
import { canRetry, replacedEditOf } from '../../src/sync/queue/problems.js';
import { NETWORKS, until } from './support/device.mjs';
import { setScene, textOn } from './support/scene.mjs';

const scene = setScene();
const { up, down } = NETWORKS;
const onlyReads = (pass, { method }) => (method === 'get' ? up : down)(pass);

const rowsOf = async (person) =>
  (await person.get('/notifications')).notifications.filter(({ kind }) => kind === 'edit_replaced');
const lostBy = async (person) => (await rowsOf(person)).map(({ details }) => details.body);

async function reconnect(device) {
  device.network = up;
  await device.sendAll();
}

/** Moves the server's clock on, and lets the device hear of it. */
function later(device) {
  scene.world.advance(MINUTE_MS);
  return device.api.get('/me');
}

async function newTeam() {
  const made = await scene.project('Замер', 'Свет');
  const { owner, project, path } = made;
  const rights = { board: 'edit', schedule: 'edit', budget: 'edit' };
  const boris = await scene.world.member({ project }, 'staff', rights);
  const section = await owner.post(`${path}/budget/sections`, { name: 'Кухня' });
  const tile = await owner.post(`/budget/sections/${section.id}/items`, LINE);
  return { ...made, boris, card: made.cards[1], section, tile };
}

test('a value that arrived while the form was open was not seen', async () => {
  const { id, device, boris, card } = await newTeam();
  await device.fetch('cards', id);
  const opened = device.sync.see('cards', id, card);
  await boris.patch(`/cards/${card.id}`, { title: 'Люстра', description: 'Его' });
  await later(device);
  await device.fetch('cards', id);
  await device.sync.submit('editCard', id, opened, { title: card.title, description: 'Её' });
  await device.sendAll();
  await device.submit('editCard', id, card.id, { title: 'Бра' });
  await device.sendAll();
  assert.deepEqual(await lostBy(boris), [{ description: 'Его' }]);
});

test('a value that an unsent edit hid was not seen', async () => {
  const { id, device, boris, card } = await newTeam();
  await device.fetch('cards', id);
  device.network = onlyReads;
  await device.submit('editCard', id, card.id, { description: 'Первое' });
  await later(device);
  await boris.patch(`/cards/${card.id}`, { description: 'Его' });
  await later(device);
  await device.fetch('cards', id);
  await device.submit('editCard', id, card.id, { description: 'Второе' });
  await reconnect(device);
  assert.deepEqual(await lostBy(boris), [{ description: 'Его' }]);
});

test('a value that a sent plan still hid was not seen', async () => {
  const { id, device, owner, path, boris } = await newTeam();
  const stage = await owner.post(`${path}/stages`, { name: 'Обмеры', durationDays: 5 });
  async function plan(durationDays) {
    const seen = openPlanOf(await device.shown('schedule', id), id);
    const typed = planChanges(seen.stages, [{ ...stage, durationDays }]);
    await device.sync.submit('editPlan', id, seen, typed);
  }
  await device.fetch('schedule', id);
  device.network = onlyReads;
  await plan(3);
  await later(device);
  await boris.patch(`/stages/${stage.id}`, { durationDays: 8 });
  await later(device);
  await device.fetch('schedule', id);
  device.network = (pass, { url }) => (url.endsWith('/schedule') ? down : up)(pass);
  await device.sendAll();
  await plan(4);
  await reconnect(device);
  assert.deepEqual(await lostBy(boris), [{ durationDays: 8 }]);
});

for (const [kind, target] of [
  ['Item', 'tile'],
  ['Section', 'section'],
]) {
  test(`a value that the old copy of a restored ${target} lacks was not seen`, async () => {
    const team = await newTeam();
    const { id, device, boris, tile } = team;
    await device.fetch('budget', id);
    const budget = await device.shown('budget', id);
    await boris.patch(`/budget/items/${tile.id}`, { name: 'Мрамор' });
    await later(device);
    await device.submit(`delete${kind}`, id, team[target].id);
    await device.sendAll();
    await device.fetch('budget', id);
    device.network = onlyReads;
    await device.submit(`restore${kind}`, id, team[target].id, { budget });
    await device.submit('editItem', id, tile.id, { name: 'Гранит' });
    await reconnect(device);
    assert.deepEqual(await lostBy(boris), [{ name: 'Мрамор' }]);
  });
}

test('an edit that does not know what its author saw, as 0.2.0 queued it, saw nothing', async () => {
  const { id, device, boris, card } = await newTeam();
  await boris.patch(`/cards/${card.id}`, { description: 'Его' });
  await later(device);
  await device.submit('editCard', id, card.id, { description: 'Её' });
  await device.sendAll();
  assert.deepEqual(await lostBy(boris), [{ description: 'Его' }]);
});

test('a replaced expense is put back from a device that still shows it', async () => {
  const { id, owner, path, device, boris, tile } = await newTeam();
  const expenses = `/budget/items/${tile.id}/expenses`;
  const expense = `${expenses}/${(await owner.post(expenses, { amount: '900' })).id}`;
  await owner.patch(expense, { amount: '90' });
  await device.fetch('budget', id);
  await boris.patch(expense, { amount: '9' }, { 'Seen-Revision': '0' });
  await later(device);

  device.network = down;
  await device.sync.redo(replacedEditOf((await rowsOf(owner))[0]));
  await reconnect(device);
  assert.equal((await owner.get(`${path}/budget`)).spent, '90.00');
});

test('a replaced duration is put back offline with its reason, and tells only a third version', async () => {
  const { id, owner, project, path, device, boris } = await newTeam();
  const stage = await owner.post(`${path}/stages`, { name: 'Замер', durationDays: 5 });
  await scene.world.member({ project }, 'client');
  const setDays = (person, durationDays, headers) =>
    person.patch(`/stages/${stage.id}`, { durationDays, reason: person.name }, headers);
  await setDays(owner, 9);
  await device.fetch('schedule', id);
  await setDays(boris, 6, { 'Seen-Revision': '0' });
  await setDays(boris, 7);
  await later(device);

  device.network = down;
  await device.sync.redo(replacedEditOf((await rowsOf(owner))[0]));
  await reconnect(device);
  const { phases, changes } = await owner.get(`${path}/schedule`);
  assert.deepEqual([phases[0].stages[0].durationDays, changes[0].reason], [9, 'Анна']);
  assert.deepEqual(await lostBy(boris), [{ durationDays: 7, reason: 'Борис' }]);
});

test('a reorder that lost to a move can be made again, if the person agrees', async () => {
  const { id, owner, path, device, boris, card } = await newTeam();
  await device.fetch('cards', id);
  device.network = down;
  await device.sync.submit('moveCard', id, card, { afterId: null });
  await boris.post(`/cards/${card.id}/move`, { column: 'done' });
  scene.world.advance(MINUTE_MS);
  await reconnect(device);

  await device.sync.retry(device.problems()[0], () => false);
  assert.equal(device.sync.hasUnsent(), false);
  await device.sync.retry(device.problems()[0]);
  await device.sendAll();
  assert.deepEqual([device.problems(), await lostBy(boris)], [[], []]);
  assert.deepEqual(
    (await owner.get(`${path}/cards`)).cards.map(({ title, column }) => `${title}: ${column}`),
    ['Свет: todo', 'Замер: todo'],
  );
});

test('an expense on a deleted line can be sent again once the line is restored', async () => {
  const { id, owner, path, device, tile } = await newTeam();
  device.network = down;
  await device.submit('addExpense', id, tile.id, { amount: '30' });
  await owner.delete(`/budget/items/${tile.id}`);
  await reconnect(device);
  const [expense] = device.problems();
  assert.ok(canRetry(expense));
  await assert.rejects(device.sync.retry(expense), { code: 'not_found' });

  await owner.post(`/budget/items/${tile.id}/restore`);
  await device.sync.retry(expense);
  await device.sendAll();
  assert.deepEqual([(await owner.get(`${path}/budget`)).spent, device.problems()], ['30.00', []]);
});

test('the expense of a line that is not sent yet can be deleted', async () => {
  const { id, owner, path, device, section } = await newTeam();
  await device.fetch('budget', id);
  device.network = down;
  await device.submit('addItem', id, section.id, { ...LINE, spent: '50' });
  const line = (await device.shown('budget', id)).sections[0].items[1];
  await device.sync.submit('deleteExpense', id, line, line.expenses[0]);
  await reconnect(device);
  assert.deepEqual([(await owner.get(`${path}/budget`)).spent, device.problems()], ['0.00', []]);
});

test('a winner’s price leaves the device with the budget, and their text with the project', async () => {
  const { id, owner, boris, card, tile } = await newTeam();
  const device = await scene.deviceOf(boris);
  await device.fetchProjects();
  device.network = down;
  await device.submit('editItem', id, tile.id, { unitPrice: '1' });
  await device.submit('editCard', id, card.id, { description: 'Его' });
  scene.world.advance(MINUTE_MS);
  await owner.patch(`/budget/items/${tile.id}`, { unitPrice: '7777' });
  await owner.patch(`/cards/${card.id}`, { description: 'Хозяйское' });
  await reconnect(device);
  assert.match(textOn(device), /7777\.00/);

  await owner.patch(`/members/${boris.membershipId}`, { rights: { budget: 'none' } });
  await device.fetchProjects();
  await until(() => !textOn(device).includes('7777.00'));
  assert.match(textOn(device), /Хозяйское/);

  await owner.delete(`/members/${boris.membershipId}`);
  await device.fetchProjects();
  await until(() => !textOn(device).includes('Хозяйское'));
});

test('a feed that holds a price leaves the device with the budget', async () => {
  const { owner, boris, tile } = await newTeam();
  await boris.patch(`/budget/items/${tile.id}`, { unitPrice: '1' });
  await owner.patch(`/budget/items/${tile.id}`, { unitPrice: '7777' }, { 'Seen-Revision': '0' });
  const device = await scene.deviceOf(boris);
  const feed = () => JSON.stringify(device.queryClient.getQueryData(NOTIFICATIONS_KEY));
  device.queryClient.setQueryData(NOTIFICATIONS_KEY, await boris.get('/notifications'));
  await device.fetchProjects();
  assert.match(feed(), /7777\.00/);

  await owner.patch(`/members/${boris.membershipId}`, { rights: { budget: 'none' } });
  await device.fetchProjects();
  assert.equal(feed(), undefined);
});
