import { DECIDED_ON } from '@turnkey/domain/board/cards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InfoRow } from '@/kit/InfoRow';
import { Money } from '@/kit/Money';
import { Text } from '@/kit/Text';
import { colors, radius, space } from '@/theme';
import { authorLabel } from '@/utils/authorName';
import { formatMoment } from '@/utils/dates';

function Decision({ answer, card }) {
  const { t, i18n } = useTranslation();
  const { decision, authorName, at, title, description, amount } = answer;
  const words = [
    t(`card.decision.${decision}`),
    authorLabel(authorName),
    formatMoment(at, i18n.language),
  ];
  const cardHasChanged = DECIDED_ON.some((field) => answer[field] !== card[field]);

  return (
    <>
      <InfoRow icon="chatbubble-ellipses-outline">{words.join(' · ')}</InfoRow>
      {cardHasChanged && (
        <View style={styles.earlier}>
          <Text variant="caption" tone="warning">
            {t('card.decidedOn')}
          </Text>
          <Text variant="label">{title}</Text>
          {amount ? <Money amount={amount} variant="label" /> : null}
          {description ? <Text variant="small">{description}</Text> : null}
        </View>
      )}
    </>
  );
}

/** Every answer to the card, and what it was given to if the card has changed since. */
export function DecisionHistory({ card }) {
  return card.decisions.map((answer) => <Decision key={answer.at} answer={answer} card={card} />);
}

const styles = StyleSheet.create({
  earlier: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
});
