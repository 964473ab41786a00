import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemsOf, newBudget } from './support/budget.js';
import { worldForFile } from './support/suite.js';

const world = worldForFile();

const expensesPath = ({ id }) => `/budget/items/${id}/expenses`;
const codeOf = async (request) => (await request).body.code;

async function scene() {
  const budget = await newBudget(world);
  const client = await world.member(budget, 'client');
  const buyer = await world.member(budget, 'staff', { budget: 'edit' });
  const section = await budget.addSection();
  const tile = await budget.addItem(section);
  const glue = await budget.addItem(await budget.addSection('Холл'), { name: 'Клей' });
  const { id: cardId } = await budget.paidInvoice(client, '186400');
  const cardFor = async (person) =>
    (await person.get(`/projects/${budget.project.id}/cards`)).cards[0];
  const recorded = async () => (await cardFor(budget.owner)).recordedAmount;
  return { ...budget, client, buyer, section, tile, glue, cardId, cardFor, recorded };
}

test('a wrong expense is corrected, with no refund, and never to a day yet to come', async () => {
  const { owner, spend, history, tile } = await scene();
  const path = `${expensesPath(tile)}/${(await spend(tile, '129900')).id}`;
  const { spent, expenses } = await owner.patch(path, { amount: '12990' });
  assert.deepEqual([spent, expenses.length], ['12990.00', 1]);
  assert.deepEqual((await history())[0].changes, [
    { field: 'amount', from: '129900.00', to: '12990.00' },
  ]);

  const tomorrow = { amount: '5', date: '2027-01-12' };
  assert.equal(await codeOf(owner.try.patch(path, tomorrow)), 'expense_in_future');
  assert.equal(await codeOf(owner.try.post(expensesPath(tile), tomorrow)), 'expense_in_future');
  await spend(tile, '-990');
  assert.equal(await codeOf(owner.try.patch(path, { amount: '900' })), 'refund_over_spent');
});

test('equal expenses by two people within three days are marked until one goes or both are kept', async () => {
  const { owner, buyer, spend, read, tile } = await scene();
  const marked = async () =>
    itemsOf(await read())[0].expenses.flatMap(({ id, possibleRepeat }) =>
      possibleRepeat ? id : [],
    );
  const byBuyer = (date, amount = '20000') => buyer.post(expensesPath(tile), { amount, date });
  const first = await spend(tile, '20000');
  await byBuyer('2027-01-07');
  await byBuyer('2027-01-07');
  await byBuyer('2027-01-11', '20001');
  assert.deepEqual(await marked(), []);

  const second = await byBuyer('2027-01-08');
  assert.deepEqual(await marked(), [first.id, second.id]);
  await owner.post(`${expensesPath(tile)}/keep`, { expenseIds: [first.id, second.id] });
  assert.deepEqual(await marked(), []);

  const third = await byBuyer('2027-01-11');
  assert.deepEqual(await marked(), [first.id, third.id]);
  await owner.delete(`${expensesPath(tile)}/${third.id}`);
  assert.deepEqual(await marked(), []);
});

test('a paid invoice is recorded against several lines, up to its amount', async () => {
  const { owner, spend, read, tile, glue, cardId, recorded } = await scene();
  assert.deepEqual([(await read()).spent, await recorded()], ['0.00', '0.00']);
  const { id } = await spend(tile, '100000', { cardId });
  const over = await owner.try.post(expensesPath(glue), { amount: '86400,01', cardId });
  assert.match(over.body.message, /86.400[.,]00/);
  await spend(glue, '86400', { cardId });
  assert.equal(await recorded(), '186400.00');

  const path = `${expensesPath(tile)}/${id}`;
  assert.equal(await codeOf(owner.try.patch(path, { amount: '100001' })), 'over_invoice');
  for (const fields of [{ amount: '186399' }, { amount: null }, { type: 'task' }]) {
    assert.equal(
      await codeOf(owner.try.patch(`/cards/${cardId}`, fields)),
      'amount_below_recorded',
    );
  }
  await owner.patch(path, { amount: '90000' });
  assert.equal(await recorded(), '176400.00');
  await owner.delete(path);
  assert.equal(await recorded(), '86400.00');
});

test('only a payment can be recorded, and only of an invoice of this project', async () => {
  const { owner, project, tile, cardId } = await scene();
  const task = await owner.post(`/projects/${project.id}/cards`, { title: 'Задача' });
  const record = (fields) => codeOf(owner.try.post(expensesPath(tile), { amount: '1', ...fields }));
  assert.equal(await record({ cardId: task.id }), 'not_an_invoice');
  assert.equal(await record({ cardId: (await scene()).cardId }), 'not_an_invoice');
  assert.equal(await record({ cardId, amount: '-1' }), 'invoice_refund');
});

test('two people who record one invoice at once record it once', async () => {
  const { owner, buyer, read, tile, glue, cardId, recorded } = await scene();
  const whole = { amount: '186400', cardId };
  const replies = await Promise.all([
    owner.try.post(expensesPath(tile), whole),
    buyer.try.post(expensesPath(glue), whole),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422]);
  assert.deepEqual([(await read()).spent, await recorded()], ['186400.00', '186400.00']);
});

test('a deleted section frees its invoice, and no restore records it twice', async () => {
  const { owner, spend, section, tile, glue, cardId, recorded } = await scene();
  await spend(tile, '186400', { cardId });
  await owner.delete(`/budget/sections/${section.id}`);
  assert.equal(await recorded(), '0.00');

  await spend(glue, '1', { cardId });
  const restore = () => owner.try.post(`/budget/sections/${section.id}/restore`);
  assert.match((await restore()).body.message, /Клей/);
  await owner.delete(`/budget/items/${glue.id}`);
  await restore();
  assert.equal(await recorded(), '186400.00');
});

test('what is recorded is for the team with the budget, and a title for who sees the card', async () => {
  const budget = await scene();
  const { owner, client, buyer, path, spend, read, tile, cardId, cardFor } = budget;
  await spend(tile, '400', { cardId, note: 'Тайная' });
  const foreman = await world.member(budget, 'staff', { board: 'edit' });
  for (const person of [foreman, client])
    assert.equal((await cardFor(person)).recordedAmount, undefined);
  assert.doesNotMatch(JSON.stringify(await read(client)), /Тайная|cardId/);

  const paidAt = (await cardFor(owner)).decisions[0].at;
  const invoice = { id: cardId, paidAt, amount: '186400.00', recordedAmount: '400.00' };
  assert.deepEqual((await owner.get(`${path}/invoices`)).invoices, [
    { ...invoice, title: 'Счёт за плитку' },
  ]);
  assert.deepEqual((await buyer.get(`${path}/invoices`)).invoices, [{ ...invoice, title: null }]);
});
