import { lazy, Suspense } from 'react';
import { Spinner } from '@/kit/Spinner';

// Two routes show it, and the project list is in the script that every first visit loads.
const ClientHome = lazy(async () => ({ default: (await import('./ClientHome')).ClientHome }));

export function LazyHome(props) {
  return (
    <Suspense fallback={<Spinner />}>
      <ClientHome {...props} />
    </Suspense>
  );
}
