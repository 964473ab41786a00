import { Suspense } from 'react';
import { ChatView } from '@/components/files/lazySections';
import { Spinner } from '@/components/Spinner';

export default function ChatScreen() {
  return (
    <Suspense fallback={<Spinner />}>
      <ChatView />
    </Suspense>
  );
}
