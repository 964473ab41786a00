import { useTranslation } from 'react-i18next';
import { Sheet } from '@/kit/Sheet';
import { VoiceProblem } from './VoiceProblem';

/** A browser may send audio to its maker, so the web app never listens. */
export function VoiceSheet({ onType, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('voice.title')} onClose={onClose}>
      <VoiceProblem problem="web" onType={onType} />
    </Sheet>
  );
}
