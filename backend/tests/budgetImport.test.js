import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@turnkey/domain/limits';
import { BYTES, itemsOf, LINE, newBudget, planOf } from './support/budget.js';
import { estimateFixture as fixture } from './support/estimates.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();
const lines = (...names) => names.map((name) => ({ ...LINE, name }));
const ESTIMATE = [
  { name: 'Кухня', items: lines('a', 'b', 'c') },
  { name: 'Холл', items: lines('d') },
  { name: 'Ванная', items: lines('e') },
];

for (const [name, expected] of Object.entries(JSON.parse(fixture('expected.json')).files)) {
  test(`${name} is previewed, added as one entry, and undone as one`, async () => {
    const { owner, preview, confirm, read, history } = await newBudget(world);
    const shown = await preview(fixture(name));
    for (const row of expected.problemRows) assert.ok(shown.problems.some((p) => p.row === row));
    for (const { message } of shown.problems) assert.match(message, /^[^{_]*[а-я][^{_]*$/);
    assert.deepEqual((await read()).sections, []);

    const { id } = await confirm(shown.sections);
    const budget = await read();
    assert.deepEqual(planOf(budget), planOf(shown));
    assert.equal(budget.total, expected.total);
    assert.deepEqual(
      Object.fromEntries(
        budget.sections.map((s) => [s.name, { items: s.items.length, total: s.total }]),
      ),
      expected.sections,
    );

    await owner.post(`/budget/imports/${id}/undo`);
    assert.deepEqual((await read()).sections, []);
    assert.deepEqual(
      (await history()).map(({ kind, effect, undone }) => [kind, effect, undone]),
      [
        ['import_undone', `-${expected.total}`, undefined],
        ['import', expected.total, true],
      ],
    );
    await assertRefused(owner.try.post(`/budget/imports/${id}/undo`), 409, 'import_already_undone');
  });
}

test("a preview takes the caller's columns and language, and names what it cannot read", async () => {
  const { owner, path, preview } = await newBudget(world);
  const paste = 'Tile\tm2\t2\t100\t90\nGlue\tkg\t1\ton request\ton request';
  const shown = await preview(paste, '?name=0&qty=2&price=4', { 'Accept-Language': 'en' });
  assert.deepEqual([shown.total, shown.sections[0].name], ['180.00', 'General']);
  assert.match(shown.problems[0].message, /^[^а-я]*on request[^а-я]*$/);

  const send = (bytes, query = '') =>
    owner.try.post(`${path}/import/preview${query}`, bytes, BYTES);
  await assertRefused(send(Buffer.from(paste), '?qty=2'), 422, 'estimate_mapping_invalid');
  await assertRefused(send(Buffer.from(paste), '?name=x'), 422, 'number_invalid', 'name');
  await assertRefused(send(undefined), 422, 'estimate_empty');
  await assertRefused(send(Buffer.from('Добрый день!')), 422, 'estimate_not_found');
  const tooLarge = await assertRefused(
    send(Buffer.alloc(LIMITS.estimateBytes + 1, 'a')),
    413,
    'body_too_large',
  );
  assert.match(tooLarge.message, /5 МБ/);
});

test('a second import of a file is pointed out', async () => {
  const { preview, confirm } = await newBudget(world);
  const first = await preview(fixture('clean.csv'));
  assert.equal(first.duplicateCount, 0);
  await confirm(first.sections);
  const second = await preview(fixture('excel-1251.csv'));
  assert.equal(second.duplicateCount, 5);
  assert.ok(second.sections.every(({ existingSectionId }) => existingSectionId));
  assert.match(second.problems[0].message, /: 5, на 21\s327,26\s₽/);
});

test('lines join the end of a section of the same name, which an undo leaves', async () => {
  const { owner, addSection, addItem, confirm, outline } = await newBudget(world);
  await addItem(await addSection('КУХНЯ'), { name: 'x' });
  await addSection('Холл');
  const { id } = await confirm([...ESTIMATE, { name: 'кухня', items: lines('f') }]);
  assert.deepEqual(await outline(), ['КУХНЯ: x, a, b, c, f', 'Холл: d', 'Ванная: e']);
  await owner.post(`/budget/imports/${id}/undo`);
  assert.deepEqual(await outline(), ['КУХНЯ: x', 'Холл: ']);
});

test('an import adds all or nothing, and computes its own totals', async () => {
  const { owner, path, confirm, read, history } = await newBudget(world);
  const send = (fields) =>
    owner.try.post(`${path}/import`, {
      sections: [...ESTIMATE, { name: 'Зал', items: [{ ...LINE, ...fields }] }],
    });
  await assertRefused(send({ qty: '0' }), 422, 'quantity_not_positive', 'sections.3.items.0.qty');
  await assertRefused(send({ qty: '2', unitPrice: LIMITS.money }), 422, 'line_total_too_large');
  for (const sections of [[], undefined, 'a', [null], [{ name: 'a' }]]) {
    assert.equal((await owner.try.post(`${path}/import`, { sections })).status, 422);
  }
  const flood = Buffer.from(`{"sections":[{"name":"a","items":[${'{},'.repeat(6_500_000)}`);
  // It is not even whole JSON, so only a count made before parsing can name this limit.
  await assertRefused(owner.try.post(`${path}/import`, flood, BYTES), 422, 'too_many_budget_items');
  assert.deepEqual([(await read()).sections, await history()], [[], []]);

  await confirm([{ name: 'Зал', total: '1.00', items: [{ ...LINE, total: '1.00', spent: '9' }] }]);
  const { total, spent } = await read();
  assert.deepEqual([total, spent], ['100.00', '0.00']);
  await assertRefused(
    owner.try.post(`${path}/import`, { sections: [{ name: 'зал', items: [] }] }),
    422,
    'import_adds_nothing',
  );
});

test("an undo follows edited and moved lines, and keeps expenses and others' lines", async () => {
  const budget = await newBudget(world);
  const { owner, read, outline } = budget;
  const own = await budget.addSection('Своё');
  const { id } = await budget.confirm(ESTIMATE);
  const imported = await read();
  const [a, b, c] = itemsOf(imported);
  const [, , hall, bathroom] = imported.sections;
  await owner.patch(`/budget/items/${a.id}`, { qty: '7' });
  await owner.post(`/budget/items/${a.id}/move`, { sectionId: own.id });
  await owner.delete(`/budget/items/${b.id}`);
  await budget.spend(c, '55');
  await budget.addItem(hall, { name: 'x' });
  await owner.delete(`/budget/sections/${bathroom.id}`);

  const { effect, itemCount, keptCount } = await owner.post(`/budget/imports/${id}/undo`);
  assert.deepEqual([effect, itemCount, keptCount], ['-800.00', 2, 1]);
  await owner.post(`/budget/sections/${bathroom.id}/restore`);
  await assertRefused(owner.try.post(`/budget/items/${b.id}/restore`), 404, 'not_found');
  assert.deepEqual(await outline(), ['Своё: ', 'Кухня: c', 'Холл: x', 'Ванная: ']);
  assert.equal((await read()).spent, '55.00');
  await budget.assertHistoryAddsUp();
});

test('the export is a download with a safe name, and a formula in it stays text', async () => {
  const { owner, path, addSection, addItem } = await newBudget(world, {
    name: 'ЖК "Река" 5/2\r\n..\\',
  });
  await addItem(await addSection(), { name: '=1+1', qty: '1.15', unitPrice: '100.10' });
  const { headers, text } = await owner.try.get(`${path}/export`);
  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  const [, name] = headers['content-disposition'].match(/^attachment;.*filename\*=UTF-8''(.*)$/);
  assert.equal(decodeURIComponent(name), 'Смета — ЖК Река 5 2 ...csv');
  assert.ok(text.startsWith('\ufeffРаздел;'));
  assert.ok(text.includes("\r\n;'=1+1;м²;1,15;100,10;115,12;0,00\r\n"));
});
