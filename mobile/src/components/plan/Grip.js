import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export { GestureHandlerRootView as GripArea } from 'react-native-gesture-handler';

/** A view that is dragged up and down, within a GripArea. `onEnd` is told whether it was let go. */
export function Grip({ name, onStart, onCarry, onEnd, ...view }) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .withTestId(name)
    .onStart(onStart)
    .onUpdate(({ translationY }) => onCarry(translationY))
    .onEnd((_event, isReleased) => onEnd(isReleased));
  return (
    <GestureDetector gesture={pan}>
      <View {...view} />
    </GestureDetector>
  );
}
