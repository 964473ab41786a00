import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldBox } from '@/kit/form/FieldBox';
import { IconButton } from '@/kit/IconButton';
import { colors, sizes, space, typography } from '@/theme';
import { useFoldingAhead } from './useFoundCards';

export function SearchBox({ columns, query, onQuery, style }) {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  useFoldingAhead(columns, isFocused);

  return (
    <View style={style}>
      <FieldBox icon="search-outline" focused={isFocused}>
        <TextInput
          aria-label={t('board.searchLabel')}
          placeholder={t('board.search')}
          placeholderTextColor={colors.faint}
          inputMode="search"
          autoComplete="off"
          autoCorrect={false}
          value={query}
          onChangeText={onQuery}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            tone="faint"
            label={t('board.clearSearch')}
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
