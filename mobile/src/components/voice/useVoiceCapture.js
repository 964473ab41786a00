import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { afterClosing } from '@/kit/overlay/afterClosing';
import { CardSheet } from '../card/CardSheet';
import { VoiceSheet } from './VoiceSheet';

/**
 * From a spoken phrase to its draft, open for editing. `cards` is the column that the draft joins.
 * Gives the function that starts it, and the sheet to draw.
 */
export function useVoiceCapture(cards) {
  const [isListening, setListening] = useState(false);
  const [editing, setEditing] = useState(null);
  // The board stays mounted under a screen that a link opens, and must not listen there.
  useFocusEffect(useCallback(() => () => setListening(false), []));

  function edit(draftId) {
    setListening(false);
    afterClosing(() => setEditing({ draftId }));
  }

  const draft = editing && cards.find(({ id }) => id === editing.draftId);
  let sheet = null;
  if (isListening) {
    sheet = <VoiceSheet onDraft={edit} onType={() => edit()} onClose={() => setListening(false)} />;
  } else if (draft || (editing && !editing.draftId)) {
    sheet = <CardSheet card={draft} onClose={() => setEditing(null)} />;
  }
  return [() => setListening(true), sheet];
}
