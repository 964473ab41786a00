import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '@/theme';

/** `value` runs from 0 to 1. Without a `label` the bar only illustrates the figures beside it. */
export function ProgressBar({ value, tone = 'accent', label, style }) {
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].edge }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.line },
  fill: { height: '100%', borderRadius: radius.round },
});
