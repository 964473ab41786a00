import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, tones } from '@/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ICONS = { danger: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** A tinted message. `tone` is a key of `tones`, and `action` is `{ label, onPress }`. */
export function Notice({ tone = 'info', icon, action, style, children, ...props }) {
  const { ground, text: color } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: ground }, style]}
      {...props}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={color} />
      <Text variant="small" style={[styles.text, { color }]}>
        {children}
      </Text>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Text variant="label" style={[styles.actionLabel, { color }]}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  text: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
