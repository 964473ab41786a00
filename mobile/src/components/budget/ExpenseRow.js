import { isRefund } from '@turnkey/domain/budget/figures';
import { formatMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '@/hooks/useResource';
import { confirm } from '@/kit/Confirm';
import { IconButton } from '@/kit/IconButton';
import { Money } from '@/kit/Money';
import { PendingMark } from '@/kit/PendingMark';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { colors, space } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatDate } from '@/utils/dates';
import { RepeatMark } from './RepeatMark';

export function ExpenseRow({ expense, canEdit, onCorrect, onDelete }) {
  const { t, i18n } = useTranslation();
  const { id, amount, date, note, cardId, authorName } = expense;
  const isPending = useIsPending(id);
  const sum = formatMoney(amount, i18n.language);
  const facts = [
    isRefund(expense) && t('budget.refund'),
    cardId && t('invoices.byInvoice'),
    formatDate(date, i18n.language),
    authorLabel(authorName),
  ];

  async function remove() {
    const title = t('budget.deleteExpenseQuestion', { sum });
    if (await confirm({ title, confirmLabel: t('common.delete'), danger: true })) {
      onDelete(expense).catch(showFailure);
    }
  }

  return (
    <View testID="expense" style={styles.expense}>
      <View style={styles.words}>
        <Money amount={amount} variant="strong" />
        {note ? <Text>{note}</Text> : null}
        <Text variant="small" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {expense.possibleRepeat && <RepeatMark />}
        {isPending && <PendingMark />}
      </View>
      {canEdit && (
        <>
          <IconButton
            icon="create-outline"
            variant="plain"
            label={t('budget.correctExpense', { sum })}
            onPress={() => onCorrect(expense)}
          />
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('budget.deleteExpense', { sum })}
            onPress={remove}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
  expense: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
