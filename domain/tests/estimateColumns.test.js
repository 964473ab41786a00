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

test('a column that holds a part of the sum is not the sum', () => {
  const result = preview([
    'Наименование;Кол-во;Цена;Общая стоимость;Общая стоимость работ',
    ';;;;без материалов',
    '1;3;4;7;8',
    'Монтаж щита;2;1500;3000;3000',
    'Щит;3;4100;12300;',
    'Прокладка кабеля;40;90;3600;3600',
    'Итого;;;18900;6600',
  ]);
  assert.deepEqual(linesOf(result), [
    'Монтаж щита: 2 × 1500.00',
    'Щит: 3 × 4100.00',
    'Прокладка кабеля: 40 × 90.00',
  ]);
  assert.deepEqual([result.statedTotal, result.reconciles], ['18900.00', true]);
});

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

// The header and rows of a table, and the lines that it gives.
const TABLES = {
  'a sum that goes on to include VAT': [
    ['Работа;Кол-во;Цена;Сумма;НДС;Всего', 'Пол;2;50;100;20;120', 'Свет;3;70;210;42;252'],
    ['Пол: 2 × 60.00', 'Свет: 3 × 84.00'],
  ],
  'two prices under one sum, which is mistyped in one row': [
    ['Позиция;Кол-во;Монтаж;Материал;Итого', 'Пол;2;50;7;114', 'Свет;3;70;9;237', 'Люк;2;8;3;20'],
    ['Пол: 2 × 57.00', 'Свет: 3 × 79.00', 'Люк: 2 × 11.00'],
  ],
  'two parts and their whole, each with a price and a sum': [
    ['Работа;Кол-во;А;Б;В;Г;Д;Е', 'Пол;2;50;7;57;100;14;114', 'Свет;3;70;9;79;210;27;237'],
    ['Пол: 2 × 57.00', 'Свет: 3 × 79.00'],
  ],
  'two parts that a column adds up': [
    ['Работа;Кол-во;А;Б;В;Г;Д', 'Пол;2;50;100;7;14;114', 'Свет;3;70;210;9;27;237'],
    ['Пол: 2 × 57.00', 'Свет: 3 × 79.00'],
  ],
  'two parts that the total adds up': [
    ['Работа;Кол-во;А;Б;В;Г', 'Пол;2;50;100;7;14', 'Свет;3;70;210;9;27', 'Всего;;;351'],
    ['Пол: 2 × 57.00', 'Свет: 3 × 79.00'],
  ],
  'two lists side by side, each with its names': [
    [
      'Работа;Кол-во;Цена;Сумма;Товар;Кол-во;Цена;Сумма',
      'Пол;2;50;100;Клей;5;7;35',
      'Свет;3;70;210;Бра;4;9;36',
    ],
    ['Пол: 2 × 50.00', 'Клей: 5 × 7.00', 'Свет: 3 × 70.00', 'Бра: 4 × 9.00'],
  ],
  'a sum with a discount that no column names': [
    ['Работа;Кол-во;Цена;Сумма;Сумма со скидкой', 'Пол;2;50;100;90', 'Свет;3;70;210;189'],
    ['Пол: 2 × 45.00', 'Свет: 3 × 63.00'],
  ],
  "an invoice's sum after its discount, in no special words": [
    [
      'Товар;Кол-во;Цена;Сумма без скидки;Скидка;Сумма',
      'Бра;2;50;100;10;90',
      'Спот;3;70;210;21;189',
    ],
    ['Бра: 2 × 45.00', 'Спот: 3 × 63.00'],
  ],
  'a sum after a column of VAT': [
    ['Товар;Кол-во;Цена;Стоимость;НДС;Сумма', 'Бра;2;50;100;20;120', 'Спот;3;70;210;42;252'],
    ['Бра: 2 × 60.00', 'Спот: 3 × 84.00'],
  ],
  "the crew's share after the sum": [
    ['Работа;Кол-во;Цена;Стоимость;Доля;Сумма', 'Пол;2;50;100;0,6;60', 'Свет;3;70;210;0,6;126'],
    ['Пол: 2 × 50.00', 'Свет: 3 × 70.00'],
  ],
  'materials as a sum alone, with their own total': [
    ['Работа;Кол-во;Цена;Сумма;Материалы', 'Пол;2;50;100;38', 'Свет;3;70;210;12', 'Итого;;;310;50'],
    ['Пол: 2 × 69.00', 'Свет: 3 × 74.00'],
  ],
  'materials that are a part of the sum': [
    [
      'Работа;Кол-во;Цена;Сумма;В т.ч. материалы',
      'Пол;2;50;100;38',
      'Свет;3;70;210;12',
      'Итого;;;310;50',
    ],
    ['Пол: 2 × 50.00', 'Свет: 3 × 70.00'],
  ],
  'prices and sums of works, of materials and of both': [
    [
      'Работа;Кол-во;Цена работ;Сумма работ;Цена материалов;Сумма материалов;Цена;Сумма',
      'Пол;2;50;100;13;26;63;126',
      'Свет;3;70;210;19;57;89;267',
    ],
    ['Пол: 2 × 63.00', 'Свет: 3 × 89.00'],
  ],
  "a waybill's column numbers with letters": [
    [
      'Товар;Ед.;;Кол-во;Цена;Сумма',
      '1а;2;2а;3;4;5',
      'Обои;736;рул;2;50;100',
      'Клей;796;шт;3;70;210',
    ],
    ['Обои: 2 × 50.00', 'Клей: 3 × 70.00'],
  ],
  'sums alone, before and after a discount': [
    ['Работа;Стоимость;Скидка;Итого', 'Пол;100;10%;90', 'Свет;210;10%;189'],
    ['Пол: 1 × 90.00', 'Свет: 1 × 189.00'],
  ],
  'one price, and its sum under works or under materials': [
    [
      'Позиция;Кол-во;Цена;Работы;Материалы',
      'Пол;2;50;100',
      'Свет;3;70;210',
      'Клей;2;7;;14',
      'Бра;3;9;;27',
      'Крепёж;;;;5',
    ],
    ['Пол: 2 × 50.00', 'Свет: 3 × 70.00', 'Клей: 2 × 7.00', 'Бра: 3 × 9.00', 'Крепёж: 1 × 5.00'],
  ],
  'a cost before sums that were left empty': [
    ['Работа;Кол-во;Стоимость;Сумма', 'Пол;2;50;', 'Свет;3;70;'],
    ['Пол: 2 × 50.00', 'Свет: 3 × 70.00'],
  ],
  'higher figures in another currency': [
    ['Товар;Кол-во;Цена, тг;Сумма, тг;Цена;Сумма', 'Пол;2;250;500;50;100', 'Бра;3;350;1050;70;210'],
    ['Пол: 2 × 50.00', 'Бра: 3 × 70.00'],
  ],
  'the sum of the materials beside the whole sum': [
    ['Работа;Стоимость материалов;Всего', 'Пол;14;114', 'Свет;27;237'],
    ['Пол: 1 × 114.00', 'Свет: 1 × 237.00'],
  ],
  'sizes that multiply to an area': [
    ['Работа;Длина;Ширина;Площадь;Цена', 'Пол;2;3;6;50', 'Ниша;4;5;20;70'],
    ['Пол: 6 × 50.00', 'Ниша: 20 × 70.00'],
  ],
  'two prices and no sums: the total tells which': [
    ['Работа;Кол-во;Цена 1;Цена 2', 'Пол;2;50;60', 'Свет;3;70;80', 'Итого;;310'],
    ['Пол: 2 × 50.00', 'Свет: 3 × 70.00'],
  ],
  'a cost that the total shows to be a price': [
    ['Работа;Кол-во;Стоимость', 'Пол;2;50', 'Свет;3;70', 'Итого;;310'],
    ['Пол: 2 × 50.00', 'Свет: 3 × 70.00'],
  ],
  'two prices that differ by rounding': [
    ['Работа;Кол-во;Цена;Цена кругло;Сумма', 'Пол;2;499,5;500;1000', 'Свет;3;699,5;700;2100'],
    ['Пол: 2 × 500.00', 'Свет: 3 × 700.00'],
  ],
  'columns of ticks, which multiply as ones do': [
    [
      'Товар;Кол-во;Цена;Сумма;Выбрано;Заказано',
      'Бра;1;500;500;1;1',
      'Пуф;1;700;700;1;1',
      'Стул;4;900;3600',
    ],
    ['Бра: 1 × 500.00', 'Пуф: 1 × 700.00', 'Стул: 4 × 900.00'],
  ],
  'links, which are longer than the names': [
    ['Вещь;Сайт;Кол-во;Цена', 'Бра белое;https://example.com/lamps/white-wall-lamp;2;500'],
    ['Бра белое: 2 × 500.00'],
  ],
};

