import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, style, ...props }) {
  return (
    <Tappable
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      {...props}
    >
      <View style={styles.label}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldLine },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.surface },
});
