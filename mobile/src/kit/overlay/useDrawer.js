import { Drawer } from './Drawer';

/** Phones have the bottom sheet in their one bundle; the web twin fetches it. */
export const useDrawer = () => Drawer;

export function usePrefetchedDrawer() {}
