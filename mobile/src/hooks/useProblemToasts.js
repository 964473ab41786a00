import { useEffect } from 'react';
import { showToast } from '@/kit/Toast';
import { i18n } from '@/locales';
import { lastAnswered } from '@/sync';
import { causeOf } from '@/sync/queue/problems';

function reportProblem(edit) {
  if (!edit.problem) return;
  const words = { label: edit.label, cause: causeOf(edit, i18n.t) };
  const text = i18n.t(edit.label ? 'sync.notSavedNamed' : 'sync.notSaved', words);
  showToast({ text, tone: 'danger' });
}

/** Says at once that an edit has gone to the "Not sent" list. */
export function useProblemToasts() {
  useEffect(() => lastAnswered.listen(reportProblem), []);
}
