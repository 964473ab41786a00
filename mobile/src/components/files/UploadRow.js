import { isPicture } from '@turnkey/domain/documents/files';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fromFiles, fromPhotos, pickFiles } from '@/hooks/pickFiles';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Button } from '@/kit/Button';
import { IconButton } from '@/kit/IconButton';
import { Notice } from '@/kit/Notice';
import { ProgressBar } from '@/kit/ProgressBar';
import { outbox } from '@/sync';
import { space } from '@/theme';
import { useStore } from '@/utils/useStore';
import { FileLabel } from './FileLabel';
import { showPickProblems } from './PickProblems';

function Failure({ file }) {
  const { t } = useTranslation();
  const { id, problem } = file;

  async function pickAgain() {
    const { files, problems } = await pickFiles(isPicture(file) ? fromPhotos : fromFiles);
    showPickProblems(problems);
    if (files.length > 0) outbox.uploads().swap(id, files[0]);
  }

  return (
    <>
      <Notice tone="danger">{problem.isLost ? t('documents.lost') : problem.message}</Notice>
      <View style={styles.actions}>
        {problem.isLost && <Button compact title={t('documents.pickAgain')} onPress={pickAgain} />}
        {problem.canRetry && (
          <Button compact title={t('common.retry')} onPress={() => outbox.uploads().retry(id)} />
        )}
        <Button
          compact
          variant="secondary"
          title={t('documents.remove')}
          onPress={() => outbox.uploads().cancel(id)}
        />
      </View>
    </>
  );
}

/** A file that has not reached the server yet. `place` says where it was going. */
export function UploadRow({ file, place }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, progress } = useStore(outbox.uploading);
  const isSending = id === file.id && !file.problem;
  let note = t(isOnline ? 'documents.queued' : 'documents.waitsForNetwork');
  if (isSending) note = t('documents.sending', { percent: Math.floor(progress * 100) });
  if (file.problem) note = t('documents.failed');

  return (
    <View testID="upload" style={styles.upload}>
      <View style={styles.row}>
        <FileLabel file={file} note={place ?? note} />
        {!file.problem && (
          <IconButton
            icon="close"
            label={t('documents.cancelUpload')}
            onPress={() => outbox.uploads().cancel(file.id)}
          />
        )}
      </View>
      {isSending && <ProgressBar value={progress} label={file.fileName} />}
      {file.problem && <Failure file={file} />}
    </View>
  );
}

const styles = StyleSheet.create({
  upload: { gap: space.sm, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
