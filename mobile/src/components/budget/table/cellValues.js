import { ZERO } from '@turnkey/domain/budget/figures';
import {
  editableMoney,
  editableQuantity,
  formatMoney,
  formatQuantity,
  subtractMoney,
} from '@turnkey/domain/money';
import { itemEditSchema, newItemSchema } from '@turnkey/domain/schemas/budget';
import { validate } from '@turnkey/domain/schemas/validate';

export const DEFAULT_QUANTITY = '1';

/** A saved value as its cell shows it: with its digits grouped, unless it is being edited. */
export function cellText({ row: { item }, field }, language, isEditing) {
  if (!item) return '';
  const value = item[field];
  if (field === 'name' || field === 'unit') return value;
  if (field === 'qty') return (isEditing ? editableQuantity : formatQuantity)(value, language);
  if (field === 'spent' && value === ZERO) return '';
  if (isEditing) return editableMoney(value, language);
  return formatMoney(value, language, { currency: false });
}

/** The edit that a typed cell stands for, or null if it changes nothing. Throws a Refusal. */
export function editOfCell({ row: { item }, field }, text, language) {
  const body = { [field]: field === 'spent' ? text.trim() || '0' : text };
  const value = validate(itemEditSchema, body, language)[field];
  if (value === item[field]) return null;
  const target = { targetId: item.id, label: item.name };
  if (field !== 'spent') return { kind: 'editItem', ...target, body };
  // Sent as a difference, so that what two people pay at the same time adds up.
  return { kind: 'addExpense', ...target, body: { amount: subtractMoney(value, item.spent) } };
}

/** The edit that adds what is typed in a section's blank row. Throws a Refusal. */
export function editOfBlankRow({ section }, texts, language) {
  const body = { ...texts, qty: texts.qty.trim() || DEFAULT_QUANTITY };
  const { name } = validate(newItemSchema, body, language);
  return { kind: 'addItem', targetId: section.id, label: name, body };
}
