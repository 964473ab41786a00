import { formatMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/kit/form/Chips';
import { Notice } from '@/kit/Notice';

export const isRivalPrices = ({ code }) => code === 'estimate_rival_prices';

/** The file's other sheets, and its other set of prices. Choosing one reads the file again. */
export function OtherReadings({ reading: { preview, source }, read }) {
  const { t, i18n } = useTranslation();
  const readWith = (params) => read.mutate({ load: () => source, params });
  const sheets = preview.sheets
    .filter(({ total }) => total !== null)
    .map(({ index, name, total }) => ({
      value: index,
      label: name,
      count: formatMoney(total, i18n.language),
      icon: 'grid-outline',
    }));
  const rival = preview.problems.find(isRivalPrices);
  const takeRival = rival && {
    label: t('budgetFiles.takePrices', { header: rival.params.header }),
    onPress: () => readWith({ sheet: preview.sheet, ...rival.params.mapping }),
  };

  return (
    <>
      {sheets.length > 1 && (
        <Chips
          label={t('budgetFiles.sheet')}
          options={sheets}
          value={preview.sheet}
          disabled={read.isPending}
          onChange={(sheet) => sheet !== preview.sheet && readWith({ sheet })}
        />
      )}
      {rival && (
        <Notice tone="warning" action={takeRival}>
          {rival.message}
        </Notice>
      )}
    </>
  );
}
