import * as z from 'zod';
import { ZERO } from '../budget/figures.js';
import { isLineTooLarge, LINE_LIMIT } from '../budget/rules.js';
import { Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { readMoney, readQuantity } from '../numbers.js';
import {
  afterId,
  date,
  id,
  name,
  optionalText,
  perLanguage,
  readField,
  refusedAs,
  requiredText,
} from './fields.js';

export const newSectionSchema = z.strictObject({ id: id.optional(), name, afterId });
export const sectionEditSchema = z.strictObject({ name: name.optional() });
export const sectionMoveSchema = z.strictObject({ afterId });

const money = (language) => readField((value) => readMoney(value, language));

export const lineFields = (language) => ({
  name: requiredText(LIMITS.itemNameLength),
  qty: readField((value) => readQuantity(value, language)),
  unit: optionalText(LIMITS.unitLength).optional(),
  unitPrice: money(language),
});

const itemFields = (language) =>
  z.strictObject({
    ...lineFields(language),
    spent: money(language).optional(),
    // For the expense that a typed `spent` records.
    expenseId: id.optional(),
  });

export const withinLineLimit = (schema) =>
  schema.refine((line) => !isLineTooLarge(line), {
    ...refusedAs('line_total_too_large', LINE_LIMIT),
    path: ['unitPrice'],
    when: ({ issues }) => issues.length === 0,
  });

export const newItemSchema = perLanguage((language) =>
  withinLineLimit(itemFields(language).extend({ id: id.optional(), afterId })),
);
export const itemEditSchema = perLanguage((language) => itemFields(language).partial());
export const itemMoveSchema = z.strictObject({ sectionId: id.optional(), afterId });

const expenseFields = (language) =>
  z.strictObject({
    amount: readField((value) => {
      const amount = readMoney(value, language, { signed: true });
      if (amount === ZERO) throw new Refusal('zero_expense');
      return amount;
    }),
    date: date.optional(),
    note: optionalText(LIMITS.noteLength).optional(),
  });

export const newExpenseSchema = perLanguage((language) =>
  expenseFields(language).extend({ id: id.optional(), cardId: id.optional() }),
);
export const expenseEditSchema = perLanguage((language) => expenseFields(language).partial());
export const keptExpensesSchema = z.strictObject({
  expenseIds: z.array(id).min(1).max(LIMITS.expensesPerItem),
});

// The grand total as a reply gave it, which may be past the limit of a typed sum.
export const agreementSchema = z.strictObject({
  total: z
    .string()
    .regex(/^\d{1,15}\.\d\d$/)
    .optional(),
});
