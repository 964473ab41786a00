import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { Badge } from '@/kit/Badge';
import { InfoRow } from '@/kit/InfoRow';
import { LinkedText } from '@/kit/LinkedText';
import { Money } from '@/kit/Money';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { formatDate, formatMoment } from '@/utils/dates';
import { CARD_ICONS, DecisionBadge } from '../card/cardLook';
import { DecisionHistory } from '../card/DecisionHistory';
import { CardCover } from '../files/lazyParts';
import { sectionLink } from '../projects/projectLinks';

/** A request as a client reads it: `whole` on its own page, and otherwise a way to that page. */
export function RequestPanel({ card, whole }) {
  const { t, i18n } = useTranslation();
  const { project } = useProject();
  const { type, title, description, amount, dueDate, waitingSince } = card;
  const open = () => router.push(sectionLink(project, `cards/${card.id}`));
  const Description = whole ? LinkedText : Text;

  return (
    <Panel testID="request" onPress={whole ? undefined : open}>
      <View style={styles.row}>
        <InfoRow icon={CARD_ICONS[type]}>{t(`card.type.${type}`)}</InfoRow>
        <DecisionBadge card={card} />
        {card.closedAt && <Badge>{t('client.closed')}</Badge>}
      </View>
      {!whole && <CardCover card={card} style={styles.cover} />}
      <Text variant={whole ? 'title' : 'heading'} selectable={whole}>
        {title}
      </Text>
      {amount ? <Money amount={amount} variant={whole ? 'headline' : 'heading'} /> : null}
      {description ? (
        <Description numberOfLines={whole ? undefined : 2} selectable={whole}>
          {description}
        </Description>
      ) : null}
      {waitingSince && (
        <InfoRow icon="time-outline">
          {t('client.askedAt', { date: formatMoment(waitingSince, i18n.language) })}
        </InfoRow>
      )}
      {dueDate && (
        <InfoRow icon="calendar-outline">
          {t('card.due', {
            date: formatDate(dueDate, i18n.language, { weekday: true, year: true }),
          })}
        </InfoRow>
      )}
      {!whole && card.hasUnreadComments && (
        <Badge tone="info" icon="chatbubble-ellipses">
          {t('client.unreadComments')}
        </Badge>
      )}
      {whole && <DecisionHistory card={card} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', maxWidth: 360, aspectRatio: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
