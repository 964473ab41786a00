import { ZERO } from '@turnkey/domain/budget/figures';
import { formatMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useResource } from '@/hooks/useResource';
import { Money } from '@/kit/Money';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { PaidBar } from '../budget/PlanFact';
import { HomePanel } from './HomePanel';

function Spending({ budget }) {
  const { t, i18n } = useTranslation();
  const sum = (figure) => formatMoney(budget[figure], i18n.language);
  if (budget.total === ZERO && budget.spent === ZERO) {
    return <Text tone="muted">{t('budget.emptyForReader')}</Text>;
  }
  return (
    <>
      <View style={styles.row}>
        <Money testID="spending" amount={budget.spent} variant="headline" />
        <Text tone="muted" tabular>
          {t('client.outOf', { total: sum('total') })}
        </Text>
      </View>
      <PaidBar figures={budget} />
      <View style={styles.row}>
        <Text variant="small" tone="muted" tabular>
          {t('budget.figure.leftToPay')} {sum('leftToPay')}
        </Text>
        {budget.overrun !== ZERO && (
          <Text variant="small" tone="danger" tabular>
            {t('budget.figure.overrun')} {sum('overrun')}
          </Text>
        )}
      </View>
    </>
  );
}

/** How much: what is spent, against the total. */
export function SpendingPanel() {
  const { t } = useTranslation();
  const query = useResource('budget', useProject().project.id);
  return (
    <HomePanel section="budget" title={t('budget.figure.spent')} query={query}>
      {(budget) => <Spending budget={budget} />}
    </HomePanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
