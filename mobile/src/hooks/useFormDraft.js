import { useEffect } from 'react';
import { session } from '@/config/session';
import { isLeaving, typedFields } from '@/kit/typing';
import { strand } from './drafts';

/** Both ways, since the same screen may be mounted twice in the history. */
function mirrorText({ getValues, setValue, subscribe }, draft) {
  const differs = () => getValues('text') !== (draft.get().text ?? '');
  const stops = [
    draft.subscribe(({ text = '' }) => differs() && setValue('text', text, { shouldDirty: true })),
    subscribe({
      formState: { values: true },
      callback: () => differs() && draft.set({ ...draft.get(), text: getValues('text') }),
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

function strandOnUnmount({ control, getFieldState, getValues }, isSaving) {
  const userId = session.get()?.user.id;
  return () => {
    if (!userId || userId !== session.get()?.user.id || isSaving.current || isLeaving()) return;
    strand(
      typedFields(control)
        .filter(([name]) => getFieldState(name).isDirty && getValues(name)?.trim())
        .map(([name, label]) => ({ label, text: getValues(name) })),
    );
  };
}

/** Keeps a form's `text` in `draft`. Without one, strands what was typed if the form is taken away. */
export function useFormDraft(form, draft, isSaving) {
  const { control, getFieldState, getValues, setValue, subscribe } = form;
  useEffect(
    () =>
      draft
        ? mirrorText({ getValues, setValue, subscribe }, draft)
        : strandOnUnmount({ control, getFieldState, getValues }, isSaving),
    [control, getFieldState, getValues, setValue, subscribe, draft, isSaving],
  );
}
