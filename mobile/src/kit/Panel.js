import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '@/theme';
import { Tappable } from './Tappable';

/** The white card. With `onPress` it is one button, so it must hold no other. */
export function Panel({ style, ...props }) {
  const Box = props.onPress ? Tappable : View;
  return <Box style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.card,
    gap: space.sm,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
});
