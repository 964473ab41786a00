import { latestPhase, latestReason, lengthOf } from '@turnkey/domain/schedule/describe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useSchedule } from '@/hooks/useSchedule';
import { Badge } from '@/kit/Badge';
import { Text } from '@/kit/Text';
import { colors, radius, space, tones } from '@/theme';
import { formatDateRange } from '@/utils/dates';
import { BehindBadge } from '../projects/BehindBadge';
import { handoverTitle, handoverWhen } from '../projects/handoverWords';
import { ChangeNote } from '../schedule/ChangeNote';
import { LaterPauses } from '../schedule/LaterPauses';
import { HomePanel } from './HomePanel';

function Headline({ schedule }) {
  const translation = useTranslation();
  const { t } = translation;
  const { currentPhase, pauseReason, handoverWeek, handoverProvisional } = schedule;

  if (currentPhase === 'handed_over') {
    return <Text variant="headline">{handoverWhen(schedule, translation)}</Text>;
  }
  if (pauseReason) {
    return (
      <Text variant="heading" tone="warning">
        {t('projects.paused', { reason: pauseReason })}
      </Text>
    );
  }
  if (!handoverWeek) return <Text tone="muted">{t('schedule.emptyForViewer')}</Text>;
  return (
    <View style={styles.row}>
      <Text variant="display">{handoverWhen(schedule, translation)}</Text>
      {handoverProvisional && (
        <Badge tone="info" style={styles.badge}>
          {t('projects.provisional')}
        </Badge>
      )}
    </View>
  );
}

function Stages({ schedule }) {
  const { t, i18n } = useTranslation();
  const { stages } = latestPhase(schedule);
  const index = stages.findIndex(({ id }) => id === schedule.currentStageId);
  const current = stages[index];
  if (stages.length === 0) return null;

  return (
    <>
      <View aria-hidden style={styles.track}>
        {stages.map((stage) => (
          <View
            key={stage.id}
            style={[styles.segment, styles[stage.state], { flex: lengthOf(stage) }]}
          />
        ))}
      </View>
      {current ? (
        <View>
          <Text variant="heading">{current.name}</Text>
          <Text variant="small" tone="muted">
            {t('client.stageOf', { number: index + 1, total: stages.length })}
            {!schedule.pauseReason &&
              ` · ${formatDateRange(current.startDate, current.endDate, i18n.language)}`}
          </Text>
        </View>
      ) : (
        <Text variant="heading">{t('client.allStagesDone')}</Text>
      )}
    </>
  );
}

function LatestReason({ schedule }) {
  // The reason for a pause is on show while it lasts, and afterwards its resume repeats it.
  const change = latestReason(schedule.changes.filter(({ kind }) => kind !== 'pause'));
  if (!change || schedule.pauseReason || schedule.currentPhase === 'handed_over') return null;
  return <ChangeNote change={change} />;
}

/** When: the handover week, the stage that is under way, and why the dates last moved. */
export function ProgressPanel() {
  const { t } = useTranslation();
  const query = useSchedule(useProject().project.id);
  const title = query.data?.handoverWeek
    ? handoverTitle(query.data, t)
    : t('projects.section.schedule');
  return (
    <HomePanel section="schedule" title={title} query={query}>
      {(schedule) => (
        <>
          <Headline schedule={schedule} />
          <BehindBadge days={schedule.behindDays} />
          <Stages schedule={schedule} />
          <LaterPauses schedule={schedule} />
          <LatestReason schedule={schedule} />
        </>
      )}
    </HomePanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  badge: { alignSelf: 'center' },
  track: { flexDirection: 'row', marginVertical: space.xs, overflow: 'hidden' },
  segment: {
    height: space.sm,
    marginRight: 2,
    borderRadius: radius.xs,
    backgroundColor: colors.line,
  },
  done: { backgroundColor: tones.success.edge },
  active: { backgroundColor: colors.accent },
  paused: { backgroundColor: colors.fieldLine },
});
