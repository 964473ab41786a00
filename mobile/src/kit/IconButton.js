import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '@/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** `variant` is `secondary` (a grey circle), `primary` (amber) or `plain` (no ground). */
export function IconButton({ icon, label, variant = 'secondary', tone = 'text', style, ...props }) {
  return (
    <Tappable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={22} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.sunken },
});
