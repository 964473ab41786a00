import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/context/NetworkContext';
import { removeUpload, retryUpload } from '@/sync/uploads';
import { space } from '@/theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Panel } from '../Panel';
import { ProgressBar } from '../ProgressBar';
import { FileLabel } from './FileLabel';

/** A file that has not reached the server yet. */
export function UploadPanel({ upload: { id, file, state, progress, problem }, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const notes = {
    waiting: t(isOnline ? 'documents.queued' : 'documents.waitsForNetwork'),
    sending: t('documents.sending', { percent: Math.floor(progress * 100) }),
    failed: t('documents.failed'),
  };
  const remove = () => removeUpload(id);

  return (
    <Panel testID="upload" style={style}>
      <View style={styles.row}>
        <FileLabel name={file.name} size={file.size} note={notes[state]} />
        {state !== 'failed' && (
          <IconButton icon="close" label={t('documents.cancelUpload')} onPress={remove} />
        )}
      </View>
      {state === 'sending' && <ProgressBar value={progress} label={file.name} />}
      {state === 'failed' && (
        <>
          <Notice tone="danger">{problem}</Notice>
          <View style={styles.row}>
            <Button compact title={t('common.retry')} onPress={() => retryUpload(id)} />
            <Button compact variant="secondary" title={t('documents.remove')} onPress={remove} />
          </View>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
