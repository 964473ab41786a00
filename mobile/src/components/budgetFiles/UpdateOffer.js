import { effectOfVersion } from '@turnkey/domain/import/overlap';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/kit/form/Chips';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { formatMoment } from '@/utils/dates';
import { SumRow } from '../budget/SumRow';

/** For a file that looks like an earlier import: its new version, or another estimate. */
export function UpdateOffer({ update, choices: { changes, settled, setIsUpdate } }) {
  const { t, i18n } = useTranslation();
  const offer = t('budgetFiles.looksLike', {
    name: update.fileName ?? t('budgetFiles.pasted'),
    when: formatMoment(update.at, i18n.language),
  });
  const options = [
    { value: true, label: t('budgetFiles.asVersion') },
    { value: false, label: t('budgetFiles.asAnother') },
  ];
  return (
    <Panel testID="import-update">
      <Text>{offer}</Text>
      <Chips label={offer} options={options} value={Boolean(changes)} onChange={setIsUpdate} />
      <SumRow
        sign
        variant="heading"
        label={t('budgetFiles.effect')}
        amount={changes ? effectOfVersion(changes) : settled.total}
      />
    </Panel>
  );
}
