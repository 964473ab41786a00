import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { sectionLink } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';
import { Button } from '@/kit/Button';
import { EmptyState } from '@/kit/EmptyState';

export function EmptyBudget({ openSheet }) {
  const { t } = useTranslation();
  const { project, can } = useProject();
  const canEdit = can('editBudget');
  const start = { label: t('budget.addSection'), onPress: () => openSheet({ kind: 'section' }) };
  const link = (screen, title) => (
    <Button
      variant="plain"
      title={title}
      onPress={() => router.push(sectionLink(project, screen))}
    />
  );

  return (
    <EmptyState
      icon="calculator-outline"
      title={t('budget.emptyTitle')}
      text={canEdit ? t('budget.emptyText') : t('budget.emptyForReader')}
      action={canEdit && start}
    >
      {canEdit && link('budget-import', t('budget.import'))}
      {can('viewBudgetRecords') && link('budget-history', t('budget.history'))}
    </EmptyState>
  );
}
