import { atom } from 'nanostores';
import { useEffect, useId } from 'react';
import { useStore } from '@/utils/useStore';

// A modal window covers the whole app, traps focus, and on iOS lets only itself present another.
// So toasts and questions are drawn by the topmost open sheet, or by the root if there is none.
const layers = atom([]);

/** Registers an open sheet, and returns its id. */
export function useLayer() {
  const id = useId();
  useEffect(() => {
    layers.set([...layers.get(), id]);
    return () => layers.set(layers.get().filter((other) => other !== id));
  }, [id]);
  return id;
}

/** The root's layer is `undefined`. */
export const useIsTopLayer = (layer) => useStore(layers).at(-1) === layer;
