import { readdirSync, readFileSync } from 'node:fs';
import { messages } from '@turnkey/domain/messages/index';

const FOLDER = new URL('../../mobile/src/locales/', import.meta.url);

const areas = { errors: messages };
for (const file of readdirSync(FOLDER)) {
  const source = readFileSync(new URL(file, FOLDER), 'utf8');
  // The folder also holds code that only the app can load.
  if (!source.includes('export default {')) continue;
  // The app's package is not of the type "module", so Node would not take the file for one.
  const area = await import(`data:text/javascript,${encodeURIComponent(source)}`);
  areas[file.replace('.js', '')] = area.default;
}

/** What a key looks like when it is shown in place of its text. */
export const RAW_KEY = new RegExp(
  `\\b(${Object.keys(areas).join('|')})\\.\\w+|\\{\\{|undefined|NaN`,
);

/** `words(key)` matches the app's text for that key, whatever fills its blanks. */
export const wordsIn = (language) => (key) => {
  const [area, ...path] = key.split('.');
  const text = path.reduce((texts, part) => texts[part], areas[area][language]);
  const pattern = text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\{\{.+?\}\}/g, '.+');
  return new RegExp(`^${pattern}$`);
};
