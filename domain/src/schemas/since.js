import * as z from 'zod';

export const revisionText = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

/** The `revision` and the `mark` of the copy of a list that the caller has. */
export const sinceQuery = z.object({
  since: revisionText.optional(),
  mark: z.string().min(1).max(40).optional(),
});
