import { ZERO } from '@turnkey/domain/budget/figures';
import {
  editableMoney,
  editableQuantity,
  formatMoney,
  formatQuantity,
} from '@turnkey/domain/money';
import { itemEditSchema, newExpenseSchema, newItemSchema } from '@turnkey/domain/schemas/budget';
import { validate } from '@turnkey/domain/schemas/validate';

export const DEFAULT_QUANTITY = '1';

/** A saved value as its cell shows it: with its digits grouped, unless it is being edited. */
export function cellText({ row: { item }, field }, language, isEditing) {
  if (!item) return '';
  const value = item[field];
  if (field === 'name' || field === 'unit') return value;
  if (field === 'qty') return (isEditing ? editableQuantity : formatQuantity)(value, language);
  // What is typed over spent is one more payment, so it starts from nothing.
  if (field === 'spent' && (isEditing || value === ZERO)) return '';
  if (isEditing) return editableMoney(value, language);
  return formatMoney(value, language, { currency: false });
}

/** The field, or the payment, that is typed in a line's cell. Throws a Refusal. */
export const readCell = ({ field }, text, language) =>
  field === 'spent'
    ? validate(newExpenseSchema, { amount: text }, language)
    : validate(itemEditSchema, { [field]: text }, language);

/** The line that is typed in a section's blank row. Throws a Refusal. */
export const readBlankRow = (texts, language) =>
  validate(newItemSchema, { ...texts, qty: texts.qty.trim() || DEFAULT_QUANTITY }, language);
