import { compareMoney, formatMoney, subtractMoney } from '@turnkey/domain/money';
import { newExpenseSchema } from '@turnkey/domain/schemas/budget';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useToday } from '@/hooks/useNow';
import { useIsPending } from '@/hooks/useResource';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirm } from '@/kit/Confirm';
import { Chips } from '@/kit/form/Chips';
import { DateField } from '@/kit/form/DateField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { IconButton } from '@/kit/IconButton';
import { Money } from '@/kit/Money';
import { PendingMark } from '@/kit/PendingMark';
import { Sheet } from '@/kit/Sheet';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { colors, space } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatDate } from '@/utils/dates';
import { PlanFact } from './PlanFact';

const isRefund = (amount) => compareMoney(amount, 0) < 0;

function ExpenseRow({ expense, onDelete }) {
  const { t, i18n } = useTranslation();
  const { id, amount, date, note, authorName } = expense;
  const isPending = useIsPending(id);
  const sum = formatMoney(amount, i18n.language);

  async function remove() {
    const title = t('budget.deleteExpenseQuestion', { sum });
    if (await confirm({ title, confirmLabel: t('common.delete'), danger: true })) {
      onDelete(expense).catch(showFailure);
    }
  }

  return (
    <View testID="expense" style={styles.expense}>
      <View style={styles.grow}>
        <View style={styles.heading}>
          <Text style={styles.note}>
            {note || (isRefund(amount) ? t('budget.refund') : t('budget.expense'))}
          </Text>
          <Money amount={amount} variant="strong" />
        </View>
        <Text variant="small" tone="muted">
          {formatDate(date, i18n.language, { year: true })} · {authorLabel(authorName)}
        </Text>
        {isPending && <PendingMark />}
      </View>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('budget.deleteExpense', { sum })}
          onPress={remove}
        />
      )}
    </View>
  );
}

export function ExpensesSheet({ item, actions, onClose }) {
  const { t } = useTranslation();
  const canEdit = useProject().can('editBudget');
  const blank = { amount: '', date: useToday(), note: '' };
  const form = useSchemaForm(newExpenseSchema, blank);
  // A decimal keypad has no minus, so a refund is chosen. A typed minus means a refund too.
  const [kind, setKind] = useState('expense');

  const add = form.submit(async ({ amount, ...details }) => {
    const signed = kind === 'refund' && !isRefund(amount) ? subtractMoney(0, amount) : amount;
    await actions.addExpense(item, { ...details, amount: signed });
    form.reset(blank, { keepFieldsRef: true });
    setKind('expense');
  });
  const field = { control: form.control, onSubmitEditing: add };
  const title = kind === 'refund' ? t('budget.addRefund') : t('budget.addExpense');

  return (
    <Sheet
      title={item.name}
      dirty={form.isDirty}
      onClose={onClose}
      footer={canEdit && <SubmitButton form={form} title={title} onPress={add} />}
      contentStyle={styles.content}
    >
      <PlanFact figures={item} />
      {canEdit && (
        <>
          <Chips
            label={t('budget.expenses')}
            options={['expense', 'refund'].map((value) => ({ value, label: t(`budget.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <TextField {...field} name="amount" label={t('budget.amount')} keyboard="decimal" />
          <DateField control={form.control} name="date" label={t('budget.date')} />
          <TextField {...field} name="note" label={t('budget.note')} />
        </>
      )}
      {item.expenses?.length === 0 && <Text tone="muted">{t('budget.noExpenses')}</Text>}
      {[...(item.expenses ?? [])].reverse().map((expense) => (
        <ExpenseRow
          key={expense.id}
          expense={expense}
          onDelete={canEdit && ((chosen) => actions.deleteExpense(item, chosen))}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  grow: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  note: { flexShrink: 1 },
  expense: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
