import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientScreen } from '@/components/client/ClientScreen';

// A plain import would move the team's section into the script that every first visit loads.
const Schedule = lazy(() => import('@/app/(team)/projects/[projectId]/(sections)/schedule'));

export default function ClientScheduleScreen() {
  const { t } = useTranslation();
  return (
    <ClientScreen title={t('projects.section.schedule')}>
      <Schedule />
    </ClientScreen>
  );
}
