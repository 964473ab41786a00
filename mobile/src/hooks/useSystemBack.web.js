import { useEffect, useEffectEvent } from 'react';
import { askBeforeUnload } from '@/utils/askBeforeUnload';

/**
 * While `active`, the browser's Back calls `onBack` instead of leaving the screen, and a reload
 * asks first. A browser without the Navigation API leaves, as does a second Back in a row.
 */
export function useSystemBack(active, onBack) {
  const answer = useEffectEvent(onBack);

  useEffect(() => {
    if (!active) return;
    const holdBack = (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      if (event.defaultPrevented) return;
      event.preventDefault();
      answer();
    };
    window.navigation?.addEventListener('navigate', holdBack);
    const stopAsking = askBeforeUnload(() => true);
    return () => {
      window.navigation?.removeEventListener('navigate', holdBack);
      stopAsking();
    };
  }, [active]);
}
