import { ZERO } from '@turnkey/domain/budget/figures';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Money } from '@/kit/Money';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { PaidBar } from '../PlanFact';

function Remainder({ word, amount, tone }) {
  return (
    <View style={styles.line}>
      <Text variant="caption" tone={tone}>
        {word}
      </Text>
      {amount && <Money amount={amount} currency={false} variant="caption" tone={tone} />}
    </View>
  );
}

/** What is left to pay and what is overspent, in words. A section can have both. */
export function Balance({ figures }) {
  const { t } = useTranslation();
  const { total, spent, leftToPay, overrun } = figures;
  if (total === ZERO && spent === ZERO) return null;
  const isOver = overrun !== ZERO;
  const isOwed = leftToPay !== ZERO;
  return (
    <View style={styles.balance}>
      {isOwed && <Remainder word={t('budget.figure.leftToPay')} amount={leftToPay} tone="muted" />}
      {isOver && <Remainder word={t('budget.figure.overrun')} amount={overrun} tone="danger" />}
      {!isOwed && !isOver && <Remainder word={t('budget.settled')} tone="success" />}
      <PaidBar figures={figures} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { paddingLeft: space.md, paddingRight: space.xs },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  bar: { height: 3, marginTop: 2 },
});
