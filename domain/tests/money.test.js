import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {
  compareMoney,
  editableMoney,
  formatMoney,
  lineTotal,
  subtractMoney,
  sumMoney,
} from '../src/money.js';

test('each line is rounded half up, then lines are summed', () => {
  assert.equal(lineTotal('1.15', '100.10'), '115.12');
  const line = lineTotal('0.5', '100.01');
  assert.equal(line, '50.01');
  assert.equal(sumMoney([line, line, line]), '150.03');
  assert.equal(sumMoney([]), '0.00');
  assert.equal(subtractMoney('0.30', '0.30'), '0.00');
  assert.equal(compareMoney('9.00', '10.00'), -1);
});

test('a line total equals integer arithmetic', () => {
  const agrees = fc.property(fc.bigInt(1n, 10n ** 9n), fc.bigInt(0n, 10n ** 11n), (qty, price) => {
    const total = lineTotal(`${qty}e-3`, `${price}e-2`);
    assert.equal(BigInt(total.replace('.', '')), (qty * price + 500n) / 1000n);
  });
  fc.assert(agrees, { seed: 16, numRuns: 500 });
});

test('money is written as each language writes it', () => {
  assert.equal(formatMoney('13000', 'ru'), '13\u00a0000,00\u00a0₽');
  assert.equal(formatMoney('13000', 'en'), '13,000.00\u00a0₽');
  assert.equal(formatMoney('-100000', 'en', { currency: false }), '−100,000.00');
  assert.equal(formatMoney('5', 'en', { sign: true, currency: false }), '+5.00');
  assert.equal(formatMoney('-0.001', 'en', { sign: true, currency: false }), '0.00');
  assert.equal(editableMoney('1500.00', 'ru'), '1500');
  assert.equal(editableMoney('1500.50', 'ru'), '1500,50');
});
