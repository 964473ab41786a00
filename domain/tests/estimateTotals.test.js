import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { settleDraft } from '../src/import/draft.js';
import { fromKopecks, toKopecks } from '../src/import/kopecks.js';
import { lineTotal, subtractMoney, sumMoney } from '../src/money.js';
import { HEADER, linesOf, preview, problemsOf, sectionsOf } from './estimateRows.js';

/** Rows between bars: a number is a line, and «Итого=5» a row with a sum alone. */
const read = (text) =>
  preview([
    HEADER,
    ...text
      .split('|')
      .map((row) => (Number(row) ? `За ${row};шт;1;${row};${row}` : row.replace('=', ';;;;'))),
  ]);

const WORKS = '6000|4000|Итого=10000';
// Our total, the file's, and whether the preview says that they agree.
const ENDINGS = {
  [`${WORKS}|Всего к оплате=12000`]: [10000, 12000, false],
  [`${WORKS}|Цена договора=12000`]: [10000, 12000, false],
  [`${WORKS}|Вся работа под ключ=12000`]: [10000, 10000, false],
  [`${WORKS}|К оплате: 12 000 (двенадцать тысяч) рублей 50 копеек`]: [10000, 12000.5, false],
  [`${WORKS}|Доставка=700|Всего=10000`]: [10000, 10000, false],
  [`${WORKS}|Скидка 10%=1000|К оплате=8000`]: [10000, 8000, false],
  '6000|4000|Доставка=700|Итого=10000': [10700, 10000, false],
  [`${WORKS}|Итого с НДС=12000`]: [12000, 12000, true],
  [`${WORKS}|НДС 20%=2000`]: [10000, 10000, true],
  [`${WORKS}|Скидка 10%|К оплате=9000`]: [9000, 9000, true],
  [`${WORKS}|Скидка, %=10|К оплате=9000`]: [9000, 9000, true],
  [`${WORKS}|Коэффициент=1,2|К оплате=12000`]: [12000, 12000, true],
  [`${WORKS}|Аванс=3000|К оплате=7000`]: [10000, 10000, true],
  [`${WORKS}|Отдали=3137|Остаток=6863`]: [10000, 10000, true],
  [`${WORKS}|Авансовый платёж=3000|К оплате=7000`]: [10000, 10000, true],
  [`${WORKS}|Оплата от 12.11=-3000|К оплате=7000`]: [10000, 10000, true],
  [`${WORKS}|Гарантийное удержание 5%=500|К оплате=9500`]: [10000, 10000, true],
  [`${WORKS}|При оплате наличными=-500|К оплате=9500`]: [9500, 9500, true],
  [`${WORKS}|Скидка за аванс=500|К оплате=9500`]: [9500, 9500, true],
  [`${WORKS}|Скидка=1000|Аванс=3000|Остаток=6000`]: [9000, 9000, true],
  [`${WORKS}|Переведено на карту=1500|К оплате=8500`]: [10000, 10000, true],
  [`${WORKS}|Сергею=3137|К оплате=6863`]: [10000, 6863, false],
  [`${WORKS}|Скидка=3137|К оплате=6863`]: [6863, 6863, true],
  [`${WORKS}|Стоимость по договору № 15 с НДС: 12 000 руб.`]: [12000, 12000, true],
  [`Всего по смете=15000|${WORKS}`]: [10000, 15000, false],
  'Эконом|600|400|Итого=1000|Пакет «Премиум»|900|800|Итого=1700': [2700, null, null],
  '600|400|Всего по смете=1000|Рекомендуем также|90|80|Итого=170': [1000, 1000, true],
  [`${WORKS}|Исключено из этапа 1=-920|Всего по смете=9080`]: [9080, 9080, true],
  [`${WORKS}|Итого за этап с НДС=12000`]: [12000, 12000, true],
  '6000|4000|Возврат плитки=-3420|Итого=6580': [6580, 6580, true],
  '1 Дверь;шт;3;450;1350|1.1 Портал;шт;1;450;450': [1800, null, null],
  [`${WORKS}|Итого со скидкой при получении=9000`]: [9000, 9000, true],
  'Саморез;шт;10000;2;24000|70|Итого=24070': [20070, 24070, false],
  'Шкаф;шт;1;610;610|- корпус;шт;1;350;350|- двери;шт;2;130;260|70|Итого=680': [680, 680, true],
  'Шкаф;шт;1;610;610|- полка;шт;1;350;350|- ящик;шт;2;130;260|Итого=1220': [1220, 1220, true],
  '1 Шкаф;шт;2;610;1220|1.1 Корпус;шт;1;350;350|1.2 Двери;шт;2;130;260': [1220, null, null],
  'Труба;м;1400;123,96;173549,88|70|Итого=173619,88': [173614, 173619.88, true],
  'Труба;м;1400;123,96;173559,88|70|Итого=173629,88': [173614, 173629.88, false],
  [`${WORKS}|Отдали=3137|Итого к доплате=6863`]: [10000, 10000, true],
  [`${WORKS}|К оплате с учётом аванса=7000`]: [10000, 7000, false],
  'Вариант 1|600|400|Итого=1000|Вариант 2|900|800|Итого=1700': [2700, null, null],
  [`${WORKS}|Аванс=3000|Второй этап=5000|Остаток=2000|Итого=10000`]: [10000, 10000, true],
  'А|600|400|Итого=1000|Б (опция)|90|80|Итого=170|В|500|310|Итого=810': [1980, null, null],
  [`${WORKS}|Опция 1|90|80|Итого=170|Опция 2|500|310|Итого=810`]: [10000, 10000, true],
  '6000|Остаток плитки;м2;2;-150;-300|4000|Итого=9700': [9700, 9700, true],
  [`${WORKS}|НДС 20%=2000|Аванс=3000|Остаток=9000`]: [12000, 12000, true],
  [`${WORKS}|Итого за 1 м2=250|Дополнительно|700`]: [10000, 10000, true],
  '6000|4000|Аванс=3000|К оплате=7000': [10000, 10000, true],
  '6000|Возврат;шт;1;-300;-300|4000|Итого=9700': [9700, 9700, true],
  '6000|;м2;2;50;100|Итого=6100': [6100, 6100, true],
  'Итого по смете=10000|А|6000|Б|4000': [10000, 10000, true],
  [`${WORKS}|Б|300|500|Итого=800|А=10000|Б=800|Доставка=150|Всего=10950`]: [10950, 10950, true],
  'А|6000|Б|4000|Итого=10000|Закупка|300|500': [10800, null, null],
  '6000|4000|Итого по работам=10000|Итого материалы=8500': [18500, null, null],
  'А|600|Итого=600|Б|900|Итого=900|Всего по смете=900': [1500, 900, false],
  'А|600|Итого=600|Б|900|Итого=900|В|70|Итого=70|Всего=970': [1570, 970, false],
  'А|6000|Итого=6000|Б|4000|Итого=4000|Итого работы=9000|Надзор=500|Итого=9500': [
    10500,
    9500,
    false,
  ],
  'А|600|Итого=600|Б|900|Итого=900|70': [1570, null, null],
  [`${WORKS}|Аванс=3000|Остаток=7000|700`]: [10000, 10000, true],
  'А|600|Итого=600|Б|300|500|Итого=800|В|70|Итого=70|Свод|Зал=800': [1470, 1470, true],
  'А|600|Итого=600|Б|300|510|Итого=810|Работы=300|Материалы=510': [1410, 1410, true],
  '300|510|90|Стоимость материалов=510|Стоимость работ=390|Всего=900': [900, 900, true],
  '300|510|90|Итого работы по смете=390|Итого материалы по смете=510|Всего=900': [900, 900, true],
  '300|510|90|Итого работы=390|Накладные=39|Итого материалы=510|Всего=939': [939, 939, true],
  [`${WORKS}|Скидка;%;5;;|К оплате=9500`]: [9500, 9500, true],
  'А|700|Доставка=4000|2500|1500|Б|900': [9600, null, null],
  'А|Доставка=500|Вывоз=800|Б|70|Уборка=800': [2170, null, null],
  'Пол=7000|Свет=4300|Люк=500|Итого=10800': [11800, 10800, false],
  '7000|4300|Уступка=500|Итого=10800': [10800, 10800, true],
  'Пол=100|Свет=210|Гарантия год|Итого=310': [310, 310, true],
  '6000|4000|Итого по смете=10000|Материалы|300|500': [10800, null, null],
  '6000|4000|Цена договора=10000|Дополнительно|300|500': [10000, 10000, true],
  [`${WORKS}|Итого материалы=3137|Всего по смете=10000|Всего маржи=3137`]: [10000, 10000, true],
  'А=1000|600|400|Б=99999|900|800|Итого=1000': [2700, 1000, false],
  [`${WORKS}|Работы=6100|Материалы=3900|Всего=10000`]: [10000, 10000, true],
};

