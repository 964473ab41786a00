import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { i18n } from '@/locales';

const SOURCE = join(__dirname, '../src');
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

test('every key that the source names exists', () => {
  const known = stemsIn('ru');
  const used = readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [...readFileSync(join(SOURCE, file), 'utf8').matchAll(/\bt\(\s*'([^']+)'/g)])
    .map(([, key]) => key);
  expect(used).toContain('common.close');
  expect(used.filter((key) => !known.has(key))).toEqual([]);
});
