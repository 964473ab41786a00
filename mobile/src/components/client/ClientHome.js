import { SECTIONS } from '@turnkey/domain/rights';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { refreshParts } from '@/config/queryClient';
import { useProject } from '@/context/ProjectContext';
import { Button } from '@/kit/Button';
import { Header } from '@/kit/Header';
import { PanelList } from '../page/PanelList';
import { Screen } from '../page/Screen';
import { AwaitingPanel } from './AwaitingPanel';
import { HomeTiles } from './HomeTiles';
import { ProgressPanel } from './ProgressPanel';
import { SpendingPanel } from './SpendingPanel';

const PANELS = [
  { id: 'when', Content: ProgressPanel },
  { id: 'howMuch', Content: SpendingPanel },
  { id: 'whatIsNeeded', Content: AwaitingPanel },
  { id: 'tiles', Content: HomeTiles },
];

const renderPanel = ({ item: { Content } }) => <Content />;

/** If the project `isOnly`, there is no list to go back to, or to start a project from. */
export function ClientHome({ isOnly }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const subtitle = [t(`projects.phase.${project.currentPhase}`), project.studioName]
    .filter(Boolean)
    .join(' · ');
  const startOwn = (
    <Button
      compact
      variant="plain"
      title={t('client.startOwn')}
      onPress={() => router.push('/projects/new')}
    />
  );
  return (
    <Screen header={<Header title={project.name} subtitle={subtitle} back={!isOnly && '/'} />}>
      <PanelList
        data={PANELS}
        renderItem={renderPanel}
        ListFooterComponent={isOnly ? startOwn : null}
        refetch={() => refreshParts(project.id, ['project', ...SECTIONS])}
      />
    </Screen>
  );
}
