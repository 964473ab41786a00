// The only ways in which a budget leaves the server.
import { describeBudget, describeItem, describeSection } from '@turnkey/domain/budget/figures';
import { may } from '@turnkey/domain/rights';
import { nameOf } from '../services/members.js';

export const presentExpense = ({ project }, { id, amount, date, note, authorId }) => ({
  id,
  amount,
  date,
  note,
  authorId,
  authorName: nameOf(project, authorId),
});

export function presentItem(call, stored) {
  const item = describeItem({ ...stored, id: stored._id });
  // Left undefined, the field is not sent at all.
  item.expenses = may(call.viewer, 'viewBudgetRecords')
    ? item.expenses.map((expense) => presentExpense(call, expense))
    : undefined;
  return item;
}

export const presentSection = (call, { _id: id, name, items }) =>
  describeSection(
    { id, name },
    items.map((item) => presentItem(call, item)),
  );

export const presentBudget = (call, sections) =>
  describeBudget(sections.map((section) => presentSection(call, section)));

export const presentChange = ({ project }, { _id, kind, at, authorId, effect, details }) => ({
  id: _id,
  kind,
  at,
  authorId,
  authorName: nameOf(project, authorId),
  effect,
  ...details,
});
