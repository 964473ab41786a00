import * as z from 'zod';
import { CATEGORIES } from '../documents/files.js';
import { LIMITS } from '../limits.js';
import { id, optionalText, refusedAs, requiredText } from './fields.js';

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

/** Uploads, or documents of the project. */
export const documentIds = z
  .array(id)
  .refine(
    (ids) => ids.length <= LIMITS.attachments,
    refusedAs('too_many_attachments', { limit: LIMITS.attachments }),
  );

export const attachingSchema = z.strictObject({ documentIds: documentIds.min(1) });

export const publishingSchema = attachingSchema.extend({
  category,
  clientVisible: z.boolean().default(false),
});

export const documentEditSchema = z
  .strictObject({
    fileName: requiredText(LIMITS.fileNameLength),
    category,
    clientVisible: z.boolean(),
  })
  .partial();

// The app has no default category: an estimate filed as another would be shown without budget access.
export const documentSettingsSchema = documentEditSchema.refine((settings) => settings.category, {
  ...refusedAs('category_required'),
  path: ['category'],
});

export const sizeQuery = z.object({ size: z.enum(['thumb', 'large']).optional() });
export const linkQuery = sizeQuery.extend({ token: z.string().optional() });

export const messageTextSchema = z.strictObject({
  text: optionalText(LIMITS.messageLength).default(''),
});

/** A new message or comment, from the schema of its `text`. */
export const withTextOrFiles = (schema) =>
  schema
    .extend({ id: id.optional(), documentIds: documentIds.optional() })
    .refine((body) => body.text || body.documentId || body.documentIds?.length > 0, {
      ...refusedAs('message_empty'),
      path: ['text'],
    });

export const newMessageSchema = withTextOrFiles(
  messageTextSchema.extend({ documentId: id.nullish() }),
);
