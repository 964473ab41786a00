import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as budgetEdits from '@turnkey/domain/budget/edits';
import { keepForRestore } from '@turnkey/domain/budget/lookup';
import { Refusal } from '@turnkey/domain/errors';
import fc from 'fast-check';
import { itemsOf, newBudget, planOf } from './support/budget.js';
import { worldForFile } from './support/suite.js';

const edits = { ...budgetEdits };
const world = worldForFile();
const SEED = 20270111;

const decimal = (places, min, max) =>
  fc.integer({ min, max }).map((units) => (units / 10 ** places).toFixed(places));
const qty = fc.oneof(decimal(3, 1, 50_000), decimal(3, 1, 1e9)).map((text) => String(Number(text)));
const price = decimal(2, 0, 9_999_999);
const amount = decimal(2, -300_000, 900_000).filter((text) => Number(text) !== 0);
const smallLine = {
  name: fc.constantFrom('Плитка', 'Клей'),
  qty: decimal(3, 1, 50_000),
  unitPrice: price,
};

const scaled = (text, places) => {
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(places, '0'));
};
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0n);

/** Checks every figure against whole kopecks, worked out here with no decimal library. */
function assertFigures(budget) {
  const check = (shown, items) => {
    const lines = items.map((item) => {
      const total = (scaled(item.qty, 3) * scaled(item.unitPrice, 2) + 500n) / 1000n;
      const spent = sum(item.expenses.map((expense) => scaled(expense.amount, 2)));
      assert.ok(spent >= 0n);
      const leftToPay = total > spent ? total - spent : 0n;
      return { total, spent, leftToPay, overrun: spent - total + leftToPay };
    });
    for (const figure of ['total', 'spent', 'leftToPay', 'overrun']) {
      assert.equal(scaled(shown[figure], 2), sum(lines.map((line) => line[figure])));
    }
  };
  check(budget, itemsOf(budget));
  for (const section of budget.sections) check(section, section.items);
  for (const item of itemsOf(budget)) check(item, [item]);
}

const step = fc.record({
  kind: fc.constantFrom(
    ...Object.keys(edits),
    ...['addItem', 'addItem', 'addItem', 'addExpense', 'addExpense', 'editItem', 'import', 'undo'],
    ...['agree', 'addExpense', 'import', 'update', 'update'],
  ),
  picks: fc.array(fc.nat(1000), { minLength: 3, maxLength: 3 }),
  name: fc.constantFrom('Кухня', 'Холл', 'Ванная'),
  line: fc.record(
    { ...smallLine, qty, spent: price },
    { requiredKeys: ['name', 'qty', 'unitPrice'] },
  ),
  fields: fc.record({ ...smallLine, qty, spent: price }, { requiredKeys: [] }),
  items: fc.array(fc.record(smallLine), { minLength: 1, maxLength: 3 }),
  amount,
});

/** `[method, path, edit]` for a step, or nothing when the budget has nothing for it to act on. */
function writeFor({ kind, picks, name, line, fields, amount }, { budget, path, bin, cardId }) {
  const pick = (list, turn = 0) => list[picks[turn] % list.length];
  const placeAmong = (list) => pick([null, undefined, ...list.map(({ id }) => id)], 1);
  const [id, section, item] = [randomUUID(), pick(budget.sections, 2), pick(itemsOf(budget))];
  const on = (collection, target) => (method, suffix, body, more) =>
    target && [
      method,
      `/budget/${collection}/${target.id}${suffix}`,
      { targetId: target.id, body, ...more },
    ];
  const [onSection, onItem] = [on('sections', section), on('items', item)];
  const restore = (collection) => on(collection, pick(bin[collection])?.record)('post', '/restore');
  const afterId = placeAmong(section?.items ?? []);
  const expenseId = item && pick(item.expenses, 1)?.id;
  return {
    addSection: [
      'post',
      `${path}/sections`,
      { body: { id, name, afterId: placeAmong(budget.sections) } },
    ],
    editSection: onSection('patch', '', { name }),
    moveSection: onSection('post', '/move', { afterId: placeAmong(budget.sections) }),
    deleteSection: onSection('delete', ''),
    restoreSection: restore('sections'),
    addItem: onSection('post', '/items', { ...line, id, expenseId: id, afterId }),
    editItem: onItem('patch', '', { ...fields, expenseId: id }),
    moveItem: onItem('post', '/move', { sectionId: section?.id, afterId }),
    deleteItem: onItem('delete', ''),
    restoreItem: restore('items'),
    addExpense: onItem('post', '/expenses', { id, amount, ...(picks[1] % 2 && { cardId }) }),
    editExpense:
      expenseId && onItem('patch', `/expenses/${expenseId}`, { amount }, { params: { expenseId } }),
    keepExpenses: expenseId && onItem('post', '/expenses/keep', { expenseIds: [expenseId] }),
    deleteExpense:
      expenseId && onItem('delete', `/expenses/${expenseId}`, undefined, { params: { expenseId } }),
  }[kind];
}

const byId = (list) => list.toSorted((a, b) => a.id.localeCompare(b.id));
const inAnyOrder = (budget) => ({
  ...budget,
  sections: byId(budget.sections).map((section) => ({ ...section, items: byId(section.items) })),
});

