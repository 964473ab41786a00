import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldBox } from '@/kit/form/FieldBox';
import { IconButton } from '@/kit/IconButton';
import { colors, sizes, space, typography } from '@/theme';

export function SearchBox({
  label,
  placeholder = label,
  clearLabel,
  query,
  onQuery,
  onFocusChange,
  style,
}) {
  const [isFocused, setFocused] = useState(false);

  function changeFocus(hasFocus) {
    setFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={style}>
      <FieldBox icon="search-outline" focused={isFocused}>
        <TextInput
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.faint}
          inputMode="search"
          autoComplete="off"
          autoCorrect={false}
          value={query}
          onChangeText={onQuery}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            tone="faint"
            label={clearLabel}
            onPress={() => onQuery('')}
          />
        )}
      </FieldBox>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    height: sizes.button,
    paddingLeft: space.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
