import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/kit/Button';
import { EmptyState } from '@/kit/EmptyState';
import { Panel } from '@/kit/Panel';
import { showFailure } from '@/kit/showFailure';
import { Text } from '@/kit/Text';
import { space } from '@/theme';
import { dayWords } from './scheduleWords';
import { StageRow } from './StageRow';
import { ScaleLegend, scaleOf } from './TimeScale';

/** Working days of the usual stages, under the keys of their names. */
const STARTERS = {
  design: { survey: 3, layout: 8, concept: 7, renders: 25, drawings: 17, estimate: 5 },
  renovation: { demolition: 7, walls: 10, utilities: 15, plaster: 20, finishes: 35, furniture: 10 },
};

// More than a screen holds. The rest are drawn straight after the first frame.
const FIRST_STAGES = 12;

function EmptyPhase({ phase, today, actions }) {
  const translation = useTranslation();
  const { t } = translation;
  const starters = Object.entries(STARTERS[phase.kind]).map(([key, durationDays]) => ({
    name: t(`schedule.starter.${key}`),
    durationDays,
  }));
  const start = t('schedule.startsOn', { date: dayWords(phase.startDate, today, translation) });
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('schedule.emptyTitle')}
      text={`${start} ${t(actions ? 'schedule.emptyText' : 'schedule.emptyForViewer')}`}
      action={
        actions && {
          label: t('schedule.useStarter'),
          onPress: () => actions.add(starters).catch(showFailure),
        }
      }
    />
  );
}

/** `actions` is null for someone who may only look. */
export function PhaseSection({ phase, schedule: { today }, actions }) {
  const { t } = useTranslation();
  const drawn = useDeferredValue(Infinity, FIRST_STAGES);
  const isOpen = phase.status !== 'done';
  const scale = phase.stages.length > 0 ? scaleOf(phase, today) : null;
  if (!scale && !isOpen) return null;

  return (
    <Panel style={styles.panel}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading">
          {t(`projects.phase.${phase.kind}`)}
        </Text>
        {scale && <ScaleLegend scale={scale} />}
      </View>
      {!scale && <EmptyPhase phase={phase} today={today} actions={actions} />}
      {phase.stages.slice(0, drawn).map((stage) => (
        <StageRow
          key={stage.id}
          stage={stage}
          scale={scale}
          today={today}
          onPress={actions ? () => actions.open('menu', stage) : undefined}
        />
      ))}
      {actions && isOpen && (
        <Button
          variant="secondary"
          icon="add"
          title={t('schedule.addStage')}
          style={styles.add}
          onPress={() => actions.open('add')}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0 },
  head: { gap: space.xs, paddingBottom: space.md },
  add: { marginTop: space.sm },
});
