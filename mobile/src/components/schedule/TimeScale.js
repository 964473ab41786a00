import { addDays, daysBetween } from '@turnkey/domain/dates';
import { slipOf } from '@turnkey/domain/schedule/describe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/kit/Text';
import { colors, radius, space, tones } from '@/theme';
import { formatDate } from '@/utils/dates';

/** The days that a phase's bars share. While the phase runs, they reach as far as today. */
export function scaleOf({ stages, status }, today) {
  const from = stages[0].startDate;
  const end = stages.at(-1).endDate;
  const to = status === 'active' && today > end ? today : end;
  const showsToday = status !== 'done' && today >= from;
  return { from, days: daysBetween(from, to) + 1, today: showsToday ? today : null };
}

export const share = (days, scale) => `${(100 * days) / scale.days}%`;

export const todayOffset = (scale) => daysBetween(scale.from, scale.today) + 0.5;

/** Today's name, kept over its place on the scale and within the scale's ends. */
export function TodayLabel({ scale }) {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.label}>
      <View style={{ flexGrow: todayOffset(scale) }} />
      <Text variant="badge">
        {t('schedule.today', { date: formatDate(scale.today, i18n.language) })}
      </Text>
      <View style={{ flexGrow: scale.days - todayOffset(scale) }} />
    </View>
  );
}

const TodayMark = ({ scale, style }) => (
  <View style={[styles.mark, style, { left: share(todayOffset(scale), scale) }]} />
);

export function TodayPointer({ scale }) {
  return (
    <View style={styles.legend}>
      <TodayLabel scale={scale} />
      <TodayMark scale={scale} style={styles.pointer} />
    </View>
  );
}

/** On a phone each bar has a track of its own, with today marked on it. */
export function Track({ scale, children }) {
  return (
    <View aria-hidden style={styles.track}>
      {children}
      {scale.today && <TodayMark scale={scale} style={styles.today} />}
    </View>
  );
}

/** Hollow, so that it differs from the planned days by more than colour. */
export const SLIPPED = {
  borderWidth: 1.5,
  borderColor: tones.danger.edge,
  backgroundColor: tones.danger.ground,
};

/** A stage's planned days, and after them those that its shifts and pauses added. */
export function StageBar({ stage, scale, calendar, color }) {
  const span = (from, until) => ({
    left: share(daysBetween(scale.from, from), scale),
    width: share(daysBetween(from, until), scale),
  });
  const until = addDays(stage.endDate, 1);
  const slipsFrom =
    slipOf(stage) > 0 && calendar.addWorkingDays(stage.startDate, stage.durationDays);
  return (
    <>
      <View
        style={[styles.bar, span(stage.startDate, slipsFrom || until), { backgroundColor: color }]}
      />
      {slipsFrom && <View testID="slipped" style={[styles.bar, span(slipsFrom, until), SLIPPED]} />}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingBottom: space.md },
  label: { flexDirection: 'row' },
  track: { height: 8, borderRadius: radius.xs, backgroundColor: colors.sunken },
  bar: { position: 'absolute', height: '100%', minWidth: 4, borderRadius: radius.xs },
  mark: { position: 'absolute', width: 2, marginLeft: -1, backgroundColor: colors.text },
  today: { top: -4, height: 16 },
  pointer: { bottom: 0, height: 10 },
});
