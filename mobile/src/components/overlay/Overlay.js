import { useDeferredValue } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import { useVisibleArea } from './useVisibleArea';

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
      <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} style={styles.scrim} />
      <View style={[styles.area, area]}>{ready && children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  start: { outlineWidth: 0 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  area: { pointerEvents: 'box-none' },
});
