import { atom } from 'nanostores';
import { useEffect } from 'react';
import { afterFirstScreen } from '@/config/afterFirstScreen';
import { useStore } from '@/utils/useStore';
import { Dialog } from './Dialog';

const drawer = atom(null);

// Without a connection to fetch it, forms still open, as dialogs.
const load = () =>
  import('./Drawer').then(
    ({ Drawer }) => drawer.set(Drawer),
    () => drawer.set(Dialog),
  );

/** Kept out of the first load, but fetched before it is needed or the connection drops. */
export function usePrefetchedDrawer() {
  useEffect(() => afterFirstScreen(load), []);
}

/** The bottom sheet's component, or null while it loads. */
export function useDrawer() {
  const Drawer = useStore(drawer);
  useEffect(() => {
    if (!Drawer) load();
  }, [Drawer]);
  return Drawer;
}
