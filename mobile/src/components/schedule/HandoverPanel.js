import { findStage } from '@turnkey/domain/schedule/describe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/kit/Badge';
import { Notice } from '@/kit/Notice';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { handoverTitle, handoverWhen } from '../projects/handoverWords';
import { ChangeNote } from './ChangeNote';
import { LaterPauses } from './LaterPauses';

function SlipBadge({ days }) {
  const { t } = useTranslation();
  if (days === 0) return <Badge tone="neutral">{t('schedule.noSlip')}</Badge>;
  return (
    <Badge tone={days > 0 ? 'warning' : 'success'}>
      {t(days > 0 ? 'schedule.slipLater' : 'schedule.slipEarlier', { count: Math.abs(days) })}
    </Badge>
  );
}

/** `actions` is null for someone who may only look. `notified` is the entry that they came to see. */
export function HandoverPanel({ schedule, actions, notified }) {
  const translation = useTranslation();
  const { t } = translation;
  const { handoverProvisional, pauseReason, slipDays, behindDays } = schedule;
  const isRunning = schedule.currentPhase !== 'handed_over';
  const showsSlip = slipDays !== 0 || behindDays === 0;
  const shift = actions && {
    label: t('schedule.shift'),
    onPress: () => actions.shift(findStage(schedule, schedule.currentStageId)),
  };

  return (
    <Panel testID="handover" style={styles.panel}>
      <Text variant="label" tone="muted">
        {handoverTitle(schedule, t)}
      </Text>
      <Text variant="headline">{handoverWhen(schedule, translation)}</Text>
      {isRunning && (showsSlip || handoverProvisional) && (
        <View style={styles.badges}>
          {showsSlip && <SlipBadge days={slipDays} />}
          {handoverProvisional && <Badge tone="info">{t('projects.provisional')}</Badge>}
        </View>
      )}
      {notified && <ChangeNote change={notified} />}
      {behindDays > 0 && (
        <Notice role="status" tone="danger" icon="time" action={shift}>
          {t('schedule.behindBy', { count: behindDays })}
        </Notice>
      )}
      {pauseReason && (
        <Notice tone="warning" icon="pause-circle-outline">
          {t('projects.paused', { reason: pauseReason })}
        </Notice>
      )}
      <LaterPauses schedule={schedule} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
