import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space, typography } from '@/theme';
import { formatDate } from '@/utils/dates';
import { Text } from '../Text';

// A browser reports a half-typed date as empty. Passing this instead makes the form refuse it,
// where null would save "no date" unnoticed.
const HALF_TYPED = 'incomplete';

/**
 * The browser's own date input. It orders day and month by the browser's language, not the app's,
 * so the date is repeated in words.
 */
export function DateInput({ value, onChange, onFocusChange, label, ...props }) {
  const { i18n } = useTranslation();
  const input = useRef(null);
  const date = value && value !== HALF_TYPED ? value : '';
  const report = ({ target }) => {
    const typed = target.validity.badInput ? HALF_TYPED : target.value || null;
    if (typed !== (value || null)) onChange(typed);
  };

  useEffect(() => {
    // React sees no change between a half-typed date and none.
    if (!value) input.current.value = '';
  }, [value]);

  return (
    <>
      <input
        ref={input}
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={date}
        onChange={report}
        onFocus={() => onFocusChange(true)}
        onBlur={(event) => {
          onFocusChange(false);
          report(event);
        }}
        style={inputStyle}
        {...props}
      />
      {date ? (
        <Text variant="small" tone="muted" style={styles.words}>
          {formatDate(date, i18n.language, { weekday: true })}
        </Text>
      ) : null}
    </>
  );
}

const inputStyle = {
  ...typography.input,
  flex: 1,
  minWidth: 0,
  height: sizes.button,
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
};

const styles = StyleSheet.create({ words: { paddingRight: space.md } });
