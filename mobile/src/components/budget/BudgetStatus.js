import { ZERO } from '@turnkey/domain/budget/figures';
import { recordedIn } from '@turnkey/domain/budget/invoices';
import { itemsOf } from '@turnkey/domain/budget/lookup';
import { hasRepeat } from '@turnkey/domain/budget/repeats';
import { formatMoney, sumMoney } from '@turnkey/domain/money';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { usePaidInvoices } from '@/hooks/useBudget';
import { MenuSheet } from '@/kit/MenuSheet';
import { Notice } from '@/kit/Notice';
import { showFailure } from '@/kit/showFailure';
import { space } from '@/theme';
import { AgreedPanel } from './AgreedPanel';
import { InvoiceSheet } from './InvoiceSheet';

const CHOOSING = 'choosing';

function Unrecorded({ budget, actions, style }) {
  const { t, i18n } = useTranslation();
  const { project, can } = useProject();
  const { data } = usePaidInvoices(project.id);
  const [openId, setOpenId] = useState(null);
  if (!data?.invoices.length) return null;

  const invoices = recordedIn(budget, data.invoices);
  const waiting = invoices.filter(({ left }) => left !== ZERO);
  const opened = invoices.find(({ id }) => id === openId);
  const money = (amount) => formatMoney(amount, i18n.language);
  const close = () => setOpenId(null);
  const onPress = () => setOpenId(waiting.length > 1 ? CHOOSING : waiting[0].id);
  const entryOf = ({ id, title, left }) => ({
    icon: 'receipt-outline',
    label: `${title ?? t('card.type.invoice')} · ${money(left)}`,
    onPress: () => setOpenId(id),
  });

  return (
    <>
      {waiting.length > 0 && (
        <Notice
          tone="warning"
          icon="receipt-outline"
          action={can('editBudget') && { label: t('invoices.record'), onPress }}
          style={style}
        >
          {t('invoices.unrecorded', { sum: money(sumMoney(waiting.map(({ left }) => left))) })}
        </Notice>
      )}
      {openId === CHOOSING && (
        <MenuSheet title={t('invoices.which')} actions={waiting.map(entryOf)} onClose={close} />
      )}
      {opened && (
        <InvoiceSheet invoice={opened} budget={budget} actions={actions} onClose={close} />
      )}
    </>
  );
}

/** Above the lines: the total against what was agreed, and money that needs someone's word. */
export function BudgetStatus({ budget, actions, openSheet, isWide }) {
  const { t } = useTranslation();
  const { can } = useProject();
  const item = itemsOf(budget).find(hasRepeat);
  const notice = isWide && styles.notice;
  const agree = {
    label: t('agreed.confirm'),
    onPress: () => actions.agree(budget).catch(showFailure),
  };
  const check = { label: t('budget.check'), onPress: () => openSheet({ kind: 'expenses', item }) };

  return (
    <View style={[styles.status, isWide && styles.wide]}>
      {budget.agreed && (
        <View style={styles.agreed}>
          <AgreedPanel
            budget={budget}
            inLine={isWide}
            onPress={() => router.setParams({ show: 'changes' })}
          />
        </View>
      )}
      {!budget.agreed && budget.total !== ZERO && can('manageProject') && (
        <Notice tone="neutral" action={agree} style={notice}>
          {t('agreed.notYet')}
        </Notice>
      )}
      {can('viewBudgetRecords') && <Unrecorded budget={budget} actions={actions} style={notice} />}
      {item && (
        <Notice tone="warning" icon="copy-outline" action={check} style={notice}>
          {t('budget.repeatOn')}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm, paddingTop: space.sm },
  wide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: 0,
    paddingBottom: space.xs,
    paddingHorizontal: space.lg,
  },
  agreed: { width: '100%' },
  notice: { flexGrow: 1, flexBasis: 400 },
});
