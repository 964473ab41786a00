import { ZERO } from '@turnkey/domain/budget/figures';
import { keepForRestore } from '@turnkey/domain/budget/lookup';
import { subtractMoney } from '@turnkey/domain/money';
import { showFailure } from '@/kit/showFailure';
import { showToast } from '@/kit/Toast';
import { i18n } from '@/locales';
import { submitEdit } from '@/sync';
import { changedFields } from '@/utils/changedFields';
import { useResource } from './useResource';

export const useBudget = (projectId) => useResource('budget', projectId);

/** The budget's writes. Each rejects with a Refusal, as `submitEdit` does. */
export function budgetActions(projectId) {
  const send = (kind, target, body, fields) =>
    submitEdit(kind, { projectId, targetId: target.id, label: target.name, body, ...fields });

  const removeWithUndo = (deleteKind, restoreKind) => async (record, budget) => {
    const local = keepForRestore(budget, record.id);
    await send(deleteKind, record);
    const onPress = () => send(restoreKind, record, {}, { local }).catch(showFailure);
    showToast({
      text: i18n.t('budget.deleted', { name: record.name }),
      action: { label: i18n.t('common.undo'), onPress },
    });
  };

  const addItem = (section, { name, qty, unit, unitPrice, spent, afterId }) =>
    send('addItem', section, { name, qty, unit, unitPrice, spent, afterId }, { label: name });

  return {
    addSection: (body) => submitEdit('addSection', { projectId, body, label: body.name }),
    editSection: (section, body) => send('editSection', section, body),
    moveSection: (section, body) => send('moveSection', section, body),
    deleteSection: removeWithUndo('deleteSection', 'restoreSection'),
    addItem,
    duplicateItem: (item, section) =>
      addItem(section, { ...item, spent: undefined, afterId: item.id }),
    // A typed "spent" goes as the difference, so that what two people add offline adds up.
    async editItem(item, { spent, ...fields }) {
      const changes = changedFields(item, fields);
      if (Object.keys(changes).length > 0) await send('editItem', item, changes);
      const amount = subtractMoney(spent, item.spent);
      if (amount !== ZERO) await send('addExpense', item, { amount });
    },
    moveItem: (item, body) => send('moveItem', item, body),
    deleteItem: removeWithUndo('deleteItem', 'restoreItem'),
    addExpense: (item, body) => send('addExpense', item, body),
    deleteExpense: (item, { id }) => send('deleteExpense', item, {}, { params: { expenseId: id } }),
  };
}
