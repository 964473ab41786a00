import { daysBetween } from '@turnkey/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { formatDateRange } from '@/utils/dates';
import { Text } from '../Text';

/** The days that a phase's bars share. While the phase runs, they reach as far as today. */
export function scaleOf({ stages, status }, today) {
  const from = stages[0].startDate;
  const end = stages.at(-1).endDate;
  const to = status === 'active' && today > end ? today : end;
  const showsToday = status !== 'done' && today >= from;
  return { from, end, days: daysBetween(from, to) + 1, today: showsToday ? today : null };
}

const share = (days, scale) => `${(100 * days) / scale.days}%`;

export function ScaleLegend({ scale }) {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.legend}>
      <Text variant="small" tone="muted" style={styles.range}>
        {formatDateRange(scale.from, scale.end, i18n.language, { year: true })}
      </Text>
      {scale.today && (
        <>
          <View style={styles.mark} />
          <Text variant="small" tone="muted">
            {t('schedule.today')}
          </Text>
        </>
      )}
    </View>
  );
}

export function StageBar({ stage, scale, color }) {
  const left = share(daysBetween(scale.from, stage.startDate), scale);
  const width = share(daysBetween(stage.startDate, stage.endDate) + 1, scale);
  const todayAt = scale.today && share(daysBetween(scale.from, scale.today) + 0.5, scale);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { left, width, backgroundColor: color }]} />
      {todayAt && <View style={[styles.mark, styles.today, { left: todayAt }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  range: { flex: 1 },
  track: { height: 8, borderRadius: radius.xs, backgroundColor: colors.sunken },
  bar: { position: 'absolute', height: 8, minWidth: 4, borderRadius: radius.xs },
  mark: { width: 2, height: 16, backgroundColor: colors.text },
  today: { position: 'absolute', top: -4, marginLeft: -1 },
});
