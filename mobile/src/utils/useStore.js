import { useSyncExternalStore } from 'react';

/** An atom's value. With `select`, the component is drawn again only when what that picks changes. */
export const useStore = (store, select) =>
  useSyncExternalStore(store.listen, select ? () => select(store.get()) : store.get);
