import { compareMoney, subtractMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/kit/Badge';
import { Button } from '@/kit/Button';
import { Notice } from '@/kit/Notice';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { SumRow } from '../budget/SumRow';

function Agreement({ total, statedTotal }) {
  const { t } = useTranslation();
  if (statedTotal === null) return <Badge>{t('budgetFiles.noStatedTotal')}</Badge>;
  return (
    <>
      <SumRow label={t('budgetFiles.statedTotal')} amount={statedTotal} />
      {compareMoney(total, statedTotal) === 0 ? (
        <Badge tone="success" icon="checkmark-circle">
          {t('budgetFiles.totalsAgree')}
        </Badge>
      ) : (
        <SumRow
          sign
          variant="strong"
          tone="danger"
          label={t('budgetFiles.difference')}
          amount={subtractMoney(total, statedTotal)}
        />
      )}
    </>
  );
}

/** Our total beside the file's, and how the columns were understood. */
export function PreviewSummary({ preview, onEditColumns }) {
  const { t } = useTranslation();
  const { sections, columns, total, statedTotal } = preview;
  const lineCount = sections.reduce((count, { items }) => count + items.length, 0);
  const roles = columns
    .filter(({ role }) => role)
    .map(({ role }) => t(`budgetFiles.roles.${role}`));

  return (
    <Panel testID="import-summary">
      <Text variant="label" tone="muted">
        {t('budgetFiles.sections', { count: sections.length })} ·{' '}
        {t('budgetFiles.lines', { count: lineCount })}
      </Text>
      <SumRow variant="heading" label={t('budgetFiles.ourTotal')} amount={total} />
      <Agreement total={total} statedTotal={statedTotal} />
      {sections.length === 0 && <Notice tone="warning">{t('budgetFiles.nothingToAdd')}</Notice>}
      <Text variant="small" tone="muted">
        {t('budgetFiles.columns')}: {roles.join(' · ')}
      </Text>
      <Button
        compact
        variant="secondary"
        icon="options-outline"
        title={t('budgetFiles.editColumns')}
        onPress={onEditColumns}
      />
    </Panel>
  );
}
