import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadLanguage } from './recogniser';
import { VoiceProblem } from './VoiceProblem';

/** Offers what most Android phones lack at first: the language, for recognition on the device. */
export function LanguageDownload({ onRetry, onType }) {
  const { t, i18n } = useTranslation();
  const [step, setStep] = useState('notDownloaded');

  function download() {
    setStep('downloading');
    downloadLanguage(i18n.language).then(
      (isReady) => isReady && setStep('downloaded'),
      () => setStep('downloadFailed'),
    );
  }

  // A download may end minutes later, so the microphone waits for a press.
  const retries = { downloading: t('voice.check'), downloaded: t('voice.start') };
  const action = retries[step]
    ? { label: retries[step], onPress: onRetry }
    : { label: t('voice.download'), onPress: download };
  return <VoiceProblem problem={step} action={action} onType={onType} />;
}
