import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BYTES, itemsOf, newBudget, planOf } from './support/budget.js';
import { HEADER } from './support/estimates.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const file = (...rows) => [HEADER, ...rows].join('\n');
const FIRST = file(
  'Кухня',
  'Плитка;м2;10;100',
  'Клей;кг;5;20',
  'Ёрш;шт;1;7',
  'Холл',
  'Клей;кг;1;20',
  'Лоджия',
  'Рейка;м;2;30',
);
const SECOND = file(
  'КУХНЯ',
  'плитка;м2;12;110',
  'Клей;кг;5;20',
  'Зал',
  'Ерш;шт;2;7',
  'Бра;шт;2;500',
);

async function imported() {
  const budget = await newBudget(world);
  const { owner, path, preview, confirm, read } = budget;
  const first = await confirm((await preview(FIRST)).sections);
  return {
    ...budget,
    first,
    before: await read(),
    update: async (text, updates = first.id) =>
      owner.post(`${path}/import`, {
        updates,
        sections: (await preview(text, `?updates=${updates}`)).sections,
      }),
    undo: ({ id }) => owner.try.post(`/budget/imports/${id}/undo`),
  };
}

test('a new version changes, adds and deletes lines, keeps expenses, and is undone as one', async () => {
  const { preview, confirm, read, outline, spend, addItem, ...budget } = await imported();
  const [tile, , , hallGlue] = itemsOf(budget.before);
  await spend(tile, '300');
  await spend(hallGlue, '15');
  await addItem(budget.before.sections[0], { name: 'Бра' });
  await confirm([{ name: 'Кухня', items: [{ name: 'Мойка', qty: '1', unitPrice: '9' }] }]);
  const before = await read();

  const { update } = await preview(SECOND);
  const names = (lines) => lines.map((line) => (line.to ?? line).name).join();
  assert.deepEqual(
    [
      update.id,
      update.effect,
      ...[update.changed, update.added, update.removed, update.kept].map(names),
    ],
    [budget.first.id, '1267.00', 'плитка,Ерш', 'Бра', 'Рейка', 'Клей'],
  );

  const entry = await budget.update(SECOND);
  const after = await read();
  assert.deepEqual(
    [entry.kind, entry.effect, after.spent],
    ['import_updated', '1267.00', '315.00'],
  );
  assert.deepEqual(await outline(), [
    'Кухня: Плитка, Клей, Ёрш, Бра, Мойка',
    'Холл: Клей',
    'Зал: Бра',
  ]);
  assert.deepEqual([itemsOf(after)[0].id, itemsOf(after)[0].total], [tile.id, '1320.00']);

  assert.equal((await budget.undo(entry)).body.effect, '-1267.00');
  assert.deepEqual((await read()).sections, before.sections);
  await assertRefused(budget.undo(entry), 409, 'import_already_undone');
  await budget.assertHistoryAddsUp();
});

test('versions are undone from the latest, or all at once with their import', async () => {
  const { first, update, undo, read, owner, path, ...budget } = await imported();
  const second = await update(SECOND);
  const third = await update(FIRST, second.id);
  assert.equal((await read()).total, budget.before.total);
  await assertRefused(undo(second), 409, 'import_has_newer');

  await undo(first);
  assert.deepEqual((await read()).sections, []);
  await assertRefused(undo(third), 409, 'import_already_undone');
  await budget.assertHistoryAddsUp();

  const { first: foreign } = await imported();
  for (const { id } of [third, foreign]) {
    const body = { updates: id, sections: budget.before.sections };
    await assertRefused(owner.try.post(`${path}/import`, body), 422, 'import_not_found');
    const previewing = owner.try.post(
      `${path}/import/preview?updates=${id}`,
      Buffer.from(FIRST),
      BYTES,
    );
    await assertRefused(previewing, 422, 'import_not_found');
  }
});

test('undoing a version leaves a line repriced since, and an added line with an expense', async () => {
  const { update, undo, read, owner, spend, ...budget } = await imported();
  const entry = await update(SECOND);
  const lines = itemsOf(await read());
  await owner.patch(`/budget/items/${lines[0].id}`, { unitPrice: '150' });
  await spend(lines.at(-1), '40');
  assert.equal((await undo(entry)).body.keptCount, 1);
  const after = itemsOf(await read());
  assert.deepEqual([after[0].qty, after[0].unitPrice, after.at(-1).name], ['12', '150.00', 'Бра']);
  await budget.assertHistoryAddsUp();
});

