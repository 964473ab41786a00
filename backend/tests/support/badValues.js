// What a careless or broken caller may send in place of a good value.
import { gzipSync } from 'node:zlib';
import { pdfOf, PNG } from './files.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

// prettier-ignore
export const TEXTS = [
  '', ' ', '\0', 'a\0b', 'да\r\nX: 1', '\ud800', 'я\udfffя', '\ufeff', '\u202e', '😀'.repeat(70), 'я'.repeat(1200),
  '__proto__', 'constructor', '$name', '$t(required)', '{{limit}}', '.*(', '../..', '%', '=1+1', 'null', UNKNOWN_ID,
  '0', '-0', '-1', '1e3', '1e999', 'NaN', 'Infinity', '0x10', '1,2,3', '.', '٣', '9'.repeat(400), `0.${'0'.repeat(400)}1`,
  '2027-02-30', '2027-13-01', '0000-00-00', '1999-12-31', '2000-01-01', '2099-12-31', '9999-12-31', '+275760-09-13',
  '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999-23:59', '2027-01-11T24:60:60Z',
];

/** As JSON text, since some of them are more than `JSON.stringify` can write. */
// prettier-ignore
export const JSON_VALUES = [
  ...[...TEXTS, 'я'.repeat(400_000), ' '.repeat(900_000), '1 '.repeat(400_000)].map((text) => JSON.stringify(text)),
  'null', 'true', 'false', '0', '-0', '-1', '1.5', '1e21', '1e-7', '1e999', '-1e999', '9007199254740993',
  '[]', '[null]', '["1"]', '[[]]', '[{}]', '{}', '{"length":1e9}', '{"toString":null,"valueOf":null}',
  '{"$ne":null}', '{"$gt":""}', '{"$regex":"."}', '{"$set":{"role":"owner"}}', '{"a.b":1}', '{"":1}', '{"\\u0000":1}',
  '{"__proto__":{"polluted":true}}', '{"constructor":{"prototype":{"polluted":true}}}',
  `${'['.repeat(50_000)}${']'.repeat(50_000)}`, `${'{"a":'.repeat(50_000)}1${'}'.repeat(50_000)}`,
  `[${'0,'.repeat(100_000)}0]`,
];

const percentEncoded = (text) => encodeURIComponent(text.toWellFormed());
export const URL_PARTS = [...TEXTS.map(percentEncoded), '%', '%E0%A4%A', '%C0%80', '%ED%A0%80'];

export const queriesFor = (name) => [
  ...URL_PARTS.map((value) => `${name}=${value}`),
  ...['[$ne]=1', '[]=1', `=${UNKNOWN_ID}&${name}=1`, '=1&__proto__=1', ''].map((end) => name + end),
];

const bytes = (hex) => Buffer.from(hex, 'hex');
const padded = (hex, fill) => Buffer.concat([bytes(hex), Buffer.alloc(2000, fill)]);
const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0a1b11ae1';
// The starts of ZIP, old Office, PNG, both TIFFs, ID3, EBML, HEIC, gzip and UTF-16 files.
// prettier-ignore
const SIGNATURES = [ZIP, OLD_OFFICE, '89504e470d0a1a0a', '49492a00', '4d4d002a', '494433', '1a45dfa3', '0000001866747970', '1f8b08', 'fffe'];

// prettier-ignore
export const CONTENTS = [
  ...['', '{', '{"a":1,}', '{"a":1}{', "{'a':1}", '\ufeff{}', 'a=1', '"', '\0', 'a;"b\n1;2', ';'.repeat(100_000)].map((text) => Buffer.from(text)),
  ...SIGNATURES.flatMap((hex) => [bytes(hex), padded(hex, 0), padded(hex, 1), padded(hex, 0xff)]),
  PNG.subarray(0, 20), gzipSync(Buffer.alloc(30_000_000)),
];

const HEADER_TEXTS = ['', 'ÿ', '__proto__', ',;=*"', 'a'.repeat(8000)];

// prettier-ignore
const HEADER_VALUES = {
  Authorization: ['Bearer', 'Bearer a.b.c', 'Bearer eyJhbGciOiJub25lIn0.e30.', 'Basic YTpi'],
  'Idempotency-Key': ['$ne', 'a'.repeat(200)],
  'Edited-At': TEXTS.filter((text) => /^[\d+][ -~]+$/.test(text)),
  'Origin-Id': [],
  Origin: ['null'],
  'Accept-Language': ['*;q=0', 'de', 'en;q=x'],
  'Accept-Encoding': ['identity;q=0', 'br;q=x'],
  'Content-Type': ['application/json; charset=koi8-r', 'application/json; charset=utf-16', 'multipart/form-data', 'multipart/form-data; boundary=other', 'multipart/mixed; boundary=edge', 'application/x-www-form-urlencoded'],
  'Content-Encoding': ['gzip', 'br', 'deflate'],
  'X-Forwarded-For': ['::', '1.2.3'],
  Range: ['bytes=9-1'],
  'If-None-Match': ['*'],
};

export const HEADERS = Object.entries(HEADER_VALUES).flatMap(([name, values]) =>
  [...values, ...HEADER_TEXTS].map((value) => ({ [name]: value })),
);

export const FORM_TYPE = { 'Content-Type': 'multipart/form-data; boundary=edge' };

export const formPart = (disposition, content) =>
  Buffer.concat(
    [`--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`, content, '\r\n'].map(
      (piece) => Buffer.from(piece),
    ),
  );
export const filePart = (content = pdfOf(), name = 'a.pdf') =>
  formPart(`name="file"; filename="${name}"`, content);
export const formOf = (...parts) => Buffer.concat([...parts, Buffer.from('--edge--\r\n')]);

// prettier-ignore
export const FORMS = [
  formOf(), filePart(), filePart().subarray(0, 30), formOf(filePart(), filePart()),
  formOf(formPart('name="file"', 'text')), formOf(formPart('name="file"', 'text'), filePart()),
  formOf(formPart('name="other"; filename="a.pdf"', pdfOf())), formOf(formPart('filename="a.pdf"', pdfOf())),
  formOf(formPart(`name="file"; filename*=x''%ff`, pdfOf())), formOf(formPart(`name="file"; filename*=utf-16le''%00%d8`, pdfOf())),
  formOf(...Array(50).fill(formPart('name="category"', 'other')), filePart()),
  ...['', '__proto__', 'id[$ne]', 'id[99999999]', 'a'.repeat(20_000)].map((name) => formOf(filePart(), formPart(`name="${name}"`, '1'))),
];
