import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One of a row of Pills or Chips. It looks 36 high, inside a full-size touch target. */
export function Chip({ label, icon, count, selected, ...props }) {
  const tone = selected ? 'text' : 'muted';
  return (
    <Tappable style={styles.target} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
        {count != null && (
          <Text variant="small" tone={tone} tabular>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  chip: {
    minHeight: sizes.touch - space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
