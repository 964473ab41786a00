import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/kit/Badge';
import { Notice } from '@/kit/Notice';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { handoverTitle, weekWords } from '../projects/handoverWords';

function SlipBadge({ days }) {
  const { t } = useTranslation();
  if (days === 0) return <Badge tone="neutral">{t('schedule.noSlip')}</Badge>;
  return (
    <Badge tone={days > 0 ? 'warning' : 'success'}>
      {t(days > 0 ? 'schedule.slipLater' : 'schedule.slipEarlier', { count: Math.abs(days) })}
    </Badge>
  );
}

export function HandoverPanel({ schedule }) {
  const translation = useTranslation();
  const { t } = translation;
  const { handoverWeek, handoverProvisional, pauseReason, currentPhase, today } = schedule;
  return (
    <Panel testID="handover" style={styles.panel}>
      <Text variant="label" tone="muted">
        {handoverTitle(schedule, t)}
      </Text>
      <Text variant="headline">{weekWords(handoverWeek, today, translation)}</Text>
      <View style={styles.badges}>
        {currentPhase === 'handed_over' && (
          <Badge tone="success" icon="key-outline">
            {t('projects.phase.handed_over')}
          </Badge>
        )}
        <SlipBadge days={schedule.slipDays} />
        {handoverProvisional && <Badge tone="info">{t('projects.provisional')}</Badge>}
      </View>
      {pauseReason && (
        <Notice tone="warning" icon="pause-circle-outline">
          {t('projects.paused', { reason: pauseReason })}
        </Notice>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
