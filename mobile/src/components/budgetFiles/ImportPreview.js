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
import { Money } from '@/kit/Money';
import { Notice } from '@/kit/Notice';
import { showToast } from '@/kit/Toast';
import { space } from '@/theme';
import { PanelList } from '../page/PanelList';
import { Screen } from '../page/Screen';
import { Agreement } from './Agreement';
import { ColumnsSheet } from './ColumnsSheet';
import { OtherReadings } from './OtherReadings';
import { previewParts } from './previewParts';
import { PreviewSummary } from './PreviewSummary';
import { ReadFailure } from './ReadFailure';
import { UpdateOffer } from './UpdateOffer';
import { useChoices } from './useChoices';

const renderRow = ({ item: { Row, props } }) => <Row {...props} />;

/** Our total, which follows each choice wherever the list is scrolled to, and the confirmation. */
function ConfirmBar({ preview, choices, save, back }) {
  const { t } = useTranslation();
  const { settled, changes, duplicates } = choices;
  const isSame = changes && [changes.changed, changes.added, changes.removed].flat().length === 0;
  const action = changes ? (isSame ? 'noChanges' : 'update') : 'add';

  const confirmDuplicates = () =>
    confirm({
      title: t('budgetFiles.duplicatesTitle'),
      text: t('budgetFiles.duplicatesText', { count: duplicates.size }),
      confirmLabel: t('budgetFiles.addAnyway'),
    });

  function onSuccess({ itemCount: count }) {
    showToast({ text: changes ? t('budgetFiles.updated') : t('budgetFiles.added', { count }) });
    router.dismissTo(back);
  }

  async function send() {
    if (duplicates.size > 0 && !(await confirmDuplicates())) return;
    save.mutate(choices.estimateToSend(), { onSuccess });
  }

  return (
    <BottomBar>
      <View style={styles.stack}>
        {save.error && <Notice tone="danger">{messageOf(save.error)}</Notice>}
        <View testID="import-total" role="status" style={styles.total}>
          <Agreement settled={settled} tolerance={preview.draft.tolerance} />
          <Money variant="heading" amount={settled.total} />
        </View>
        <Button
          title={t(save.error?.isPassing ? 'common.retry' : `budgetFiles.${action}`)}
          disabled={settled.sections.length === 0 || Boolean(isSame)}
          busy={save.isPending || save.isSuccess}
          onPress={send}
        />
      </View>
    </BottomBar>
  );
}

/** The second step: what would be added or changed, what would not and why, and the confirmation. */
export function ImportPreview({ reading, read, save, discard, back }) {
  const { t } = useTranslation();
  const { preview, source } = reading;
  const choices = useChoices(preview);
  const [chosenPart, setPart] = useState(preview.reconciles === false && 'problems');
  const [editsColumns, setEditsColumns] = useState(false);

  const parts = previewParts(preview, choices, t);
  const tabs = Object.entries(parts)
    .filter(([, rows]) => rows.length > 0)
    .map(([value, rows]) => ({
      value,
      label: t(`budgetFiles.parts.${value}`),
      count: value === 'problems' ? rows.length : undefined,
    }));
  const { value: part } = tabs.find(({ value }) => value === chosenPart) ?? tabs[0];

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
  const footer = <ConfirmBar preview={preview} choices={choices} save={save} back={back} />;

  return (
    <Screen header={header} footer={footer}>
      <PanelList
        data={parts[part]}
        keyExtractor={(_, index) => `${part}-${index}`}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={[styles.stack, styles.top]}>
            <OtherReadings reading={reading} read={read} />
            {!editsColumns && <ReadFailure error={read.error} />}
            {preview.update && <UpdateOffer update={preview.update} choices={choices} />}
            <PreviewSummary choices={choices} onEditColumns={() => setEditsColumns(true)} />
            {tabs.length > 1 && (
              <Chips options={tabs} value={part} onChange={setPart} label={t('budgetFiles.show')} />
            )}
          </View>
        }
      />
      {editsColumns && <ColumnsSheet reading={reading} read={read} onClose={closeColumns} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { width: '100%', gap: space.md },
  top: { paddingBottom: space.md },
  list: { gap: 0 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
