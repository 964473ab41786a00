import { ZERO } from '@turnkey/domain/budget/figures';
import { lineTotal, subtractMoney, sumMoney } from '@turnkey/domain/money';
import { mapRecords, paced } from '../../database/largeReads.js';
import { BudgetChange } from '../../models/BudgetChange.js';
import { insert } from '../../models/define.js';
import { Notification } from '../../models/Notification.js';
import { activeClients } from '../members.js';
import { notify } from '../notifications.js';
import { recountInvoices } from './invoices.js';
import { loadAgreements } from './store.js';

// The changes that take lines out of sight, or bring them back, with their expenses.
const MOVES_EXPENSES = /^(item|section)_(deleted|restored)$|^import_undone$/;

export const totalOf = async (lines) =>
  sumMoney(await mapRecords(paced(lines), ({ qty, unitPrice }) => lineTotal(qty, unitPrice)));

/** Once the budget is agreed, each client has one unread row that says its total has moved. */
async function tellClients(write) {
  const { project } = write;
  const clients = activeClients(project);
  if (clients.length === 0 || (await loadAgreements(project, 1)).length === 0) return;
  const row = { kind: 'budget_changed', targetId: project._id };
  const userId = clients.map((client) => client.userId);
  const told = await Notification.distinct('userId', { ...row, userId, readAt: null });
  const untold = clients.filter((client) => !told.includes(client.userId));
  await notify(write, untold, { ...row, details: {} });
}

/**
 * Ends every change: adds its entry to the history, and keeps invoices and clients abreast of it.
 * Its effect comes from the lines that the change `removed` from
 * sight and `added` to it, which is why the effects add up to the grand total.
 */
export async function logChange(write, kind, { id, removed = [], added = [], ...details }) {
  const effect = subtractMoney(await totalOf(added), await totalOf(removed));
  if (details.expense?.cardId || MOVES_EXPENSES.test(kind)) await recountInvoices(write);
  if (effect !== ZERO) await tellClients(write);
  return insert(BudgetChange, {
    _id: id,
    projectId: write.project._id,
    kind,
    effect,
    details,
    authorId: write.userId,
    at: write.now,
  });
}

/** An entry keeps the names of its time, whatever is renamed or deleted later. */
export const aboutSection = (section) => ({ sectionId: section._id, sectionName: section.name });

export const aboutItem = (section, { _id, name, qty, unit, unitPrice }) => ({
  ...aboutSection(section),
  itemId: _id,
  item: { name, qty, unit, unitPrice },
});
