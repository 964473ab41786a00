import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/kit/Button';
import { EmptyState } from '@/kit/EmptyState';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { formatDateRange } from '@/utils/dates';
import { CHART, inMonths, MonthScale } from './MonthScale';
import { dayWords } from './scheduleWords';
import { StageRow } from './StageRow';
import { scaleOf, TodayPointer } from './TimeScale';

// More than a screen holds. The rest are drawn straight after the first frame.
const FIRST_STAGES = 14;

function EmptyPhase({ phase, actions }) {
  const translation = useTranslation();
  const { t } = translation;
  const start = t('schedule.startsOn', { date: dayWords(phase.startDate, translation) });
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('schedule.emptyTitle')}
      text={`${start} ${t(actions ? 'schedule.emptyText' : 'schedule.emptyForViewer')}`}
      action={actions && { label: t('schedule.makePlan'), onPress: actions.editPlan }}
    />
  );
}

function Stages({ phase, schedule, actions, isWide }) {
  const drawn = useDeferredValue(Infinity, FIRST_STAGES);
  const days = scaleOf(phase, schedule.today);
  const scale = isWide ? inMonths(days) : days;
  return (
    <View style={isWide ? styles.chart : styles.stack}>
      {isWide ? <MonthScale scale={scale} /> : scale.today && <TodayPointer scale={scale} />}
      {phase.stages.slice(0, drawn).map((stage) => (
        <StageRow
          key={stage.id}
          stage={stage}
          schedule={schedule}
          scale={scale}
          isWide={isWide}
          onPress={actions ? () => actions.open('menu', stage) : undefined}
        />
      ))}
    </View>
  );
}

/** `actions` is null for someone who may only look. */
export function PhaseSection(props) {
  const { phase, actions, isWide } = props;
  const { t, i18n } = useTranslation();
  const { stages } = phase;
  const isOpen = phase.status !== 'done';
  const hasStages = stages.length > 0;
  if (!hasStages && !isOpen) return null;

  return (
    <Panel style={[styles.panel, isWide && styles.tight]}>
      <View style={[styles.head, isWide && styles.corner]}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="heading">
            {t(`projects.phase.${phase.kind}`)}
          </Text>
          {hasStages && (
            <Text variant="small" tone="muted">
              {formatDateRange(stages[0].startDate, stages.at(-1).endDate, i18n.language, {
                year: true,
              })}
            </Text>
          )}
        </View>
        {actions && isOpen && hasStages && (
          <Button
            compact
            variant="secondary"
            title={t('schedule.editPlan')}
            onPress={actions.editPlan}
          />
        )}
      </View>
      {hasStages ? <Stages {...props} /> : <EmptyPhase phase={phase} actions={actions} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { paddingTop: space.sm },
  // At a desk the head takes the corner beside the scale, so that two phases fit one screen.
  tight: { paddingTop: space.sm, paddingBottom: 2 },
  corner: {
    zIndex: 1,
    width: CHART.left,
    minHeight: CHART.head,
    paddingRight: space.md,
    paddingBottom: space.xs,
  },
  chart: { marginTop: -CHART.head, paddingTop: CHART.head },
  titles: { flex: 1 },
});
