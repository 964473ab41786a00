import * as z from 'zod';
import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { LANGUAGES } from '../messages/index.js';
import { readWholeNumber } from '../numbers.js';

/** A field whose value `read` turns into its canonical form, or refuses with a Refusal. */
export const readField = (read) =>
  z.unknown().transform((value, context) => {
    try {
      return read(value);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      context.addIssue({ code: 'custom', params: { code: error.code, params: error.params } });
      return z.NEVER;
    }
  });

/** Options for `refine` that make its failure the refusal `code`. */
export const refusedAs = (code, params) => ({ params: { code, params } });

export const id = z.guid().toLowerCase();

/** `null` is the top; left out, the end. */
export const afterId = id.nullish();

export const optionalText = (maxLength) => z.string().trim().max(maxLength);
export const requiredText = (maxLength) => z.string().trim().min(1).max(maxLength);
export const name = requiredText(LIMITS.nameLength);

export const date = z.iso
  .date({ abort: true })
  .refine((value) => value >= '2000' && value < '2100', refusedAs('date_out_of_range'));

export const wholeNumber = (min, max) =>
  readField((value) => {
    const number = readWholeNumber(value);
    if (number < min || number > max) throw new Refusal('out_of_range', { params: { min, max } });
    return number;
  });

export const nothing = z.strictObject({});

export const pageQuery = z.object({ before: id.optional() });

/** A schema that reads typed numbers, whose meaning depends on the language they were typed in. */
export const perLanguage = (build) =>
  Object.fromEntries(LANGUAGES.map((language) => [language, build(language)]));
