import * as z from 'zod';
import { CATEGORIES } from '../documents/files.js';
import { LIMITS } from '../limits.js';
import { id, optionalText, refusedAs } from './fields.js';

const category = z.enum(CATEGORIES);

// What the server found out about the file that it received.
const file = z.strictObject({
  fileName: z.string(),
  contentType: z.string(),
  sizeBytes: z.number(),
  sha256: z.string(),
});

export const newAttachmentSchema = z.strictObject({ id: id.optional(), file });

export const newDocumentSchema = newAttachmentSchema.extend({
  category: category.default('other'),
  // The fields of a multipart form are text.
  clientVisible: z.stringbool().default(false),
});

export const documentEditSchema = z
  .strictObject({ category, clientVisible: z.boolean() })
  .partial();

// The app has no default category: an estimate filed as another would be shown without budget access.
export const documentSettingsSchema = documentEditSchema.refine((settings) => settings.category, {
  ...refusedAs('category_required'),
  path: ['category'],
});

export const linkQuery = z.object({ token: z.string().optional() });

export const messageTextSchema = z.strictObject({
  text: optionalText(LIMITS.messageLength).default(''),
});

export const newMessageSchema = messageTextSchema
  .extend({
    id: id.optional(),
    documentId: id.nullable().default(null),
  })
  .refine(({ text, documentId }) => text || documentId, {
    ...refusedAs('message_empty'),
    path: ['text'],
  });
