import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { awaitedLink } from '@/utils/awaitedLink';

/** Once sign-in is over, opens the link that it interrupted. */
export function AwaitedLink({ isSignedIn }) {
  const pathname = usePathname();
  const wasInterrupted = useRef(false);

  useEffect(() => {
    if (!isSignedIn) wasInterrupted.current = true;
    // Sign-in ends on the project list, which Back from the target then leads to.
    if (!isSignedIn || pathname === '/sign-in') return;
    const link = awaitedLink.get();
    if (link && wasInterrupted.current) router.push(link);
    // It is kept while its page is open, since a stored sign-in may yet turn out to have expired.
    if (wasInterrupted.current || pathname === '/') awaitedLink.set(null);
    wasInterrupted.current = false;
  }, [isSignedIn, pathname]);

  return null;
}
