import { useTranslation } from 'react-i18next';
import { Badge } from '@/kit/Badge';

/** Goes wherever a handover week is shown, since the week does not move by itself. */
export function BehindBadge({ days }) {
  const { t } = useTranslation();
  if (!days) return null;
  return (
    <Badge tone="danger" icon="time">
      {t('schedule.behindBy', { count: days })}
    </Badge>
  );
}