test('a version may change a thousand lines', async () => {
  const { owner, path, confirm } = await newBudget(world);
  const priced = (unitPrice) => {
    const items = Array.from({ length: 1000 }, (_, at) => ({ name: `${at}`, qty: 1, unitPrice }));
    return [{ name: 'Кухня', items }];
  };
  const { id: updates } = await confirm(priced(1));
  const { effect } = await owner.post(`${path}/import`, { updates, sections: priced(3) });
  assert.equal(effect, '2000.00');
});

test('lines renamed or moved by hand are still matched, so none is counted twice', async () => {
  const { owner, before, preview, update, read, outline, spend } = await imported();
  const [kitchen, hall, loggia] = before.sections;
  const [tile, glue] = kitchen.items;
  for (const line of [tile, glue]) await spend(line, '10');
  for (const name of ['Кафель', 'Фартук']) await owner.patch(`/budget/items/${tile.id}`, { name });
  await owner.patch(`/budget/sections/${kitchen.id}`, { name: 'Столовая' });
  await owner.post(`/budget/items/${hall.items[0].id}/move`, {
    sectionId: loggia.id,
    afterId: null,
  });
  const arranged = await outline();

  const next = FIRST.replace('10;100', '11;100');
  assert.equal((await preview(next)).update.effect, '100.00');
  assert.equal((await update(next)).effect, '100.00');
  assert.deepEqual(await outline(), arranged);
  assert.equal(itemsOf(await read())[0].qty, '11');
});

test("a colleague's edit after the preview is not overwritten unseen", async () => {
  const { owner, path, first, before, preview, read } = await imported();
  const confirmAsSeen = ({ sections, update: { effect } }) =>
    owner.try.post(`${path}/import`, { updates: first.id, sections, effect });
  const seen = await preview(SECOND);
  await owner.patch(`/budget/items/${itemsOf(before)[1].id}`, { unitPrice: '25' });
  await assertRefused(confirmAsSeen(seen), 409, 'import_edited_since');
  assert.equal(itemsOf(await read())[1].unitPrice, '25.00');
  assert.equal((await confirmAsSeen(await preview(SECOND))).status, 201);
});

test('a few rows are not offered as a version of a longer estimate', async () => {
  const { preview, first } = await imported();
  assert.equal((await preview(file('Плитка;м2;3;100'))).update, null);
  assert.equal(
    (await preview(file('Плитка;м2;3;100'), `?updates=${first.id}`)).update.removed.length,
    4,
  );
});

for (const language of ['ru', 'en']) {
  test(`an export in ${language} comes back with its spending, which an undo takes out`, async () => {
    const { owner, path, before, spend } = await imported();
    await spend(itemsOf(before)[0], '1200.50');
    await spend(itemsOf(before)[0], '-0.25');
    const { text } = await owner.try.get(`${path}/export`, undefined, {
      'Accept-Language': language,
    });
    assert.match(text, language === 'en' ? /^\ufeffSection,Item,/ : /^\ufeffРаздел;/);

    const copy = await newBudget(world);
    const { id } = await copy.confirm((await copy.preview(text)).sections);
    const copied = await copy.read();
    assert.deepEqual(planOf(copied), planOf(before));
    assert.deepEqual(
      itemsOf(copied).flatMap(({ expenses }) => expenses.map(({ amount }) => amount)),
      ['1200.25'],
    );
    await copy.owner.post(`/budget/imports/${id}/undo`);
    assert.deepEqual((await copy.read()).sections, []);
  });
}

test("undoing a version never joins its quantity to the earlier one's price", async () => {
  const { owner, update, undo, read } = await imported();
  const version = await update(SECOND);
  await owner.patch(`/budget/items/${itemsOf(await read())[0].id}`, { qty: '15' });
  await undo(version);
  const [{ qty, unitPrice }] = itemsOf(await read());
  assert.deepEqual([qty, unitPrice], ['15', '110.00']);
});

test('a new line joins its section under the name that it has now', async () => {
  const { owner, update, outline, before } = await imported();
  await owner.patch(`/budget/sections/${before.sections.at(-1).id}`, { name: 'Балкон' });
  await update(`${FIRST}\nЛак;л;1;50`);
  assert.deepEqual((await outline()).slice(2), ['Балкон: Рейка, Лак']);
});
