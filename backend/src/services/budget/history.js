import { lineTotal, subtractMoney, sumMoney } from '@turnkey/domain/money';
import { BudgetChange } from '../../models/BudgetChange.js';
import { insert } from '../../models/define.js';

const totalOf = (lines) => sumMoney(lines.map(({ qty, unitPrice }) => lineTotal(qty, unitPrice)));

/**
 * Adds an entry to the history. Its effect comes from the lines that the change `removed` from
 * sight and `added` to it, which is why the effects add up to the grand total.
 */
export function logChange(write, kind, { id, removed = [], added = [], ...details }) {
  return insert(BudgetChange, {
    _id: id,
    projectId: write.project._id,
    kind,
    effect: subtractMoney(totalOf(added), totalOf(removed)),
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
