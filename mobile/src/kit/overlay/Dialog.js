import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '@/theme';
import { FormScrollView } from '../FormScrollView';

/** A centred box whose content scrolls between its `header` and `footer`. */
export function Dialog({ header, footer, width = sizes.dialog, contentStyle, children }) {
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={styles.centre}
    >
      <View style={[styles.dialog, { maxWidth: width }]}>
        {header}
        <FormScrollView contentContainerStyle={contentStyle}>{children}</FormScrollView>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    ...shadows.raised,
    width: '100%',
    flexShrink: 1,
    marginVertical: space.xxxl,
    padding: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
});
