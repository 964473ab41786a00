import * as z from 'zod';
import { LEVELS, SECTIONS } from '../rights.js';
import { id } from './fields.js';

const rights = z
  .strictObject(Object.fromEntries(SECTIONS.map((section) => [section, z.enum(LEVELS)])))
  .partial();

/** Takes the rule for `phone`, whose numbering plans are too large for the app's first load. */
export const inviteSchemaWith = (phone) =>
  z.strictObject({
    id: id.optional(),
    phone,
    role: z.enum(['staff', 'client']),
    rights: rights.optional(),
  });

export const rightsEditSchema = z.strictObject({ rights });