for (const [rows, expected] of Object.entries(ENDINGS)) {
  test(rows, () => {
    const { total, statedTotal, reconciles } = read(rows);
    assert.deepEqual([Number(total), statedTotal && Number(statedTotal), reconciles], expected);
  });
}

test('a discount lowers the prices that it covers, and not the VAT on top of it', () => {
  const result = read(`Работы|${WORKS}|Клей|800|Итого=800|Скидка 10%=1000|НДС=1960|Всего=11760`);
  assert.deepEqual(sectionsOf(result), [
    'Работы: 9000.00',
    'Клей: 800.00',
    'Налоги и надбавки: 1960.00',
  ]);
  assert.equal(result.linesTotal, '10800.00');
  assert.deepEqual(
    result.adjustments.map(({ amount }) => amount),
    ['-1000.00', '1960.00'],
  );
});

test('a discount on the works leaves the materials alone', () => {
  const materials = 'Материалы|800|700|Итого материалы=1500';
  const rows = `Работы|6000|4000|Итого работы=10000|${materials}|Скидка на работы=920|Всего=10580`;
  assert.deepEqual(sectionsOf(read(rows)), ['Работы: 9080.00', 'Материалы: 1500.00']);
});

test('a large deduction with no word for it is asked about, and one switch makes it a discount', () => {
  const result = read(`${WORKS}|Сергею=3137|К оплате=6863`);
  assert.equal(problemsOf(result)[0], '5 discount_or_payment');
  const { total, reconciles } = settleDraft(result.draft, {
    [result.adjustments[0].index]: 'discount',
  });
  assert.deepEqual([total, reconciles], ['6863.00', true]);
});

