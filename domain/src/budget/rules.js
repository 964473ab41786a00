// What a budget refuses. The server and the device both change a line through these.
import { moscowDate } from '../dates.js';
import { notFound, Refusal, requireRoom } from '../errors.js';
import { LIMITS } from '../limits.js';
import { compareMoney, formatMoney, lineTotal, subtractMoney } from '../money.js';
import { spentOf, ZERO } from './figures.js';

/** The fields of a line that are typed and stored as they are. */
export const LINE_FIELDS = ['name', 'qty', 'unit', 'unitPrice'];

export const requireSectionRoom = (count, adding) =>
  requireRoom(count, LIMITS.budgetSections, 'too_many_budget_sections', adding);

export const requireItemRoom = (count, adding) =>
  requireRoom(count, LIMITS.budgetItems, 'too_many_budget_items', adding);

export const isLineTooLarge = ({ qty, unitPrice }) =>
  compareMoney(lineTotal(qty, unitPrice), LIMITS.money) > 0;

export const LINE_LIMIT = {
  limitRu: formatMoney(LIMITS.money, 'ru'),
  limitEn: formatMoney(LIMITS.money, 'en'),
};

function requireSpentNotNegative(expenses, code, field) {
  if (compareMoney(spentOf(expenses), 0) < 0) throw new Refusal(code, { field });
}

export function withExpense(line, expense) {
  requireRoom(line.expenses.length, LIMITS.expensesPerItem, 'too_many_expenses');
  const expenses = [...line.expenses, expense];
  requireSpentNotNegative(expenses, 'refund_over_spent', 'amount');
  return { ...line, expenses };
}

export function requireNotFuture({ date }, now) {
  if (date > moscowDate(now)) throw new Refusal('expense_in_future', { field: 'date' });
}

export function expenseIn({ expenses }, expenseId) {
  const expense = expenses.find(({ id }) => id === expenseId);
  if (!expense) throw notFound();
  return expense;
}

/** `line` with `fields` set on those of these expenses that it has. */
export function withExpenseFields(line, ids, fields) {
  const expenses = line.expenses.map((each) =>
    ids.includes(each.id) ? { ...each, ...fields } : each,
  );
  requireSpentNotNegative(expenses, 'refund_over_spent', 'amount');
  return { ...line, expenses };
}

export function withoutExpense(line, expenseId) {
  const removed = expenseIn(line, expenseId);
  const expenses = line.expenses.filter((expense) => expense !== removed);
  requireSpentNotNegative(expenses, 'expense_has_refund');
  return { ...line, expenses };
}

/**
 * `line` with typed fields set. A typed `spent` becomes an expense for the difference, which
 * `expenseOf(amount)` makes.
 */
export function withFields(line, fields, expenseOf) {
  const next = { ...line };
  for (const field of LINE_FIELDS) next[field] = fields[field] ?? line[field];
  if (isLineTooLarge(next)) {
    const field = fields.unitPrice === undefined ? 'qty' : 'unitPrice';
    throw new Refusal('line_total_too_large', { field, params: LINE_LIMIT });
  }
  if (fields.spent === undefined) return next;
  const difference = subtractMoney(fields.spent, spentOf(line.expenses));
  return difference === ZERO ? next : withExpense(next, expenseOf(difference));
}

export const newLine = (fields, expenseOf) =>
  withFields({ unit: '', expenses: [] }, fields, expenseOf);

const changesIn = (fields) => (before, after) =>
  fields
    .filter((field) => before[field] !== after[field])
    .map((field) => ({ field, from: before[field], to: after[field] }));

/** `[{field, from, to}]` for the typed fields that differ. */
export const lineChanges = changesIn(LINE_FIELDS);
export const expenseChanges = changesIn(['amount', 'date', 'note']);
