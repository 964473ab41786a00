import { useFormState } from 'react-hook-form';
import { Notice } from '../Notice';

/** The refusal that belongs to no one field. Takes the props of Notice, such as `action`. */
export function FormError({ control, ...props }) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? (
    <Notice tone="danger" {...props}>
      {message}
    </Notice>
  ) : null;
}
