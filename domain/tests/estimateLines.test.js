import assert from 'node:assert/strict';
import test from 'node:test';
import { problemParams } from '../src/estimate/outcome/problems.js';
import { HEADER, linesOf, preview, problemsOf } from './estimateRows.js';

const read = (...rows) => {
  const result = preview([HEADER, ...rows]);
  return [...linesOf(result), ...problemsOf(result)];
};

test('a sum that is not quantity × price is shown beside ours', () => {
  const { total, problems } = preview([HEADER, 'Стяжка;м2;31,4;900;28 296,00']);
  assert.equal(total, '28260.00');
  assert.deepEqual(problems, [
    {
      row: 2,
      index: 1,
      kind: 'differs',
      leftOut: false,
      code: 'estimate_line_differs',
      params: { stated: '28296.00', ours: '28260.00', difference: '-36.00' },
      text: 'Стяжка · м2 · 31,4 · 900 · 28 296,00',
    },
  ]);
  assert.equal(problemParams(problems[0], 'ru').difference, '−36,00\u00a0₽');
});

const ROWS = {
  'Обои;м2;40;;52000': ['Обои: 40 × 1300.00'],
  'Откосы;м.п.;7;;10000': ['Откосы (7 м.п.): 1 × 10000.00'],
  'Доставка;;;;7286.5000000000009': ['Доставка: 1 × 7286.50'],
  'Плитка;м2;1,1499999999999999;100,09999999999999;115,12': ['Плитка: 1.15 × 100.10'],
  'Клей;кг;300;33,3333;': ['Клей: 300 × 33.33', '2 line_differs'],
  'Клей;кг;;50;150': ['Клей: 3 × 50.00'],
  'Клей;кг;;70;100': ['Клей: 1 × 100.00', '2 taken_whole'],
  'Клей;кг;2;1,5E+03;#####': ['Клей: 2 × 1500.00'],
  'Подарок;шт;1;0;0': ['Подарок: 1 × 0.00'],
  "'=1+1;шт;1;5;": ['=1+1: 1 × 5.00'],
  'Итоговая уборка;;;;9000': ['Итоговая уборка: 1 × 9000.00'],
  'Резервуар для воды;;;;9000': ['Резервуар для воды: 1 × 9000.00'],
  'Резерв плитки;м2;3;100;': ['Резерв плитки: 3 × 100.00'],
  'Диван (скидка 10%);;;;900': ['Диван (скидка 10%): 1 × 900.00'],
  'Доставка с НДС;;;;900': ['Доставка с НДС: 1 × 900.00'],
  'Стоимость доставки;;;;900': ['Стоимость доставки: 1 × 900.00'],
  'Total station hire;day;2;50;': ['Total station hire: 2 × 50.00'],
  'Скидка;шт;1;500;500': ['2 discount'],
  'Сезонная скидка;;;;500': ['2 discount'],
  'Резерв 10%;компл.;1;500;500': ['2 reserve'],
  'Непредвиденные расходы;;;;500': ['2 reserve'],
  ';;;В т.ч. НДС 20%;500': ['2 included'],
  'в том числе материалы;;;;500': ['2 included'],
  'НДС 20%;;;;500': ['2 tax'],
  'Аванс;;;;500': ['2 payment'],
  'Подъём;;по факту;;': ['2 words_for_figure'],
  'Люстра;шт;1;от 5000;': ['2 words_for_figure'],
  'Накладные;%;10;20000;': ['Накладные: 1 × 2000.00'],
  'Возврат;шт;1;−3;': ['2 negative'],
  'Возврат;;;;(300,00)': ['2 negative'],
  'Штроба;м;;300;0': ['2 no_quantity'],
  'Штроба;м;0;300;0': ['2 no_quantity'],
  'Штроба;м;5;;': ['2 no_price'],
  ';м;5;300;1500': ['2 no_name'],
  'Гвозди;шт;1000001;1;': ['2 quantity_too_large'],
  'Дворец;шт;2;999999999;': ['2 amount_too_large'],
  'Плитка;м2;12;5;1234;57': ['2 extra_cells'],
};

for (const [row, expected] of Object.entries(ROWS)) {
  test(`the row ${row}`, () => assert.deepEqual(read(row), expected));
}

test('1,500 is settled by its row or by the file, or else asked about', () => {
  assert.deepEqual(read('Бра;шт;2;1,500;3000'), ['Бра: 2 × 1500.00']);
  assert.deepEqual(read('Бра;шт;2;1,500;3'), ['Бра: 2 × 1.50']);
  assert.equal(read('Бра;шт;2;1,500;', 'Пуф;шт;1;99.90;')[0], 'Бра: 2 × 1500.00');
  assert.equal(read('Бра;шт;2;1,500;', 'Пуф;шт;1;99,90;')[0], 'Бра: 2 × 1.50');
  assert.equal(read('Бра;шт;2;1,500;', 'Пуф;шт;1,5;99.90;')[1], '2 ambiguous');
  assert.deepEqual(read('Песок;т;1,500;100;'), ['Песок: 1.5 × 100.00']);
  assert.deepEqual(read('Bricks;pcs;1,500;100;'), ['2 ambiguous']);
  const { params } = preview([HEADER, 'Бра;шт;2;1,500;3,000']).problems[0];
  assert.deepEqual(params, { typed: '1,500', thousands: '1500', fraction: '1,5' });
});

test('text past its limit is shortened, and the preview says so', () => {
  const result = preview([
    'Раздел;Наименование;Ед.;Кол-во;Сумма',
    `${'р'.repeat(141)};${'н'.repeat(501)};${'е'.repeat(41)};2;10`,
  ]);
  const [{ name, items }] = result.sections;
  assert.deepEqual([name.length, items[0].name.length, items[0].unit.length], [140, 500, 40]);
  assert.deepEqual(problemsOf(result), Array(3).fill('2 text_shortened'));
});
