import '@/config/network';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { tick } from '@/config/clock';
import { queryClient } from '@/config/queryClient';
import { session } from '@/config/session';
import { restoreLanguage } from '@/hooks/useLanguage';
import { outbox } from '@/sync';
import { useStore } from '@/utils/createStore';

const UserContext = createContext(null);

/** The signed-in user, or null. */
export const useUser = () => use(UserContext);

/** Says who is signed in, and sees to it that nobody is shown what was fetched for another. */
export function UserProvider({ children }) {
  const user = useStore(session)?.user ?? null;
  const [isReady, setReady] = useState(false);
  const userId = user?.id;

  useEffect(() => {
    restoreLanguage().finally(() => setReady(true));
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (!userId) return;
    return () => {
      queryClient.clear();
      outbox.forget(() => true);
    };
  }, [userId]);

  return (
    <QueryClientProvider client={queryClient}>
      <UserContext value={user}>{isReady && children}</UserContext>
    </QueryClientProvider>
  );
}
