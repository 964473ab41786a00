import { Suspense } from 'react';
import { DocumentsView } from '@/components/files/lazySections';
import { Spinner } from '@/components/Spinner';

export default function DocumentsScreen() {
  return (
    <Suspense fallback={<Spinner />}>
      <DocumentsView />
    </Suspense>
  );
}
