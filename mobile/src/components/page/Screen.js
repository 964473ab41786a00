import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FormScrollView } from '@/kit/FormScrollView';
import { colors, sizes, space } from '@/theme';
import { SCROLLS_BY_KEYBOARD } from '@/utils/scrollsByKeyboard';
import { SyncBanner } from '../sync/SyncBanner';
import { StrandedText } from './StrandedText';

/**
 * A page. `header` and `footer` stay put while `scroll` moves the content between them.
 * Inside another Screen, pass `edges={[]}`. The outer one has the sync banner, which does not
 * lead to "Not sent" from the page that `listsProblems`.
 */
export function Screen({
  header,
  footer,
  scroll,
  scrollProps,
  edges = ['top', 'left', 'right'],
  contentStyle,
  listsProblems,
  children,
}) {
  const isOuter = edges.includes('top');
  return (
    <SafeAreaView edges={edges} style={styles.page}>
      {/* A browser resizes the page. A phone's window is edge to edge, and keeps its size. */}
      <KeyboardAvoidingView
        behavior={Platform.OS !== 'web' && isOuter ? 'padding' : undefined}
        style={styles.fill}
      >
        {header}
        {isOuter && <SyncBanner listsProblems={listsProblems} />}
        {isOuter && <StrandedText />}
        {scroll ? (
          <FormScrollView
            {...SCROLLS_BY_KEYBOARD}
            {...scrollProps}
            contentContainerStyle={[styles.column, contentStyle]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.xxxl + space.lg,
  },
});
