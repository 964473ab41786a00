import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Confirm';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { PanelList } from '@/components/PanelList';
import { Screen } from '@/components/Screen';
import { NotSentEdit } from '@/components/sync/NotSentEdit';
import { useProjects } from '@/hooks/useProjects';
import { outbox } from '@/sync';
import { hasProblem } from '@/sync/problems';
import { useStore } from '@/utils/createStore';

export default function NotSentScreen() {
  const { t } = useTranslation();
  const edits = useStore(outbox.edits).filter(hasProblem);
  const projects = useProjects().data?.projects;
  const nameOf = ({ projectId }) => projects?.find(({ id }) => id === projectId)?.name;

  async function dismissAll() {
    const isAgreed = await confirm({
      title: t('sync.dismissAllTitle'),
      text: t('sync.dismissAllText'),
      confirmLabel: t('sync.dismissAll'),
      danger: true,
    });
    if (isAgreed) outbox.dismiss(...edits);
  }

  const action = edits.length > 1 && {
    icon: 'trash-outline',
    label: t('sync.dismissAll'),
    onPress: dismissAll,
  };

  return (
    <Screen listsProblems header={<Header title={t('sync.notSent')} back="/" action={action} />}>
      <PanelList
        data={edits}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <NotSentEdit edit={item} projectName={nameOf(item)} />}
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
