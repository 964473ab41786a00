import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '@/config/errors';
import { BottomBar } from '@/kit/BottomBar';
import { Button } from '@/kit/Button';
import { confirm } from '@/kit/Confirm';
import { Chips } from '@/kit/form/Chips';
import { Header } from '@/kit/Header';
import { Notice } from '@/kit/Notice';
import { showToast } from '@/kit/Toast';
import { space } from '@/theme';
import { PanelList } from '../page/PanelList';
import { Screen } from '../page/Screen';
import { ColumnsSheet } from './ColumnsSheet';
import { previewRows, renderPreviewRow } from './PreviewRows';
import { PreviewSummary } from './PreviewSummary';

/** The second step: what would be added, what would not and why, and the confirmation. */
export function ImportPreview({ draft, read, add, discard, back }) {
  const { t } = useTranslation();
  const { preview, source } = draft;
  const [chosenPart, setPart] = useState('problems');
  const [editsColumns, setEditsColumns] = useState(false);

  // Problems come first when there are any, so that none is confirmed unseen.
  const parts = [
    { value: 'problems', count: preview.problems.length },
    { value: 'lines' },
    { value: 'otherRows', count: preview.otherRows.length },
  ]
    .filter(({ count }) => count !== 0)
    .map((option) => ({ ...option, label: t(`budgetFiles.parts.${option.value}`) }));
  const part = parts.some(({ value }) => value === chosenPart) ? chosenPart : 'lines';

  const confirmDuplicates = () =>
    confirm({
      title: t('budgetFiles.duplicatesTitle'),
      text: t('budgetFiles.duplicatesText', { count: preview.duplicateCount }),
      confirmLabel: t('budgetFiles.addAnyway'),
    });

  function onSuccess({ itemCount }) {
    showToast({ text: t('budgetFiles.added', { count: itemCount }) });
    router.dismissTo(back);
  }

  async function save() {
    if (preview.duplicateCount > 0 && !(await confirmDuplicates())) return;
    add.mutate(undefined, { onSuccess });
  }

  function closeColumns() {
    setEditsColumns(false);
    read.reset();
  }

  const header = (
    <Header
      title={t('budgetFiles.previewTitle')}
      subtitle={source.fileName ?? t('budgetFiles.pasted')}
      back={back}
      dirty
      action={{ icon: 'refresh', label: t('budgetFiles.startOver'), onPress: discard }}
    />
  );
  const footer = (
    <BottomBar>
      <View style={styles.stack}>
        {add.error && <Notice tone="danger">{messageOf(add.error)}</Notice>}
        <Button
          title={t(add.error?.isPassing ? 'common.retry' : 'budgetFiles.add')}
          disabled={preview.sections.length === 0}
          busy={add.isPending || add.isSuccess}
          onPress={save}
        />
      </View>
    </BottomBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <PanelList
        data={previewRows(preview, part)}
        renderItem={renderPreviewRow}
        ListHeaderComponent={
          <View style={styles.stack}>
            <PreviewSummary preview={preview} onEditColumns={() => setEditsColumns(true)} />
            <Chips options={parts} value={part} onChange={setPart} label={t('budgetFiles.show')} />
          </View>
        }
      />
      {editsColumns && <ColumnsSheet draft={draft} read={read} onClose={closeColumns} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { width: '100%', gap: space.md },
});
