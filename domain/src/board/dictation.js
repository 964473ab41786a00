import { LIMITS } from '../limits.js';

const words = (list) => new Set(list.split(' '));

// These stand before a name or a number, so their full stop ends no sentence.
const BEFORE_ANYTHING = words(
  'ул пр пр-т просп пер наб ш пл б-р пос им тел арт рис напр т.е т.к т.ч mr mrs ms dr st e.g i.e vs',
);
// «г. Москва» goes on; «2027 г. Позвонить» and «40 см. Позвонить» do not.
const ALSO_UNITS = words('г д с см м');
const BEFORE_NUMBER = words('д кв корп к стр оф эт п поз ок no apt approx');

const POSSIBLE_END = /[.!?…]+["»”)]*(?= ["«“(]?([\p{Lu}\d]))/gu;
const LAST_WORD = /(\d ?)?([\p{L}.-]*)$/u;
const INITIALS = /^(\p{Lu}\.)*\p{Lu}$/u;

function isAbbreviation(before, next) {
  const [, number, word] = before.match(LAST_WORD);
  const key = word.toLowerCase();
  return (
    BEFORE_ANYTHING.has(key) ||
    (BEFORE_NUMBER.has(key) && /\d/.test(next)) ||
    (!number && (ALSO_UNITS.has(key) || INITIALS.test(word)) && !/кв\. ?м$/.test(before))
  );
}

function firstSentence(text) {
  for (const { 0: mark, 1: next, index } of text.matchAll(POSSIBLE_END)) {
    const before = text.slice(0, index);
    if (mark !== '.' || !isAbbreviation(before, next)) return before + mark;
  }
  return text;
}

function cutAtWord(text, length) {
  if (text.length <= length) return text;
  const lastSpace = text.lastIndexOf(' ', length);
  return text.slice(0, lastSpace > 0 ? lastSpace : length).replace(/[\s,;:–—-]+$/, '');
}

/** The title and description of a dictated card, or null if no word was said. */
export function cardFromSpeech(transcript) {
  const text = transcript.replace(/\s+/g, ' ').trim();
  const start = text.search(/["«“(]?[\p{L}\d]/u);
  if (start < 0) return null;
  const description = cutAtWord(text.slice(start), LIMITS.descriptionLength);
  // Only the opening can end up in the title.
  const sentence = firstSentence(description.slice(0, 2 * LIMITS.nameLength));
  return { title: cutAtWord(sentence.replace(/\.+$/, ''), LIMITS.nameLength), description };
}
