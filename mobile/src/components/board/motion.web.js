// In a browser Reanimated computes every frame on the page's one thread. CSS moves these off it.
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from '@/utils/createStore';

export const usePoint = (initial) => useState(() => createStore(initial))[0];

export function Shifted({ shift, duration, style, ...props }) {
  const transform = shift === 0 ? 'none' : `translateY(${shift}px)`;
  const shifted = { transform, transitionDuration: `${duration}ms` };
  return <View style={[style, styles.shifted, shifted]} {...props} />;
}

export function Following({ point, tilt, style, ...props }) {
  const view = useRef(null);
  useLayoutEffect(() => {
    function place() {
      const { x, y } = point.get();
      view.current.style.transform = `translate(${x}px, ${y}px) rotate(${tilt})`;
    }
    place();
    return point.subscribe(place);
  }, [point, tilt]);
  return <View ref={view} style={[style, styles.following]} {...props} />;
}

const styles = StyleSheet.create({
  shifted: { transitionProperty: 'transform', transitionTimingFunction: 'ease-in-out' },
  following: { willChange: 'transform' },
});
