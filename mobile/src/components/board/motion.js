import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from '@/utils/useStore';

export { useSharedValue as usePoint } from 'react-native-reanimated';

/** A view moved down by `shiftOf` the store's value: over `duration` ms, or at once if that is 0. */
export function Shifted({ store, shiftOf, duration, onHeight, style, ...props }) {
  const shift = useStore(store, shiftOf);
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateY: duration > 0 ? withTiming(shift, { duration }) : shift }],
  }));
  const measure = ({ nativeEvent }) => onHeight?.(nativeEvent.layout.height);
  return <Animated.View onLayout={measure} style={[style, shifted]} {...props} />;
}

/** A view that follows a `point` from `usePoint` without being drawn again. */
export function Following({ point, style, ...props }) {
  const placed = useAnimatedStyle(() => {
    const { x, y } = point.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[style, placed]} {...props} />;
}
