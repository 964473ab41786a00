import { atom } from 'nanostores';
import { useEffect } from 'react';
import { useStore } from '@/utils/useStore';
import { useIsTopLayer } from './layers';

const content = atom(null);

/** Has its children drawn by the topmost open sheet, or in place if there is none. Mount only one. */
export function AboveSheets({ children }) {
  useEffect(() => {
    content.set(children);
    return () => content.set(null);
  }, [children]);
  return useIsTopLayer(undefined) ? children : null;
}

export function AboveSheetsHost({ layer }) {
  const children = useStore(content);
  return useIsTopLayer(layer) ? children : null;
}
