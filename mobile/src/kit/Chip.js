import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

// Below this, the six sections fit in a row only in a smaller type.
const ROOMY_WIDTH = 385;

/** One of a row of Pills or Chips. It looks 36 high, inside a full-size touch target. */
export function Chip({ label, icon, count, selected, joined, ...props }) {
  const isTight = useWindowDimensions().width < ROOMY_WIDTH && joined;
  const tone = selected ? 'text' : 'muted';
  return (
    <Tappable style={[styles.target, joined && styles.stretched]} {...props}>
      <View style={[styles.chip, joined && styles.joined, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant={isTight ? 'badge' : 'label'} tone={tone} style={styles.label}>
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
  stretched: { flexGrow: 1 },
  joined: { paddingHorizontal: 6 },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
