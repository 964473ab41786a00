// In a browser Reanimated computes every frame on the page's one thread. CSS moves these off it.
import { atom } from 'nanostores';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const usePoint = (initial) => useState(() => atom(initial))[0];

/** A ref for a view whose transform follows `store` without the view being drawn again. */
function useTransform(store, transformOf) {
  const view = useRef(null);
  useLayoutEffect(() => {
    let applied;
    function apply() {
      const transform = transformOf(store.get());
      if (transform !== applied) view.current.style.transform = transform;
      applied = transform;
    }
    apply();
    return store.listen(apply);
  }, [store, transformOf]);
  return view;
}

export function Shifted({ store, shiftOf, duration, onHeight, style, ...props }) {
  const view = useTransform(store, (value) => {
    const shift = shiftOf(value);
    return shift === 0 ? 'none' : `translateY(${shift}px)`;
  });
  // `onLayout` would measure the view and all its ancestors again, each view in a task of its own.
  useEffect(() => {
    if (!onHeight) return;
    const observer = new ResizeObserver(([{ borderBoxSize }]) =>
      onHeight(borderBoxSize[0].blockSize),
    );
    observer.observe(view.current);
    return () => observer.disconnect();
  }, [view, onHeight]);
  const timing = { transitionDuration: `${duration}ms` };
  return <View ref={view} style={[style, styles.shifted, timing]} {...props} />;
}

export function Following({ point, style, ...props }) {
  const view = useTransform(point, ({ x, y }) => `translate(${x}px, ${y}px)`);
  return <View ref={view} style={[style, styles.following]} {...props} />;
}

const styles = StyleSheet.create({
  shifted: { transitionProperty: 'transform', transitionTimingFunction: 'ease-in-out' },
  following: { willChange: 'transform' },
});
