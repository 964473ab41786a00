import { useTranslation } from 'react-i18next';
import { Notice } from '@/kit/Notice';

/** Names each paused stage after the current one, so that nobody takes the work itself to stand. */
export function LaterPauses({ schedule }) {
  const { t } = useTranslation();
  return schedule.laterPauses.map(({ id, name, pauseReason: reason }) => (
    <Notice key={id} tone="warning" icon="pause-circle-outline">
      {t('schedule.laterPause', { name, reason })}
    </Notice>
  ));
}
