import { daysBetween } from '@turnkey/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/kit/Text';
import { colors, radius, space } from '@/theme';
import { formatDate, formatDateRange } from '@/utils/dates';

/** The days that a phase's bars share. While the phase runs, they reach as far as today. */
export function scaleOf({ stages, status }, today) {
  const from = stages[0].startDate;
  const end = stages.at(-1).endDate;
  const to = status === 'active' && today > end ? today : end;
  const showsToday = status !== 'done' && today >= from;
  return { from, end, days: daysBetween(from, to) + 1, today: showsToday ? today : null };
}

const share = (days, scale) => `${(100 * days) / scale.days}%`;

const todayOffset = (scale) => daysBetween(scale.from, scale.today) + 0.5;

/** The phase's dates, and today's name right above the marks that stand for it in the bars. */
export function ScaleLegend({ scale }) {
  const { t, i18n } = useTranslation();
  return (
    <>
      <Text variant="small" tone="muted">
        {formatDateRange(scale.from, scale.end, i18n.language, { year: true })}
      </Text>
      {scale.today && (
        <View style={styles.legend}>
          <View style={{ flexGrow: todayOffset(scale) }} />
          <Text variant="badge">
            {t('schedule.today', { date: formatDate(scale.today, i18n.language) })}
          </Text>
          <View style={{ flexGrow: scale.days - todayOffset(scale) }} />
          <View style={[styles.mark, styles.pointer, { left: share(todayOffset(scale), scale) }]} />
        </View>
      )}
    </>
  );
}

export function StageBar({ stage, scale, color }) {
  const left = share(daysBetween(scale.from, stage.startDate), scale);
  const width = share(daysBetween(stage.startDate, stage.endDate) + 1, scale);
  const todayAt = scale.today && share(todayOffset(scale), scale);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { left, width, backgroundColor: color }]} />
      {todayAt && <View style={[styles.mark, styles.today, { left: todayAt }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', marginTop: space.xs },
  track: { height: 8, borderRadius: radius.xs, backgroundColor: colors.sunken },
  bar: { position: 'absolute', height: 8, minWidth: 4, borderRadius: radius.xs },
  mark: { position: 'absolute', width: 2, marginLeft: -1, backgroundColor: colors.text },
  today: { top: -4, height: 16 },
  pointer: { bottom: -space.md, height: 10 },
});
