import { ZERO } from '@turnkey/domain/budget/figures';
import { formatMoney } from '@turnkey/domain/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useResource } from '@/hooks/useResource';
import { Money } from '@/kit/Money';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { AgreedPanel } from '../budget/AgreedPanel';
import { PaidBar } from '../budget/PlanFact';
import { sectionLink } from '../projects/projectLinks';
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
          {t('budget.leftInBudget')} {sum('leftToPay')}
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

/** How much: what is spent, against the total, and that against what was agreed. */
export function SpendingPanel() {
  const { t } = useTranslation();
  const { project } = useProject();
  const query = useResource('budget', project.id);
  const showChanges = () => router.push(sectionLink(project, 'budget?show=changes'));
  return (
    <View style={styles.panels}>
      <HomePanel section="budget" title={t('budget.figure.spent')} query={query}>
        {(budget) => <Spending budget={budget} />}
      </HomePanel>
      {query.data?.agreed && <AgreedPanel budget={query.data} onPress={showChanges} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
