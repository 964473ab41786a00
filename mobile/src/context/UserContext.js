import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { tick } from '@/config/clock';
import { queryClient } from '@/config/queryClient';
import { session } from '@/config/session';
import { restoreLanguage } from '@/hooks/useLanguage';
import { outbox } from '@/sync';
import { useStore } from '@/utils/useStore';

const UserContext = createContext(null);

/** The signed-in user, or null. */
export const useUser = () => use(UserContext);

/** Says who is signed in, and holds the screens back until their unsent edits have been read. */
export function UserProvider({ children }) {
  const user = useStore(session)?.user ?? null;
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    Promise.allSettled([restoreLanguage(), outbox.ready()]).then(() => setReady(true));
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);

  // Or a browser may erase the sign-in and the unsent edits of a site that is seldom opened.
  const isSignedIn = Boolean(user);
  useEffect(() => {
    if (isSignedIn) globalThis.navigator?.storage?.persist?.();
  }, [isSignedIn]);

  return (
    <QueryClientProvider client={queryClient}>
      <UserContext value={user}>{isReady && children}</UserContext>
    </QueryClientProvider>
  );
}
