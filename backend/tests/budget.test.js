import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { itemsOf, LINE, newBudget } from './support/budget.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const figuresOf = ({ total, spent, leftToPay, overrun }) => [total, spent, leftToPay, overrun];
const editedAt = (day) => ({ 'Edited-At': `2027-01-${day}T12:00:00+03:00` });

async function budgetWithLine(fields) {
  const budget = await newBudget(world);
  const section = await budget.addSection();
  const item = await budget.addItem(section, fields);
  return { ...budget, section, item, itemPath: `/budget/items/${item.id}` };
}

test('2 × 1,500 and 1 × 10,000 make 13,000.00, and the total is the sum of sections', async () => {
  const { owner, read, addSection, addItem } = await newBudget(world);
  assert.deepEqual(figuresOf(await read()), ['0.00', '0.00', '0.00', '0.00']);
  const kitchen = await addSection('Kitchen');
  for (const [qty, unitPrice] of [
    ['2', '1,500'],
    ['1', '10,000'],
  ]) {
    const line = { ...LINE, qty, unitPrice };
    await owner.post(`/budget/sections/${kitchen.id}/items`, line, { 'Accept-Language': 'en' });
  }
  await addItem(await addSection('Hall'), { unitPrice: '0,50' });
  const { total, sections } = await read();
  assert.deepEqual([sections[0].total, sections[1].total, total], ['13000.00', '0.50', '13000.50']);
});

test('moving to renovation leaves the budget as it was', async () => {
  const { owner, project, read, history } = await budgetWithLine({ spent: '40' });
  const before = [(await read()).sections, await history()];
  await owner.post(`/projects/${project.id}/renovation`, { startDate: '2027-02-01' });
  assert.equal((await owner.get(`/projects/${project.id}`)).currentPhase, 'renovation');
  assert.deepEqual([(await read()).sections, await history()], before);
});

test('each line is rounded half up, and then lines are summed', async () => {
  const { item, read, addSection, addItem } = await budgetWithLine({
    qty: '1,15',
    unitPrice: '100,10',
  });
  assert.equal(item.total, '115.12');
  const halves = await addSection();
  for (const name of 'abc') {
    assert.equal((await addItem(halves, { name, qty: '0,5', unitPrice: '100,01' })).total, '50.01');
  }
  assert.equal((await read()).sections[1].total, '150.03');
});

test('a wrong value is refused at its field, and a total cannot be typed', async () => {
  const { owner, section, itemPath, read } = await budgetWithLine();
  const before = await read();
  for (const [field, value, code] of [
    ['name', '  ', 'required'],
    ['name', 'я'.repeat(501), 'too_long'],
    ['qty', '0', 'quantity_not_positive'],
    ['qty', '1,2345', 'quantity_too_precise'],
    ['qty', null, 'number_invalid'],
    ['unitPrice', '−3', 'money_negative'],
    ['unitPrice', '1,500', 'money_ambiguous'],
    ['spent', '-1', 'money_negative'],
    ['total', '5', 'unknown_field'],
  ]) {
    const line = { ...LINE, [field]: value };
    await assertRefused(
      owner.try.post(`/budget/sections/${section.id}/items`, line),
      422,
      code,
      field,
    );
    await assertRefused(owner.try.patch(itemPath, { [field]: value }), 422, code, field);
  }
  const noPrice = owner.try.post(`/budget/sections/${section.id}/items`, { name: 'a', qty: '1' });
  assert.equal((await noPrice).body.field, 'unitPrice');
  assert.deepEqual(await read(), before);
});

test('left to pay and overrun are summed line by line', async () => {
  const { section, item, read, addItem, spend } = await budgetWithLine({
    qty: '10',
    unitPrice: '10000',
  });
  await spend(item, '120 000');
  await addItem(section, { name: 'Краска', unitPrice: '50000' });
  const budget = await read();
  const expected = ['150000.00', '120000.00', '50000.00', '20000.00'];
  assert.deepEqual([figuresOf(budget), figuresOf(budget.sections[0])], [expected, expected]);
  assert.deepEqual(figuresOf(itemsOf(budget)[0]), ['100000.00', '120000.00', '0.00', '20000.00']);
});

