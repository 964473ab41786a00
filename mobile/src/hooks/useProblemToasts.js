import { useEffect } from 'react';
import { showToast } from '@/kit/Toast';
import { i18n } from '@/locales';
import { lastAnswered } from '@/sync';
import { causeOf, isPartlySaved } from '@/sync/queue/problems';

function reportProblem(edit) {
  if (!edit.problem) return;
  const words = { label: edit.label, cause: causeOf(edit, i18n.t) };
  const named = isPartlySaved(edit) ? 'sync.partlySavedNamed' : 'sync.notSavedNamed';
  const text = i18n.t(edit.label ? named : 'sync.notSaved', words);
  showToast({ text, tone: 'danger' });
}

/** Says at once that an edit has gone to the "Not sent" list. */
export function useProblemToasts() {
  useEffect(() => lastAnswered.listen(reportProblem), []);
}
