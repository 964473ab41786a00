import { changedSince } from '@turnkey/domain/board/cards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InfoRow } from '@/kit/InfoRow';
import { LinkedText } from '@/kit/LinkedText';
import { Money } from '@/kit/Money';
import { Text } from '@/kit/Text';
import { colors, radius, space } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatMoment } from '@/utils/dates';
import { Attachments } from '../files/lazyParts';

function Decision({ given, card }) {
  const { t, i18n } = useTranslation();
  const { decision, answer, authorName, at, title, description, amount, attachments } = given;
  const words = [
    t(`card.decision.${decision}`),
    authorLabel(authorName),
    formatMoment(at, i18n.language),
  ];

  return (
    <>
      <InfoRow icon="chatbubble-ellipses-outline">{words.join(' · ')}</InfoRow>
      {answer ? (
        <LinkedText selectable style={styles.answer}>
          {answer}
        </LinkedText>
      ) : null}
      {changedSince(card, given) && (
        <View style={styles.earlier}>
          <Text variant="caption" tone="warning">
            {t('card.decidedOn')}
          </Text>
          <Text variant="label">{title}</Text>
          {amount ? <Money amount={amount} variant="label" /> : null}
          {description ? <Text variant="small">{description}</Text> : null}
          <Attachments files={attachments} />
        </View>
      )}
    </>
  );
}

/** Every answer to the card, and what it was given to if the card has changed since. */
export function DecisionHistory({ card }) {
  return card.decisions.map((given) => <Decision key={given.at} given={given} card={card} />);
}

const styles = StyleSheet.create({
  answer: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.accent },
  earlier: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
});
