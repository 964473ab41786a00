import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newBudget } from './support/budget.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

async function agreedBudget() {
  const budget = await newBudget(world);
  const client = await world.member(budget, 'client');
  const section = await budget.addSection();
  const tile = await budget.addItem(section, { unitPrice: '60000' });
  const glue = await budget.addItem(section, { name: 'Клей', unitPrice: '5000' });
  await budget.addItem(section, { name: 'Работа', unitPrice: '35000' });
  assert.equal((await budget.read()).agreed, null);
  assert.deepEqual((await client.get(`${budget.path}/changes`)).changes, []);
  await budget.agree();
  const price = (unitPrice) => budget.owner.patch(`/budget/items/${tile.id}`, { unitPrice });
  return { ...budget, client, section, tile, glue, price };
}

test('both sides see the agreed total, and the lines that make the difference', async () => {
  const { owner, client, path, read, spend, tile, glue, price } = await agreedBudget();
  await owner.delete(`/budget/items/${glue.id}`);
  await price('75000');
  await spend(tile, '100', { note: 'Тайная заметка' });

  for (const person of [owner, client]) {
    const { total, agreed } = await read(person);
    assert.deepEqual(
      [agreed.total, total, agreed.difference],
      ['100000.00', '110000.00', '10000.00'],
    );
    const reply = await person.get(`${path}/changes`);
    assert.deepEqual(
      reply.changes.map(({ kind, name, effect }) => [kind, name, effect]),
      [
        ['changed', 'Плитка', '15000.00'],
        ['removed', 'Клей', '-5000.00'],
      ],
    );
    assert.doesNotMatch(JSON.stringify(reply), /Тайная/);
  }

  await owner.post(`/budget/items/${glue.id}/restore`);
  await price('60000');
  assert.deepEqual((await client.get(`${path}/changes`)).changes, []);
});

test('a client has one unread notification of changes, with no sum in it', async () => {
  const { client, spend, tile, price, confirm } = await agreedBudget();
  const unread = async () =>
    (await client.get('/notifications')).notifications.filter(({ readAt }) => !readAt);
  await spend(tile, '100');
  assert.deepEqual(await unread(), []);

  await price('75000');
  await price('76000');
  const [row, ...others] = await unread();
  assert.deepEqual([row.kind, row.details, others], ['budget_changed', {}, []]);

  await client.post(`/notifications/${row.id}/read`);
  await confirm([{ name: 'Холл', items: [{ name: 'Шкаф', qty: '1', unitPrice: '9' }] }]);
  assert.equal((await unread()).length, 1);
});

test('agreeing again keeps the earlier totals, and takes only the total that was seen', async () => {
  const { owner, client, path, read, agree, price } = await agreedBudget();
  await price('70000');
  const stale = await owner.try.post(`${path}/agree`, { total: '100000.00' });
  assert.deepEqual([stale.status, stale.body.code], [409, 'budget_changed']);
  await owner.post(`${path}/agree`, { total: '110000.00' });
  await price('80000');
  await agree();

  const { agreed, earlier, changes } = await client.get(`${path}/changes`);
  assert.deepEqual([agreed.total, agreed.difference, changes], ['120000.00', '0.00', []]);
  assert.deepEqual(
    earlier.map(({ total }) => total),
    ['110000.00', '100000.00'],
  );
  assert.deepEqual((await read(client)).agreed.previous, earlier[0]);
});

test('the history says what can still be restored, and how', async () => {
  const { owner, history, section, glue } = await agreedBudget();
  const ways = async () =>
    (await history()).flatMap(({ kind, restorable }) =>
      restorable ? `${kind} ${restorable}` : [],
    );
  await owner.delete(`/budget/items/${glue.id}`);
  await owner.post(`/budget/items/${glue.id}/restore`);
  assert.deepEqual(await ways(), []);
  await owner.delete(`/budget/items/${glue.id}`);
  assert.deepEqual(await ways(), ['item_deleted alone']);
  await owner.delete(`/budget/sections/${section.id}`);
  assert.deepEqual(await ways(), ['section_deleted alone', 'item_deleted with_section']);
});
