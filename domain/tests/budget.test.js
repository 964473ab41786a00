import assert from 'node:assert/strict';
import test from 'node:test';
import * as budgetEdits from '../src/budget/edits.js';
import { describeBudget, describeItem, describeSection } from '../src/budget/figures.js';
import { keepForRestore } from '../src/budget/lookup.js';
import { markOverlap } from '../src/import/overlap.js';
import { foundFigures, searchBudget } from '../src/budget/search.js';
import { foldName } from '../src/search.js';
import { LIMITS } from '../src/limits.js';

const edits = { ...budgetEdits };
const line = (name, unitPrice = '100.00', spent) =>
  describeItem({
    id: name,
    name,
    qty: '1',
    unit: '',
    unitPrice,
    expenses: spent ? [{ id: 'paid', amount: spent }] : [],
  });
const section = (name, items) => describeSection({ id: name, name }, items);
const outline = (sections) =>
  sections.map(({ name, items }) => [name, ...items.map((item) => item.name)]);

const budget = describeBudget([
  section('Кухня', [line('Плитка чёрная', '100.00', '120.00'), line('Клей', '50.00', '50.00')]),
  section('Холл', [line('Черная краска', '30.00')]),
  section('Лоджия', []),
]);

test('an edit leaves other sections and lines as the same objects', () => {
  const edited = edits.editItem(budget, { targetId: 'Клей', body: { qty: '3' } });
  assert.deepEqual([edited.total, edited.leftToPay, budget.total], ['280.00', '130.00', '180.00']);
  assert.equal(edited.sections[1], budget.sections[1]);
  assert.equal(edited.sections[0].items[0], budget.sections[0].items[0]);
});

test('a delete and its restore give the budget back', () => {
  for (const [kind, targetId] of [
    ['Item', 'Плитка чёрная'],
    ['Item', 'Клей'],
    ['Section', 'Холл'],
  ]) {
    const kept = JSON.parse(JSON.stringify(keepForRestore(budget, targetId)));
    const deleted = edits[`delete${kind}`](budget, { targetId });
    assert.notEqual(deleted.total, budget.total);
    assert.deepEqual(edits[`restore${kind}`](deleted, { targetId, local: kept }), {
      ...budget,
      agreed: null,
    });
  }
});

test('an edit of what is not there is refused', () => {
  for (const kind of [
    'editSection',
    'moveSection',
    'restoreSection',
    'addItem',
    'editItem',
    'moveItem',
    'restoreItem',
    'addExpense',
    'deleteExpense',
  ]) {
    assert.throws(() => edits[kind](budget, { targetId: 'gone', body: {} }), { code: 'not_found' });
  }
});

test('the device refuses a section or a line past the limit, but not one that it holds', () => {
  const ids = (length) => Array.from({ length }, (_, index) => String(index));
  const lines = ids(LIMITS.budgetItems).map((id) => line(id));
  const full = describeBudget(
    ids(LIMITS.budgetSections).map((id) => section(id, id === '0' ? lines : [])),
  );
  const add = (kind, id) => edits[kind](full, { targetId: '1', body: line(id) });
  assert.throws(() => add('addSection', 'new'), { code: 'too_many_budget_sections' });
  assert.throws(
    () => edits.addItem(full, { targetId: '1', body: { id: 'new', qty: '1', unitPrice: '1.00' } }),
    { code: 'too_many_budget_items' },
  );
  assert.equal(add('addSection', '7'), full);
  assert.equal(add('addItem', '7'), full);
});

test('search ignores case and ё, and takes words in any order and from the section', () => {
  const find = (query) => outline(searchBudget(budget, { query }));
  assert.deepEqual(find('ЧЕРН'), [
    ['Кухня', 'Плитка чёрная'],
    ['Холл', 'Черная краска'],
  ]);
  assert.deepEqual(find(' краска  чёрная'), [['Холл', 'Черная краска']]);
  assert.deepEqual(find('кухня клей'), [['Кухня', 'Клей']]);
  assert.deepEqual(find('лодж'), [['Лоджия']]);
  assert.deepEqual(find('.*'), []);
  assert.equal(foldName('Плитка 60×120'), foldName('плитка 60Х120'));
  assert.equal(searchBudget(budget, { query: ' ' }), budget.sections);
});

test('the filters keep overspent or unpaid lines', () => {
  const overspent = searchBudget(budget, { filter: 'overspent' });
  assert.deepEqual(outline(overspent), [['Кухня', 'Плитка чёрная']]);
  assert.deepEqual([overspent[0].total, foundFigures(overspent).total], ['150.00', '100.00']);
  assert.deepEqual(outline(searchBudget(budget, { filter: 'unpaid' })), [
    ['Холл', 'Черная краска'],
  ]);
});

test('a line in the budget answers for one line of an estimate, the closest', () => {
  const marked = markOverlap(
    [
      section('Зал', [line('Клей', '50.00'), line('черная краска', '30.00')]),
      section('КУХНЯ', [
        line('Плитка черная', '90.00'),
        line('клей', '50.00'),
        line('Клей', '50.00'),
      ]),
    ],
    budget,
  );
  assert.deepEqual(
    marked.map(({ existingSectionId, items }) => [
      existingSectionId,
      items.map((item) => item.duplicate),
    ]),
    [
      [null, [null, 'elsewhere']],
      ['Кухня', ['changed', 'same', null]],
    ],
  );
});
