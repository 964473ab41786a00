import { zodResolver } from '@hookform/resolvers/zod';
import { refusalOf, schemaIn } from '@turnkey/domain/schemas/validate';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/config/errors';

const wording = { error: (issue) => messageOf(refusalOf(issue)) };

/**
 * react-hook-form with one of the domain's schemas. `submit(save)` makes a press handler that
 * calls `save` with the canonical values; if that fails, the cause shows at its field (or in
 * FormError) and what was typed stays. Read live values with `useWatch({ control })`.
 */
export function useSchemaForm(schema, defaultValues) {
  // react-hook-form keeps one object and changes its contents, which the compiler would miss.
  'use no memo';
  const { i18n } = useTranslation();
  const resolver = zodResolver(schemaIn(schema, i18n.language), wording);
  const { handleSubmit, formState, ...form } = useForm({ resolver, defaultValues });
  const { isSubmitting, isDirty, errors } = formState;

  const submit = (save) => async () => {
    if (isSubmitting) return;
    await handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        const hasField = error.field && error.field in form.getValues();
        const type = error.isPassing ? 'passing' : 'refused';
        form.setError(hasField ? error.field : 'root', { type, message: messageOf(error) });
      }
    })();
  };

  return { ...form, submit, isSubmitting, isDirty, canRetry: errors.root?.type === 'passing' };
}
