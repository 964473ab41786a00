import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/kit/Button';
import { space } from '@/theme';
import { DeleteProjectSheet } from './DeleteProjectSheet';
import { TransferSheet } from './TransferSheet';

/** The two ways to stop owning a project. `onDone` follows either. */
export function OwnerActions({ project, onDone }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);
  const finish = () => {
    onClose();
    onDone?.();
  };

  return (
    <>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="swap-horizontal"
          title={t('account.transfer')}
          style={styles.action}
          onPress={() => setSheet('transfer')}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          title={t('account.deleteProject')}
          style={styles.action}
          onPress={() => setSheet('delete')}
        />
      </View>
      {sheet === 'transfer' && (
        <TransferSheet project={project} onDone={finish} onClose={onClose} />
      )}
      {sheet === 'delete' && (
        <DeleteProjectSheet project={project} onDone={finish} onClose={onClose} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
