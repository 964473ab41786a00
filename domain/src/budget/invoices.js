// An invoice is recorded by expenses that carry its `cardId`, and never past its amount.
import { Refusal } from '../errors.js';
import { compareMoney, formatMoney, subtractMoney } from '../money.js';
import { isRefund, spentOf, ZERO } from './figures.js';
import { itemsOf } from './lookup.js';

/** The invoice that a client has marked as paid, with as much as can be recorded of it, or null. */
export function paidInvoiceOf({ id, title, type, amount, recordedAmount = ZERO, ...card }) {
  if (type !== 'invoice' || card.clientDecision !== 'paid' || !amount) return null;
  const paid = card.decisions.at(-1);
  const wasRaisedSince = paid.amount && compareMoney(paid.amount, amount) < 0;
  return {
    id,
    title,
    amount: wasRaisedSince ? paid.amount : amount,
    recordedAmount,
    paidAt: paid.at,
  };
}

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

/** An invoice with its `expenses`, their sum, and what is `left` to record. */
export function withRecords(invoice, expenses) {
  const recordedAmount = expenses ? spentOf(expenses) : invoice.recordedAmount;
  const left = subtractMoney(invoice.amount, recordedAmount);
  return { ...invoice, expenses, recordedAmount, left: compareMoney(left, 0) > 0 ? left : ZERO };
}

/** These invoices as `budget` records them. On a device, it has unsent edits that they have not. */
export function recordedIn(budget, invoices) {
  const byCard = expensesByInvoice(itemsOf(budget));
  return invoices.map((invoice) => withRecords(invoice, byCard.get(invoice.id) ?? []));
}

/** `left` is what the invoice's other expenses leave of it. */
export function requireWithinInvoice(expense, left) {
  if (isRefund(expense)) throw new Refusal('invoice_refund', { field: 'amount' });
  if (compareMoney(expense.amount, left) <= 0) return;
  const params = { leftRu: formatMoney(left, 'ru'), leftEn: formatMoney(left, 'en') };
  throw new Refusal('over_invoice', { field: 'amount', params });
}
