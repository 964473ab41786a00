import { addDays, daysBetween } from '@turnkey/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/kit/Text';
import { colors, radius, space } from '@/theme';
import { SLIPPED, share, TodayLabel, todayOffset } from './TimeScale';

/** The room that a desk's row keeps on either side of its bar, and that the scale takes above. */
export const CHART = { left: 320, right: 28, head: 48 };

const LABEL_WIDTH = 60;

const monthOf = (date) => `${date.slice(0, 8)}01`;
const monthAfter = (date) => monthOf(addDays(monthOf(date), 31));

/** A scale widened to whole months. */
export function inMonths(scale) {
  const from = monthOf(scale.from);
  const until = monthAfter(addDays(scale.from, scale.days - 1));
  const months = [];
  for (let month = from; month < until; month = monthAfter(month)) months.push(month);
  return { ...scale, from, days: daysBetween(from, until), months };
}

/** Lies under a phase's rows: a line and a name for each month that has room, and today. */
export function MonthScale({ scale }) {
  const names = useTranslation().t('schedule.months').split(' ');
  const [width, setWidth] = useState(8 * LABEL_WIDTH);
  const step = Math.ceil((scale.months.length * LABEL_WIDTH) / Math.max(width, LABEL_WIDTH));
  const shown = scale.months.filter(
    (_, index, all) => index % step === 0 && index + step <= all.length,
  );

  return (
    <View style={styles.scale} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {shown.map((month, index) => {
        const [year, number] = month.split('-');
        return (
          <View
            key={month}
            style={[styles.month, { left: share(daysBetween(scale.from, month), scale) }]}
          >
            <Text aria-hidden variant="caption" tone="muted">
              {shown[index - 1]?.startsWith(year)
                ? names[number - 1]
                : `${names[number - 1]}\u00a0${year}`}
            </Text>
          </View>
        );
      })}
      {scale.today && (
        <>
          <TodayLabel scale={scale} />
          <View style={[styles.today, { left: share(todayOffset(scale), scale) }]} />
        </>
      )}
    </View>
  );
}

export function SlipLegend() {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <View style={[styles.swatch, SLIPPED]} />
      <Text variant="caption" tone="muted">
        {t('schedule.slippedDays')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', top: 0, bottom: 0, left: CHART.left, right: CHART.right },
  month: {
    position: 'absolute',
    top: CHART.head - space.xl,
    bottom: 0,
    paddingLeft: space.xs,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  today: {
    position: 'absolute',
    top: CHART.head - space.xs,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: 20, height: 12, borderRadius: radius.xs },
});