test('what rounded prices lose has a switch that adds it', () => {
  const { draft, adjustments } = read('Труба;м;1400;123,96;173549,88|70|Итого=173619,88');
  assert.equal(settleDraft(draft, { [adjustments[0].index]: 'line' }).total, '173619.88');
});

test('a total above the table counts if it asks for more or names a change', () => {
  const table = [HEADER, 'Пол;м2;2;500;1000', 'Свет;шт;3;70;210', 'Итого;;;;1210'];
  const stated = (above) => preview([above, ...table]).statedTotal;
  assert.equal(stated('Всего к оплате;;;;1452'), '1452.00');
  assert.equal(stated('Итого со скидкой;;;;1100'), '1100.00');
  assert.equal(stated('Стоимость работ;;;;1000'), '1210.00');
  assert.equal(stated('Сумма договора № 15: 1 350 000 руб.'), '1210.00');
  const discounted = ['Итого;;;;1210', ...table.slice(0, -1), 'Скидка;;;;110', 'К оплате;;;;1100'];
  assert.equal(preview(discounted).statedTotal, '1100.00');
});

test('any discount is exact to the kopeck, with one line for rounding at most', () => {
  const line = fc.tuple(fc.integer({ min: 100, max: 900_000 }), fc.integer({ min: 100, max: 9e6 }));
  const exact = fc.property(
    fc.array(line, { minLength: 1 }),
    fc.integer({ min: 3, max: 40 }),
    (lines, part) => {
      const figures = lines.map(([qty, price]) => [qty / 1000, fromKopecks(price)]);
      const sum = sumMoney(figures.map((pair) => lineTotal(...pair)));
      fc.pre(sum > 1000);
      const discount = fromKopecks(Math.round(toKopecks(sum) / part));
      const due = subtractMoney(sum, discount);
      const rows = figures.map((pair) => `Плитка;м2;${pair.join(';')};${lineTotal(...pair)}`);
      const [{ items }] = read(
        [...rows, `Скидка=${discount}`, `К оплате=${due}`].join('|'),
      ).sections;
      assert.equal(sumMoney(items.map(({ qty, unitPrice }) => lineTotal(qty, unitPrice))), due);
      assert.ok(items.length <= lines.length + 1);
      figures.forEach(([, price], at) =>
        assert.ok(Math.abs(items[at].unitPrice - (price * due) / sum) < 0.2),
      );
    },
  );
  fc.assert(exact, { seed: 21, numRuns: 200 });
});

