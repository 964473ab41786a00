import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's back button calls `onBack` instead of leaving the screen. */
export function useSystemBack(active, onBack) {
  const answer = useEffectEvent(onBack);

  useEffect(() => {
    if (!active) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      answer();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
