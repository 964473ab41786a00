import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { Refusal } from '../errors.js';
import { readField } from './fields.js';

// Contact cards wrap a copied number in invisible direction marks, and messengers add variation
// selectors to its digits.
const INVISIBLE_MARKS = /\p{Cf}|[\uFE00-\uFE0F]/gu;

/** A mobile number in any usual spelling, as E.164. Without a country code it is Russian. */
export const phone = readField((value) => {
  const typed = typeof value === 'string' ? value.replace(INVISIBLE_MARKS, '').trim() : '';
  const parsed = parsePhoneNumberFromString(typed.replace(/\s+/g, ' '), {
    defaultCountry: 'RU',
    extract: false,
  });
  if (!parsed?.isValid() || parsed.ext) throw new Refusal('invalid_phone');
  return parsed.number;
});
