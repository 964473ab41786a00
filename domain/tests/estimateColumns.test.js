import assert from 'node:assert/strict';
import test from 'node:test';
import { linesOf, preview, problemsOf, sectionsOf } from './estimateRows.js';

const LAYOUTS = {
  'any order and case': ['ЦЕНА;количество;НАЗВАНИЕ', '1500;2;Плитка'],
  'other words': ['№;Перечень работ;Ед-ца;Объём работ;Расценка;Всего', '1;Плитка;м2;2;1500;3000'],
  'a hyphenated word': ['Наименова- ние;Коли- чество;Стоимость ед., руб', 'Плитка;2;1500'],
  English: ['Item No;Description;UoM;Qty;Unit cost;Amount', '7;Плитка;m2;2;1,500.00;3,000.00'],
  'Amount as the quantity': ['Item;Amount;Price', 'Плитка;2;1500'],
  '«Стоимость» before the sum': ['Работа;Кол-во;Стоимость;Сумма', 'Плитка;2;1500;3000'],
  'an unknown word for the name': ['№;Покупаем;Кол-во;Цена', '1;Плитка;2;1500'],
  'columns that are no part of the sum': [
    'Артикул;Товар;Кол-во;Цена;Сумма НДС;Сумма;Оплачено;Примечание',
    '4411;Плитка;2;1500;500;3000;1000;до 5 мая',
  ],
  'two rows': ['№;Наименование;Кол-во;Стоимость, руб.;', ';;;за ед.;всего', '1;Плитка;2;1500;3000'],
  'work beside materials': [
    'Наименование;Кол-во;Цена работ;Цена материалов;Итого',
    'Плитка;2;1000;500;3000',
  ],
  'work beside materials, under two rows': [
    'Наименование;Кол-во;Работы;;Материалы;',
    ';;Цена;Сумма;Цена;Сумма',
    'Плитка;2;1000;2000;500;1000',
    'Итого работы;;;2000;;',
    'Итого;;;2000;;1000',
  ],
  'column numbers with a gap': ['Товар;Кол-во;Цена;Фото', '2;4;5;', 'Плитка;2;1500;'],
  'no header': ['Плитка;м2;2;1500'],
  'no header, numbered, with sums': ['1;Плитка;м2;2;1500;3000'],
  'units beside the figures': ['Наименование;Кол-во;Цена', 'Плитка;2 кв. м;1 500 руб./м2'],
};

for (const [name, rows] of Object.entries(LAYOUTS)) {
  test(`columns are found: ${name}`, () => {
    const result = preview(rows);
    assert.deepEqual(linesOf(result), ['Плитка: 2 × 1500.00']);
    assert.deepEqual(problemsOf(result), []);
  });
}

test('a doubt about a money column is noted on the header', () => {
  const discounted = preview(['Товар;Кол-во;Цена;Цена со скидкой;Сумма', 'Бра;2;1000;900;1800']);
  assert.deepEqual(linesOf(discounted), ['Бра: 2 × 900.00']);
  assert.deepEqual(problemsOf(discounted), ['1 column_unused']);
  assert.deepEqual(problemsOf(preview(['Товар;Кол-во;Стоимость', 'Бра;2;10'])), ['1 cost_as_sum']);
  assert.deepEqual(problemsOf(preview(['Товар;Кол-во;Цена, тыс.', 'Бра;2;10'])), ['1 not_roubles']);
  assert.deepEqual(problemsOf(preview(['Бра;2;10'])), ['1 no_header']);
});

test('materials with their own quantity are lines of their own', () => {
  const result = preview([
    'Работа;Кол-во;Цена работ;Материал;Кол-во;Цена материала',
    'Покраска;10;300;Краска;2;4000',
  ]);
  assert.deepEqual(linesOf(result), ['Покраска: 10 × 300.00', 'Краска: 2 × 4000.00']);
  assert.deepEqual(problemsOf(result), []);
});

test('stacked tables keep their own columns, and may name their section', () => {
  const result = preview(['Кухня;Кол-во;Цена', 'Бра;2;10', 'Холл;Цена;Кол-во', 'Пуф;70;3']);
  assert.deepEqual(linesOf(result), ['Бра: 2 × 10.00', 'Пуф: 3 × 70.00']);
  assert.deepEqual(sectionsOf(result), ['Кухня: 20.00', 'Холл: 210.00']);
});

test('the columns are described, and a mapping replaces them', () => {
  const rows = ['Товар;Кол-во;Стоимость', 'Бра;2;1500'];
  assert.deepEqual(preview(rows).columns, [
    { index: 0, header: 'Товар', samples: ['Бра'], role: 'name' },
    { index: 1, header: 'Кол-во', samples: ['2'], role: 'qty' },
    { index: 2, header: 'Стоимость', samples: ['1500'], role: 'sum' },
  ]);
  const mapped = preview(rows, { mapping: { name: 0, qty: 1, price: 2, sum: null } });
  assert.equal(mapped.total, '3000.00');
  assert.equal(mapped.columns[2].role, 'price');
  const invalid = [
    { name: 0 },
    { name: 0, sum: 0 },
    { name: 0, sum: 9 },
    { name: 0, sum: 2, x: 1 },
  ];
  for (const mapping of invalid) {
    assert.throws(() => preview(rows, { mapping }), { code: 'estimate_mapping_invalid' });
  }
});
