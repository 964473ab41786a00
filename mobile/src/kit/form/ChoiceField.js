import { useController } from 'react-hook-form';
import { Chips } from './Chips';
import { Field } from './Field';

export function ChoiceField({ control, name, label, hint, style, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <Chips label={label} value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}
