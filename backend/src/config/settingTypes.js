import { z } from 'zod';

export function wholeNumber(min, max) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .refine((value) => value >= min && value <= max, error);
}

/** An http:// or https:// address whose URL `fits`. */
export const webAddress = (error, fits = () => true) =>
  z.string().refine((text) => {
    const url = URL.parse(text);
    return /^https?:$/.test(url?.protocol) && fits(url);
  }, error);

/** What `parse` makes of the text. If it throws, its own message is dropped: it may quote a secret. */
export const parsedBy = (parse, message) =>
  z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });

export const splitList = (text) => text.split(/\s*,\s*/);
