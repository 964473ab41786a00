import { atom } from 'nanostores';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space } from '@/theme';
import { useStore } from '@/utils/useStore';
import { IconButton } from './IconButton';
import { useIsTopLayer } from './overlay/layers';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SHORT_MS = 4000;
const LONG_MS = 10_000;
// Clears the tab bar and a BottomBar.
const BOTTOM_OFFSET = 96;

const shown = atom(null);

export const hideToast = () => shown.set(null);

/** Shows `{ text, action?: { label, onPress }, tone? }` in place of the last toast. */
export function showToast(toast) {
  shown.set({ ...toast });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
}

function Toast({ toast }) {
  const { t } = useTranslation();
  const { text, action, tone } = toast;

  useEffect(() => {
    const needsTime = toast.action || toast.tone === 'danger';
    const timer = setTimeout(hideToast, needsTime ? LONG_MS : SHORT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    hideToast();
    action.onPress();
  };

  return (
    <View style={[styles.toast, styles[tone]]}>
      <Text tone="inverse" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Tappable onPress={act} style={styles.action}>
          <Text variant="strong" tone={styles[tone] ? 'inverse' : 'accent'}>
            {action.label}
          </Text>
        </Tappable>
      )}
      <IconButton
        icon="close"
        variant="plain"
        tone="inverse"
        label={t('common.hideToast')}
        onPress={hideToast}
      />
    </View>
  );
}

/** Mount once at the root. Each Sheet has its own, at the top, clear of its buttons. */
export function ToastHost({ layer }) {
  const toast = useStore(shown);
  const onTop = useIsTopLayer(layer);
  const { top, bottom } = useSafeAreaInsets();
  const place = layer ? { top: top + space.sm } : { bottom: bottom + BOTTOM_OFFSET };

  return (
    <View aria-live="polite" style={[styles.host, place]}>
      {toast && onTop && <Toast toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadows.raised,
    width: '100%',
    maxWidth: sizes.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  danger: { backgroundColor: colors.danger },
  warning: { backgroundColor: colors.warning },
  success: { backgroundColor: colors.success },
  text: { flex: 1, paddingVertical: space.md },
  action: { minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: space.sm },
});
