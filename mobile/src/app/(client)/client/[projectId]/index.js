import { SECTIONS } from '@turnkey/domain/rights';
import { useTranslation } from 'react-i18next';
import { AwaitingPanel } from '@/components/client/AwaitingPanel';
import { HomeTiles } from '@/components/client/HomeTiles';
import { ProgressPanel } from '@/components/client/ProgressPanel';
import { SpendingPanel } from '@/components/client/SpendingPanel';
import { PanelList } from '@/components/page/PanelList';
import { Screen } from '@/components/page/Screen';
import { refreshParts } from '@/config/queryClient';
import { useProject } from '@/context/ProjectContext';
import { Header } from '@/kit/Header';

const PANELS = [
  { id: 'when', Content: ProgressPanel },
  { id: 'howMuch', Content: SpendingPanel },
  { id: 'whatIsNeeded', Content: AwaitingPanel },
  { id: 'tiles', Content: HomeTiles },
];

const renderPanel = ({ item: { Content } }) => <Content />;

export default function ClientHomeScreen() {
  const { t } = useTranslation();
  const { project } = useProject();
  const subtitle = t(`projects.phase.${project.currentPhase}`);
  return (
    <Screen header={<Header title={project.name} subtitle={subtitle} back="/" />}>
      <PanelList
        data={PANELS}
        renderItem={renderPanel}
        refetch={() => refreshParts(project.id, ['project', ...SECTIONS])}
      />
    </Screen>
  );
}