for (const [name, [rows, lines]] of Object.entries(TABLES)) {
  test(`a table with ${name}`, () => assert.deepEqual(linesOf(preview(rows)), lines));
}

test('a second column of sections that changes on every row is no level', () => {
  const rows = Array.from({ length: 300 }, (_, at) => `Кухня;Вид ${at};Бра;2;5`);
  const result = preview(['Помещение;Категория;Товар;Кол-во;Цена', ...rows]);
  assert.deepEqual(sectionsOf(result), ['Кухня: 3000.00']);
});

test("no column to the right lowers the client's sums or adds to them unless it says so", () => {
  const tails = [
    ['Себестоимость с НДС', '44', '19', '63'],
    ['Закупка со скидкой', '44', '19', '63'],
    ['Себестоимость материалов', '44', '19', '63'],
    ['Расход материала, кг', '44', '19', '63'],
    ['Скидка дизайнера;Сумма закупки', '15%;85', '10%;189', ';274'],
    ['В т.ч. НДС;Сумма без НДС', '17;83', '35;175', '52;258'],
    ['Материалы', '44', '19', '63|К оплате;;;310'],
  ];
  const rows = ['Работа;Кол-во;Цена;Сумма', 'Пол;2;50;100', 'Свет;3;70;210', 'Итого;;;310'];
  for (const tail of tails) {
    const file = rows.flatMap((row, at) => `${row};${tail[at]}`.split('|'));
    assert.equal(preview(file).total, '310.00', tail[0]);
  }
});
