// Between the refetches of a burst, so that the screen has time for the user's finger.
const REST_MS = 150;

/**
 * Gives `refetch(queryKey)`, for news that may come faster than replies do. It starts at once and
 * never cancels a request; news that comes while one is out is followed by one more.
 */
export function createRefetcher(queryClient) {
  const runs = new Map();

  return async function refetch(queryKey) {
    const name = JSON.stringify(queryKey);
    if (runs.has(name)) {
      runs.get(name).isBehind = true;
      return;
    }
    const run = { isBehind: queryClient.isFetching({ queryKey }) > 0 };
    runs.set(name, run);
    const invalidate = () => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    await invalidate();
    while (run.isBehind) {
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
      run.isBehind = queryClient.isFetching({ queryKey }) > 0;
      await invalidate();
    }
    runs.delete(name);
  };
}
