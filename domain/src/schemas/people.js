import * as z from 'zod';
import { LEVELS, SECTIONS } from '../rights.js';
import { id } from './fields.js';
import { phone } from './phone.js';

const rights = z
  .strictObject(Object.fromEntries(SECTIONS.map((section) => [section, z.enum(LEVELS)])))
  .partial();

export const inviteSchema = z.strictObject({
  id: id.optional(),
  phone,
  role: z.enum(['staff', 'client']),
  rights: rights.optional(),
});

export const rightsEditSchema = z.strictObject({ rights });
