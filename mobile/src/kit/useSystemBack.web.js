import { useEffect, useEffectEvent } from 'react';
import { askBeforeUnload } from '@/utils/askBeforeUnload';

// As on Android, the latest one answers: a sheet, and not the screen under it.
const guards = [];

/**
 * While `active`, the browser's Back calls `onBack` instead of leaving the screen, and a reload
 * asks first unless it `losesNothing`. A browser without the Navigation API leaves, as does a second
 * Back in a row.
 */
export function useSystemBack(active, onBack, { losesNothing } = {}) {
  const answer = useEffectEvent(onBack);

  useEffect(() => {
    if (!active) return;
    const holdBack = (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      if (guards.at(-1) !== holdBack) return;
      event.preventDefault();
      answer();
    };
    guards.push(holdBack);
    window.navigation?.addEventListener('navigate', holdBack);
    const stopAsking = askBeforeUnload(() => !losesNothing);
    return () => {
      guards.splice(guards.indexOf(holdBack), 1);
      window.navigation?.removeEventListener('navigate', holdBack);
      stopAsking();
    };
  }, [active, losesNothing]);
}
