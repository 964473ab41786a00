import { ZERO } from '@turnkey/domain/budget/figures';
import { paidInvoiceOf, recordedIn, withRecords } from '@turnkey/domain/budget/invoices';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { budgetActions, useBudget } from '@/hooks/useBudget';
import { Button } from '@/kit/Button';
import { Panel } from '@/kit/Panel';
import { QueryState } from '../page/QueryState';
import { InvoiceSheet } from './InvoiceSheet';
import { SumRow } from './SumRow';

const close = () => router.setParams({ record: undefined });

/** How much of a paid invoice the budget holds, and the way to record the rest. `?record` opens it. */
export function PaidInvoice({ card }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const { record } = useLocalSearchParams();
  const query = useBudget(project.id);
  const paid = paidInvoiceOf(card);
  if (!paid) return null;
  const invoice = query.data ? recordedIn(query.data, [paid])[0] : withRecords(paid);
  const isOpen = invoice.left !== ZERO;
  const mayRecord = isOpen && can('editBudget');

  return (
    <Panel testID="invoice-record">
      <SumRow
        variant="strong"
        label={t('invoices.recorded')}
        amount={invoice.recordedAmount}
        tone={isOpen ? 'text' : 'success'}
      />
      {invoice.expenses?.map(({ id, item, amount }) => (
        <SumRow key={id} variant="small" label={item.name} amount={amount} />
      ))}
      {isOpen && <SumRow label={t('invoices.left')} amount={invoice.left} tone="warning" />}
      {mayRecord && (
        <Button
          icon="wallet-outline"
          title={t('invoices.record')}
          onPress={() => router.setParams({ record: '1' })}
        />
      )}
      {mayRecord && record && (
        <QueryState query={query}>
          {(budget) => (
            <InvoiceSheet
              invoice={invoice}
              budget={budget}
              actions={budgetActions(project.id)}
              onClose={close}
            />
          )}
        </QueryState>
      )}
    </Panel>
  );
}
