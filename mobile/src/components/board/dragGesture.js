import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';

const HOLD_MS = 300;
const MOUSE_SLOP = 6;

/** A finger holds a card before it drags, since a swipe scrolls. A mouse drags at once. */
export function dragGesture(drag) {
  const pan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(drag.aim)
      .onStart(drag.pickUp)
      .onUpdate(drag.carry)
      .onEnd((_event, isReleased) => (isReleased ? drag.drop() : drag.cancel()));

  const hold = pan().activateAfterLongPress(HOLD_MS).withTestId('card-drag');
  if (Platform.OS !== 'web') return hold;

  const mouse = pan()
    .minDistance(MOUSE_SLOP)
    .onTouchesDown(({ pointerType }, gesture) => {
      if (pointerType !== PointerType.MOUSE) gesture.fail();
    });
  return Gesture.Race(hold, mouse);
}
