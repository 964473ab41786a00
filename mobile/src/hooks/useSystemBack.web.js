import { useEffect, useEffectEvent } from 'react';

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
    const askFirst = (event) => event.preventDefault();
    window.navigation?.addEventListener('navigate', holdBack);
    window.addEventListener('beforeunload', askFirst);
    return () => {
      window.navigation?.removeEventListener('navigate', holdBack);
      window.removeEventListener('beforeunload', askFirst);
    };
  }, [active]);
}
