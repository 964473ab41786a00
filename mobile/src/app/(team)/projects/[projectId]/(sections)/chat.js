import { Suspense } from 'react';
import { ChatView } from '@/components/files/lazyParts';
import { Spinner } from '@/kit/Spinner';

export default function ChatScreen() {
  return (
    <Suspense fallback={<Spinner />}>
      <ChatView />
    </Suspense>
  );
}
