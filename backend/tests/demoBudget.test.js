import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedBudget } from '../src/seed/demoBudget.js';
import { itemsOf, newBudget } from './support/budget.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

async function seeded(size) {
  const { owner, project, read, assertHistoryAddsUp } = await newBudget(world);
  await seedBudget(owner, project.id, { size });
  await assertHistoryAddsUp();
  const budget = await read();
  assert.ok(Number(budget.agreed.difference) > 0, 'it has grown since it was agreed');
  return itemsOf(budget);
}

test('the renovation demo has 150 lines, a few of them overspent, and a refund', async () => {
  const items = await seeded('full');
  assert.equal(items.length, 150);
  assert.equal(items.filter(({ overrun }) => overrun !== '0.00').length, 3);
  assert.ok(items.some(({ expenses }) => expenses.some(({ amount }) => amount.startsWith('-'))));
});

test('the design demo is short and partly paid', async () => {
  const items = await seeded('short');
  assert.deepEqual([items.length, items.filter(({ spent }) => spent !== '0.00').length], [8, 2]);
});
