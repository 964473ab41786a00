import assert from 'node:assert/strict';
import test from 'node:test';
import { deflateRawSync } from 'node:zlib';
import { CFB } from '@e965/xlsx';
import { createPool } from '../src/services/estimates/pool.js';
import { itemsOf } from './support/budget.js';
import { estimateFixture, HEADER, previewOf } from './support/estimates.js';
import { workbookOf } from './support/workbooks.js';

const ESTIMATE = [HEADER, 'Плитка;м2;2;1500;3000', 'Клей;кг;4;50;200', 'Итого;;;;3200'];
const refusal = (cause) => ({ name: 'Refusal', code: `estimate_${cause}` });

for (const { shape, rows, ...expected } of JSON.parse(estimateFixture('shapes.json')).cases) {
  test(shape, async () => {
    const books = ['xlsx', 'biff8', 'ods'].map((type) => workbookOf({ Смета: rows }, type));
    for (const file of [rows.join('\n'), rows.join('\r\n').replaceAll(';', '\t'), ...books]) {
      const preview = await previewOf(file);
      const found = {
        ...preview,
        lines: itemsOf(preview).length,
        sections: preview.sections.map(({ name }) => name),
      };
      for (const [key, value] of Object.entries(expected)) assert.deepEqual(found[key], value, key);
    }
  });
}

test('the sheet that reads as an estimate is chosen, and the others are offered', async () => {
  const book = workbookOf({
    Титул: ['Смета на ремонт'],
    Пусто: [],
    Свод: ['Раздел;Сумма', 'Пол;1000', 'Стены;1500', 'Свет;700', 'Итого;3200'],
    Прайс: ['Работа;Цена', 'А;10', 'Б;20', 'В;45', 'Г;80'],
    Смета: ESTIMATE,
  });
  const { sheet, sheets, total } = await previewOf(book);
  assert.deepEqual([sheet, total], [4, '3200.00']);
  assert.deepEqual(
    sheets.map(({ name, lineCount }) => `${name} ${lineCount}`),
    ['Титул 0', 'Пусто 0', 'Свод 3', 'Прайс 4', 'Смета 2'],
  );
  assert.equal((await previewOf(book, { sheet: 3 })).total, '155.00');
  await assert.rejects(previewOf(book, { sheet: 1 }), refusal('empty'));
  await assert.rejects(previewOf(book, { sheet: 5 }), refusal('no_sheet'));
});

test("a summary is chosen if it asks for another sum than one trade's sheet does", async () => {
  const light = [HEADER, 'Бра;шт;2;450;900', 'Итого;;;;900'];
  const chosen = async (...rows) =>
    (await previewOf(workbookOf({ Пол: ESTIMATE, Свет: light, Свод: ['Статья;Сумма', ...rows] })))
      .total;
  assert.equal(await chosen('Пол;3200', 'Свет;900', 'Итого;4100'), '4100.00');
  assert.equal(await chosen('Пол;3200', 'Скидка 10%;320', 'К оплате;2880'), '2880.00');
  assert.equal(await chosen('Ленина, 5;3200', 'Мира, 8;5100', 'Итого;8300'), '3200.00');
  assert.equal(await chosen('Смета;3200', 'Бригаде;-610', 'Итого;2590'), '3200.00');
});

test('an old .xls that names no code page is read as Russian', async () => {
  const book = CFB.read(workbookOf({ Smeta: ['Name;Qty;Price', 'Lamp;2;450'] }, 'biff5'), {
    type: 'buffer',
  });
  const stream = CFB.find(book, '/Book');
  const bytes = Buffer.from(stream.content);
  // The CodePage record becomes one that readers skip, and "Lamp" becomes «Клей» in Windows-1251.
  bytes.writeUInt16LE(0x9c, bytes.indexOf('42000200', 0, 'hex'));
  bytes.write('caebe5e9', bytes.indexOf('Lamp'), 'hex');
  stream.content = bytes;
  assert.equal(itemsOf(await previewOf(CFB.write(book, { type: 'buffer' })))[0].name, 'Клей');
});

test('values under merged cells, and far to the right of the table, are not read', async () => {
  const twice = (name, ...figures) => [name, ...figures.flatMap((each) => [each, each])];
  const rows = [
    ['Товар', 'Кол-во', null, 'Цена', null, 'Сумма'],
    twice('Бра', 2, 450, 900),
    [...twice('Спот', 3, 70, 210), ...Array(300).fill(null), 17],
  ];
  const merges = ['B2:C2', 'D2:E2', 'F2:G2', 'B3:C3', 'D3:E3', 'F3:G3'];
  const { total, problems } = await previewOf(workbookOf({ rows }, 'xlsx', merges));
  assert.deepEqual([total, problems], ['1110.00', []]);
  const wide = workbookOf({ rows: [HEADER, Array(257).fill(1)] });
  await assert.rejects(previewOf(wide), refusal('too_wide'));
});

