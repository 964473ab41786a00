import { useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { DateInput } from './DateInput';
import { Field } from './Field';
import { FieldBox } from './FieldBox';

/** Holds a `YYYY-MM-DD` date, or null. */
export function DateField({ control, name, label, hint, clearable, style }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const noteId = useId();
  const [focused, setFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error?.message} noteId={noteId} style={style}>
      <FieldBox focused={focused} invalid={Boolean(error)}>
        <DateInput
          value={value}
          onChange={onChange}
          onFocusChange={setFocused}
          label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
        />
        {clearable && value ? (
          <IconButton
            icon="close-circle"
            variant="plain"
            tone="faint"
            label={t('common.clearDate')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </FieldBox>
    </Field>
  );
}