test('two people who add 10 000 and 5 000 offline to 20 000 end at 35 000', async () => {
  const budget = await budgetWithLine({ spent: '20 000' });
  const buyer = await world.member(budget, 'staff', { budget: 'edit' });
  world.setTime('2027-01-14T12:00:00+03:00');
  await Promise.all([
    budget.owner.post(`${budget.itemPath}/expenses`, { amount: '10 000' }, editedAt(13)),
    buyer.post(`${budget.itemPath}/expenses`, { amount: '5 000', note: 'Чек 7' }, editedAt(12)),
  ]);
  const [{ spent, expenses }] = itemsOf(await budget.read());
  assert.equal(spent, '35000.00');
  const { id, ...bought } = expenses.find(({ authorId }) => authorId === buyer.id);
  assert.deepEqual(bought, {
    amount: '5000.00',
    date: '2027-01-12',
    note: 'Чек 7',
    authorId: buyer.id,
    authorName: 'Борис',
  });
});

test('typing a new spent records the difference, unless an expense came later', async () => {
  const { owner, item, itemPath, spend } = await budgetWithLine({ spent: '300' });
  const amountsAfter = async (spent) =>
    (await owner.patch(itemPath, { spent })).expenses.map(({ amount }) => amount);
  assert.deepEqual(await amountsAfter('120,50'), ['300.00', '-179.50']);
  assert.deepEqual(await amountsAfter('120,50'), ['300.00', '-179.50']);

  world.setTime('2027-01-14T12:00:00+03:00');
  await spend(item, '1000');
  const late = await owner.patch(itemPath, { spent: '200' }, editedAt(12));
  assert.deepEqual([late.spent, late.superseded], ['1120.50', ['spent']]);
});

test('spent never falls below zero, by a refund or by removing an expense', async () => {
  const { owner, item, itemPath, spend } = await budgetWithLine();
  const paid = await spend(item, '500');
  const post = (amount) => owner.try.post(`${itemPath}/expenses`, { amount });
  const remove = ({ id }) => owner.try.delete(`${itemPath}/expenses/${id}`);
  await assertRefused(post('−500,01'), 422, 'refund_over_spent', 'amount');
  await assertRefused(post('0'), 422, 'zero_expense', 'amount');
  const refund = await spend(item, '−500');
  assert.equal(refund.spent, '0.00');
  await assertRefused(remove(paid), 422, 'expense_has_refund');
  assert.equal((await remove(refund)).body.spent, '500.00');
  await assertRefused(remove(refund), 404, 'not_found');
});

test('a repeated expense is counted once', async () => {
  const { owner, itemPath, read } = await budgetWithLine();
  const expense = { id: randomUUID(), amount: '70' };
  const send = (key) => owner.try.post(`${itemPath}/expenses`, expense, { 'Idempotency-Key': key });
  assert.deepEqual((await send('a')).body, (await send('a')).body);
  await assertRefused(send('b'), 409, 'id_taken');
  assert.equal((await read()).spent, '70.00');
});

test("Monday's price, sent on Wednesday, loses to Tuesday's", async () => {
  const { owner, section, item, itemPath, addSection, history } = await budgetWithLine();
  const hall = await addSection('Холл');
  const sectionPath = `/budget/sections/${section.id}`;
  world.setTime('2027-01-13T12:00:00+03:00');
  await owner.patch(itemPath, { unitPrice: '200' }, editedAt(12));
  const late = await owner.patch(itemPath, { unitPrice: '150', qty: '3' }, editedAt(11));
  assert.deepEqual([late.total, late.superseded], ['600.00', ['unitPrice']]);
  assert.deepEqual((await history())[0].changes, [{ field: 'qty', from: '1', to: '3' }]);

  await owner.patch(sectionPath, { name: 'Столовая' }, editedAt(12));
  const renamed = await owner.patch(sectionPath, { name: 'Зал' }, editedAt(11));
  assert.deepEqual([renamed.name, renamed.superseded], ['Столовая', ['name']]);

  await owner.post(`${itemPath}/move`, { sectionId: hall.id }, editedAt(12));
  const moved = await owner.post(`${itemPath}/move`, { sectionId: item.sectionId }, editedAt(11));
  assert.deepEqual([moved.sectionId, moved.superseded], [hall.id, ['sectionId']]);
});

