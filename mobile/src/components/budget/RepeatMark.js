import { useTranslation } from 'react-i18next';
import { Badge } from '@/kit/Badge';

export function RepeatMark() {
  const { t } = useTranslation();
  return (
    <Badge tone="warning" icon="copy-outline">
      {t('budget.possibleRepeat')}
    </Badge>
  );
}
