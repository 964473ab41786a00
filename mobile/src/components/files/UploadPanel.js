import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Button } from '@/kit/Button';
import { IconButton } from '@/kit/IconButton';
import { Notice } from '@/kit/Notice';
import { Panel } from '@/kit/Panel';
import { ProgressBar } from '@/kit/ProgressBar';
import { hasFailed } from '@/sync/uploads/uploadList';
import { removeUpload, retryUpload } from '@/sync/uploads/uploads';
import { space } from '@/theme';
import { FileLabel } from './FileLabel';

/** A file that has not reached the server yet. `place` says where it was going. */
export function UploadPanel({ upload, place, style }) {
  const { id, file, state, progress, problem } = upload;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const notes = {
    waiting: t(isOnline ? 'documents.queued' : 'documents.waitsForNetwork'),
    sending: t('documents.sending', { percent: Math.floor(progress * 100) }),
    failed: t('documents.failed'),
    lost: t('documents.failed'),
  };
  const remove = () => removeUpload(id);

  return (
    <Panel testID="upload" style={style}>
      <View style={styles.row}>
        <FileLabel name={file.name} size={file.size} note={place ?? notes[state]} />
        {!hasFailed(upload) && (
          <IconButton icon="close" label={t('documents.cancelUpload')} onPress={remove} />
        )}
      </View>
      {state === 'sending' && <ProgressBar value={progress} label={file.name} />}
      {hasFailed(upload) && (
        <>
          <Notice tone="danger">{state === 'lost' ? t('documents.lost') : problem}</Notice>
          <View style={styles.row}>
            {state === 'failed' && (
              <Button compact title={t('common.retry')} onPress={() => retryUpload(id)} />
            )}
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
