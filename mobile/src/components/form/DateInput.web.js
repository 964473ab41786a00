import { useEffect, useRef } from 'react';
import { colors, sizes, space, typography } from '@/theme';

// A browser reports a half-typed date as empty. Passing this instead makes the form refuse it,
// where null would save "no date" unnoticed.
const HALF_TYPED = 'incomplete';

/** The browser's own date input, which speaks `YYYY-MM-DD`. */
export function DateInput({ value, onChange, onFocusChange, label, ...props }) {
  const input = useRef(null);
  const report = ({ target }) => {
    const typed = target.validity.badInput ? HALF_TYPED : target.value || null;
    if (typed !== (value || null)) onChange(typed);
  };

  useEffect(() => {
    // React sees no change between a half-typed date and none.
    if (!value) input.current.value = '';
  }, [value]);

  return (
    <input
      ref={input}
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value && value !== HALF_TYPED ? value : ''}
      onChange={report}
      onFocus={() => onFocusChange(true)}
      onBlur={(event) => {
        onFocusChange(false);
        report(event);
      }}
      style={style}
      {...props}
    />
  );
}

const style = {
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
