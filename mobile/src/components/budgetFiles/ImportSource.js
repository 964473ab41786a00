import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pastedEstimate, pickEstimate } from '@/hooks/estimateSources';
import { Button } from '@/kit/Button';
import { TextField } from '@/kit/form/TextField';
import { Header } from '@/kit/Header';
import { Panel } from '@/kit/Panel';
import { Text } from '@/kit/Text';
import { Screen } from '../page/Screen';
import { ReadFailure } from './ReadFailure';

/** The first step: a file, or cells pasted into the `cells` field of `control`. */
export function ImportSource({ control, read, back }) {
  const { t } = useTranslation();
  const cells = useWatch({ control, name: 'cells' });
  const hasCells = /\S/.test(cells);
  const isFile = Boolean(read.variables?.isFile);

  return (
    <Screen
      scroll
      header={<Header title={t('budgetFiles.importTitle')} back={back} dirty={hasCells} />}
    >
      <Text tone="muted">{t('budgetFiles.intro')}</Text>
      <Panel>
        <Text variant="heading">{t('budgetFiles.fromFile')}</Text>
        <Text variant="small" tone="muted">
          {t('budgetFiles.fileHint')}
        </Text>
        {isFile && <ReadFailure error={read.error} />}
        <Button
          variant={hasCells ? 'secondary' : 'primary'}
          icon="document-attach-outline"
          title={t('budgetFiles.pick')}
          busy={read.isPending && isFile}
          onPress={() => read.mutate({ load: pickEstimate, isFile: true })}
        />
      </Panel>
      <Panel>
        <Text variant="heading">{t('budgetFiles.fromCells')}</Text>
        <TextField
          multiline
          control={control}
          name="cells"
          label={t('budgetFiles.cells')}
          hint={t('budgetFiles.cellsHint')}
          autoCorrect={false}
          autoCapitalize="none"
        />
        {!isFile && <ReadFailure error={read.error} />}
        <Button
          variant={hasCells ? 'primary' : 'secondary'}
          title={t('budgetFiles.check')}
          disabled={!hasCells}
          busy={read.isPending && !isFile}
          onPress={() => read.mutate({ load: () => pastedEstimate(cells) })}
        />
      </Panel>
    </Screen>
  );
}
