import assert from 'node:assert/strict';
import { test } from 'node:test';
import { download, pdfOf, PNG, settledCounts, tryUpload, upload } from './support/files.js';
import { assertRefused, worldForFile } from './support/suite.js';

const world = worldForFile();

const startingWith = (head) => Buffer.concat([Buffer.from(head, 'latin1'), Buffer.alloc(600)]);

function numbers(...fields) {
  const bytes = Buffer.alloc(fields.length * 4);
  fields.forEach((value, index) => bytes.writeUInt32LE(value, index * 4));
  return bytes;
}

/** An uncompressed archive of `{ name: content }`, without checksums. */
function zipOf(files) {
  const entries = [];
  const directory = [];
  let offset = 0;
  for (const [name, content] of Object.entries(files)) {
    const sizes = numbers(content.length, content.length, name.length);
    const head = Buffer.concat([Buffer.from([20, 0]), Buffer.alloc(12), sizes]);
    const [label, data] = [name, content].map((each) => Buffer.from(each));
    entries.push(Buffer.concat([numbers(0x04034b50), head, label, data]));
    directory.push(numbers(0x02014b50), Buffer.from([20, 0]), head, Buffer.alloc(10));
    directory.push(numbers(offset), label);
    offset += entries.at(-1).length;
  }
  const listing = Buffer.concat(directory);
  const end = numbers(0x06054b50, 0, entries.length * 0x10001, listing.length, offset);
  return Buffer.concat([...entries, listing, end, Buffer.alloc(2)]);
}

/** A file in the old Office container, whose directory is in the given sector. */
function compoundOf(classId, sector = 0) {
  const bytes = Buffer.alloc((sector + 2) * 512);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes[30] = 9;
  bytes.writeUInt32LE(sector, 48);
  bytes.write(classId, (sector + 1) * 512 + 80, 'hex');
  return bytes;
}

const WORD = '0609020000000000c000000000000046';
const INSTALLER = '84100c0000000000c000000000000046';
const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const ODT_TYPE = 'application/vnd.oasis.opendocument.text';
const CONTENT_TYPES = `<Types><Override PartName="/xl/workbook.xml" ContentType="${XLSX_TYPE}.main+xml"/></Types>`;
const XLSX = zipOf({ '[Content_Types].xml': CONTENT_TYPES });

let studio;
async function setUp() {
  const { owner, project } = await (studio ??= world.ownerWithProject());
  return { owner, path: `/projects/${project.id}/documents` };
}

// prettier-ignore
const ALLOWED = [
  ['act.pdf', 'application/pdf', startingWith('\r\n\r\n%PDF-1.4')],
  ['marked.pdf', 'application/pdf', startingWith('\xef\xbb\xbf\n%PDF-1.4')],
  ['photo.HEIC', 'image/heic', startingWith('\0\0\0\x18ftypheic')],
  ['a PNG named.jpg', 'image/png', PNG],
  ['plan.dwg', 'image/vnd.dwg', startingWith('AC1032')],
  ['letter.rtf', 'application/rtf', startingWith('{\\rtf1')],
  ['letter.odt', ODT_TYPE, zipOf({ mimetype: ODT_TYPE })],
  ['with its type after a picture.xlsx', XLSX_TYPE, zipOf({ 'docProps/a.png': Buffer.alloc(3e6), '[Content_Types].xml': CONTENT_TYPES })],
  ['with its directory last, misnamed.xls', 'application/msword', compoundOf(WORD, 6000)],
  ['without a class.xls', 'application/vnd.ms-excel', compoundOf('')],
  ['with a password.xlsx', XLSX_TYPE, compoundOf('')],
];

for (const [name, contentType, bytes] of ALLOWED) {
  test(`${name} is served as ${contentType}`, async () => {
    const { owner, path } = await setUp();
    const { headers, body } = await download(owner, await upload(owner, path, { name, bytes }));
    assert.equal(headers['content-type'], contentType);
    assert.ok(body.equals(bytes));
  });
}

test('other content is refused whatever its name, and the allowed types are named', async () => {
  const { owner, path } = await setUp();
  const before = await settledCounts();
  for (const [name, content] of Object.entries({
    'page.pdf': '<!doctype html><script>alert(1)</script>',
    'logo.svg': '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>',
    'logo.png': '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'program.dwg': startingWith('MZ'),
    'installer.doc': compoundOf(INSTALLER),
    'Thumbs.db': compoundOf(''),
    'archive.docx': zipOf({ 'notes.txt': 'text' }),
    'cut short.xlsx': XLSX.subarray(0, 40),
    'one byte.pdf': '%',
  })) {
    const call = tryUpload(owner, path, { name, bytes: Buffer.from(content) });
    assert.match((await assertRefused(call, 415, 'file_type', 'file')).message, /PDF.*DWG/);
  }
  assert.deepEqual(await settledCounts(), before);
});

test('a name is kept both ways, however it was sent', async () => {
  const { owner, path } = await setUp();
  const name = 'Смета №2 (итог).xlsx';
  for (const [sent, kept, bytes = pdfOf()] of [
    [name, name, XLSX],
    [encodeURIComponent(name), name, XLSX],
    ['Стройка.pdf'.normalize('NFD'), 'Стройка.pdf'],
    ['Аванс 50% "Кухня".pdf', 'Аванс 50% "Кухня".pdf'],
    [encodeURIComponent('Акт "Кухня".pdf'), 'Акт "Кухня".pdf'],
    ['plan.pdf', 'plan.pdf'],
    ['План 12.05', 'План 12.05.pdf'],
    ['page.html', 'page.html.pdf'],
    ['..%2Fa%0D%0Ab.pdf', '.._a__b.pdf'],
  ]) {
    const document = await upload(owner, path, { name: sent, bytes });
    const { headers } = await download(owner, document);
    const [, served] = headers['content-disposition'].split("filename*=UTF-8''");
    assert.deepEqual([document.fileName, decodeURIComponent(served)], [kept, kept]);
  }
});
