import { conflict, Refusal } from '../errors.js';
import { may } from '../rights.js';
import { amountOf, fileIdsOf, isRequest, sendsToClient } from './cards.js';

const asksToPay = (card) => isRequest(card) && card.type === 'invoice';

/** Refuses a change from `before` to `card` that puts an invoice before the client wrongly. */
export function requireSendable(viewer, before, card) {
  if (!asksToPay(card) || (asksToPay(before) && card.amount === before.amount)) return;
  if (!may(viewer, 'editBudget')) {
    throw new Refusal('invoice_needs_budget', { status: 403, field: 'type' });
  }
  if (!(Number(card.amount) > 0)) throw new Refusal('invoice_needs_amount', { field: 'amount' });
}

/** Refuses a move that would send the client another type or sum than its author saw. */
export function requireAsSeen(card, { column, seenAs }) {
  if (!seenAs || !sendsToClient(card, { column })) return;
  const isSame = seenAs.type === card.type && Number(seenAs.amount) === Number(amountOf(card));
  if (!isSame) throw conflict('card_changed');
}

/** What a request keeps for the client if this change finishes it with no answer, and is no Undo. */
export function closingOf(before, changes, now) {
  if (!isRequest(before) || changes.column !== 'done' || changes.clientDecision) return {};
  const { type, title, description, amount } = before;
  return {
    closedAt: now,
    closedAs: { type, title, description, amount, fileIds: fileIdsOf(before) },
  };
}

/** What became of a request that is one no longer. */
export function outcomeOf(before, { decisions, closedAt }) {
  if (decisions.length > before.decisions.length) return 'answered';
  return closedAt ? 'closed' : 'withdrawn';
}
