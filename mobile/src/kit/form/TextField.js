import { use, useId, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, typography } from '@/theme';
import { InputContext } from '../overlay/InputContext';
import { noteTyping } from '../typing';
import { Field } from './Field';
import { FieldBox } from './FieldBox';

/**
 * `keyboard` is an input mode: `decimal`, `numeric`, `tel` or `search`. `style` is for the whole
 * field and `inputStyle` for the text; other props go to the TextInput. One that `hidesError`
 * is only marked as invalid: the row that it is in shows the message.
 */
export function TextField({
  control,
  name,
  label,
  icon,
  hint,
  hidesError,
  multiline,
  keyboard,
  ref,
  style,
  inputStyle,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}) {
  const {
    field: { ref: register, ...field },
    fieldState: { error },
  } = useController({ control, name });
  const message = hidesError ? undefined : error?.message;
  const Input = use(InputContext);
  const input = useRef(null);
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => input.current);
  useImperativeHandle(register, () => input.current);

  return (
    <Field label={label} hint={hint} error={message} noteId={noteId} style={style}>
      <FieldBox icon={icon} focused={focused} invalid={Boolean(error)}>
        {/* oxlint-disable-next-line react/static-components -- picked from existing components */}
        <Input
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={message || hint ? noteId : undefined}
          value={String(field.value ?? '')}
          onChangeText={(text) => {
            noteTyping(control, name, label);
            field.onChange(text);
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            field.onBlur();
            onBlur?.(event);
          }}
          inputMode={keyboard}
          multiline={multiline}
          autoComplete="off"
          placeholderTextColor={colors.faint}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...props}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    padding: space.md,
    borderRadius: radius.md,
    color: colors.text,
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 240, textAlignVertical: 'top' },
});
