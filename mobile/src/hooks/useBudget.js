import { useQuery } from '@tanstack/react-query';
import { canUndo, inverseOf } from '@turnkey/domain/budget/undo';
import { formatMoney } from '@turnkey/domain/money';
import { api, fetchJson } from '@/config/api';
import { projectKey, queryClient } from '@/config/queryClient';
import { thenRefresh } from '@/config/sendOnce';
import { confirm } from '@/kit/Confirm';
import { showFailure } from '@/kit/showFailure';
import { showToast } from '@/kit/Toast';
import { i18n } from '@/locales';
import { outbox, resourceQuery, submitEdit } from '@/sync';
import { withEdits } from '@/sync/queue/overlay';
import { newId } from '@/utils/newId';
import { draftOf } from './drafts';
import { useResource } from './useResource';

const UNDO_STEPS = 50;

export const useBudget = (projectId) => useResource('budget', projectId);

const budgetQuery = (projectId, part, name) => ({
  queryKey: projectKey(projectId, part, name),
  queryFn: ({ signal }) => fetchJson(`/projects/${projectId}/budget/${name}`, { signal }),
});

export const useBudgetChanges = (projectId) =>
  // This device's own edits change the list without announcing it.
  useQuery({ ...budgetQuery(projectId, 'budget', 'changes'), refetchOnMount: 'always' });

// Invoices are paid on the board.
export const usePaidInvoices = (projectId) => useQuery(budgetQuery(projectId, 'board', 'invoices'));

function shownBudget(projectId) {
  const reply = queryClient.getQueryData(resourceQuery('budget', projectId).queryKey);
  return reply && withEdits(reply, outbox.edits.get(), { resource: 'budget', projectId });
}

const money = (amount) => formatMoney(amount, i18n.language);

/** A line or a section goes unasked, unless expenses would go with it. */
function mayDelete(record) {
  if ((record.items ?? [record]).every(({ expenses }) => expenses.length === 0)) return true;
  return confirm({
    title: i18n.t('budget.deleteQuestion', { name: record.name }),
    text: i18n.t('budget.deleteText', { sum: money(record.spent) }),
    confirmLabel: i18n.t('common.delete'),
    danger: true,
  });
}

// With the agreement that it follows, this names all tries of the next one.
const AGREEING = newId();

async function agree(projectId, { total, agreed }) {
  const isSure = await confirm({
    title: i18n.t('agreed.question', { sum: money(total) }),
    text: i18n.t(agreed ? 'agreed.againText' : 'agreed.firstText'),
    confirmLabel: i18n.t('agreed.confirm'),
  });
  if (!isSure) return;
  await outbox.flush();
  const key = [AGREEING, projectId, Date.parse(agreed?.at) || 0, total].join('-');
  const headers = { 'Idempotency-Key': key };
  await thenRefresh(
    api.post(`/projects/${projectId}/budget/agree`, { total }, { headers }),
    projectId,
    ['budget'],
  );
}

/**
 * The budget's writes. Each rejects with a Refusal, as `submitEdit` does. `touch(id)` hears of each
 * record that one is about to change, or has just made.
 */
export function budgetActions(projectId, touch = () => {}) {
  const done = draftOf(projectId, 'undo', 'editBudget');
  const steps = () => done.get().steps ?? [];

  /** Resolves to the step that `undo` takes, or to null if nothing changed. */
  const submit = (kind) => async (seen, typed) => {
    const before = shownBudget(projectId);
    touch(seen.id);
    const body = await submitEdit(kind, projectId, seen, typed);
    if (!body) return null;
    if (body.id) touch(body.id);
    const step = { kind, targetId: seen.id, typed, body, before };
    if (canUndo(kind)) done.set({ steps: [...steps(), step].slice(-UNDO_STEPS) });
    return step;
  };

  /** Takes back a step, the last one by default. Resolves to it if that could be done. */
  async function undo(step = steps().at(-1)) {
    done.set({ steps: steps().filter((other) => other !== step) });
    const inverse = step && inverseOf(step, shownBudget(projectId));
    if (!inverse)
      return void showToast({
        text: i18n.t(step ? 'budget.changedSince' : 'budget.nothingToUndo'),
      });
    const [kind, seen, typed] = inverse;
    await submitEdit(kind, projectId, seen, typed);
    showToast({
      text: i18n.t('budget.undone', {
        action: i18n.t(`sync.action.${step.kind}`),
        name: seen.name,
      }),
    });
    return step;
  }

  const offerUndo = (step, text, label) =>
    showToast({ text, action: { label, onPress: () => undo(step).catch(showFailure) } });

  const remove = (kind) => async (record) => {
    if (!(await mayDelete(record))) return;
    const text = i18n.t('budget.deleted', { name: record.name });
    offerUndo(await submit(kind)(record), text, i18n.t('common.undo'));
  };

  const addItem = submit('addItem');
  const addExpense = submit('addExpense');

  return {
    touch,
    undo,
    agree: (budget) => agree(projectId, budget),
    addSection: (typed) => submit('addSection')({ id: projectId }, typed),
    editSection: submit('editSection'),
    moveSection: submit('moveSection'),
    deleteSection: remove('deleteSection'),
    addItem,
    duplicateItem: ({ id, name, qty, unit, unitPrice }, section) =>
      addItem(section, { name, qty, unit, unitPrice, afterId: id }),
    editItem: submit('editItem'),
    moveItem: submit('moveItem'),
    deleteItem: remove('deleteItem'),
    addExpense,
    /** An expense that is recorded where the line's others are not in sight. */
    async pay(item, amount, details) {
      const text = i18n.t('budget.recorded', { sum: money(amount), name: item.name });
      offerUndo(await addExpense(item, { amount, ...details }), text, i18n.t('budget.takeBack'));
    },
    editExpense: submit('editExpense'),
    keepExpenses: submit('keepExpenses'),
    deleteExpense: submit('deleteExpense'),
  };
}
