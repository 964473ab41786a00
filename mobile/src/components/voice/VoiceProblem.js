import { useTranslation } from 'react-i18next';
import { Button } from '@/kit/Button';
import { EmptyState } from '@/kit/EmptyState';

/** Says why nothing was dictated. The card can always be typed instead. */
export function VoiceProblem({ problem, action, onType }) {
  const { t } = useTranslation();
  const type = { label: t('voice.type'), onPress: onType };
  return (
    <EmptyState
      icon="mic-off-outline"
      title={t(`voice.${problem}.title`)}
      text={t(`voice.${problem}.text`)}
      action={action ?? type}
    >
      {action && <Button variant="plain" title={type.label} onPress={onType} />}
    </EmptyState>
  );
}
