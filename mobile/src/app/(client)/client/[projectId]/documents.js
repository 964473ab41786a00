import { useTranslation } from 'react-i18next';
import { ClientScreen } from '@/components/client/ClientScreen';
import { DocumentsView } from '@/components/files/lazyParts';

export default function ClientDocumentsScreen() {
  const { t } = useTranslation();
  return (
    <ClientScreen title={t('projects.section.documents')}>
      <DocumentsView />
    </ClientScreen>
  );
}
