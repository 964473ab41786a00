import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { HOLD_MS } from './createDrag';

const holdAndPan = (drag) =>
  Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_MS)
    .onBegin(drag.aim)
    .onStart(drag.pickUp)
    .onUpdate(drag.carry)
    .onEnd((_event, isReleased) => (isReleased ? drag.drop() : drag.cancel()))
    .withTestId('card-drag');

/** Tells `drag` what a finger does. It holds a card before it drags, since a swipe scrolls. */
export function DragSurface({ drag, ...props }) {
  const [gesture] = useState(() => holdAndPan(drag));
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} {...props} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
