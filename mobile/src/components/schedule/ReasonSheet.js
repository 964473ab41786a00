import { reason } from '@turnkey/domain/schemas/schedule';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ReasonField, ScheduleForm } from './ScheduleForm';

const schema = z.object({ reason });

/** Asks why a promised plan is to end later. `children` say by how much. */
export function ReasonSheet({ children, ...props }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { reason: '' });
  return (
    <ScheduleForm form={form} title={t('schedule.whyLater')} {...props}>
      {children}
      <ReasonField control={form.control} autoFocus />
    </ScheduleForm>
  );
}
