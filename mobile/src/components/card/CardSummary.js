import { isRequest, waitsUnseen } from '@turnkey/domain/board/cards';
import { phaseKindOf } from '@turnkey/domain/phases';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useIsPending } from '@/hooks/useResource';
import { Badge } from '@/kit/Badge';
import { InfoRow } from '@/kit/InfoRow';
import { LinkedText } from '@/kit/LinkedText';
import { Money } from '@/kit/Money';
import { Notice } from '@/kit/Notice';
import { Panel } from '@/kit/Panel';
import { PendingMark } from '@/kit/PendingMark';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { formatDate } from '@/utils/dates';
import { DecisionBadge, HighlightNote } from './cardLook';
import { DecisionHistory } from './DecisionHistory';

export function CardSummary({ card }) {
  const { t, i18n } = useTranslation();
  const isPending = useIsPending(card.id);
  const { project } = useProject();
  // The server gives a new card its phase.
  const { dueDate, phaseKind = phaseKindOf(project) } = card;

  return (
    <Panel>
      <View style={styles.badges}>
        <Badge tone={card.column === 'done' ? 'success' : 'neutral'}>
          {t(`card.column.${card.column}`)}
        </Badge>
        <DecisionBadge card={card} />
      </View>
      <Text role="heading" aria-level={2} variant="title" selectable>
        {card.title}
      </Text>
      {card.type === 'invoice' && card.amount ? (
        <Money amount={card.amount} variant="headline" />
      ) : null}
      {card.description ? <LinkedText selectable>{card.description}</LinkedText> : null}
      <HighlightNote card={card} />
      {dueDate && (
        <InfoRow icon="calendar-outline">
          {t('card.due', {
            date: formatDate(dueDate, i18n.language, { year: true, weekday: true }),
          })}
        </InfoRow>
      )}
      <InfoRow icon="person-outline">{card.assigneeName ?? t('card.noAssignee')}</InfoRow>
      <InfoRow icon="flag-outline">{t(`projects.phase.${phaseKind}`)}</InfoRow>
      <DecisionHistory card={card} />
      {isRequest(card) && (
        <InfoRow icon="eye-outline">
          {t(project.hasClient === false ? 'card.clientWillSee' : 'card.clientSees')}
        </InfoRow>
      )}
      {card.closedAt && <InfoRow icon="eye-outline">{t('card.clientSeesClosed')}</InfoRow>}
      {waitsUnseen(card) && <InfoRow icon="eye-off-outline">{t('card.clientCannotSee')}</InfoRow>}
      {card.status === 'draft' && <Notice icon="eye-off-outline">{t('card.draftNote')}</Notice>}
      {isPending && <PendingMark />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
