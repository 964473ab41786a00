import { useTranslation } from 'react-i18next';
import { Notice } from '@/kit/Notice';
import { showToast } from '@/kit/Toast';
import { i18n } from '@/locales';

const SHOWN = 3;

function wordsOf(problems, t) {
  const more = problems.length - SHOWN;
  const lines = problems.slice(0, SHOWN);
  if (more > 0) lines.push(t('documents.moreLeftOut', { number: more }));
  return lines.join('\n');
}

export function showPickProblems(problems) {
  if (problems.length > 0) showToast({ text: wordsOf(problems, i18n.t), tone: 'danger' });
}

/** Why some of the picked files were left out. */
export function PickProblems({ problems, onDismiss, style }) {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  const action = onDismiss && { label: t('common.close'), onPress: onDismiss };
  return (
    <Notice tone="danger" action={action} style={style}>
      {wordsOf(problems, t)}
    </Notice>
  );
}
