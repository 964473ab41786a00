import { ZERO } from '@turnkey/domain/budget/figures';
import { moscowDate } from '@turnkey/domain/dates';
import { compareMoney, formatMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/kit/Icon';
import { Money } from '@/kit/Money';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { sizes, space } from '@/theme';
import { formatDate } from '@/utils/dates';
import { SumRow } from './SumRow';

export const agreedOn = ({ at }, i18n) =>
  i18n.t('agreed.on', { date: formatDate(moscowDate(at), i18n.language) });

/** The agreed total beside today's, leading to the lines that differ. `inLine` is for a wide screen. */
export function AgreedPanel({ budget: { agreed, total }, inLine, onPress }) {
  const { t, i18n } = useTranslation();
  const { difference, previous } = agreed;
  const variant = inLine ? 'small' : 'body';
  const isDearer = compareMoney(difference, 0) > 0;

  return (
    <Panel testID="agreed" onPress={onPress} style={inLine && styles.inLine}>
      {previous && (
        <Text variant="caption" tone="muted" tabular>
          {t('agreed.previous', {
            sum: formatMoney(previous.total, i18n.language),
            date: formatDate(moscowDate(previous.at), i18n.language),
          })}
        </Text>
      )}
      <SumRow variant={variant} label={agreedOn(agreed, i18n)} amount={agreed.total} />
      <SumRow variant={variant} label={t('agreed.today')} amount={total} />
      <View style={styles.difference}>
        <Text variant="strong" style={!inLine && styles.words}>
          {t(difference === ZERO ? 'agreed.same' : isDearer ? 'agreed.dearer' : 'agreed.cheaper')}
        </Text>
        {difference !== ZERO && (
          <Money sign amount={difference} variant="strong" tone={isDearer ? 'danger' : 'success'} />
        )}
      </View>
      {onPress && (
        <View style={styles.link}>
          <Text variant="label" tone="link">
            {t('agreed.whatChanged')}
          </Text>
          <Icon name="chevron-forward" size={16} tone="link" />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  inLine: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.xl,
    paddingVertical: space.sm,
  },
  difference: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  words: { marginRight: 'auto' },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
