import { useDeferredValue } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import { useHasLasted } from '../useHasLasted';
import { useVisibleArea } from './useVisibleArea';

const DOUBLE_TAP_MS = 350;

/**
 * A modal window over a dimmed page. Escape, Android's back and a tap outside ask to close it.
 * If `shielded`, it ignores the second half of the double tap that opened it.
 */
export function Overlay({ label, shielded, onRequestClose, children }) {
  const area = useVisibleArea();
  const isPastDoubleTap = useHasLasted(shielded, DOUBLE_TAP_MS);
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
      <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} style={styles.scrim} />
      <View style={[styles.area, area]}>{ready && children}</View>
      {shielded && !isPastDoubleTap && <View style={styles.shield} />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  start: { outlineWidth: 0 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  shield: { position: 'absolute', inset: 0 },
  area: { pointerEvents: 'box-none' },
});
