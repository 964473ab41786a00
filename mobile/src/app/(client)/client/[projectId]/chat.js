import { useTranslation } from 'react-i18next';
import { ClientScreen } from '@/components/client/ClientScreen';
import { ChatView } from '@/components/files/lazyParts';

export default function ClientChatScreen() {
  const { t } = useTranslation();
  return (
    <ClientScreen title={t('projects.section.chat')}>
      <ChatView />
    </ClientScreen>
  );
}
