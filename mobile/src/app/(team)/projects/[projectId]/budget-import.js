import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { ImportPreview } from '@/components/budgetFiles/ImportPreview';
import { ImportSource } from '@/components/budgetFiles/ImportSource';
import { takeHandedSource } from '@/components/budgetFiles/openImport';
import { Unavailable } from '@/components/page/Unavailable';
import { sectionLink } from '@/components/projects/projectLinks';
import { useProject } from '@/context/ProjectContext';
import { documentEstimate, pastedEstimate } from '@/hooks/estimateSources';
import { useEstimateImport } from '@/hooks/useEstimateImport';

export default function BudgetImportScreen() {
  const { project, can } = useProject();
  const estimate = useEstimateImport(project.id);
  const { reading, read } = estimate;
  const { mutate } = read;
  // Held here, so that pasted cells are still there after starting over.
  const { control, setValue } = useForm({ defaultValues: { cells: '' } });
  const back = sectionLink(project, 'budget');

  useEffect(() => {
    const { cells, document } = takeHandedSource();
    if (document) mutate({ load: () => documentEstimate(document), isFile: true });
    if (!cells) return;
    setValue('cells', cells);
    mutate({ load: () => pastedEstimate(cells) });
  }, [mutate, setValue]);

  if (!can('editBudget')) return <Unavailable />;
  if (reading) return <ImportPreview key={reading.id} {...estimate} back={back} />;
  return <ImportSource control={control} read={read} back={back} />;
}
