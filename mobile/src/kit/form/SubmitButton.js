import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormError } from './FormError';

/** A `useSchemaForm`'s main button, under the error that belongs to no field. */
export function SubmitButton({ form, title, ...props }) {
  const { t } = useTranslation();
  return (
    <>
      <FormError control={form.control} />
      <Button
        title={form.canRetry ? t('common.retry') : (title ?? t('common.save'))}
        busy={form.isSubmitting}
        {...props}
      />
    </>
  );
}
