import { useTranslation } from 'react-i18next';
import { HistoryList } from '@/components/budgetHistory/HistoryList';
import { Screen } from '@/components/page/Screen';
import { Unavailable } from '@/components/page/Unavailable';
import { sectionLink } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';
import { Header } from '@/kit/Header';

export default function BudgetHistoryScreen() {
  const { t } = useTranslation();
  const { project, can } = useProject();
  if (!can('viewBudgetRecords')) return <Unavailable />;

  const back = sectionLink(project, 'budget');
  return (
    <Screen
      edges={['top', 'left', 'right', 'bottom']}
      header={
        <Header title={t('budgetHistory.historyTitle')} subtitle={project.name} back={back} />
      }
    >
      <HistoryList projectId={project.id} />
    </Screen>
  );
}
