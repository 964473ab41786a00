import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/kit/form/SubmitButton';
import { TextField } from '@/kit/form/TextField';
import { Sheet } from '@/kit/Sheet';

/** A sheet around a `useSchemaForm`, which closes once `onSave` has succeeded. */
export function ScheduleForm({ form, saveTitle, canSave = true, onSave, onClose, ...props }) {
  const save = form.submit(async (values) => {
    await onSave(values);
    onClose();
  });
  const footer = <SubmitButton form={form} title={saveTitle} disabled={!canSave} onPress={save} />;
  return <Sheet dirty={form.isDirty} footer={footer} onClose={onClose} {...props} />;
}

export function ReasonField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="reason"
      label={t('schedule.reason')}
      hint={t('schedule.reasonHint')}
      multiline
      {...props}
    />
  );
}
