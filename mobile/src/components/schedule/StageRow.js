import { lengthOf, slipOf } from '@turnkey/domain/schedule/describe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '@/hooks/useResource';
import { Badge } from '@/kit/Badge';
import { Icon } from '@/kit/Icon';
import { PendingMark } from '@/kit/PendingMark';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, sizes, space, tones } from '@/theme';
import { formatDateRange } from '@/utils/dates';
import { CHART } from './MonthScale';
import { signOf } from './scheduleWords';
import { StageBar, Track } from './TimeScale';

const LOOKS = {
  planned: { tone: 'neutral', bar: colors.fieldLine, icon: 'ellipse-outline' },
  active: { tone: 'accent', bar: colors.accent, icon: 'play-circle' },
  behind: { tone: 'danger', bar: colors.danger, icon: 'alert-circle' },
  paused: { tone: 'warning', bar: colors.warning, icon: 'pause-circle' },
  done: { tone: 'success', bar: tones.success.edge, icon: 'checkmark-circle' },
};

const joined = (...facts) => facts.filter(Boolean).join(' · ');

function Stacked({ stage, state, dates, scale, bar, pending, more }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.line}>
        <Text variant="strong" style={styles.fill}>
          {stage.name}
        </Text>
        <Badge tone={LOOKS[state].tone} style={styles.badge}>
          {t(`schedule.state.${state}`)}
        </Badge>
        {more}
      </View>
      <View style={styles.line}>
        <Text variant="small" tone="muted" style={styles.fill}>
          {joined(
            dates,
            t('schedule.days', { count: lengthOf(stage) }),
            slipOf(stage) && t('schedule.plannedDays', { days: stage.durationDays }),
            stage.provisional && t('projects.provisional'),
          )}
        </Text>
        {pending}
      </View>
      <Track scale={scale}>{bar}</Track>
    </>
  );
}

function Charted({ stage, state, dates, bar, pending, more }) {
  const { t } = useTranslation();
  const { icon, tone } = LOOKS[state];
  const slip = slipOf(stage);
  const days = slip
    ? `${stage.durationDays} ${signOf(slip)} ${Math.abs(slip)}`
    : stage.durationDays;
  return (
    <>
      <View style={[styles.line, styles.label]}>
        <View style={styles.fill}>
          <Text variant="strong" numberOfLines={2}>
            {stage.name}
          </Text>
          <Text variant="caption" tone="muted">
            {joined(dates, t('schedule.shortDays', { days }))}
          </Text>
          {pending}
        </View>
        <View role="img" aria-label={t(`schedule.state.${state}`)}>
          <Icon name={icon} color={tones[tone].text} />
        </View>
      </View>
      <View style={styles.lane}>{bar}</View>
      <View style={styles.end}>{more}</View>
    </>
  );
}

export function StageRow({ stage, schedule, scale, isWide, onPress }) {
  const { i18n } = useTranslation();
  const isPending = useIsPending(stage.id);
  const isBehind = schedule.behindDays > 0 && stage.behindSchedule && stage.state !== 'paused';
  const state = isBehind ? 'behind' : stage.state;
  const Box = onPress ? Tappable : View;
  const Layout = isWide ? Charted : Stacked;

  return (
    <Box
      testID="stage"
      onPress={onPress}
      style={[styles.row, isWide ? styles.charted : styles.stacked]}
    >
      <Layout
        stage={stage}
        state={state}
        scale={scale}
        dates={formatDateRange(stage.startDate, stage.endDate, i18n.language)}
        bar={
          <StageBar
            stage={stage}
            scale={scale}
            calendar={schedule.calendar}
            color={LOOKS[state].bar}
          />
        }
        pending={isPending && <PendingMark />}
        more={onPress && <Icon name="ellipsis-vertical" size={18} />}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderColor: colors.line },
  stacked: { gap: space.sm, paddingVertical: space.md },
  charted: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  badge: { alignSelf: 'center' },
  // Reversed, so that a screen reader says the name before the state.
  label: { flexDirection: 'row-reverse', width: CHART.left, paddingRight: space.sm },
  lane: { flex: 1, height: 16 },
  end: { width: CHART.right, alignItems: 'flex-end' },
});
