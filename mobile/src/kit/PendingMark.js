import { useTranslation } from 'react-i18next';
import { InfoRow } from './InfoRow';

/** Marks a record whose edit has not reached the server yet. */
export function PendingMark({ style }) {
  const { t } = useTranslation();
  return (
    <InfoRow icon="cloud-upload-outline" style={style}>
      {t('common.pending')}
    </InfoRow>
  );
}
