import { Suspense } from 'react';
import { DocumentsView } from '@/components/files/lazyParts';
import { Spinner } from '@/kit/Spinner';

export default function DocumentsScreen() {
  return (
    <Suspense fallback={<Spinner />}>
      <DocumentsView />
    </Suspense>
  );
}
