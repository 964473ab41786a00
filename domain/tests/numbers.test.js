import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { editableMoney, editableQuantity, formatMoney, formatQuantity } from '../src/money.js';
import { readMoney, readQuantity, readWholeNumber } from '../src/numbers.js';

const refuses = (read, code) => assert.throws(read, { name: 'Refusal', code });

test('money is read as people type it, in either language', () => {
  const cases = [
    ['123,45', '123.45'],
    ['123.45', '123.45'],
    ['1 800,00', '1800.00'],
    ['1\u00a0800,00', '1800.00'],
    ['1\u202f800,00', '1800.00'],
    ['1\u2009800', '1800.00'],
    ['3 500₽', '3500.00'],
    ['₽ 3 500', '3500.00'],
    ['5 200,00р.', '5200.00'],
    ['110.7 руб.', '110.70'],
    ['1,500.00', '1500.00'],
    ['1.500,00', '1500.00'],
    ['1,500,000', '1500000.00'],
    ["1'500.5", '1500.50'],
    [',5', '0.50'],
    ['12,', '12.00'],
    ['-0', '0.00'],
    [1500.5, '1500.50'],
    ['999 999 999,99', '999999999.99'],
  ];
  for (const [typed, amount] of cases) {
    for (const language of ['ru', 'en']) assert.equal(readMoney(typed, language), amount, typed);
  }
});

test('1,500 is thousands in English, and a question in Russian', () => {
  assert.equal(readMoney('1,500', 'en'), '1500.00');
  assert.equal(readMoney('10,000', 'en'), '10000.00');
  assert.throws(() => readMoney('1,500', 'ru'), {
    code: 'money_ambiguous',
    params: { typed: '1,500', thousands: '1500', fraction: '1,50' },
  });
  refuses(() => readMoney('10,000', 'ru'), 'money_ambiguous');
  refuses(() => readMoney('1.500', 'en'), 'money_ambiguous');
});

test('what is not an amount is refused with its cause', () => {
  for (const junk of ['abc', '1,2,3', '12 34', '1e3', '$5', '--5', '.', null, true, [5], NaN]) {
    refuses(() => readMoney(junk, 'ru'), 'number_invalid');
  }
  refuses(() => readMoney(' ', 'ru'), 'number_required');
  refuses(() => readMoney('−3', 'ru'), 'money_negative');
  refuses(() => readMoney('0,005', 'ru'), 'money_too_precise');
  refuses(() => readMoney(1.005, 'ru'), 'money_too_precise');
  refuses(() => readMoney('1000000000', 'ru'), 'money_too_large');
  refuses(() => readMoney(-1e21, 'ru', { signed: true }), 'money_too_large');
  assert.equal(readMoney('−3', 'ru', { signed: true }), '-3.00');
});

test('a quantity has three decimals and is above zero', () => {
  assert.equal(readQuantity('1,500', 'ru'), '1.5');
  assert.equal(readQuantity('1,500', 'en'), '1500');
  assert.equal(readQuantity('0,125', 'en'), '0.125');
  assert.equal(readQuantity('1.125', 'ru'), '1.125');
  refuses(() => readQuantity('0', 'ru'), 'quantity_not_positive');
  refuses(() => readQuantity('1,2345', 'ru'), 'quantity_too_precise');
  refuses(() => readQuantity('1000000,001', 'ru'), 'quantity_too_large');
});

test('whole numbers take a sign of any kind', () => {
  assert.deepEqual(['−3', '+2', ' 5 ', 5, '-0'].map(readWholeNumber), [-3, 2, 5, 5, 0]);
  for (const typed of ['2,5', 2.5, '1,000', 1e21]) {
    refuses(() => readWholeNumber(typed), 'number_not_whole');
  }
});

test('every written form reads back to the same number', () => {
  const decimal = (max, places) =>
    fc.integer({ min: 1, max }).map((units) => (units / 10 ** places).toFixed(places));
  const forms = fc.property(
    fc.oneof(decimal(99_999_999_999, 2), decimal(999_999, 2)),
    fc.oneof(decimal(1e9, 3), decimal(999_999, 3)).map((qty) => String(Number(qty))),
    fc.constantFrom('ru', 'en'),
    (amount, qty, language) => {
      for (const form of [amount, editableMoney(amount, language), formatMoney(amount, language)]) {
        assert.equal(readMoney(form, language), amount);
      }
      for (const form of [qty, editableQuantity(qty, language), formatQuantity(qty, language)]) {
        assert.equal(readQuantity(form, language), qty);
      }
    },
  );
  fc.assert(forms, { seed: 17, numRuns: 500 });
});
