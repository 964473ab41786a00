// Estimates in which no word helps: only the last total is named.
import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { fromKopecks } from '../src/import/kopecks.js';
import { addUp } from '../src/import/lists.js';
import { lineTotal, sumMoney } from '../src/money.js';
import { HEADER, preview } from './estimateRows.js';

const RUNS = 500;
const between = (min, max) => fc.integer({ min, max });
const word = fc
  .array(fc.constantFrom('бря', 'зум', 'кво', 'лыж', 'мю', 'фыр', 'щу'), {
    minLength: 3,
    maxLength: 4,
  })
  .map((syllables) => syllables.join(''));
// Round prices make sums that agree by chance.
const price = fc.oneof(
  between(1, 20).map((n) => n * 50_000),
  between(10_000, 900_000),
);
const line = fc.record({
  word,
  price,
  tenths: fc.oneof(
    between(1, 5).map((n) => n * 10),
    between(1, 600),
  ),
  isLump: between(0, 3).map((n) => n === 0),
});
const lump = line.map((each) => ({ ...each, isLump: true }));
const sectionOf = (kind) =>
  fc.record({
    word,
    closing: word,
    lines: fc.array(kind, { minLength: 1, maxLength: 6 }),
  });
const adjustment = fc.record({
  word,
  percent: between(1, 22),
  sign: fc.constantFrom(1, -1),
  isSigned: fc.boolean(),
  subtotal: fc.option(word, { freq: 2 }),
});
const estimate = fc.noBias(
  fc.record({
    sections: fc.oneof(
      ...[line, line, lump].map((kind) =>
        fc.array(sectionOf(kind), { minLength: 1, maxLength: 8 }),
      ),
    ),
    subtotals: fc.constantFrom('none', 'below', 'above'),
    adjustments: fc.array(adjustment, { maxLength: 3 }),
  }),
);

const money = (kopecks) => fromKopecks(kopecks).replace('.', ',');
const sumRow = (label, kopecks) => `${label};;;;${money(kopecks)}`;
const sumOf = (each) => (each.isLump ? each.price : Math.round((each.price * each.tenths) / 10));
const lineRow = (each) =>
  each.isLump
    ? sumRow(each.word, each.price)
    : [
        each.word,
        'м2',
        String(each.tenths / 10).replace('.', ','),
        money(each.price),
        money(sumOf(each)),
      ].join(';');

/** The preview of an estimate whose last total is off by `error`, and what is really owed. */
function read({ sections, subtotals, adjustments }, error = 0) {
  const rows = [HEADER];
  let owed = 0;
  for (const { word: name, closing, lines } of sections) {
    const sum = addUp(lines, sumOf);
    rows.push(subtotals === 'above' ? sumRow(name, sum) : name, ...lines.map(lineRow));
    if (subtotals === 'below') rows.push(sumRow(closing, sum));
    owed += sum;
  }
  for (const { word: name, percent, sign, isSigned, subtotal } of adjustments) {
    if (subtotal) rows.push(sumRow(subtotal, owed));
    const amount = Math.round((owed * percent) / 100);
    rows.push(sumRow(name, isSigned ? sign * amount : amount));
    owed += sign * amount;
  }
  rows.push(sumRow('Всего к оплате', owed + error));
  return { result: preview(rows), owed: fromKopecks(owed), text: rows.join('\n') };
}

test('the total comes out right, or the preview says that it does not agree', (t) => {
  let right = 0;
  const honest = fc.property(estimate, (generated) => {
    const { result, owed, text } = read(generated);
    const items = result.sections.flatMap((each) => each.items);
    assert.equal(result.total, sumMoney(items.map((item) => lineTotal(item.qty, item.unitPrice))));
    assert.ok(result.total === owed || result.reconciles === false, text);
    if (result.total === owed && result.reconciles) right += 1;
  });
  fc.assert(honest, { seed: 21, numRuns: RUNS });
  t.diagnostic(`${right} of ${RUNS} right with no correction`);
  assert.ok(right >= RUNS * 0.97, `${right} of ${RUNS}`);
});

test('a wrong last total never agrees', () => {
  const error = fc.constantFrom(-1301, 707, 123_457);
  const honest = fc.property(estimate, error, (generated, by) => {
    const { result, text } = read(generated, by);
    assert.equal(result.reconciles, false, text);
  });
  fc.assert(honest, { seed: 21, numRuns: RUNS / 2 });
});
