import { highlightDays, highlightOf } from '@turnkey/domain/board/highlight';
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

const HIGHLIGHT_LOOKS = {
  overdue: { icon: 'alert-circle', tone: 'danger' },
  client_wait: { icon: 'hourglass', tone: 'warning' },
};

/** Why the card is highlighted, on one line; nothing when it is not. */
export function HighlightNote({ card }) {
  const { t } = useTranslation();
  const now = useNow();
  const highlight = highlightOf(card, now);
  if (!highlight) return null;
  return (
    <InfoRow {...HIGHLIGHT_LOOKS[highlight]} numberOfLines={1}>
      {t(`card.highlight.${highlight}`, { count: highlightDays(card, now) })}
    </InfoRow>
  );
}

/** The client's answer, while it stands. */
export function DecisionBadge({ card: { clientDecision } }) {
  const { t } = useTranslation();
  if (clientDecision === 'none') return null;
  return (
    <Badge tone={clientDecision === 'rejected' ? 'danger' : 'success'}>
      {t(`card.decision.${clientDecision}`)}
    </Badge>
  );
}