function applyOnDevice(kind, ...args) {
  try {
    return { budget: edits[kind](...args) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { budget: args[0], code: error.code };
  }
}

const INVOICE = '12000.00';
const kopecksOf = (amounts) => sum(amounts.map((each) => scaled(each, 2)));

async function assertChangesAddUp({ owner, path }, { total, agreed }, agreedTotal) {
  const { changes } = await owner.get(`${path}/changes`);
  const difference = scaled(total, 2) - scaled(agreedTotal, 2);
  assert.equal(kopecksOf(changes.map(({ effect }) => effect)), difference);
  assert.deepEqual([agreed.total, scaled(agreed.difference, 2)], [agreedTotal, difference]);
}

async function assertRecorded({ owner, project }, budget) {
  const [card] = (await owner.get(`/projects/${project.id}/cards`)).cards;
  const expenses = itemsOf(budget).flatMap((item) => item.expenses.filter(({ cardId }) => cardId));
  const recorded = kopecksOf(expenses.map((expense) => expense.amount));
  assert.equal(scaled(card.recordedAmount, 2), recorded);
  assert.ok(recorded <= scaled(INVOICE, 2));
}

async function play(steps) {
  const scene = await newBudget(world);
  const { owner, path, read, confirm, addSection, agree, assertHistoryAddsUp } = scene;
  const { id: cardId } = await scene.paidInvoice(await world.member(scene, 'client'), INVOICE);
  const fetch = async () => ({ ...(await read()), revision: 0, mark: null });
  const imports = [];
  const bin = { sections: [], items: [] };
  await addSection();
  await agree();
  let budget = await fetch();
  let agreedTotal = budget.total;

  async function refetch() {
    budget = await fetch();
    assertFigures(budget);
    await assertChangesAddUp(scene, budget, agreedTotal);
    await assertRecorded(scene, budget);
  }

  for (const each of steps) {
    const { kind } = each;
    if (kind === 'agree') {
      await agree();
      agreedTotal = budget.total;
    }
    if (kind === 'import') imports.push(await confirm([{ name: each.name, items: each.items }]));
    if (kind === 'update' && imports.length > 0) {
      const sections = [{ name: each.name, items: each.items }];
      imports.push(await owner.post(`${path}/import`, { sections, updates: imports.at(-1).id }));
    }
    if (kind === 'undo' && imports.length > 0) {
      await owner.post(`/budget/imports/${imports.pop().id}/undo`);
      const { spent } = budget;
      assert.equal((await read()).spent, spent);
      Object.assign(bin, { sections: [], items: [] });
    }
    const [method, url, given] = writeFor(each, { budget, path, bin, cardId }) || [];
    if (!method) {
      await refetch();
      continue;
    }

    const list = kind.endsWith('Section') ? bin.sections : bin.items;
    const local = list.findLast(({ record }) => record.id === given.targetId);
    const edit = { ...given, local, editedAt: world.now(), author: owner };
    if (kind === 'deleteSection' || kind === 'deleteItem')
      list.push(keepForRestore(budget, edit.targetId));
    const device = applyOnDevice(kind, budget, edit);
    const reply = await owner.try[method](url, edit.body);
    await refetch();
    // The budget that a device holds says nothing of an invoice's amount.
    if (reply.body.code?.includes('invoice')) continue;
    assert.equal(reply.body.code, device.code, kind);

    // Only the server knows where a record belongs among those added since it was deleted.
    const comparable = kind.startsWith('restore') ? inAnyOrder : (same) => same;
    assert.deepEqual(comparable(device.budget), comparable(budget), kind);
    if (!device.code) assert.equal(edits[kind](budget, edit), budget, `${kind} twice`);
  }
  await assertHistoryAddsUp();
}

test('after any edits the totals are exact, the history and the agreed changes add up, and the device agrees', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 90, maxLength: 90 }), play), {
    seed: SEED,
    numRuns: 4,
    endOnFailure: true,
  }));

const TRICKY = [
  '=1+1',
  "'=1",
  "'",
  '-5',
  '@x',
  '+7',
  'Итого',
  'Итого по смете',
  'Раздел',
  '1',
  '"',
  ';',
  '\t',
  '\n',
  '\r',
  ' ',
  '\0',
  '\ufeff',
  'Скидка',
  'ё',
  '🙂',
];
const text = fc
  .array(fc.oneof(fc.constantFrom(...TRICKY), fc.string({ unit: 'binary', maxLength: 4 })), {
    minLength: 1,
    maxLength: 2,
  })
  .map((parts) => parts.join(''));
const anyName = text.filter((name) => name.trim());
const anyLine = fc.record({ ...smallLine, name: anyName, unit: text });
const anySection = fc.record({ name: anyName, items: fc.array(anyLine, { maxLength: 6 }) });

test('export and then import changes nothing, whatever the names', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anySection, { minLength: 1, maxLength: 8 }),
      fc.constantFrom('ru', 'en'),
      async (sections, language) => {
        const [source, copy] = [await newBudget(world), await newBudget(world)];
        await source.confirm([...sections, sections[0]]);
        const file = await source.owner.try.get(`${source.path}/export`, undefined, {
          'Accept-Language': language,
        });
        const shown = await copy.preview(file.text);
        assert.deepEqual(shown.problems, []);
        await copy.confirm(shown.sections);
        assert.deepEqual(planOf(await copy.read()), planOf(await source.read()));
      },
    ),
    { seed: SEED, numRuns: 20 },
  ));
