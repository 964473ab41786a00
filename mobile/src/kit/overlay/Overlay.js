import { useDeferredValue } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import { useVisibleArea } from './useVisibleArea';

export function Scrim({ clear, onPress }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[styles.cover, !clear && styles.dim]}
    />
  );
}

/**
 * An Overlay that is drawn inside another's window. When iOS is told to close two windows at once
 * it closes only the inner one, and the other goes on taking every touch.
 */
export function InnerOverlay({ label, onRequestClose, children }) {
  return (
    <View aria-modal aria-label={label} onAccessibilityEscape={onRequestClose} style={styles.cover}>
      <Scrim onPress={onRequestClose} />
      {children}
    </View>
  );
}

/** A modal window over a dimmed page. Escape, Android's back and a tap outside ask to close it. */
export function Overlay({ label, onRequestClose, children }) {
  const area = useVisibleArea();
  // The web's Modal notes where to return the focus when it mounts. A field with autoFocus must
  // come a render later, or it is the one noted.
  const ready = useDeferredValue(true, Platform.OS !== 'web');

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {/* Takes the first focus, so that opening neither raises a keyboard nor arms a button. */}
      <View tabIndex={-1} style={styles.start} />
      <Scrim onPress={onRequestClose} />
      <View style={[styles.area, area]}>{ready && children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  start: { outlineWidth: 0 },
  dim: { backgroundColor: colors.scrim },
  cover: { position: 'absolute', inset: 0 },
  area: { pointerEvents: 'box-none' },
});
