import { InfiniteQueryObserver } from '@tanstack/react-query';
import { feedQuery } from './feedQuery';
import { queryClient } from './queryClient';

const POLL_MS = 30_000;

/**
 * The local PushGateway, which needs no vendor. It watches the feed's query, so it hears of a row
 * from its own polling and from any other refetch, such as after a socket's hint.
 */
function createLocalGateway() {
  const handlers = new Set();

  return {
    /** Starts delivery for the signed-in user, and returns the function that stops it. */
    register() {
      const seen = new Set();
      // The time of the newest row at the start. What the device had stored does not count.
      let startsAt;
      const observer = new InfiniteQueryObserver(queryClient, {
        ...feedQuery,
        refetchInterval: POLL_MS,
        refetchOnMount: 'always',
      });

      return observer.subscribe(({ data, isSuccess, isFetchedAfterMount }) => {
        if (!isSuccess || !isFetchedAfterMount) return;
        const unseen = data.pages[0].notifications.filter(({ id }) => !seen.has(id));
        for (const { id } of unseen) seen.add(id);
        if (startsAt === undefined) {
          startsAt = unseen[0]?.at ?? '';
          return;
        }
        // An old row is unseen too when it moves up from a later page.
        for (const row of unseen.filter(({ at, readAt }) => at >= startsAt && !readAt).reverse()) {
          handlers.forEach((handler) => handler(row));
        }
      });
    },

    /** Calls `handler(row)` once for each new row, oldest first. Returns the way to stop it. */
    onNotification(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

export const PushGateway = createLocalGateway();
