import { ZERO } from '@turnkey/domain/budget/figures';
import { compareMoney, formatMoney, subtractMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Money } from '@/kit/Money';
import { ProgressBar } from '@/kit/ProgressBar';
import { Text } from '@/kit/Text';
import { space } from '@/theme';

/** How much of the plan is paid. An overrun on one line pays for no other, so it doesn't count. */
export function PaidBar({ figures: { total, spent, leftToPay }, style }) {
  const paid = total === ZERO ? Number(spent !== ZERO) : subtractMoney(total, leftToPay) / total;
  // One dear line does not paint a whole budget red: the words beside the bar tell of it.
  const isOver = compareMoney(spent, total) > 0;
  const tone = leftToPay === ZERO ? 'success' : 'accent';
  return <ProgressBar value={paid} tone={isOver ? 'danger' : tone} style={style} />;
}

/** A line's or a section's fact, in brief. */
export function FactLine({ figures }) {
  const { t, i18n } = useTranslation();
  const { spent, leftToPay, overrun } = figures;
  const say = (figure, tone = 'muted') => (
    <Text variant="caption" tone={tone} tabular>
      {t(`budget.figure.${figure}`)} {formatMoney(figures[figure], i18n.language)}
    </Text>
  );
  const isSettled = spent !== ZERO && leftToPay === ZERO && overrun === ZERO;

  return (
    <View style={styles.brief}>
      <PaidBar figures={figures} />
      <View style={styles.row}>
        {say('spent')}
        {leftToPay !== ZERO && say('leftToPay')}
        {overrun !== ZERO && say('overrun', 'danger')}
        {isSettled && (
          <Text variant="caption" tone="success">
            {t('budget.settled')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** All four figures, each under its name. */
export function PlanFact({ figures, names = ['total', 'spent', 'leftToPay', 'overrun'], style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.full, style]}>
      <View style={styles.grid}>
        {names.map((name) => (
          <View key={name} style={[styles.cell, names.length === 4 && styles.half]}>
            <Text variant="caption" tone="muted">
              {t(`budget.figure.${name}`)}
            </Text>
            <Money
              amount={figures[name]}
              variant="strong"
              tone={name === 'overrun' && figures.overrun !== ZERO ? 'danger' : 'text'}
            />
          </View>
        ))}
      </View>
      <PaidBar figures={figures} />
    </View>
  );
}

const styles = StyleSheet.create({
  brief: { gap: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  full: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1 },
  half: { flexBasis: '45%' },
});
