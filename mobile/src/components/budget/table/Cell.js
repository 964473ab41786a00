import { ZERO } from '@turnkey/domain/budget/figures';
import { formatMoney } from '@turnkey/domain/money';
import { useId, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { colors, radius, sizes, space, tones, typography } from '@/theme';
import { cellText } from './cellValues';
import { columns, isNumeric, shared } from './layout';

/**
 * A value of a line: typed in place when there is an `editor`. Otherwise it is plain text, and
 * `onOpen` shows it whole.
 */
export function Cell({ editor, row, field, placeholder, onOpen }) {
  if (editor) return <CellInput {...{ editor, row, field, placeholder }} />;
  if (!onOpen)
    return <CellText {...{ row, field, placeholder }} style={[columns[field], shared.lone]} />;
  return (
    <Tappable onPress={onOpen} style={columns[field]}>
      <CellText row={row} field={field} />
    </Tappable>
  );
}

const alignOf = (field) => (isNumeric(field) ? shared.figure : shared.text);

function CellText({ row, field, placeholder, style, ...props }) {
  const { i18n } = useTranslation();
  return (
    <Text
      variant="small"
      tabular={isNumeric(field)}
      numberOfLines={isNumeric(field) ? undefined : 2}
      style={[alignOf(field), style]}
      {...props}
    >
      {cellText({ row, field }, i18n.language) || placeholder}
    </Text>
  );
}

function paymentHint({ row: { item }, field }, i18n) {
  if (field !== 'spent' || item.spent === ZERO) return null;
  return i18n.t('budgetTable.oneMorePayment', { sum: formatMoney(item.spent, i18n.language) });
}

function CellInput({ editor, row, field, placeholder }) {
  const { t, i18n } = useTranslation();
  const cell = { row, field };
  const input = useRef(null);
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isCut, setCut] = useState(false);
  const draft = useSyncExternalStore(editor.subscribe, () => editor.draftOf(cell));
  const isUntouched = isFocused && !draft;
  const value = draft?.text ?? cellText(cell, i18n.language, isFocused);
  const note = draft?.error ?? (isFocused && (paymentHint(cell, i18n) ?? (isCut && value)));
  // An input has one line, so at rest a name is drawn over it in two.
  const isWrapped = field === 'name' && row.item && !isFocused && !draft;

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
    <View style={columns[field]}>
      <TextInput
        ref={input}
        aria-label={t(row.item ? 'budgetTable.cell' : 'budgetTable.newCell', {
          column: t(`budgetTable.columns.${field}`),
          name: (row.item ?? row.section).name,
        })}
        aria-invalid={Boolean(draft?.error)}
        aria-describedby={note ? noteId : undefined}
        value={value}
        placeholder={isFocused && field === 'spent' ? t('budgetTable.paymentHint') : placeholder}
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
          setCut(!isNumeric(field) && input.current.scrollWidth > input.current.clientWidth);
          editor.arrive(cell);
        }}
        onBlur={() => {
          // A look at another window leaves the cursor here, and saves nothing half typed.
          if (globalThis.document?.activeElement === input.current) return;
          setFocused(false);
          editor.leave(cell);
        }}
        style={[
          styles.input,
          alignOf(field),
          isWrapped && styles.unseen,
          isNumeric(field) && styles.digits,
          isFocused && styles.focused,
          draft?.error && styles.invalid,
        ]}
      />
      {isWrapped && <CellText aria-hidden row={row} field={field} style={styles.wrapped} />}
      {Boolean(note) && (
        <View style={[styles.note, isNumeric(field) ? styles.noteRight : styles.noteLeft]}>
          <Text
            id={noteId}
            role={draft?.error && 'alert'}
            variant="small"
            tone="inverse"
            style={[styles.words, draft?.error && styles.error]}
          >
            {note}
          </Text>
        </View>
      )}
    </View>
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
  unseen: { color: 'transparent' },
  wrapped: { position: 'absolute', pointerEvents: 'none' },
  error: { backgroundColor: colors.danger },
  words: {
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.text,
  },
});
