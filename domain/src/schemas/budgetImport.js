import * as z from 'zod';
import { requireItemRoom, requireSectionRoom } from '../budget/rules.js';
import { LIMITS } from '../limits.js';
import { lineFields, withinLineLimit } from './budget.js';
import { id, name, optionalText, perLanguage, readField } from './fields.js';

// Counted before any line is read, so that an oversized list is refused at once.
const withinCounts = readField((sections) => {
  if (!Array.isArray(sections)) return sections;
  requireSectionRoom(0, sections.length);
  const lines = sections.filter((section) => Array.isArray(section?.items));
  requireItemRoom(
    0,
    lines.reduce((count, { items }) => count + items.length, 0),
  );
  return sections;
});

/** Takes a preview's sections as they came: their totals and marks are dropped, never trusted. */
export const importSchema = perLanguage((language) => {
  const fields = lineFields(language);
  const line = z.object({
    ...fields,
    unit: fields.unit.default(''),
    importedSpent: fields.unitPrice.optional(),
  });
  const items = z.array(withinLineLimit(line));
  return z.object({
    id: id.optional(),
    updates: id.nullish(),
    effect: z.string().optional(),
    fileName: optionalText(LIMITS.itemNameLength).optional(),
    sections: withinCounts.pipe(z.array(z.object({ name, items })).min(1)),
  });
});
