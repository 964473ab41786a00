import { cardFromSpeech } from '@turnkey/domain/board/dictation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { dictate } from './recogniser';

const STARTING = { step: 'starting', text: '' };

/**
 * Listens while mounted, and gives `onCard` the title and description of what was said, even if
 * a call or an error cut it short. `step` is starting, listening or stopping.
 */
export function useDictation(onCard) {
  const { language } = useTranslation().i18n;
  const [state, setState] = useState(STARTING);
  const dictation = useRef(null);

  const onEnd = useEffectEvent(({ text, problem }) => {
    const card = cardFromSpeech(text);
    setState(card ? { step: 'stopping', text } : { problem });
    if (card) onCard(card);
  });

  useEffect(() => {
    const onHear = (text) =>
      setState(({ step }) => ({ step: step === 'starting' ? 'listening' : step, text }));
    const current = dictate(language, { onHear, onEnd: (outcome) => onEnd(outcome) });
    dictation.current = current;
    const appState = AppState.addEventListener('change', (next) => {
      if (next === 'background') current.stop();
    });
    return () => {
      appState.remove();
      current.cancel();
    };
  }, [language]);

  function stop() {
    setState({ ...state, step: 'stopping' });
    dictation.current.stop();
  }

  return { ...state, stop };
}
