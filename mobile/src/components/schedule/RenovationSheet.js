import { renovationSchema } from '@turnkey/domain/schemas/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '@/context/ProjectContext';
import { startRenovation } from '@/hooks/useSchedule';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { DateField } from '@/kit/form/DateField';
import { Text } from '@/kit/Text';
import { newId } from '@/utils/newId';
import { ScheduleForm } from './ScheduleForm';

export function RenovationSheet({ schedule: { calendar, today }, onClose }) {
  const { t } = useTranslation();
  const { project } = useProject();
  const [id] = useState(newId);
  const form = useSchemaForm(renovationSchema, { startDate: calendar.workingDayFrom(today) });
  return (
    <ScheduleForm
      form={form}
      title={t('schedule.renovationTitle')}
      saveTitle={t('schedule.startRenovation')}
      onSave={({ startDate }) => startRenovation(project.id, { id, startDate })}
      onClose={onClose}
    >
      <Text tone="muted">{t('schedule.renovationText')}</Text>
      <DateField control={form.control} name="startDate" label={t('schedule.renovationStart')} />
    </ScheduleForm>
  );
}
