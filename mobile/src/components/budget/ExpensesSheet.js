import { isRefund, ZERO } from '@turnkey/domain/budget/figures';
import { hasRepeat } from '@turnkey/domain/budget/repeats';
import { editableMoney, formatMoney, subtractMoney } from '@turnkey/domain/money';
import { newExpenseSchema } from '@turnkey/domain/schemas/budget';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from '@/kit/Button';
import { confirmDiscard } from '@/kit/Confirm';
import { Chips } from '@/kit/form/Chips';
import { DateField } from '@/kit/form/DateField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { Notice } from '@/kit/Notice';
import { Sheet } from '@/kit/Sheet';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { outbox } from '@/sync';
import { space, useIsWide } from '@/theme';
import { ExpenseRow } from './ExpenseRow';
import { PlanFact } from './PlanFact';

// A sheet's title is cut after three lines.
const TITLE_LENGTH = 80;

function Repeats({ item, actions }) {
  const { t } = useTranslation();
  const expenseIds = item.expenses.filter((each) => each.possibleRepeat).map(({ id }) => id);
  if (expenseIds.length === 0) return null;
  const label = t(expenseIds.length > 2 ? 'budget.keepAll' : 'budget.keepBoth');
  const onPress = () => actions.keepExpenses(item, { expenseIds }).catch(showFailure);
  return (
    <Notice tone="warning" action={{ label, onPress }}>
      {t('budget.repeatAdvice')}
    </Notice>
  );
}

/** A line's expenses, and one form that records a new one or corrects a listed one. */
export function ExpensesSheet({ item, actions, onClose }) {
  const { t, i18n } = useTranslation();
  const { project, can } = useProject();
  const canEdit = can('editBudget');
  const isWide = useIsWide();
  const blank = { amount: '', date: useToday(), note: '' };
  const form = useSchemaForm(newExpenseSchema, blank);
  const amountInput = useRef(null);
  // A decimal keypad has no minus, so a refund is chosen. A typed minus means a refund too.
  const [kind, setKind] = useState('expense');
  const [correcting, setCorrecting] = useState(null);
  const [leadsWithList] = useState(hasRepeat(item));

  function startAfresh() {
    form.reset(blank, { keepFieldsRef: true });
    setKind('expense');
    setCorrecting(null);
    // On a phone this would raise a keyboard over what was just recorded.
    if (isWide) amountInput.current?.focus();
  }

  async function correct(expense) {
    if (form.isDirty && !(await confirmDiscard())) return;
    const amount = editableMoney(expense.amount.replace('-', ''), i18n.language);
    form.reset({ amount, date: expense.date, note: expense.note }, { keepFieldsRef: true });
    setKind(isRefund(expense) ? 'refund' : 'expense');
    setCorrecting({ seen: outbox.see('budget', project.id, item), expenseId: expense.id });
    amountInput.current?.focus();
  }

  const save = () =>
    form.submit(async (typed) => {
      const amount =
        kind === 'refund' && !isRefund(typed) ? subtractMoney(0, typed.amount) : typed.amount;
      const { seen, expenseId } = correcting ?? {};
      if (seen) await actions.editExpense(seen, { ...typed, amount, expenseId });
      else await actions.addExpense(item, { ...typed, amount });
      startAfresh();
    })();

  function payRest() {
    form.setValue('amount', editableMoney(item.leftToPay, i18n.language));
    return save();
  }

  const field = {
    control: form.control,
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: save,
  };
  const isOwed = !correcting && kind === 'expense' && item.leftToPay !== ZERO;
  const title = t(correcting ? 'budget.saveCorrection' : `budget.record.${kind}`);
  const list = (item.expenses ?? [])
    .filter(({ id }) => !correcting || id === correcting.expenseId)
    .reverse()
    .map((expense) => (
      <ExpenseRow
        key={expense.id}
        expense={expense}
        canEdit={canEdit && !correcting}
        onCorrect={correct}
        onDelete={(chosen) => actions.deleteExpense(item, chosen)}
      />
    ));
  const footer = (
    <>
      <SubmitButton form={form} title={title} onPress={save} />
      {correcting && (
        <Button compact variant="plain" title={t('common.cancel')} onPress={startAfresh} />
      )}
    </>
  );

  return (
    <Sheet
      title={item.name}
      dirty={form.isDirty}
      onClose={onClose}
      footer={canEdit && footer}
      contentStyle={styles.content}
    >
      {item.name.length > TITLE_LENGTH && <Text tone="muted">{item.name}</Text>}
      <PlanFact figures={item} />
      {canEdit && <Repeats item={item} actions={actions} />}
      {leadsWithList && list}
      {canEdit && (
        <>
          <View style={styles.row}>
            <Chips
              label={t('budget.expenses')}
              options={['expense', 'refund'].map((value) => ({
                value,
                label: t(`budget.${value}`),
              }))}
              value={kind}
              onChange={setKind}
            />
            {isOwed && (
              <Button
                compact
                variant="secondary"
                title={t('budget.payRest', { sum: formatMoney(item.leftToPay, i18n.language) })}
                onPress={payRest}
                style={styles.rest}
              />
            )}
          </View>
          <TextField
            {...field}
            ref={amountInput}
            name="amount"
            label={t('budget.amount')}
            keyboard="decimal"
            autoFocus={isWide}
          />
          <DateField control={form.control} name="date" label={t('budget.date')} />
          <TextField {...field} name="note" label={t('budget.note')} />
        </>
      )}
      {item.expenses?.length === 0 && <Text tone="muted">{t('budget.noExpenses')}</Text>}
      {!leadsWithList && list}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: space.sm },
  rest: { flexGrow: 1 },
});
