import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientScreen } from '@/components/client/ClientScreen';

// A plain import would move the team's section into the script that every first visit loads.
const Budget = lazy(() => import('@/app/(team)/projects/[projectId]/(sections)/budget'));

export default function ClientBudgetScreen() {
  const { t } = useTranslation();
  return (
    <ClientScreen fullWidth title={t('projects.section.budget')}>
      <Budget />
    </ClientScreen>
  );
}
