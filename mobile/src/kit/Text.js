import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from '@/theme';

/** `variant` is a key of `typography`, and `tone` a key of `colors`. */
export function Text({ variant = 'body', tone = 'text', tabular, style, ...props }) {
  return (
    <NativeText
      {...props}
      style={[styles.text, variants[variant], inks[tone], tabular && styles.tabular, style]}
    />
  );
}

const variants = StyleSheet.create(typography);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
const styles = StyleSheet.create({
  // A phone's defaults. In a browser a long word would push a sum beside it off the screen.
  text: { minWidth: 0, maxWidth: '100%', flexShrink: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
