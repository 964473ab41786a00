import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '@/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const INK = { primary: 'text', secondary: 'text', danger: 'danger', plain: 'link' };

/** A busy button ignores presses but is not disabled, so it keeps the keyboard's focus. */
export function Button({
  title,
  icon,
  variant = 'primary',
  busy,
  compact,
  onPress,
  style,
  ...props
}) {
  const tone = INK[variant];
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && icon && <Icon name={icon} tone={tone} size={compact ? 18 : 20} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} style={styles.title}>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md, gap: space.xs },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.sunken, borderWidth: 1, borderColor: colors.line },
  danger: { backgroundColor: tones.danger.ground },
  title: { flexShrink: 1, textAlign: 'center' },
});
