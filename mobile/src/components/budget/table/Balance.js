import { ZERO } from '@turnkey/domain/budget/figures';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Money } from '@/components/Money';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { space } from '@/theme';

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
export function Balance({ figures: { total, spent, leftToPay, overrun } }) {
  const { t } = useTranslation();
  if (total === ZERO && spent === ZERO) return null;
  const isOver = overrun !== ZERO;
  const isOwed = leftToPay !== ZERO;
  const barTone = isOwed ? 'accent' : 'success';
  return (
    <View style={styles.balance}>
      {isOwed && <Remainder word={t('budgetTable.left')} amount={leftToPay} tone="muted" />}
      {isOver && <Remainder word={t('budgetTable.overrun')} amount={overrun} tone="danger" />}
      {!isOwed && !isOver && <Remainder word={t('budgetTable.paid')} tone="success" />}
      <ProgressBar
        value={isOwed ? 1 - Number(leftToPay) / Number(total) : 1}
        tone={isOver ? 'danger' : barTone}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { paddingLeft: space.md, paddingRight: space.xs },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  bar: { height: 3, marginTop: 2 },
});
