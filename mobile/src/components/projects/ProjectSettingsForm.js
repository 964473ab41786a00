import { changedFields } from '@turnkey/domain/edits/builders';
import { projectEditSchema } from '@turnkey/domain/schemas/project';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useNow';
import { editProject } from '@/hooks/useProjects';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { DateField } from '@/kit/form/DateField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { Header, goBack } from '@/kit/Header';
import { newId } from '@/utils/newId';
import { Screen } from '../page/Screen';
import { ProjectFields } from './ProjectFields';
import { projectLink } from './projectLinks';

/** A project's details and the start of its current phase. `children` follow the form. */
export function ProjectSettingsForm({ project, children }) {
  const { t } = useTranslation();
  const today = useToday();
  const [key] = useState(newId);
  const startField = project.currentPhase === 'design' ? 'designStartDate' : 'renovationStartDate';
  const [original] = useState({
    name: project.name,
    address: project.address,
    [startField]: project[startField],
    reason: '',
  });
  const form = useSchemaForm(projectEditSchema, original);
  const { control } = form;
  // The server may ask for one here too: an earlier try moved the date, and this moves it back.
  const isReasonAsked = Boolean(useFormState({ control }).errors.reason);
  const hasReason = Boolean(useWatch({ control, name: 'reason' }));
  const movesStartedPhase =
    useWatch({ control, name: startField }) !== original[startField] &&
    original[startField] <= today;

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
        <DateField
          control={control}
          name={startField}
          label={t(`projects.${startField}`)}
          hint={t('projects.startHint')}
        />
      )}
      {(movesStartedPhase || isReasonAsked || hasReason) && (
        <TextField
          control={control}
          name="reason"
          label={t('projects.reason')}
          hint={t('projects.reasonHint')}
          multiline
        />
      )}
      <SubmitButton form={form} onPress={save} />
      {children}
    </Screen>
  );
}