test('cells are read by their stored values, whatever they show or compute', async () => {
  const number = (v, rest) => ({ t: 'n', v, ...rest });
  const rows = [
    HEADER,
    ['Sand', 't', 1.125, number(1500.4, { z: '#,##0 [$₽-419]' }), number(1687.95, { f: '1+1' })],
    ['Delivery', null, null, null, 0.1 + 0.2],
    ['Start', null, null, null, number(46_400, { z: 'dd/mm/yyyy' })],
  ];
  assert.equal((await previewOf(workbookOf({ rows }))).total, '1688.25');
  const inEuros = [HEADER, ['Sand', 't', 2, number(15, { z: '[$€-2] 0.00' })]];
  await assert.rejects(previewOf(workbookOf({ inEuros })), refusal('other_currency'));
});

test("figures to the right of a workbook's table are no sign of a split cell", async () => {
  const book = workbookOf({ Смета: ['Позиция;Стоимость', 'Фундамент;900;27', 'Кровля;500'] });
  assert.equal((await previewOf(book)).total, '1400.00');
});

test('an HTML table that was saved as .xls is read', async () => {
  const html = ESTIMATE.map((row) => `<tr><td>${row.replaceAll(';', '</td><td>')}</td></tr>`);
  assert.equal((await previewOf(`<table>${html.join('')}</table>`)).total, '3200.00');
});

function container(files, fileType) {
  const made = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(files))
    CFB.utils.cfb_add(made, name, Buffer.from(content));
  return CFB.write(made, { type: 'buffer', fileType });
}

/** A zip file whose one entry says that it is empty, and unpacks to `size` bytes. */
function zipBomb(size) {
  const header = (signature, length) => Buffer.concat([Buffer.from(signature, 'hex')], length);
  const [entry, listing, end] = [
    header('504b0304', 30),
    header('504b0102', 46),
    header('504b0506', 22),
  ];
  const packed = deflateRawSync(Buffer.alloc(size), { level: 1 });
  entry.writeUInt16LE(8, 8);
  end.writeUInt16LE(1, 8);
  end.writeUInt32LE(entry.length + packed.length, 16);
  return Buffer.concat([entry, packed, listing, end]);
}

test('a workbook that cannot be read is refused with its cause', async () => {
  const book = workbookOf({ ESTIMATE });
  // The start of a BIFF8 workbook, then the record that says that the rest is encrypted.
  const locked = Buffer.from(
    `0908100000060500${'00'.repeat(12)}2f003600010001000100${'11'.repeat(48)}`,
    'hex',
  );
  const cases = [
    [container({ Workbook: locked }), 'password'],
    [container({ EncryptedPackage: 'x', EncryptionInfo: 'x' }), 'password'],
    [book.subarray(0, book.length / 2), 'damaged'],
    [Buffer.from(book).fill(0xff, 100, 900), 'damaged'],
    [workbookOf({ ESTIMATE }, 'biff8').subarray(0, 700), 'damaged'],
    [container({ 'notes.txt': 'x' }, 'zip'), 'damaged'],
    [zipBomb(101 * 2 ** 20), 'unpacks_too_large'],
  ];
  for (const [file, cause] of cases) await assert.rejects(previewOf(file), refusal(cause));
});

const job = (rows) => ({
  bytes: Buffer.from(rows.join('\n')),
  language: 'ru',
  imports: [],
  budget: { sections: [] },
});
const LARGE = job([HEADER, ...Array(29_000).fill(`Плитка${';1'.repeat(19)}`)]);

test('a worker is stopped at its cap on time or memory, and the next file is read', async () => {
  await assert.rejects(createPool({ timeMs: 1 })('anna', 'preview', LARGE), refusal('too_heavy'));
  const inWorker = createPool({ heapMb: 40, timeMs: 120_000 });
  await assert.rejects(inWorker('anna', 'preview', LARGE), refusal('too_heavy'));
  assert.equal(
    JSON.parse(Buffer.from(await inWorker('anna', 'preview', job(ESTIMATE)))).total,
    '3200.00',
  );
});

test("a user's files are read one at a time, and do not hold up another user's", async () => {
  const inWorker = createPool({ threads: 1, timeMs: 120_000 });
  const done = [];
  const read = (user) =>
    inWorker(user, 'preview', job(ESTIMATE)).then(
      () => done.push(user),
      ({ code }) => code,
    );
  const results = await Promise.all([...Array(18).fill('anna'), 'boris'].map(read));
  assert.deepEqual([done.indexOf('boris'), results[17]], [1, 'estimate_busy']);
});
