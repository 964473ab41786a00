import { ZERO } from '@turnkey/domain/budget/figures';
import { subtractMoney } from '@turnkey/domain/money';
import { showFailure } from '@/kit/showFailure';
import { showToast } from '@/kit/Toast';
import { i18n } from '@/locales';
import { submitEdit } from '@/sync';
import { useResource } from './useResource';

export const useBudget = (projectId) => useResource('budget', projectId);

/** The budget's writes. Each rejects with a Refusal, as `submitEdit` does. */
export function budgetActions(projectId) {
  const submit = (kind) => (seen, typed) => submitEdit(kind, projectId, seen, typed);

  const removeWithUndo = (remove, restore) => async (record, budget) => {
    await remove(record);
    const onPress = () => restore(record, { budget }).catch(showFailure);
    showToast({
      text: i18n.t('budget.deleted', { name: record.name }),
      action: { label: i18n.t('common.undo'), onPress },
    });
  };

  const addItem = submit('addItem');
  const addExpense = submit('addExpense');

  return {
    addSection: (typed) => submit('addSection')({ id: projectId }, typed),
    editSection: submit('editSection'),
    moveSection: submit('moveSection'),
    deleteSection: removeWithUndo(submit('deleteSection'), submit('restoreSection')),
    addItem,
    duplicateItem: ({ id, name, qty, unit, unitPrice }, section) =>
      addItem(section, { name, qty, unit, unitPrice, afterId: id }),
    // A typed "spent" goes as the difference, so that what two people add offline adds up.
    async editItem(item, { spent = item.spent, ...fields }) {
      await submit('editItem')(item, fields);
      const amount = subtractMoney(spent, item.spent);
      if (amount !== ZERO) await addExpense(item, { amount });
    },
    moveItem: submit('moveItem'),
    deleteItem: removeWithUndo(submit('deleteItem'), submit('restoreItem')),
    addExpense,
    deleteExpense: submit('deleteExpense'),
  };
}
