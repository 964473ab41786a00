import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { sumMoney } from '../src/money.js';
import { HEADER, preview, problemsOf, sectionsOf } from './estimateRows.js';

const line = (amount) => `Работа за ${amount};шт;1;${amount};${amount}`;
const read = (...rows) => {
  const result = preview([HEADER, ...rows.map((row) => (Number(row) ? line(row) : row))]);
  return [...sectionsOf(result), ...problemsOf(result)];
};

test('lines before any section get the default one, and empty sections are left out', () => {
  assert.deepEqual(read(10, 'Кухня', 'Холл', 20), ['Смета: 10.00', 'Холл: 20.00']);
});

test('the first section may be named above the header', () => {
  const result = preview(['Кухня', HEADER, line(10), 'Холл', line(5)]);
  assert.deepEqual(sectionsOf(result), ['Кухня: 10.00', 'Холл: 5.00']);
});

test('a section column is filled down, and gathers its lines', () => {
  const rows = ['Помещение;Товар;Сумма', 'Кухня;А;1', ';Б;2', 'Холл;В;4', 'Кухня;Г;8'];
  assert.deepEqual(sectionsOf(preview(rows)), ['Кухня: 11.00', 'Холл: 4.00']);
  const nested = ['Раздел;Подраздел;Товар;Сумма', 'Кухня;Пол;А;1', ';Свет;Б;2', 'Холл;;В;4'];
  assert.deepEqual(sectionsOf(preview(nested)), [
    'Кухня / Пол: 1.00',
    'Кухня / Свет: 2.00',
    'Холл: 4.00',
  ]);
});

test('two levels of sections are told by numbering, capitals or repeated names', () => {
  assert.deepEqual(read('1. Кухня', '1.1 Пол', 10, '1.2 Свет', 20, '2. Холл', 40), [
    '1. Кухня / 1.1 Пол: 10.00',
    '1. Кухня / 1.2 Свет: 20.00',
    '2. Холл: 40.00',
  ]);
  assert.deepEqual(read('КУХНЯ', 'Пол', 10, 'Свет', 20, 'Итого по кухне;;;;30', 'ХОЛЛ', 40), [
    'КУХНЯ / Пол: 10.00',
    'КУХНЯ / Свет: 20.00',
    'ХОЛЛ: 40.00',
  ]);
  assert.deepEqual(read('Кухня', 'Пол', 10, 'Свет', 20, 'Холл', 'Пол', 40), [
    'Кухня / Пол: 10.00',
    'Кухня / Свет: 20.00',
    'Холл / Пол: 40.00',
  ]);
});

test('two levels of sections are told by their totals', () => {
  const room = (name, [first, second], sum) => [
    name,
    first,
    sum,
    `Итого;;;;${sum}`,
    second,
    7,
    'Итого;;;;7',
    `Итого ${name};;;;${sum + 7}`,
  ];
  assert.deepEqual(
    read(...room('Кухня', ['Стены', 'Пол'], 10), ...room('Холл', ['Свет', 'Двери'], 20)),
    ['Кухня / Стены: 10.00', 'Кухня / Пол: 7.00', 'Холл / Свет: 20.00', 'Холл / Двери: 7.00'],
  );
});

test('notes are neither lines nor sections', () => {
  assert.deepEqual(read('Кухня', 10, '* без подъёма', 20, 'Гарантия 2 года', 'Подпись;;;;'), [
    'Кухня: 30.00',
    '6 remark',
  ]);
});

test('a heading that carries its total is not counted twice', () => {
  assert.deepEqual(read('Кухня;;;;30', 10, 20, 'Холл;;;;40', 40), [
    'Кухня: 30.00',
    'Холл: 40.00',
    '2 read_as_heading',
    '5 read_as_heading',
  ]);
  assert.deepEqual(read('Раздел 1;;;;35', 10, 20), ['Раздел 1: 30.00', '2 total_differs']);
  assert.deepEqual(read('Кухня;;;;35', 10, 20), ['Смета: 65.00', '2 may_be_total']);
  assert.deepEqual(read('Кухня', 10, 'Доставка;;;;5', 20), ['Кухня: 35.00']);
  assert.deepEqual(read('Прочее', 'Доставка;;;;5', 5), ['Прочее: 10.00']);
});

test('headings with wrong sums are still headings, in a file whose others add up', () => {
  assert.deepEqual(read('Кухня;;;;30', 10, 20, 'Холл;;;;99', 40, 50), [
    'Кухня: 30.00',
    'Холл: 90.00',
    '2 read_as_heading',
    '5 total_differs',
  ]);
  const nested = ['Дом;;;;99', 'Пол;;;;30', line(10), line(20), 'Свет;;;;70', line(30), line(40)];
  assert.equal(preview([HEADER, ...nested]).total, '100.00');
  const numbered = ['1 Дом;;;;35', '1.1 Пол;;;;35', '1.1.1 Клей;кг;2;5;10', '1.1.2 Лак;л;4;5;20'];
  assert.equal(preview([HEADER, ...numbered]).total, '30.00');
});

