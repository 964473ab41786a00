import { durationNeedsReason, whyNotShift } from '@turnkey/domain/schedule/stageRules';
import { newStageSchema, stageEditSchema } from '@turnkey/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { useOpened } from '@/hooks/useResource';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { TextField } from '@/kit/form/TextField';
import { ReasonField, ScheduleForm } from './ScheduleForm';

function StageFields({ control, hasDuration = true, autoFocus }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t('schedule.name')} autoFocus={autoFocus} />
      {hasDuration && (
        <TextField
          control={control}
          name="durationDays"
          label={t('schedule.duration')}
          hint={t('schedule.durationHint')}
          keyboard="numeric"
        />
      )}
    </>
  );
}

export function NewStageSheet({ actions, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(newStageSchema, { name: '', durationDays: '' });
  return (
    <ScheduleForm
      form={form}
      title={t('schedule.newStage')}
      saveTitle={t('common.add')}
      onSave={(stage) => actions.add([stage])}
      onClose={onClose}
    >
      <StageFields control={form.control} autoFocus />
    </ScheduleForm>
  );
}

export function EditStageSheet({ schedule, stage, actions, onClose }) {
  const { t } = useTranslation();
  const opened = useOpened('schedule', useProject().project.id, stage);
  const form = useSchemaForm(stageEditSchema, {
    name: opened.name,
    durationDays: String(opened.durationDays),
    reason: '',
  });
  const hasDuration = !whyNotShift(opened);
  const save = (typed) => actions.submit('editStage', opened, typed);

  return (
    <ScheduleForm form={form} title={opened.name} onSave={save} onClose={onClose}>
      <StageFields control={form.control} hasDuration={hasDuration} />
      {hasDuration && durationNeedsReason(stage, schedule, schedule.today) && (
        <ReasonField control={form.control} hint={t('schedule.durationReasonHint')} />
      )}
    </ScheduleForm>
  );
}
