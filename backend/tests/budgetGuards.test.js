import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@turnkey/domain/limits';
import { BudgetItem } from '../src/models/BudgetItem.js';
import budgetRoutes from '../src/routes/budget.js';
import { itemsOf, LINE, newBudget } from './support/budget.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const many = (length, make) => Array.from({ length }, (_, index) => make(index));

test('every budget route turns away those without its right', async () => {
  const budget = await newBudget(world);
  const imported = await budget.confirm([{ name: 'Кухня', items: [LINE] }]);
  const [section] = (await budget.read()).sections;
  const [item] = section.items;
  const expense = await budget.spend(item, '5');
  const ids = {
    projects: budget.project.id,
    sections: section.id,
    items: item.id,
    imports: imported.id,
    expenses: expense.id,
  };
  const people = [
    { caller: await world.person(), status: 404, reads: [] },
    { caller: await world.member(budget, 'staff', { board: 'edit' }), reads: [] },
    { caller: await world.member(budget, 'client'), reads: ['budget', 'export', 'changes'] },
    {
      caller: await world.member(budget, 'staff', { budget: 'view' }),
      reads: ['budget', 'export', 'changes', 'history', 'invoices'],
    },
  ];
  const before = await budget.read();
  for (const { method, path } of budgetRoutes) {
    const url = path.replace(/(\w+)\/:\w+/g, (_, kind) => `${kind}/${ids[kind]}`);
    for (const { caller, reads, status = 403 } of people) {
      const response = await caller.try[method.toLowerCase()](url);
      const isAllowed = method === 'GET' && reads.includes(path.split('/').at(-1));
      assert.equal(response.status, isAllowed ? 200 : status, `${method} ${path}`);
    }
  }
  assert.deepEqual(await budget.read(), before);
});

test('a client gets lines, totals and spent, and no expenses', async () => {
  const budget = await newBudget(world);
  await budget.spend(await budget.addItem(await budget.addSection()), '40', { note: 'Скидка 10%' });
  const client = await world.member(budget, 'client');
  const [{ expenses, ...line }] = itemsOf(await budget.read());
  assert.equal(expenses[0].note, 'Скидка 10%');
  assert.deepEqual(itemsOf(await budget.read(client)), [line]);
  assert.doesNotMatch((await client.try.get(`${budget.path}/export`)).text, /Скидка/);
});

test('ids from another project are refused', async () => {
  const [ours, theirs] = [await newBudget(world), await newBudget(world)];
  const [section, foreign] = [await ours.addSection(), await theirs.addSection()];
  const [item, foreignItem] = [await ours.addItem(section), await theirs.addItem(foreign)];
  const { post } = ours.owner.try;
  for (const [path, body, field] of [
    [`/budget/items/${item.id}/move`, { sectionId: foreign.id }, 'sectionId'],
    [`/budget/items/${item.id}/move`, { afterId: foreignItem.id }, 'afterId'],
    [`/budget/sections/${section.id}/move`, { afterId: foreign.id }, 'afterId'],
    [`/budget/sections/${section.id}/items`, { ...LINE, afterId: foreignItem.id }, 'afterId'],
  ]) {
    await assertRefused(post(path, body), 422, 'other_project', field);
  }
  await assertRefused(
    post(`/budget/sections/${section.id}/items`, { ...LINE, id: foreignItem.id }),
    409,
    'id_taken',
  );
  const [entry] = await theirs.history();
  await assertRefused(
    ours.owner.try.get(`${ours.path}/history?before=${entry.id}`),
    404,
    'not_found',
  );
  await assertRefused(theirs.owner.try.post(`/budget/imports/${entry.id}/undo`), 404, 'not_found');
});

test('the limit on a line total holds for the merged line', async () => {
  const { owner, addSection, addItem } = await newBudget(world);
  const section = await addSection();
  const item = await addItem(section, { unitPrice: LIMITS.money });
  const edit = (fields) => owner.try.patch(`/budget/items/${item.id}`, fields);
  const { message } = await assertRefused(
    edit({ qty: '1,001' }),
    422,
    'line_total_too_large',
    'qty',
  );
  assert.match(message, /999\s999\s999,99/);
  assert.equal(
    (await edit({ qty: LIMITS.quantity, unitPrice: '999,99' })).body.total,
    '999990000.00',
  );
  await assertRefused(edit({ unitPrice: '1000' }), 422, 'line_total_too_large', 'unitPrice');
});

test('the 200th section fits and the 201st does not, however it comes', async () => {
  const { owner, path, addSection, confirm } = await newBudget(world);
  const refused = (call) => assertRefused(call, 422, 'too_many_budget_sections');
  const sections = (count) => many(count, (index) => ({ name: `Раздел ${index}`, items: [] }));
  await refused(owner.try.post(`${path}/import`, { sections: sections(201) }));
  await confirm(sections(199));
  const last = await addSection();
  await refused(owner.try.post(`${path}/sections`, { name: 'Ещё' }));
  await refused(owner.try.post(`${path}/import`, { sections: sections(200) }));
  await owner.delete(`/budget/sections/${last.id}`);
  await addSection();
  await refused(owner.try.post(`/budget/sections/${last.id}/restore`));
});

test('the 10,000th line fits and the next does not, however it comes', async () => {
  const { owner, path, addSection, addItem, confirm, read } = await newBudget(world);
  const refused = (call) => assertRefused(call, 422, 'too_many_budget_items');
  const estimate = (count) => [{ name: 'Всё', items: many(count, () => LINE) }];
  await refused(owner.try.post(`${path}/import`, { sections: estimate(10_001) }));
  const imported = await confirm(estimate(9999));
  const [small, other] = [await addSection(), await addSection()];
  await addItem(small);
  assert.equal((await read()).total, '1000000.00');
  await refused(owner.try.post(`/budget/sections/${small.id}/items`, LINE));
  await refused(owner.try.post(`${path}/import`, { sections: estimate(1) }));

  await owner.delete(`/budget/sections/${small.id}`);
  const item = await addItem(other);
  await refused(owner.try.post(`/budget/sections/${small.id}/restore`));
  await owner.delete(`/budget/items/${item.id}`);
  await owner.post(`/budget/sections/${small.id}/restore`);
  await refused(owner.try.post(`/budget/items/${item.id}/restore`));

  await owner.post(`/budget/imports/${imported.id}/undo`);
  await owner.post(`/budget/items/${item.id}/restore`);
  assert.equal((await read()).total, '200.00');
});

test('the 500th expense of a line fits and the next does not', async () => {
  const { owner, addSection, addItem, spend } = await newBudget(world);
  const item = await addItem(await addSection());
  const expenses = many(LIMITS.expensesPerItem - 1, (index) => ({
    id: `${index}`,
    amount: '1.00',
  }));
  await BudgetItem.updateOne({ _id: item.id }, { expenses });
  assert.equal((await spend(item, '1')).spent, '500.00');
  await assertRefused(
    owner.try.post(`/budget/items/${item.id}/expenses`, { amount: '1' }),
    422,
    'too_many_expenses',
  );
});
