import { ZERO } from '@turnkey/domain/budget/figures';
import { hasRepeat } from '@turnkey/domain/budget/repeats';
import { formatMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { PaidBar } from '../PlanFact';
import { shared } from './layout';

/** What is left to pay and what is overspent, in two lines at most. A section can have both. */
export function Balance({ figures }) {
  const { t, i18n } = useTranslation();
  const { total, spent, leftToPay, overrun } = figures;
  if (total === ZERO && spent === ZERO) return null;
  const isOver = overrun !== ZERO;
  const isOwed = leftToPay !== ZERO;
  const isRepeat = hasRepeat(figures);
  const sum = (amount) => formatMoney(amount, i18n.language, { currency: false });
  const overWord = t(isOwed || isRepeat ? 'budgetTable.over' : 'budget.figure.overrun');
  const say = (words, tone, variant = 'caption') => (
    <Text variant={variant} tone={tone} tabular style={shared.figure}>
      {words}
    </Text>
  );
  return (
    <>
      {isRepeat && say(t('budget.possibleRepeat'), 'warning')}
      {isOwed && say(sum(leftToPay), 'muted', 'small')}
      {isOver && say(`${overWord} ${sum(overrun)}`, 'danger')}
      {!isOwed && !isOver && say(t('budget.settled'), 'success')}
      {spent !== ZERO && <PaidBar figures={figures} style={styles.bar} />}
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 3, marginTop: 1, marginHorizontal: space.sm } });
