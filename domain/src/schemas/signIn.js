import * as z from 'zod';
import { refusedAs } from './fields.js';
import { phone } from './phone.js';

export const CODE_LENGTH = 6;

const code = z
  .string()
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .refine((digits) => /^\d{6}$/.test(digits), refusedAs('code_format'));

export const codeRequestSchema = z.strictObject({ phone });
export const codeEntrySchema = z.strictObject({ phone, code, consent: z.boolean().optional() });
export const refreshSchema = z.strictObject({ refreshToken: z.string().max(500) });
