import { DOUBLE_TAP } from './doubleTap';

let last = null;

/** False for the second half of a double tap, whatever has come under the finger meanwhile. */
export function admitTap(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  // A keyboard and a screen reader press at no point.
  if (!pageX) return true;
  const isSecond =
    last &&
    timestamp - last.timestamp < DOUBLE_TAP.ms &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.points;
  if (!isSecond) last = { pageX, pageY, timestamp };
  return !isSecond;
}
