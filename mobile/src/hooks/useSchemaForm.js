import { zodResolver } from '@hookform/resolvers/zod';
import { refusalOf, schemaIn } from '@turnkey/domain/schemas/validate';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/config/errors';
import { forgetTyping } from '@/kit/typing';
import { useFormDraft } from './useFormDraft';

const wording = { error: (issue) => messageOf(refusalOf(issue)) };

/**
 * react-hook-form with one of the domain's schemas. `submit(save)` makes a press handler that
 * calls `save` with the canonical values; if that fails, the cause shows at its field (or in
 * FormError) and what was typed stays. Read live values with `useWatch({ control })`.
 * With a `draft` from `draftOf`, the field `text` outlives the form.
 */
export function useSchemaForm(schema, defaultValues, draft) {
  // react-hook-form keeps one object and changes its contents, which the compiler would miss.
  'use no memo';
  const { i18n } = useTranslation();
  const resolver = zodResolver(schemaIn(schema, i18n.language), wording);
  const { handleSubmit, formState, ...form } = useForm({ resolver, defaultValues });
  const { isSubmitting, isDirty, errors } = formState;
  const isSaving = useRef(false);
  useFormDraft(form, draft, isSaving);

  const submit = (save) => async () => {
    if (isSubmitting) return;
    await handleSubmit(async (values) => {
      if (isSaving.current) return;
      isSaving.current = true;
      try {
        await save(values);
        forgetTyping(form.control);
      } catch (error) {
        const hasField = error.field && error.field in form.getValues();
        const type = error.isPassing ? 'passing' : 'refused';
        form.setError(hasField ? error.field : 'root', { type, message: messageOf(error) });
      } finally {
        isSaving.current = false;
      }
    })();
  };

  return { ...form, submit, isSubmitting, isDirty, canRetry: errors.root?.type === 'passing' };
}
