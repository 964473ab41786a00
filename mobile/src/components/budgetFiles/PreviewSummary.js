import { addUp } from '@turnkey/domain/import/lists';
import { formatMoney, sumMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { Button } from '@/kit/Button';
import { Toggle } from '@/kit/form/Toggle';
import { Notice } from '@/kit/Notice';
import { Panel } from '@/kit/Panel';
import { SumRow } from '../budget/SumRow';

/** The way from the lines, through each adjustment, to our total and the file's. */
export function PreviewSummary({ choices, onEditColumns }) {
  const { t, i18n } = useTranslation();
  const { sections, linesTotal, adjustments, total, statedTotal } = choices.settled;
  const counts = [
    t('budgetFiles.sections', { count: sections.length }),
    t('budgetFiles.lines', { count: addUp(sections, ({ items }) => items.length) }),
  ];
  const spent = choices.newLines.flatMap(({ importedSpent }) => importedSpent ?? []);

  return (
    <Panel testID="import-summary">
      <SumRow label={counts.join(' · ')} amount={linesTotal} />
      {adjustments.map(({ index, row, name, amount, applied }) => {
        const isDiscount = amount.startsWith('-');
        const sum = formatMoney(amount, i18n.language, { sign: true });
        return (
          <Toggle
            key={index}
            label={name || t('budgetFiles.row', { row })}
            hint={t(isDiscount ? 'budgetFiles.lowersPrices' : 'budgetFiles.asLine', { sum })}
            value={applied}
            onChange={(on) =>
              choices.choose(index, on ? (isDiscount ? 'discount' : 'line') : 'out')
            }
          />
        );
      })}
      <SumRow variant="heading" label={t('budgetFiles.ourTotal')} amount={total} />
      {statedTotal && <SumRow label={t('budgetFiles.statedTotal')} amount={statedTotal} />}
      {spent.length > 0 && (
        <Toggle
          label={t('budgetFiles.takeSpent')}
          hint={formatMoney(sumMoney(spent), i18n.language)}
          value={choices.takesSpent}
          onChange={choices.setTakesSpent}
        />
      )}
      {sections.length === 0 && <Notice tone="warning">{t('budgetFiles.nothingToAdd')}</Notice>}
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
