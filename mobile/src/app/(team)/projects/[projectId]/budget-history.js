import { useTranslation } from 'react-i18next';
import { HistoryList } from '@/components/budgetFiles/HistoryList';
import { Header } from '@/components/Header';
import { sectionLink } from '@/components/projects/projectLinks';
import { Screen } from '@/components/Screen';
import { Unavailable } from '@/components/Unavailable';
import { useProject } from '@/context/ProjectContext';

export default function BudgetHistoryScreen() {
  const { t } = useTranslation();
  const { project, can } = useProject();
  if (!can('viewBudgetRecords')) return <Unavailable />;

  const back = sectionLink(project, 'budget');
  return (
    <Screen
      edges={['top', 'left', 'right', 'bottom']}
      header={<Header title={t('budgetFiles.historyTitle')} subtitle={project.name} back={back} />}
    >
      <HistoryList projectId={project.id} />
    </Screen>
  );
}
