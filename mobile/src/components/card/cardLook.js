import { changedSince, standingDecision } from '@turnkey/domain/board/cards';
import { highlightReasons } from '@turnkey/domain/board/highlight';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import { Badge } from '@/kit/Badge';
import { InfoRow } from '@/kit/InfoRow';

export const CARD_ICONS = {
  task: 'checkbox-outline',
  question: 'help-circle-outline',
  approval: 'thumbs-up-outline',
  invoice: 'receipt-outline',
};

export const HIGHLIGHT_LOOKS = {
  overdue: { icon: 'alert-circle', tone: 'danger' },
  client_wait: { icon: 'hourglass', tone: 'warning' },
};

/** A row for each reason why the card is highlighted. */
export function HighlightNote({ card, style }) {
  const { t } = useTranslation();
  return highlightReasons(card, useNow()).map(({ highlight, days }) => (
    <InfoRow key={highlight} {...HIGHLIGHT_LOOKS[highlight]} style={style}>
      {t(`card.highlight.${highlight}`, { count: days })}
    </InfoRow>
  ));
}

/** The client's answer, while it stands. It does not vouch for a card that has changed since. */
export function DecisionBadge({ card }) {
  const { t } = useTranslation();
  const standing = standingDecision(card);
  if (!standing) return null;
  const decision = t(`card.decision.${standing.decision}`);
  return changedSince(card, standing) ? (
    <Badge tone="warning" icon="create-outline">
      {t('card.changedSince', { decision })}
    </Badge>
  ) : (
    <Badge tone={standing.decision === 'rejected' ? 'danger' : 'success'}>{decision}</Badge>
  );
}
