import { toKopecks } from '@turnkey/domain/import/kopecks';
import { formatMoney, subtractMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/kit/Badge';

/** Whether our total is the file's. Green only if it is, with nothing that the file counts left out. */
export function Agreement({ settled: { total, statedTotal, reconciles }, tolerance }) {
  const { t, i18n } = useTranslation();
  if (reconciles === null) return <Badge>{t('budgetFiles.noStatedTotal')}</Badge>;
  const gap = subtractMoney(total, statedTotal);
  const difference = formatMoney(gap, i18n.language, { sign: true });
  const agreeing = total === statedTotal ? 'totalsAgree' : 'totalsAgreeRounded';
  const differing =
    Math.abs(toKopecks(gap)) > toKopecks(tolerance) ? 'totalsDiffer' : 'rowsLeftOut';
  return (
    <Badge
      tone={reconciles ? 'success' : 'danger'}
      icon={reconciles ? 'checkmark-circle' : 'alert-circle'}
    >
      {t(`budgetFiles.${reconciles ? agreeing : differing}`, { difference })}
    </Badge>
  );
}
