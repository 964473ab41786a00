import { changedFields } from '@turnkey/domain/edits/builders';
import { projectEditSchema } from '@turnkey/domain/schemas/project';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { editProject } from '@/hooks/useProjects';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { Header, goBack } from '@/kit/Header';
import { newId } from '@/utils/newId';
import { Screen } from '../page/Screen';
import { PhaseStartFields } from './PhaseStartFields';
import { ProjectFields } from './ProjectFields';
import { projectLink } from './projectLinks';

/** A project's details and the start of its current phase. `children` follow the form. */
export function ProjectSettingsForm({ project, children }) {
  const { t } = useTranslation();
  const [key] = useState(newId);
  const [original] = useState({
    name: project.name,
    address: project.address,
    designStartDate: project.designStartDate,
    renovationStartDate: project.renovationStartDate ?? undefined,
    reason: '',
  });
  const form = useSchemaForm(projectEditSchema, original);
  const { control } = form;

  const save = form.submit(async (values) => {
    await editProject(project.id, { changes: changedFields(original, values), values }, key);
    goBack(projectLink(project));
  });

  return (
    <Screen
      scroll
      header={
        <Header title={t('projects.settings')} back={projectLink(project)} dirty={form.isDirty} />
      }
    >
      <ProjectFields control={control} />
      {project.currentPhase !== 'handed_over' && (
        <PhaseStartFields project={project} control={control} />
      )}
      <SubmitButton form={form} onPress={save} />
      {children}
    </Screen>
  );
}
