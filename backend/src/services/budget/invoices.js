// A card's `recordedAmount` is the sum of the expenses in sight that name it. A project's writes run
// one at a time, so checking it and raising it cannot be raced.
import { spentOf, ZERO } from '@turnkey/domain/budget/figures';
import {
  expensesByInvoice,
  paidInvoiceOf,
  requireWithinInvoice,
} from '@turnkey/domain/budget/invoices';
import { Refusal } from '@turnkey/domain/errors';
import { compareMoney, subtractMoney } from '@turnkey/domain/money';
import { BudgetItem, RECORDS_INVOICE } from '../../models/BudgetItem.js';
import { Card } from '../../models/Card.js';
import { loadSections } from './store.js';

const INVOICE = 'type amount recordedAmount';

const covers = ({ type, amount }, recorded) =>
  type === 'invoice' && Boolean(amount) && compareMoney(amount, recorded) >= 0;

/** Refuses a card that an edit would leave with less than is recorded of it. */
export function requireCoversRecorded(card) {
  if (!card.recordedAmount || covers(card, card.recordedAmount)) return;
  throw new Refusal('amount_below_recorded', {
    field: card.type === 'invoice' ? 'amount' : 'type',
  });
}

/** Refuses an expense that its invoice has no room for. `before` is the expense that it corrects. */
export async function requireInvoiceRoom({ project }, expense, before) {
  if (!expense.cardId) return;
  const filter = { _id: expense.cardId, projectId: project._id, status: 'active' };
  const card = await Card.findOne(filter, INVOICE).lean();
  // An expense outlives its card.
  if (!card && before) return;
  if (!card || !covers(card, ZERO)) throw new Refusal('not_an_invoice', { field: 'cardId' });
  const others = subtractMoney(card.recordedAmount ?? ZERO, before?.amount ?? ZERO);
  requireWithinInvoice(expense, subtractMoney(card.amount, others));
}

/** Brings each `recordedAmount` up to date, once expenses have come into sight or left it. */
export async function recountInvoices(write) {
  const projectId = write.project._id;
  const sectionIds = new Set((await loadSections(write.project)).map(({ _id }) => _id));
  const lines = await BudgetItem.find({ projectId, deleted: false, ...RECORDS_INVOICE })
    .select('sectionId name expenses.cardId expenses.amount')
    .lean();
  const byCard = expensesByInvoice(lines.filter(({ sectionId }) => sectionIds.has(sectionId)));
  const $or = [{ _id: { $in: [...byCard.keys()] } }, { recordedAmount: { $exists: true } }];

  for (const card of await Card.find({ projectId, $or }, INVOICE).lean()) {
    const expenses = byCard.get(card._id);
    const recordedAmount = expenses && spentOf(expenses);
    if (recordedAmount === card.recordedAmount) continue;
    if (expenses && !covers(card, recordedAmount)) refuseRestore(write, expenses);
    write.touch(['board']);
    await Card.updateOne(
      { _id: card._id },
      expenses ? { recordedAmount } : { $unset: { recordedAmount: 1 } },
    );
  }
}

function refuseRestore({ target }, expenses) {
  const isElsewhere = ({ item }) => ![item._id, item.sectionId].includes(target._id);
  const { name } = (expenses.find(isElsewhere) ?? expenses[0]).item;
  throw new Refusal('invoice_recorded_elsewhere', { params: { name } });
}

export async function loadPaidInvoices(project) {
  const cards = await Card.find({ projectId: project._id, clientDecision: 'paid' })
    .select(
      `${INVOICE} title status createdBy sharedWith clientDecision decisions.amount decisions.at`,
    )
    .sort({ createdAt: 1 })
    .lean();
  return cards.filter(paidInvoiceOf);
}
