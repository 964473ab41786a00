import { useEffect, useState } from 'react';

/** Whether `condition` has held for `ms` milliseconds without a break. */
export function useHasLasted(condition, ms) {
  const [hasLasted, setLasted] = useState(false);
  if (hasLasted && !condition) setLasted(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => clearTimeout(timer);
  }, [condition, ms]);
  return hasLasted;
}
