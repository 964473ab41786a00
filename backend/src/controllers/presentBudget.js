// The only ways in which a budget leaves the server.
import { againstTotal } from '@turnkey/domain/budget/agreed';
import { describeItem } from '@turnkey/domain/budget/figures';
import { paidInvoiceOf } from '@turnkey/domain/budget/invoices';
import { may, seesCard } from '@turnkey/domain/rights';
import { nameOf } from '../services/members.js';

export function presentExpense({ project }, expense) {
  const { id, amount, date, note, cardId, kept, possibleRepeat, authorId } = expense;
  const authorName = nameOf(project, authorId);
  return { id, amount, date, note, cardId, kept, possibleRepeat, authorId, authorName };
}

/** `agreements` come the latest first. */
export const presentAgreed = ([latest, previous], total) =>
  againstTotal(latest && { ...latest, previous }, total);

export const presentInvoice = ({ viewer }, card) =>
  paidInvoiceOf({ ...card, id: card._id, title: seesCard(viewer, card) ? card.title : null });

export function presentItem(call, stored) {
  const item = describeItem({ ...stored, id: stored._id });
  // Left undefined, the field is not sent at all.
  item.expenses = may(call.viewer, 'viewBudgetRecords')
    ? item.expenses.map((expense) => presentExpense(call, expense))
    : undefined;
  return item;
}

export const presentChange = ({ project }, { _id, kind, at, authorId, effect, details }) => ({
  id: _id,
  kind,
  at,
  authorId,
  authorName: nameOf(project, authorId),
  effect,
  ...details,
});
