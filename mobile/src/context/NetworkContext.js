import '@/config/network';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

/** Whether the server can be reached. Outside a component, ask React Query's `onlineManager`. */
export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
