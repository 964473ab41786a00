import { ZERO } from '@turnkey/domain/budget/figures';
import { requireWithinInvoice } from '@turnkey/domain/budget/invoices';
import { moscowDate } from '@turnkey/domain/dates';
import { editableMoney, formatMoney, subtractMoney } from '@turnkey/domain/money';
import { newExpenseSchema } from '@turnkey/domain/schemas/budget';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { Sheet } from '@/kit/Sheet';
import { Text } from '@/kit/Text';
import { LineChoice } from './LineChoice';

/** Records what is `left` of an invoice, a line at a time, and closes when nothing is. */
export function InvoiceSheet({ invoice, budget, actions, onClose }) {
  const { t, i18n } = useTranslation();
  const { id: cardId, title, left, paidAt } = invoice;
  const [item, setItem] = useState(null);
  const filledIn = (amount) => ({ amount: editableMoney(amount, i18n.language) });
  const form = useSchemaForm(newExpenseSchema, filledIn(left));

  const save = form.submit(async ({ amount }) => {
    requireWithinInvoice({ amount }, left);
    await actions.pay(item, amount, { cardId, date: moscowDate(paidAt), note: title ?? '' });
    const rest = subtractMoney(left, amount);
    if (rest === ZERO) return onClose();
    form.reset(filledIn(rest), { keepFieldsRef: true });
    setItem(null);
  });

  const footer = (
    <>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {item ? t('invoices.toLine', { name: item.name }) : t('invoices.chooseLine')}
      </Text>
      <SubmitButton
        form={form}
        title={t('budget.record.expense')}
        disabled={!item}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet
      title={title ?? t('invoices.record')}
      dirty={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <TextField
        control={form.control}
        name="amount"
        label={t('budget.amount')}
        hint={t('invoices.leftHint', { sum: formatMoney(left, i18n.language) })}
        keyboard="decimal"
      />
      <LineChoice key={left} budget={budget} amount={left} chosenId={item?.id} onChoose={setItem} />
    </Sheet>
  );
}
