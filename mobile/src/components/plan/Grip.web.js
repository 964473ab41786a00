// The browser's own events. Shared with the sheet's script, Gesture Handler would join the first load.
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

export const GripArea = View;

export function Grip({ name: _name, onStart, onCarry, onEnd, style, ...view }) {
  const startY = useRef(null);

  function start(event) {
    if (!event.isPrimary || event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    startY.current = event.clientY;
    onStart();
  }

  function end(isReleased) {
    if (startY.current === null) return;
    startY.current = null;
    onEnd(isReleased);
  }

  return (
    <View
      {...view}
      style={[style, styles.grip]}
      onPointerDown={start}
      onPointerMove={({ clientY }) => startY.current !== null && onCarry(clientY - startY.current)}
      onPointerUp={() => end(true)}
      onPointerCancel={() => end(false)}
    />
  );
}

const styles = StyleSheet.create({ grip: { touchAction: 'none', userSelect: 'none' } });