test('the likeliest cause of a difference comes first', () => {
  const result = read('100|Пуф;шт;по факту;;|6000|Клей;кг;2;450;|Итого=6100');
  assert.equal(problemsOf(result)[0], '5 equals_difference');
});

test("the user's choice for a row decides the sections and the totals", () => {
  const { draft } = read('КУХНЯ|Пол|6000|Свет=500|4000|Итого=10500');
  const after = (choices) => {
    const settled = settleDraft(draft, choices);
    return [...sectionsOf(settled), settled.reconciles];
  };
  assert.deepEqual(after({ 1: 'out' }), ['Пол: 10500.00', true]);
  assert.deepEqual(after({ 4: 'heading' }), ['КУХНЯ / Пол: 6000.00', 'Свет: 4000.00', false]);
  assert.deepEqual(after({ 6: 'line' }), ['КУХНЯ / Пол: 21000.00', false]);
});

test('a long list of round sums loses no row to chance', () => {
  const rows = Array.from({ length: 600 }, (_, at) => `Покупка;${(((at * 7919) % 37) + 1) * 500}`);
  assert.equal(linesOf(preview(['Статья;Сумма', ...rows])).length, 600);
});

test("of two sets of prices the higher is taken, and the other's columns are offered", () => {
  const rows = [
    'Работа;Кол-во;Цена;Сумма;Продажа;Клиенту',
    'Пол;2;50;100;80;160',
    'Стена;3;70;210;90;270',
  ];
  const { total, problems } = preview(rows);
  assert.equal(total, '430.00');
  assert.equal(preview(rows, { mapping: problems[0].params.mapping }).total, '310.00');
});

test('another currency, or a state-norm form, gets one message', () => {
  const foreign = { code: 'estimate_other_currency' };
  assert.throws(() => preview(['Товар;Кол-во;Цена, $', 'Бра;2;10']), foreign);
  assert.throws(() => read('Бра;шт;2;€10;€20|Пуф;шт;1;€7;€7'), foreign);
  assert.throws(() => read('60|40|Итого, у.е.=100'), foreign);
  assert.deepEqual(problemsOf(read('60|40|Люстра;шт;1;$500;')), ['4 words_for_figure']);
  const job = 'ФЕР15-04-005 Окраска;м2;2;;|ЗП;;;50;100|НР от ФОТ;%;90;;90';
  assert.throws(() => read(job), { code: 'estimate_state_norms' });
});
