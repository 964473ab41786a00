import { useController } from 'react-hook-form';
import { Field } from './Field';
import { Toggle } from './Toggle';

export function SwitchField({ control, name, hint, style, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field hint={hint} error={fieldState.error?.message} style={style}>
      <Toggle value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}
