import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { date, id, name, optionalText, refusedAs } from './fields.js';
import { optionalReason } from './schedule.js';

const address = optionalText(LIMITS.addressLength);

export const newProjectSchema = z.strictObject({
  id: id.optional(),
  name,
  address: address.default(''),
  designStartDate: date,
  likeProjectId: id.nullish(),
});

export const projectEditSchema = z
  .strictObject({
    name,
    address,
    designStartDate: date,
    renovationStartDate: date,
    reason: optionalReason,
  })
  .partial();

export const transferSchema = z.strictObject({ memberId: id });

// «Дом «Сосны»» may be typed with other quotes, dashes or case, and without the dots on ё.
const lettersOf = (text) =>
  text
    .normalize()
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^\p{L}\d]/gu, '') || text.trim();

/** The form that confirms a deletion by the project's name. */
export const deletionSchemaFor = (project) =>
  z.object({
    name: z
      .string()
      .refine((typed) => lettersOf(typed) === lettersOf(project.name), refusedAs('name_differs')),
  });
