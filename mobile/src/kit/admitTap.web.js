import { DOUBLE_TAP } from './doubleTap';

/**
 * Covers the place of a tap for a moment. The second half of a double tap lands on the cover, and
 * not on whatever has come under the finger, so every tap that does arrive is a first one.
 */
export function admitTap({ nativeEvent: { clientX, clientY, detail } = {} }) {
  // A keyboard and a screen reader count no clicks.
  if (!detail) return true;
  const { ms, points } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 2147483647; cursor: pointer; padding: ${points}px;
    left: ${clientX - points}px; top: ${clientY - points}px; touch-action: manipulation;
    -webkit-tap-highlight-color: transparent`;
  // Or the focus would leave the field that the first tap gave it to.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  cover.animate(null, ms).onfinish = () => cover.remove();
  return true;
}
