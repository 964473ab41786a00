import { useTranslation } from 'react-i18next';
import { Notice } from '@/kit/Notice';

const SHOWN = 3;

/** Why some of the picked files were left out. */
export function PickProblems({ problems, onDismiss, style }) {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  const action = onDismiss && { label: t('common.close'), onPress: onDismiss };
  return (
    <Notice tone="danger" action={action} style={style}>
      {problems.slice(0, SHOWN).join('\n')}
      {problems.length > SHOWN &&
        `\n${t('documents.moreLeftOut', { number: problems.length - SHOWN })}`}
    </Notice>
  );
}
