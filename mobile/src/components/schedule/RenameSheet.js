import { stageEditSchema } from '@turnkey/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { useOpened } from '@/hooks/useResource';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { TextField } from '@/kit/form/TextField';
import { ScheduleForm } from './ScheduleForm';

/** For a done stage, which the plan's editor no longer holds. */
export function RenameSheet({ stage, actions, onClose }) {
  const { t } = useTranslation();
  const opened = useOpened('schedule', useProject().project.id, stage);
  const form = useSchemaForm(stageEditSchema, { name: opened.name });
  const save = (typed) => actions.submit('editStage', opened, typed);
  return (
    <ScheduleForm form={form} title={opened.name} onSave={save} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('schedule.name')} autoFocus />
    </ScheduleForm>
  );
}