test('a line whose numbered parts come to it is not counted twice', () => {
  const rows = ['1 Стена;м2;3;10;30', '1.1 Клей;кг;2;5;10', '1.2 Лак;л;4;5;20'];
  assert.deepEqual(read(...rows), ['1 Стена: 30.00', '2 read_as_heading']);
});

test('a wrong subtotal is compared with the lines since the one before it', () => {
  const rows = ['А', 500, 'Итого;;;;500', 'Б', 100, 'В', 200, 'Итого по разделу;;;;290'];
  assert.equal(
    preview([HEADER, ...rows.map((row) => (Number(row) ? line(row) : row))]).problems[0].params
      .ours,
    '300.00',
  );
});

test('a total without the word is not a line', () => {
  assert.deepEqual(read('Кухня', 10, 20, ';;;;30', 'Холл', 5), ['Кухня: 30.00', 'Холл: 5.00']);
  assert.deepEqual(read(10, 20, 'За всё;;;;30'), ['Смета: 30.00', '4 looks_like_total']);
  assert.deepEqual(read('Кухня', 10, 'Холл', 5, 'Итого;;;;15', 'Кухня;;;;10', 'Холл;;;;5'), [
    'Кухня: 10.00',
    'Холл: 5.00',
    '7 looks_like_total',
    '8 looks_like_total',
  ]);
});

test('a summary above the lines does not double them', () => {
  const summary = ['Раздел;Сумма', 'Кухня;10', 'Холл;5'];
  const result = preview([...summary, HEADER, 'Кухня', line(10), 'Холл', line(5)]);
  assert.deepEqual(sectionsOf(result), ['Кухня: 10.00', 'Холл: 5.00']);
});

test('a final total whose formula skips a section is a difference', () => {
  assert.equal(read('А', 10, 'Б', 20, 'В', 40, 'Итого;;;;60').at(-1), '8 total_differs');
});

test('totals are compared wherever their word and figure stand', () => {
  for (const total of ['Итого;;;;35', ';;;ВСЕГО:;35', 'Total;35', 'Итого: 35,00 руб.']) {
    const result = preview([HEADER, line(10), line(20), total]);
    assert.deepEqual([result.total, result.statedTotal], ['30.00', '35.00'], total);
    assert.deepEqual(problemsOf(result), ['4 total_differs']);
  }
});

test('priced rows after the final total are left out, and after a subtotal are not', () => {
  assert.deepEqual(read(10, 'Итого;;;;10', 5), ['Смета: 10.00', '4 after_total']);
  assert.deepEqual(read(10, 'Итого по смете;;;;10', 'Опции', 5, 'Итого;;;;5'), [
    'Смета: 10.00',
    '5 after_total',
    '6 after_total',
  ]);
  assert.deepEqual(read(10, 'Итого;;;;10', 'Холл', 5), ['Смета: 10.00', 'Холл: 5.00']);
  assert.deepEqual(read(10, 'Итого;;;;10', 5, 'Всего;;;;15'), ['Смета: 15.00']);
  assert.deepEqual(read(10, 'Итого;;;;10', 5, 'Итого;;;;5'), ['Смета: 15.00']);
});

test('a budget past its limits is refused', () => {
  const sections = Array.from({ length: 201 }, (_, index) => [`Комната ${index}`, 5]).flat();
  assert.throws(() => read(...sections), { code: 'estimate_too_many_sections' });
  assert.throws(() => read(...Array(10_001).fill(5)), { code: 'estimate_too_many_lines' });
});

test('every row with a digit is a line, a problem or a named other row', () => {
  const label = fc.constantFrom(
    '',
    'Бра',
    'Кухня',
    '1.1 ПОЛ 2',
    'Итого',
    'К оплате',
    'НДС',
    'Цена',
  );
  const cell = fc.constantFrom('', '', '', '0', '2', '10', '20', '1,500', '-3', '0,0004', 'нет');
  const row = fc.tuple(label, label, cell, cell, cell).map((cells) => cells.join(';'));
  const header = fc.constantFrom(
    HEADER,
    'Раздел;Товар;Кол-во;Цена;Сумма',
    '№;Товар;Ед;Объём;Сумма',
  );
  const accounted = fc.property(header, fc.array(row), (first, rest) => {
    const rows = [first, 'Бра;Бра;1;5;5', ...rest];
    const { total, sections, problems, otherRows } = preview(rows);
    const items = sections.flatMap((section) => section.items);
    const seen = new Set([...items, ...problems, ...otherRows].map((entry) => entry.row));
    rows.forEach((text, index) => assert.ok(!/\d/.test(text) || seen.has(index + 1), text));
    assert.equal(total, sumMoney(items.map((item) => item.total)));
    assert.ok(items.every((item) => item.name && item.qty > 0 && item.unitPrice >= 0));
    assert.ok(sections.every((section) => section.name));
  });
  fc.assert(accounted, { seed: 21, numRuns: 1000 });
});
