import { useTranslation } from 'react-i18next';
import { UploadPanel } from '@/components/files/UploadPanel';
import { PanelList } from '@/components/page/PanelList';
import { Screen } from '@/components/page/Screen';
import { NotSentEdit } from '@/components/sync/NotSentEdit';
import { useProjects } from '@/hooks/useProjects';
import { confirm } from '@/kit/Confirm';
import { EmptyState } from '@/kit/EmptyState';
import { Header } from '@/kit/Header';
import { outbox } from '@/sync';
import { hasProblem } from '@/sync/queue/problems';
import { hasFailed, uploads } from '@/sync/uploads/uploadList';
import { removeUpload } from '@/sync/uploads/uploads';
import { useStore } from '@/utils/useStore';

export default function NotSentScreen() {
  const { t } = useTranslation();
  const queue = useStore(outbox.edits);
  const edits = queue.filter(hasProblem);
  const failedUploads = useStore(uploads).filter(hasFailed);
  const rows = [...queue.filter(({ isStuck }) => isStuck), ...edits, ...failedUploads];
  const projects = useProjects().data?.projects;
  const projectOf = ({ projectId }) => projects?.find(({ id }) => id === projectId);
  const placeOf = (upload) =>
    [t(`sync.uploadTo.${upload.part}`), projectOf(upload)?.name].filter(Boolean).join(' · ');

  async function dismissAll() {
    const isAgreed = await confirm({
      title: t('sync.dismissAllTitle'),
      text: t('sync.dismissAllText'),
      confirmLabel: t('sync.dismissAll'),
      danger: true,
    });
    if (!isAgreed) return;
    outbox.dismiss(...edits);
    failedUploads.forEach(({ id }) => removeUpload(id));
  }

  const action = edits.length + failedUploads.length > 1 && {
    icon: 'trash-outline',
    label: t('sync.dismissAll'),
    onPress: dismissAll,
  };

  return (
    <Screen listsProblems header={<Header title={t('sync.notSent')} back="/" action={action} />}>
      <PanelList
        data={rows}
        keyExtractor={({ key, id }) => key ?? id}
        renderItem={({ item }) =>
          item.file ? (
            <UploadPanel upload={item} place={placeOf(item)} />
          ) : (
            <NotSentEdit edit={item} project={projectOf(item)} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('sync.noProblemsTitle')}
            text={t('sync.noProblemsText')}
          />
        }
      />
    </Screen>
  );
}
