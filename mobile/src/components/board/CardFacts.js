import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DecisionBadge } from '@/components/card/cardLook';
import { Badge } from '@/kit/Badge';
import { InfoRow } from '@/kit/InfoRow';
import { Money } from '@/kit/Money';
import { space } from '@/theme';
import { formatDate } from '@/utils/dates';

export const spokenAs = (label) => ({ role: 'img', accessible: true, 'aria-label': label });

function Comments({ card: { commentCount: total, hasUnreadComments } }) {
  const { t } = useTranslation();
  return hasUnreadComments ? (
    <Badge
      tone="info"
      icon="chatbubble-ellipses"
      style={styles.unread}
      {...spokenAs(t('board.unreadComments', { total }))}
    >
      {total}
    </Badge>
  ) : (
    <InfoRow
      icon="chatbubble-outline"
      style={styles.fact}
      {...spokenAs(t('board.comments', { total }))}
    >
      {total}
    </InfoRow>
  );
}

/** The small print of a card's face. It wraps, so only a name is ever cut; with none, there is no row. */
export function CardFacts({ card }) {
  const { t, i18n } = useTranslation();
  const facts = [
    card.status === 'draft' && <Badge key="draft">{t('card.draft')}</Badge>,
    card.clientDecision !== 'none' && <DecisionBadge key="decision" card={card} />,
    card.dueDate && (
      <InfoRow key="due" icon="calendar-outline" style={styles.fact}>
        {formatDate(card.dueDate, i18n.language)}
      </InfoRow>
    ),
    card.assigneeName && (
      <InfoRow
        key="assignee"
        icon="person-outline"
        numberOfLines={1}
        style={[styles.fact, styles.assignee]}
      >
        {card.assigneeName}
      </InfoRow>
    ),
    card.commentCount > 0 && <Comments key="comments" card={card} />,
    card.type === 'invoice' && card.amount && (
      <Money key="amount" amount={card.amount} variant="label" style={styles.amount} />
    ),
  ].filter(Boolean);

  return facts.length > 0 && <View style={styles.facts}>{facts}</View>;
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  fact: { gap: space.xs },
  assignee: { flexGrow: 1, flexShrink: 1, flexBasis: 60 },
  unread: { alignSelf: 'center', paddingVertical: 1, paddingHorizontal: 6 },
  amount: { marginLeft: 'auto' },
});
