import { countItems } from '@turnkey/domain/budget/lookup';
import { FILTERS, foundFigures } from '@turnkey/domain/budget/search';
import { formatMoney } from '@turnkey/domain/money';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chips } from '@/kit/form/Chips';
import { TextField } from '@/kit/form/TextField';
import { IconButton } from '@/kit/IconButton';
import { Text } from '@/kit/Text';
import { sizes, space, useIsWide } from '@/theme';

const TYPING_PAUSE_MS = 200;

/** Holds what is typed, and tells of it after a pause, so a keystroke renders only the field. */
export function SearchField({ query, onQuery, ...props }) {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { query } });
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function tellSoon(text) {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onQuery(text), TYPING_PAUSE_MS);
  }

  return (
    <TextField
      control={control}
      name="query"
      icon="search-outline"
      keyboard="search"
      clearButtonMode="always"
      aria-label={props.label ?? t('budget.search')}
      placeholder={t('budget.search')}
      onChangeText={tellSoon}
      {...props}
    />
  );
}

function Found({ sections, filter }) {
  const { t, i18n } = useTranslation();
  const sum = formatMoney(foundFigures(sections)[FILTERS[filter]], i18n.language);
  return (
    <Text role="status" variant="small" tone="muted">
      {t('budget.found', { count: countItems({ sections }) })}
      {t(`budget.foundSum.${filter}`, { sum })}
    </Text>
  );
}

/** `found` is the sections left by a search or a filter, or null when all are shown. */
export function BudgetToolbar({ query, onQuery, filter, onFilter, found, openSheet }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const filters = (
    <Chips
      label={t('budget.show')}
      options={Object.keys(FILTERS).map((value) => ({ value, label: t(`budget.filter.${value}`) }))}
      value={filter}
      onChange={onFilter}
    />
  );

  return (
    <View style={[styles.toolbar, !isWide && styles.narrow]}>
      <View style={styles.row}>
        <SearchField query={query} onQuery={onQuery} style={styles.search} />
        {isWide && filters}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('budget.menu')}
          onPress={() => openSheet({ kind: 'budgetMenu' })}
        />
      </View>
      {!isWide && filters}
      {found && <Found sections={found} filter={filter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: '100%',
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  narrow: { maxWidth: sizes.content },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
});
