import { useTranslation } from 'react-i18next';
import { useHasUnsentEdits } from '@/hooks/useResource';
import { InfoRow } from '@/kit/InfoRow';
import { PendingMark } from '@/kit/PendingMark';
import { outbox } from '@/sync';
import { useStore } from '@/utils/useStore';

/** For a project in the list: that it has unsent edits, and that it does not fit on the device. */
export function OfflineMarks({ projectId }) {
  const { t } = useTranslation();
  const hasUnsent = useHasUnsentEdits(projectId);
  const isTooLarge = useStore(outbox.tooLarge).some((copy) => copy.projectId === projectId);
  return (
    <>
      {hasUnsent && <PendingMark />}
      {isTooLarge && <InfoRow icon="cloud-offline-outline">{t('sync.tooLarge')}</InfoRow>}
    </>
  );
}
