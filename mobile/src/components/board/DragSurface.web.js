// The browser's own events. Gesture Handler measures the page at each move, and together with
// React's dispatch that takes a third of a slow phone's frame.
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOLD_MS } from './createDrag';

const MOUSE_SLOP = 6;
const FINGER_SLOP = 10;

/** Follows a pointer from going `down` to its end. Gives a function that gives it up sooner. */
function followPointer(surface, drag, down) {
  const { left, top } = surface.getBoundingClientRect();
  const pointOf = ({ clientX, clientY }) => ({ x: clientX - left, y: clientY - top });
  const isMouse = down.pointerType === 'mouse';
  const hold = isMouse ? undefined : setTimeout(() => drag.pickUp(pointOf(down)), HOLD_MS);
  const listeners = new AbortController();
  const options = { capture: true, passive: false, signal: listeners.signal };

  const ending = (finish) => () => {
    clearTimeout(hold);
    listeners.abort();
    finish();
  };

  function keepFromPage(event) {
    if (!drag.isActive()) return;
    if (event.cancelable) event.preventDefault();
    event.stopPropagation();
  }

  function move(event) {
    const distance = Math.hypot(event.clientX - down.clientX, event.clientY - down.clientY);
    if (drag.isActive()) drag.carry(pointOf(event));
    else if (isMouse && distance > MOUSE_SLOP) drag.pickUp(pointOf(event));
    else if (distance > FINGER_SLOP) clearTimeout(hold);
    keepFromPage(event);
  }

  drag.aim(pointOf(down));
  window.addEventListener('pointermove', move, options);
  window.addEventListener('pointerup', ending(drag.drop), options);
  window.addEventListener('pointercancel', ending(drag.cancel), options);
  window.addEventListener('touchmove', keepFromPage, options);
  // A touch stays with the element it began on, even once a long column has unmounted that.
  down.target.addEventListener('touchmove', keepFromPage, options);
  // A mouse's menu takes its release away. A finger's would open in place of the drag.
  const onMenu = isMouse ? ending(drag.cancel) : (event) => event.preventDefault();
  window.addEventListener('contextmenu', onMenu, options);
  return ending(drag.cancel);
}

function watchPointers(surface, drag) {
  const listeners = new AbortController();
  const options = { passive: false, signal: listeners.signal };
  const early = { ...options, capture: true };
  let giveUp, hasDropped;
  function start(event) {
    giveUp?.();
    if (event.isPrimary && event.button === 0) giveUp = followPointer(surface, drag, event);
  }
  surface.addEventListener('pointerdown', start, options);
  // A browser follows a drop with a click, which on a busy phone may come long after it.
  window.addEventListener('pointerup', () => void (hasDropped = drag.isActive()), early);
  const keepFromCard = (click) => hasDropped && click.detail > 0 && click.stopPropagation();
  surface.addEventListener('click', keepFromCard, early);
  // A scroll can be prevented only where such a listener was in place before the touch began.
  surface.addEventListener('touchmove', () => {}, options);
  return () => {
    giveUp?.();
    listeners.abort();
  };
}

/** A finger holds a card before it drags, since a swipe scrolls. A mouse drags at once. */
export function DragSurface({ drag, style, ...props }) {
  const surface = useRef(null);
  useEffect(() => watchPointers(surface.current, drag), [drag]);
  return <View ref={surface} style={[style, styles.surface]} {...props} />;
}

const styles = StyleSheet.create({ surface: { userSelect: 'none', touchAction: 'manipulation' } });
