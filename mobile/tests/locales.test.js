import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CARD_TYPES, COLUMNS } from '@turnkey/domain/board/cards';
import { EDIT_KINDS } from '@turnkey/domain/edits/index';
import serverOnly from '@turnkey/domain/messages/estimate';
import { LEVELS, SECTIONS } from '@turnkey/domain/rights';
import { i18n } from '@/locales';

const ROOT = join(__dirname, '../..');
const PLURAL = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = { ru: ['one', 'few', 'many'], en: ['one', 'other'] };

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : flatten(value, `${prefix}${key}.`),
  );
const keysIn = (language) => flatten(i18n.getResourceBundle(language, 'translation'));
const stemsIn = (language) => new Set(keysIn(language).map((key) => key.replace(PLURAL, '')));

test('every text exists in both languages', () => {
  expect([...stemsIn('en')].sort()).toEqual([...stemsIn('ru')].sort());
});

test.each(['ru', 'en'])('every plural has all its forms in %s', (language) => {
  const keys = keysIn(language);
  const needed = keys
    .filter((key) => PLURAL.test(key))
    .flatMap((key) => PLURAL_FORMS[language].map((form) => key.replace(PLURAL, `_${form}`)));
  expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
});

test('a text has the same blanks in both languages', () => {
  const blanksIn = (language) =>
    keysIn(language).flatMap((key) => {
      const blanks = i18n.getResource(language, 'translation', key).match(/\{\{\w+/g) ?? [];
      // A sum that is written for one language has its name as a suffix.
      return blanks.map((blank) => `${key.replace(PLURAL, '')} ${blank.replace(/(Ru|En)$/, '')}`);
    });
  expect(new Set(blanksIn('en'))).toEqual(new Set(blanksIn('ru')));
});

const AREA = `(?:${Object.keys(i18n.getResourceBundle('ru', 'translation')).join('|')})`;

function missing(keys) {
  const known = stemsIn('ru');
  return keys.filter((key) => !known.has(key));
}

/** The first group of each match in the sources under `folders`. */
const findInSources = (folders, pattern) =>
  folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((file) => file.endsWith('.js'))
      .flatMap((file) => [...readFileSync(join(ROOT, folder, file), 'utf8').matchAll(pattern)])
      .map(([, found]) => found),
  );

test('every key that the source names exists', () => {
  const called = findInSources(['mobile/src'], /\bt\(\s*'([^']+)'/g);
  const passedAround = findInSources(['mobile/src'], new RegExp(`'(${AREA}\\.[\\w.]+)'`, 'g'));
  expect(called).toContain('common.close');
  expect(passedAround).toContain('card.new');
  expect(missing([...called, ...passedAround])).toEqual([]);
});

test('every key that the source builds has texts of its shape', () => {
  const templates = findInSources(['mobile/src'], /\bt\(\s*`(\w+\.[^`]+)/g);
  const known = [...stemsIn('ru')];
  const hasTexts = (template) => {
    const shape = new RegExp(`^${template.replace(/\$\{.+?\}/g, '\\w+')}$`);
    return known.some((key) => shape.test(key));
  };
  expect(templates.length).toBeGreaterThan(0);
  expect(templates.filter((template) => !hasTexts(template))).toEqual([]);
});

test.each([
  ['card.column', COLUMNS],
  ['board.empty', COLUMNS],
  ['card.type', CARD_TYPES],
  ['people.section', SECTIONS],
  ['people.level', LEVELS],
  ['sync.action', Object.keys(EDIT_KINDS)],
])('%s words every value', (prefix, values) => {
  expect(missing(values.map((value) => `${prefix}.${value}`))).toEqual([]);
});

test('every refusal of the rules, the server and the app has a message', () => {
  const folders = ['domain/src', 'backend/src', 'mobile/src'];
  const codes = [
    ...findInSources(folders, /\b(?:new Refusal|conflict)\(\s*'(\w+)'/g),
    ...findInSources(folders, /\brequireRoom\([^;']+'(\w+)'/g),
    ...findInSources(['domain/src/schemas'], /(?<!issue\.code === )'([a-z]+(?:_[a-z]+)+)'/g),
  ];
  expect(codes).toEqual(expect.arrayContaining(['not_found', 'too_many_cards']));
  const inApp = codes.filter((code) => !(serverOnly.ru[code] && serverOnly.en[code]));
  expect(missing(inApp.map((code) => `errors.${code}`))).toEqual([]);
});
