import assert from 'node:assert/strict';
import { randomUUID as newId } from 'node:crypto';
import test from 'node:test';
import { describeBudget } from '../src/budget/figures.js';
import { inverseOf } from '../src/budget/undo.js';
import { buildEdit, EDIT_KINDS } from '../src/edits/index.js';

const MADE = { editedAt: Date.parse('2027-01-11T09:00:00Z'), author: { id: 'anna', name: 'Анна' } };

function act(before, kind, seen, typed) {
  const edit = { ...buildEdit(kind, seen, typed, { newId, language: 'ru' }), ...MADE };
  return { step: { ...edit, typed, before }, budget: EDIT_KINDS[kind].apply.budget(before, edit) };
}

let start = describeBudget([]);
for (const name of ['Кухня', 'Холл']) start = act(start, 'addSection', {}, { name }).budget;
for (const name of ['Плитка', 'Клей']) {
  start = act(start, 'addItem', start.sections[0], {
    name,
    qty: '1',
    unitPrice: '100',
    spent: '40',
  }).budget;
}
const [kitchen, hall] = start.sections;
const [tile] = kitchen.items;
const LINE = { name: 'Шкаф', qty: '2', unitPrice: '9' };

const GESTURES = {
  addSection: [{}, { name: 'Ванная' }],
  editSection: [hall, { name: 'Прихожая' }],
  moveSection: [hall, { afterId: null }],
  deleteSection: [kitchen],
  addItem: [hall, { ...LINE, spent: '5' }],
  editItem: [tile, { qty: '1,5', unit: 'м²' }],
  moveItem: [tile, { sectionId: hall.id }],
  deleteItem: [tile],
  addExpense: [tile, { amount: '7' }],
  editExpense: [tile, { expenseId: tile.expenses[0].id, amount: '4' }],
};

for (const [kind, gesture] of Object.entries(GESTURES)) {
  test(`undoing ${kind} gives the budget back`, () => {
    const { step, budget } = act(start, kind, ...gesture);
    assert.notDeepEqual(budget, start);
    assert.deepEqual(act(budget, ...inverseOf(step, budget)).budget, start);
  });
}

test('a new line is not taken back once it has been paid for', () => {
  const { step, budget } = act(start, 'addItem', hall, LINE);
  assert.equal(inverseOf(step, act(budget, 'addExpense', step.body, { amount: '1' }).budget), null);
});

test('a new line or payment is not taken back once it has been corrected', () => {
  const line = act(start, 'addItem', hall, LINE);
  const made = line.budget.sections[1].items[0];
  assert.equal(inverseOf(line.step, act(line.budget, 'editItem', made, { qty: '3' }).budget), null);

  const paid = act(start, 'addExpense', tile, { amount: '7' });
  const correction = { expenseId: paid.step.body.id, amount: '70' };
  const corrected = act(paid.budget, 'editExpense', paid.budget.sections[0].items[0], correction);
  assert.equal(inverseOf(paid.step, corrected.budget), null);
});
