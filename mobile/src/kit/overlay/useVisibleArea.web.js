import { useSyncExternalStore } from 'react';

function subscribe(listener) {
  const events = ['resize', 'scroll'];
  events.forEach((name) => visualViewport.addEventListener(name, listener));
  return () => events.forEach((name) => visualViewport.removeEventListener(name, listener));
}

/** The style of a box that ends at the keyboard, which Safari lays over the page. */
export function useVisibleArea() {
  const top = useSyncExternalStore(subscribe, () => visualViewport.offsetTop);
  const height = useSyncExternalStore(subscribe, () => visualViewport.height);
  return { top, height };
}
