import { useId, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Text } from '@/kit/Text';
import { colors, radius, sizes, space, tones, typography } from '@/theme';
import { cellText } from './cellValues';
import { columns, isNumeric, shared } from './layout';

/** A value of a line: typed in place when there is an `editor`, and plain text otherwise. */
export function Cell({ editor, row, field, placeholder }) {
  const { i18n } = useTranslation();
  const align = isNumeric(field) ? shared.figure : shared.text;
  return (
    <View style={columns[field]}>
      {editor ? (
        <CellInput {...{ editor, row, field, placeholder, align }} />
      ) : (
        <Text variant="small" tabular={isNumeric(field)} numberOfLines={2} style={align}>
          {cellText({ row, field }, i18n.language)}
        </Text>
      )}
    </View>
  );
}

function CellInput({ editor, row, field, placeholder, align }) {
  const { t, i18n } = useTranslation();
  const cell = { row, field };
  const input = useRef(null);
  const errorId = useId();
  const [isFocused, setFocused] = useState(false);
  const draft = useSyncExternalStore(editor.subscribe, () => editor.draftOf(cell));
  const isUntouched = isFocused && !draft;
  const value = draft?.text ?? cellText(cell, i18n.language, isFocused);

  useLayoutEffect(() => editor.attach({ row, field }, input.current), [editor, row, field]);
  // Typing replaces the value. On the web `selectTextOnFocus` acts late, and would eat a quick key.
  useLayoutEffect(() => {
    if (isUntouched && value) input.current.select?.();
  }, [isUntouched, value]);

  function handleKey(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (isComposing) return;
    if (key === 'Escape') editor.restore(cell);
    if (key === 'Tab' && editor.across(cell, shiftKey ? -1 : 1)) event.preventDefault();
    if (key === 'ArrowDown' || key === 'ArrowUp' || (key === 'Enter' && shiftKey)) {
      event.preventDefault();
      editor.down(cell, key === 'ArrowDown' ? 1 : -1);
    }
  }

  // The first click selects the value, and only the second places the caret.
  function handleMouseDown(event) {
    if (isFocused) return;
    event.preventDefault();
    input.current.focus();
    input.current.select();
  }

  return (
    <>
      <TextInput
        ref={input}
        aria-label={t(row.item ? 'budgetTable.cell' : 'budgetTable.newCell', {
          column: t(`budgetTable.columns.${field}`),
          name: (row.item ?? row.section).name,
        })}
        aria-invalid={Boolean(draft?.error)}
        aria-describedby={draft?.error ? errorId : undefined}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.faint}
        inputMode={isNumeric(field) ? 'decimal' : 'text'}
        autoComplete="off"
        selectTextOnFocus={Platform.OS !== 'web'}
        // react-native-web knows only the older of these two.
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) => editor.type(cell, text)}
        onSubmitEditing={() => editor.enter(cell)}
        onKeyPress={handleKey}
        onMouseDown={handleMouseDown}
        onFocus={() => {
          setFocused(true);
          editor.arrive(cell);
        }}
        onBlur={() => {
          setFocused(false);
          editor.leave(cell);
        }}
        style={[
          styles.input,
          align,
          isNumeric(field) && styles.digits,
          isFocused && styles.focused,
          draft?.error && styles.invalid,
        ]}
      />
      {draft?.error && (
        <View style={[styles.note, isNumeric(field) ? styles.noteRight : styles.noteLeft]}>
          <Text id={errorId} role="alert" variant="small" tone="inverse" style={styles.error}>
            {draft.error}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.small,
    height: sizes.touch,
    borderRadius: radius.sm,
    color: colors.text,
    outlineWidth: 0,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  digits: { fontVariant: ['tabular-nums'] },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.link}` },
  invalid: { boxShadow: `inset 0 0 0 2px ${colors.danger}`, backgroundColor: tones.danger.ground },
  note: { position: 'absolute', top: sizes.touch + 2, width: 300, pointerEvents: 'none' },
  noteLeft: { left: 0, alignItems: 'flex-start' },
  noteRight: { right: 0, alignItems: 'flex-end' },
  error: {
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.danger,
  },
});
