// An invoice is recorded by expenses that carry its `cardId`, and never past its amount.
import { Refusal } from '../errors.js';
import { compareMoney, formatMoney, subtractMoney } from '../money.js';
import { isRefund, ZERO } from './figures.js';

/** What the client has marked as paid on a card, as far as it can be recorded; otherwise null. */
export function paidAmountOf({ type, amount, clientDecision, decisions }) {
  if (type !== 'invoice' || clientDecision !== 'paid' || !amount) return null;
  const paid = decisions.at(-1).amount ?? amount;
  return compareMoney(paid, amount) < 0 ? paid : amount;
}

export const leftToRecord = (amount, recorded) =>
  compareMoney(amount, recorded) > 0 ? subtractMoney(amount, recorded) : ZERO;

/** The expenses of these lines that record an invoice, each with its `item`, by the card's id. */
export function expensesByInvoice(items) {
  const byCard = new Map();
  for (const item of items) {
    for (const expense of item.expenses.filter(({ cardId }) => cardId)) {
      if (!byCard.has(expense.cardId)) byCard.set(expense.cardId, []);
      byCard.get(expense.cardId).push({ ...expense, item });
    }
  }
  return byCard;
}

/** `left` is what the invoice's other expenses leave of it. */
export function requireWithinInvoice(expense, left) {
  if (isRefund(expense)) throw new Refusal('invoice_refund', { field: 'amount' });
  if (compareMoney(expense.amount, left) <= 0) return;
  const params = { leftRu: formatMoney(left, 'ru'), leftEn: formatMoney(left, 'en') };
  throw new Refusal('over_invoice', { field: 'amount', params });
}
