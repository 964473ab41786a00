import { moscowDate } from '@turnkey/domain/dates';
import { latestPhase, lengthOf } from '@turnkey/domain/schedule/describe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProject } from '@/context/ProjectContext';
import { useSchedule } from '@/hooks/useSchedule';
import { Badge } from '@/kit/Badge';
import { Text } from '@/kit/Text';
import { colors, radius, space, tones } from '@/theme';
import { formatDate, formatDateRange } from '@/utils/dates';
import { handoverTitle, weekWords } from '../projects/handoverWords';
import { changeTitle } from '../schedule/scheduleWords';
import { HomePanel } from './HomePanel';

function Headline({ schedule }) {
  const translation = useTranslation();
  const { t } = translation;
  const { currentPhase, pauseReason, handoverWeek, handoverProvisional, today } = schedule;

  if (currentPhase === 'handed_over') {
    return <Text variant="headline">{t('projects.phase.handed_over')}</Text>;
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
      <Text variant="display">{weekWords(handoverWeek, today, translation)}</Text>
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
      {current?.behindSchedule && !schedule.pauseReason && (
        <Badge tone="danger" icon="alert-circle">
          {t('schedule.behind')}
        </Badge>
      )}
    </>
  );
}

function LatestShift({ schedule }) {
  const translation = useTranslation();
  // A pause moves the dates only when it ends, and not even then if it lasted no working day.
  const change = schedule.changes.find(({ kind, days }) => kind !== 'pause' && days !== 0);
  if (!change || schedule.pauseReason || schedule.currentPhase === 'handed_over') return null;
  const date = formatDate(moscowDate(change.at), translation.i18n.language);
  return (
    <View style={styles.shift}>
      {change.reason ? <Text>{change.reason}</Text> : null}
      <Text variant="small" tone="muted">
        {changeTitle(change, schedule.today, translation)} · {date}
      </Text>
    </View>
  );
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
          <Stages schedule={schedule} />
          <LatestShift schedule={schedule} />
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
  shift: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.sunken },
});
