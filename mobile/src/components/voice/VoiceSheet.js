import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { messageOf } from '@/config/errors';
import { useProject } from '@/context/ProjectContext';
import { createCard } from '@/hooks/useCard';
import { Button } from '@/kit/Button';
import { InfoRow } from '@/kit/InfoRow';
import { Notice } from '@/kit/Notice';
import { Sheet } from '@/kit/Sheet';
import { Text } from '@/kit/Text';
import { LanguageDownload } from './LanguageDownload';
import { useDictation } from './useDictation';
import { VoiceProblem } from './VoiceProblem';

function Attempt({ onDraft, onRetry, onType, onClose }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const [failure, setFailure] = useState(null);
  const { step, text, problem, stop } = useDictation((fields) => {
    createCard(project, { ...fields, status: 'draft', afterId: null }).then(
      ({ id }) => onDraft(id),
      (error) => setFailure(messageOf(error)),
    );
  });

  const retry = { label: t('voice.again'), onPress: onRetry };
  const actions = {
    silence: retry,
    failed: retry,
    denied: {
      label: t('voice.openSettings'),
      onPress() {
        onClose();
        Linking.openSettings();
      },
    },
  };
  const footer = step && !failure && (
    <Button
      icon="stop"
      title={t('voice.stop')}
      disabled={step === 'starting'}
      busy={step === 'stopping'}
      onPress={stop}
    />
  );

  return (
    <Sheet title={t('voice.title')} dirty={Boolean(text)} footer={footer} onClose={onClose}>
      {problem === 'notDownloaded' ? (
        <LanguageDownload onRetry={onRetry} onType={onType} />
      ) : problem ? (
        <VoiceProblem
          problem={problem === 'unavailable' ? Platform.OS : problem}
          action={actions[problem]}
          onType={onType}
        />
      ) : (
        <>
          {failure ? (
            <Notice tone="danger">{failure}</Notice>
          ) : (
            <InfoRow icon="mic" tone={step === 'listening' ? 'link' : 'muted'}>
              {t(`voice.${step}`)}
            </InfoRow>
          )}
          <Text variant="input" tone={text ? 'text' : 'faint'} selectable style={styles.words}>
            {text || t('voice.example')}
          </Text>
          <InfoRow icon="lock-closed-outline">{t('voice.private')}</InfoRow>
        </>
      )}
    </Sheet>
  );
}

/** Listens, queues what was said as a draft at the top of the board, and calls `onDraft(id)`. */
export function VoiceSheet(props) {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} onRetry={() => setAttempt(attempt + 1)} {...props} />;
}

const styles = StyleSheet.create({
  words: { minHeight: 96 },
});
