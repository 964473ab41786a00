import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import test from 'node:test';
import messages from '@turnkey/domain/messages/estimate';
import { lineTotal, sumMoney } from '@turnkey/domain/money';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { decode, estimateLines } from '../src/services/estimates/text.js';
import { estimateFixture as fixture, previewOf } from './support/estimates.js';
import { cellOf, workbookOf } from './support/workbooks.js';

const exportEstimate = (budget, language) => [...estimateLines(budget, language)].join('');

const HEADER = 'Наименование;Ед.;Кол-во;Цена\n';

for (const [name, expected] of Object.entries(JSON.parse(fixture('expected.json')).files)) {
  test(`${name}: ${expected.shape}`, async () => {
    const text = decode(fixture(name));
    const delimiter = ['\t', ';', ','].find((each) => text.split('\n')[0].includes(each));
    const rows = parse(text, { delimiter, relax_quotes: true, relax_column_count: true });
    for (const file of [fixture(name), workbookOf({ Смета: rows.map((row) => row.map(cellOf)) })]) {
      const { total, sections, problems } = await previewOf(file);
      assert.equal(total, expected.total);
      assert.deepEqual(
        Object.fromEntries(
          sections.map((s) => [s.name, { items: s.items.length, total: s.total }]),
        ),
        expected.sections,
      );
      assert.deepEqual(problems.map(({ row }) => row).sort(), expected.problemRows);
    }
  });
}

test('the same cells give the same sum however they were saved', async () => {
  const files = [
    'Плитка;м2;12,5;1234,57',
    'Плитка\tм2\t12,5\t1 234,57\r',
    'Плитка,м2,"12,5","1,234.57"',
    `sep=;\r\n${HEADER}Плитка;м2;12,5;1234,57\n${';;;\r\n'.repeat(100_000)}`,
    `Смета, этап 1, редакция 2\n\n${HEADER}"Плитка\nбелая";м2;12,5;1234,57`,
    Buffer.from('\ufeffПлитка\tм2\t12,5\t1234,57', 'utf16le').swap16(),
  ];
  for (const file of files) assert.equal((await previewOf(file)).total, '15432.13');
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const { problems } = await previewOf(`\n${HEADER}"Бра\nбелое";шт;1;5\n\nПуф;шт;по факту;5`);
  assert.equal(problems[0].row, 5);
});

test('a stray quote never hides the rows after it', async () => {
  const rows = '"Кама плитка;м2;1;100\nКлей;кг;1;20\nТруба 1/2";м;1;3';
  assert.equal((await previewOf(`${HEADER}${rows}`.replaceAll(';', '\t'))).total, '123.00');
  const refusal = { code: 'estimate_open_quote', params: { row: 2 } };
  await assert.rejects(previewOf(HEADER + rows), refusal);
  await assert.rejects(previewOf(`${HEADER}"Кама;м2;1;100\nКлей;кг;1;20`), refusal);
});

test('a file that is no estimate, or past a limit, is refused with its cause', async () => {
  const binary = (hex) => Buffer.concat([Buffer.from(hex, 'hex'), Buffer.alloc(600)]);
  const cases = [
    ['', 'empty'],
    ['\ufeff \r\n;;;\r\n', 'empty'],
    [binary('504b030414000600'), 'damaged'],
    [binary('d0cf11e0a1b11ae1'), 'damaged'],
    ['%PDF-1.7\n1 0 obj\n', 'pdf'],
    [binary('89504e470d0a1a0a'), 'not_text'],
    ['Добрый день, смету пришлю завтра, после 15', 'not_found'],
    ['Имя;Возраст\nАнна;31\nОлег;40', 'not_found'],
    ['{"a": 1, "b": [1, 2, 3]}', 'not_found'],
    [HEADER, 'no_lines'],
    [HEADER + 'а;шт;1;1\n'.repeat(400_000), 'too_many_rows'],
    [`${HEADER}${';'.repeat(5_000_000)}1`, 'too_wide'],
    [HEADER + 'a'.repeat(5_000_000), 'too_wide'],
  ];
  for (const [file, cause] of cases) {
    await assert.rejects(previewOf(file), { name: 'Refusal', code: `estimate_${cause}` });
  }
});

test('every code is worded in both languages', () => {
  const sources = ['../../domain/src/estimate/', '../src/services/estimates/']
    .map((path) => new URL(path, import.meta.url))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .filter((name) => name.endsWith('.js'))
        .map((name) => new URL(name, folder)),
    );
  const codes = sources.flatMap((url) => readFileSync(url, 'utf8').match(/estimate_\w+/g) ?? []);
  assert.ok(codes.length > 30);
  for (const code of codes) assert.ok(messages.ru[code] && messages.en[code], code);
});

function budgetOf(sections) {
  const totalled = (parts) => ({ total: sumMoney(parts.map((p) => p.total)), spent: '0.00' });
  const full = sections.map(({ name, items }) => {
    const lines = items.map((i) => ({ ...i, total: lineTotal(i.qty, i.unitPrice), spent: '7.00' }));
    return { name, items: lines, ...totalled(lines) };
  });
  return { sections: full, ...totalled(full) };
}

test('the export opens in Russian Excel, and a formula stays text', () => {
  const items = [{ name: '=1+1', qty: '1.15', unit: 'м²', unitPrice: '1100.10' }];
  assert.deepEqual(exportEstimate(budgetOf([{ name: '@дом', items }]), 'ru').split('\r\n'), [
    '\ufeffРаздел;Наименование;Ед. изм.;Кол-во;Цена, ₽;Сумма, ₽;Потрачено, ₽',
    "'@дом;;;;;;",
    ";'=1+1;м²;1,15;1100,10;1265,12;7,00",
    ';;;;Итого по разделу;1265,12;0,00',
    ';;;;Итого по смете;1265,12;0,00',
    '',
  ]);
});

test('export then import changes nothing, whatever the names are', async () => {
  const awkward = ['Итого', 'Скидка', '=1+1', "'=1", "''-", "'", '1/2', '-', 'x', '5', '"', ';'];
  const piece = fc.constantFrom(...awkward, '\n', '\r\n', '\t', '  ', ',', '\0', '\u200b', ';1;');
  const text = fc
    .oneof(
      fc.string({ unit: piece, maxLength: 4 }),
      fc.string({ unit: 'binary', maxLength: 8 }),
      fc.constantFrom(...awkward),
    )
    .map((value) => value.trim());
  const name = text.filter(Boolean);
  const item = fc.record({
    name,
    qty: fc.integer({ min: 1, max: 999_999 }).map((units) => String(units / 1000)),
    unit: text,
    unitPrice: fc.integer({ min: 0, max: 99_999_999 }).map((units) => (units / 100).toFixed(2)),
  });
  const section = fc.record({ name, items: fc.array(item, { maxLength: 4 }) });
  const essence = ({ sections }) =>
    sections.map((s) => [s.name, s.items.map((i) => [i.name, i.qty, i.unit, i.unitPrice])]);
  const roundTrip = fc.asyncProperty(
    fc.array(section, { minLength: 1, maxLength: 4 }),
    fc.constantFrom('ru', 'en'),
    async (sections, language) => {
      const budget = budgetOf(sections);
      const result = await previewOf(exportEstimate(budget, language));
      assert.deepEqual(essence(result), essence(budget));
      assert.deepEqual([result.total, result.problems], [budget.total, []]);
    },
  );
  await fc.assert(roundTrip, { seed: 21, numRuns: 300 });
});