test('sections and lines go where they are put', async () => {
  const { owner, section, item, addSection, addItem, outline } = await budgetWithLine({
    name: 'a',
  });
  const c = await addItem(section, { name: 'c' });
  await addItem(section, { name: 'b', afterId: item.id });
  const hall = await addSection('Холл', { afterId: null });
  assert.deepEqual(await outline(), ['Холл: ', 'Кухня: a, b, c']);
  await owner.post(`/budget/items/${c.id}/move`, { afterId: null });
  await owner.post(`/budget/items/${item.id}/move`, { sectionId: hall.id, afterId: null });
  await owner.post(`/budget/sections/${hall.id}/move`, { afterId: section.id });
  assert.deepEqual(await outline(), ['Кухня: c, b', 'Холл: a']);
});

test('deleted lines come back in their places, in any order, with their expenses', async () => {
  const { owner, section, item, itemPath, addItem, outline, read } = await budgetWithLine({
    name: 'a',
    spent: '30',
  });
  const b = await addItem(section, { name: 'b' });
  for (const { id } of [item, b]) await owner.delete(`/budget/items/${id}`);
  await assertRefused(owner.try.patch(itemPath, { qty: '2' }), 404, 'not_found');
  await assertRefused(owner.try.post(`${itemPath}/expenses`, { amount: '1' }), 404, 'not_found');
  await addItem(section, { name: 'c' });
  for (const { id } of [item, b, b]) await owner.post(`/budget/items/${id}/restore`);
  assert.deepEqual(await outline(), ['Кухня: a, b, c']);
  assert.deepEqual(itemsOf(await read())[0].expenses, item.expenses);
});

test('a restored section brings back the lines that went with it, and no others', async () => {
  const budget = await budgetWithLine({ spent: '30' });
  const { owner, section, itemPath, read } = budget;
  const sectionPath = `/budget/sections/${section.id}`;
  const gone = await budget.addItem(section, { name: 'Клей' });
  await owner.delete(`/budget/items/${gone.id}`);
  await budget.addSection('Холл');
  const before = await read();

  await owner.delete(sectionPath);
  assert.equal((await read()).total, '0.00');
  for (const call of [
    owner.try.patch(itemPath, { qty: '2' }),
    owner.try.delete(itemPath),
    owner.try.post(`/budget/items/${gone.id}/restore`),
    owner.try.post(`${sectionPath}/items`, LINE),
    owner.try.patch(sectionPath, { name: 'Зал' }),
    owner.try.delete(sectionPath),
  ]) {
    await assertRefused(call, 404, 'not_found');
  }
  await owner.post(`${sectionPath}/restore`);
  assert.deepEqual((await read()).sections, before.sections);
  await budget.assertHistoryAddsUp();
});

test('the history says who changed what, from what to what, and to what effect', async () => {
  const { owner, item, itemPath, addSection, spend, history } = await budgetWithLine();
  await owner.patch(itemPath, { qty: '2,5', unitPrice: '100' });
  await owner.patch(itemPath, { qty: '2.50' });
  await spend(item, '90');
  await owner.post(`${itemPath}/move`, { sectionId: (await addSection('Холл')).id });
  await owner.delete(itemPath);
  const entries = (await history()).reverse();
  assert.deepEqual(
    entries.map(({ kind, effect }) => `${kind} ${effect}`),
    [
      'section_added 0.00',
      'item_added 100.00',
      'item_edited 150.00',
      'expense_added 0.00',
      'section_added 0.00',
      'item_moved 0.00',
      'item_deleted -250.00',
    ],
  );
  const { authorName, sectionName, item: line, changes } = entries[2];
  assert.deepEqual([authorName, sectionName, line.name], ['Анна', 'Кухня', 'Плитка']);
  assert.deepEqual(changes, [{ field: 'qty', from: '1', to: '2.5' }]);
  assert.deepEqual(entries[5].changes, [{ field: 'section', from: 'Кухня', to: 'Холл' }]);
});
