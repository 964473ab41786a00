import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isOnline } from '@/config/network';

/** Whether the server can be reached. Outside a component, ask React Query's `onlineManager`. */
export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
