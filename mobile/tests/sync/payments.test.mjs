import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@turnkey/domain/dates';
import { itemsOf, newBudget } from '../../../backend/tests/support/budget.js';
import { replacedEditOf } from '../../src/sync/queue/problems.js';
import { NETWORKS } from './support/device.mjs';
import { setScene } from './support/scene.mjs';

const scene = setScene();

/** A line with `fields`, and a buyer whose device has loaded the budget and lost its signal. */
async function buyerOffline(fields) {
  const budget = await newBudget(scene.world);
  const { id } = budget.project;
  const tile = await budget.addItem(await budget.addSection(), fields);
  const buyer = await scene.world.member(budget, 'staff', { budget: 'edit' });
  const device = await scene.deviceOf(buyer);
  await device.fetch('budget', id);
  device.network = NETWORKS.down;
  return {
    ...budget,
    tile,
    device,
    submit: (kind, typed) => device.sync.submit(kind, id, tile, typed),
    reconnect() {
      device.network = NETWORKS.up;
      return device.sendAll();
    },
  };
}

test('an invoice recorded offline, and meanwhile by a colleague, is recorded once', async () => {
  const budget = await buyerOffline();
  const { id: cardId } = await budget.paidInvoice(
    await scene.world.member(budget, 'client'),
    '900',
  );
  await budget.submit('addExpense', { amount: '900', cardId });
  await budget.spend(budget.tile, '900', { cardId });
  await budget.reconnect();
  assert.equal((await budget.read()).spent, '900.00');
  assert.deepEqual(
    budget.device.problems().map(({ problem }) => problem.status),
    [422],
  );
});

test('one payment typed by two people, one of them offline, is marked for both', async () => {
  const { submit, spend, tile, reconnect, read } = await buyerOffline();
  await submit('addExpense', { amount: '20 000' });
  await spend(tile, '20000');
  await reconnect();
  const [{ expenses }] = itemsOf(await read());
  assert.deepEqual(
    expenses.map(({ possibleRepeat }) => possibleRepeat),
    [true, true],
  );
});

test('of two corrections the later stands, and whoever lost can put theirs back', async () => {
  const { owner, device, submit, tile, reconnect, read } = await buyerOffline({ spent: '900' });
  const expenseId = tile.expenses[0].id;
  await submit('editExpense', { expenseId, amount: '90' });
  scene.world.advance(MINUTE_MS);
  await owner.patch(`/budget/items/${tile.id}/expenses/${expenseId}`, { amount: '9' });
  scene.world.advance(MINUTE_MS);
  await reconnect();
  assert.equal((await read()).spent, '9.00');

  await device.sync.retry(device.problems()[0]);
  await device.sendAll();
  assert.equal((await read()).spent, '90.00');
});

test('a correction that replaces one unseen tells its author, who can put it back', async () => {
  const { owner, submit, tile, reconnect, read } = await buyerOffline({ spent: '900' });
  const expenseId = tile.expenses[0].id;
  const earlier = { 'Edited-At': new Date(scene.world.now() - MINUTE_MS).toISOString() };
  await owner.patch(`/budget/items/${tile.id}/expenses/${expenseId}`, { amount: '9' }, earlier);
  await submit('editExpense', { expenseId, amount: '90' });
  await reconnect();
  assert.equal((await read()).spent, '90.00');

  scene.world.advance(MINUTE_MS);
  const ownDevice = await scene.deviceOf(owner);
  const [row] = (await owner.get('/notifications')).notifications;
  await ownDevice.sync.redo(replacedEditOf(row));
  await ownDevice.sendAll();
  assert.equal((await read()).spent, '9.00');
});
