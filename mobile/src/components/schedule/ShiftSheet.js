import { shiftDaysFor, shiftFormFor, signedShift } from '@turnkey/domain/schemas/shiftForms';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ChoiceField } from '@/kit/form/ChoiceField';
import { TextField } from '@/kit/form/TextField';
import { Notice } from '@/kit/Notice';
import { Text } from '@/kit/Text';
import { outcomeOf, outcomeWords } from './outcome';
import { ReasonField, ScheduleForm } from './ScheduleForm';
import { dayWords } from './scheduleWords';

export function ShiftSheet({ schedule, stage, actions, suggestedDays = '', onClose }) {
  const translation = useTranslation();
  const { t } = translation;
  const form = useSchemaForm(shiftFormFor(stage), {
    direction: 'later',
    days: String(suggestedDays),
    reason: '',
  });
  const { control } = form;
  const days = shiftDaysFor(stage).safeParse(signedShift(useWatch({ control }))).data;
  const outcome =
    days && outcomeOf(schedule, 'changeStage', { kind: 'shift', days, stageId: stage.id });

  return (
    <ScheduleForm
      form={form}
      title={t('schedule.change.shift', { name: stage.name })}
      saveTitle={t('schedule.shift')}
      onSave={(shift) => actions.submit('changeStage', stage, { kind: 'shift', ...shift })}
      onClose={onClose}
    >
      <Text tone="muted">
        {t('schedule.currentEnd', { date: dayWords(stage.endDate, translation) })}
      </Text>
      <ChoiceField
        control={control}
        name="direction"
        label={t('schedule.direction')}
        options={['later', 'earlier'].map((value) => ({ value, label: t(`schedule.${value}`) }))}
      />
      <TextField control={control} name="days" label={t('schedule.shiftDays')} keyboard="numeric" />
      {outcome && <Notice icon="flag-outline">{outcomeWords(outcome, translation)}</Notice>}
      <ReasonField control={control} />
    </ScheduleForm>
  );
}
