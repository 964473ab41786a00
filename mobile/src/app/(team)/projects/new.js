import { profileSchema } from '@turnkey/domain/schemas/profile';
import { newProjectSchema } from '@turnkey/domain/schemas/project';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/page/Screen';
import { StudioNameField } from '@/components/profile/ProfileForm';
import { LikeProjectField } from '@/components/projects/LikeProjectField';
import { ProjectFields } from '@/components/projects/ProjectFields';
import { projectLink } from '@/components/projects/projectLinks';
import { useUser } from '@/context/UserContext';
import { editProfile } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useNow';
import { createProject } from '@/hooks/useProjects';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { DateField } from '@/kit/form/DateField';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { Header } from '@/kit/Header';
import { newId } from '@/utils/newId';

const schema = newProjectSchema.extend({ studioName: profileSchema.shape.studioName });

export default function NewProjectScreen() {
  const { t } = useTranslation();
  const [id] = useState(newId);
  // Someone who came by invitation has not named a studio yet.
  const [asksStudio] = useState(!useUser()?.studioName);
  const form = useSchemaForm(schema, {
    name: '',
    address: '',
    designStartDate: useToday(),
    likeProjectId: null,
    ...(asksStudio && { studioName: '' }),
  });

  const create = form.submit(async ({ studioName, ...details }) => {
    if (studioName) await editProfile({ studioName });
    router.replace(projectLink(await createProject({ id, ...details })));
  });

  return (
    <Screen scroll header={<Header title={t('projects.new')} back="/" dirty={form.isDirty} />}>
      <ProjectFields control={form.control} autoFocus />
      <DateField
        control={form.control}
        name="designStartDate"
        label={t('projects.designStartDate')}
        hint={t('projects.startHint')}
      />
      <LikeProjectField control={form.control} />
      {asksStudio && <StudioNameField control={form.control} />}
      <SubmitButton form={form} title={t('projects.create')} onPress={create} />
    </Screen>
  );
}
