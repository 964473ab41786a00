import { useTranslation } from 'react-i18next';
import { UploadRow } from '@/components/files/lazyParts';
import { PanelList } from '@/components/page/PanelList';
import { Screen } from '@/components/page/Screen';
import { NotSentEdit } from '@/components/sync/NotSentEdit';
import { useProjects } from '@/hooks/useProjects';
import { confirm } from '@/kit/Confirm';
import { EmptyState } from '@/kit/EmptyState';
import { Header } from '@/kit/Header';
import { Panel } from '@/kit/Panel';
import { outbox } from '@/sync';
import { hasProblem } from '@/sync/queue/problems';
import { failedUploads } from '@/sync/uploads/held';
import { useStore } from '@/utils/useStore';

export default function NotSentScreen() {
  const { t } = useTranslation();
  const queue = useStore(outbox.edits);
  const edits = queue.filter(hasProblem);
  const uploads = failedUploads(queue);
  const rows = [...queue.filter(({ isStuck }) => isStuck), ...edits, ...uploads];
  const projects = useProjects().data?.projects;
  const projectOf = ({ projectId }) => projects?.find(({ id }) => id === projectId);
  const placeOf = (edit) =>
    [t(`sync.action.${edit.kind}`), projectOf(edit)?.name].filter(Boolean).join(' · ');

  async function dismissAll() {
    const isAgreed = await confirm({
      title: t('sync.dismissAllTitle'),
      text: t('sync.dismissAllText'),
      confirmLabel: t('sync.dismissAll'),
      danger: true,
    });
    if (!isAgreed) return;
    outbox.dismiss(...edits);
    uploads.forEach(({ file }) => outbox.uploads().cancel(file.id));
  }

  const action = edits.length + uploads.length > 1 && {
    icon: 'trash-outline',
    label: t('sync.dismissAll'),
    onPress: dismissAll,
  };

  return (
    <Screen listsProblems header={<Header title={t('sync.notSent')} back="/" action={action} />}>
      <PanelList
        data={rows}
        keyExtractor={({ key, file }) => key ?? file.id}
        renderItem={({ item }) =>
          item.file ? (
            <Panel>
              <UploadRow file={item.file} place={placeOf(item.edit)} />
            </Panel>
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
