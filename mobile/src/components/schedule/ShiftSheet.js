import { Refusal } from '@turnkey/domain/errors';
import { editSchedule } from '@turnkey/domain/schedule/edits';
import { stageChangeSchema } from '@turnkey/domain/schemas/schedule';
import { validate } from '@turnkey/domain/schemas/validate';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from '@/kit/Button';
import { ChoiceField } from '@/kit/form/ChoiceField';
import { TextField } from '@/kit/form/TextField';
import { Notice } from '@/kit/Notice';
import { Text } from '@/kit/Text';
import { ReasonField, ScheduleForm } from './ScheduleForm';
import { dayWords, outcomeWords } from './scheduleWords';

// Phone keypads have no minus, so a chip gives the sign. A sign that was typed is left to stand.
const shiftSchema = z.preprocess(
  ({ direction, days, reason }) => ({
    kind: 'shift',
    days: direction === 'earlier' && /^\s*\d/.test(days) ? `-${days.trim()}` : days,
    reason,
  }),
  stageChangeSchema,
);

/** The history entry that the typed shift would make, or null while it would be refused. */
function previewOf(typed, stage, schedule) {
  try {
    const shift = validate(shiftSchema, { ...typed, reason: 'preview' });
    return editSchedule(schedule, 'changeStage', { ...shift, stageId: stage.id }, schedule).change;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** With `suggestedDays` it comes before completing a stage early or late, and completes it too. */
export function ShiftSheet({ schedule, stage, actions, suggestedDays, onClose }) {
  const translation = useTranslation();
  const { t } = translation;
  const isCompleting = suggestedDays !== undefined;
  const isEarly = suggestedDays < 0;
  const form = useSchemaForm(shiftSchema, {
    direction: isEarly ? 'earlier' : 'later',
    days: isCompleting ? String(Math.abs(suggestedDays)) : '',
    reason: isEarly ? t('schedule.finishedEarly') : '',
  });
  const { control } = form;
  const preview = previewOf(useWatch({ control }), stage, schedule);

  async function save(shift) {
    await actions.submit('changeStage', stage, shift);
    if (isCompleting) await actions.run('completeStage', stage);
  }

  function completeAsPlanned() {
    onClose();
    actions.run('completeStage', stage);
  }

  return (
    <ScheduleForm
      form={form}
      title={t(isCompleting ? 'schedule.completeTitle' : 'schedule.change.shift', {
        name: stage.name,
      })}
      saveTitle={t(isCompleting ? 'schedule.shiftAndComplete' : 'schedule.shift')}
      otherAction={
        isCompleting && (
          <Button
            variant="secondary"
            title={t('schedule.completeOnly')}
            onPress={completeAsPlanned}
          />
        )
      }
      onSave={save}
      onClose={onClose}
    >
      <Text tone="muted">
        {t('schedule.currentEnd', { date: dayWords(stage.endDate, schedule.today, translation) })}
      </Text>
      <ChoiceField
        control={control}
        name="direction"
        label={t('schedule.direction')}
        options={['later', 'earlier'].map((value) => ({ value, label: t(`schedule.${value}`) }))}
      />
      <TextField control={control} name="days" label={t('schedule.shiftDays')} keyboard="numeric" />
      {preview && (
        <Notice tone="info" icon="flag-outline">
          {outcomeWords(preview, schedule, translation).join('\n')}
        </Notice>
      )}
      <ReasonField control={control} />
    </ScheduleForm>
  );
}
