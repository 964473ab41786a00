import { highlightOf } from '@turnkey/domain/board/highlight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_ICONS, DecisionBadge, HighlightNote } from '@/components/card/cardLook';
import { useNow } from '@/hooks/useNow';
import { useIsPending } from '@/hooks/useResource';
import { Badge } from '@/kit/Badge';
import { Icon } from '@/kit/Icon';
import { InfoRow } from '@/kit/InfoRow';
import { Money } from '@/kit/Money';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { radius, space, tones } from '@/theme';
import { formatDate } from '@/utils/dates';

const EDGE = 5;

/** A card as it looks in a column and under the finger. Takes Panel's props. */
export function CardFace({ card, style, ...props }) {
  const { t, i18n } = useTranslation();
  const highlight = highlightOf(card, useNow());
  const isPending = useIsPending(card.id);

  return (
    <Panel testID="card" style={[styles.card, highlights[highlight], style]} {...props}>
      <View style={styles.heading}>
        <Icon name={CARD_ICONS[card.type]} size={20} tone="muted" />
        <Text variant="strong" numberOfLines={2} style={styles.fill}>
          {card.title}
        </Text>
      </View>
      <View style={styles.row}>
        {card.dueDate && (
          <InfoRow icon="calendar-outline" numberOfLines={1} style={styles.date}>
            {formatDate(card.dueDate, i18n.language)}
          </InfoRow>
        )}
        {card.assigneeName && (
          <InfoRow icon="person-outline" numberOfLines={1} style={styles.assignee}>
            {card.assigneeName}
          </InfoRow>
        )}
        {card.type === 'invoice' && card.amount && (
          <Money amount={card.amount} variant="label" style={styles.amount} />
        )}
      </View>
      <View style={[styles.row, styles.status]}>
        <View style={styles.fill}>
          {highlight ? (
            <HighlightNote card={card} />
          ) : (
            <Text variant="small" tone="faint" numberOfLines={1}>
              {t(`card.type.${card.type}`)}
            </Text>
          )}
        </View>
        {card.status === 'draft' && <Badge>{t('card.draft')}</Badge>}
        <DecisionBadge card={card} />
        {isPending && (
          <View role="img" accessible aria-label={t('common.pending')}>
            <Icon name="cloud-upload-outline" size={18} tone="muted" />
          </View>
        )}
      </View>
    </Panel>
  );
}

const tinted = ({ ground, edge }) => ({
  backgroundColor: ground,
  borderColor: edge,
  borderLeftWidth: EDGE,
  paddingLeft: space.md - EDGE + 1,
});
const highlights = { overdue: tinted(tones.danger), client_wait: tinted(tones.warning) };

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.xs, padding: space.md, borderRadius: radius.md, overflow: 'hidden' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingRight: space.xxl,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  status: { minHeight: space.xl },
  fill: { flex: 1 },
  // In a narrow column the name gives way first, then the date; a sum is never cut.
  assignee: { flex: 1, overflow: 'hidden' },
  date: { flexShrink: 1, overflow: 'hidden' },
  amount: { flexShrink: 0, marginLeft: 'auto' },
});
