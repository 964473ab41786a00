import { useSyncExternalStore } from 'react';

/** A value that plain functions can set and components can watch with `useStore`. */
export function createStore(initial) {
  let value = initial;
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** With `select`, the component is drawn again only when what that picks has changed. */
export const useStore = (store, select) =>
  useSyncExternalStore(store.subscribe, select ? () => select(store.get()) : store.get);
