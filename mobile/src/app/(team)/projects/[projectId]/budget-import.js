import { useForm } from 'react-hook-form';
import { ImportPreview } from '@/components/budgetFiles/ImportPreview';
import { ImportSource } from '@/components/budgetFiles/ImportSource';
import { Unavailable } from '@/components/page/Unavailable';
import { sectionLink } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';
import { useEstimateImport } from '@/hooks/useBudgetFiles';

export default function BudgetImportScreen() {
  const { project, can } = useProject();
  const estimate = useEstimateImport(project.id);
  // Held here, so that pasted cells are still there after starting over.
  const { control } = useForm({ defaultValues: { cells: '' } });
  const back = sectionLink(project, 'budget');

  if (!can('editBudget')) return <Unavailable />;
  if (estimate.draft) return <ImportPreview {...estimate} back={back} />;
  return <ImportSource control={control} read={estimate.read} back={back} />;
}
