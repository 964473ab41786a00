import { ZERO } from '@turnkey/domain/budget/figures';
import { searchBudget } from '@turnkey/domain/budget/search';
import { formatMoney } from '@turnkey/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/kit/Icon';
import { Tappable } from '@/kit/Tappable';
import { Text } from '@/kit/Text';
import { sizes, space } from '@/theme';
import { SearchField } from './BudgetToolbar';

const SHOWN_LINES = 20;

/** The lines that `query` finds: first those with just `amount` left to pay, and last the paid. */
function candidates(budget, query, amount) {
  const rankOf = ({ item }) => (item.leftToPay === amount ? 0 : item.leftToPay === ZERO ? 2 : 1);
  return searchBudget(budget, { query })
    .flatMap((section) => section.items.map((item) => ({ section, item })))
    .sort((a, b) => rankOf(a) - rankOf(b));
}

/** A searchable choice of the line that `amount` was spent on. */
export function LineChoice({ budget, amount, chosenId, onChoose }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const found = candidates(budget, query, amount);
  const state = ({ leftToPay }) =>
    leftToPay === ZERO
      ? t('budget.settled')
      : `${t('budget.figure.leftToPay')} ${formatMoney(leftToPay, i18n.language)}`;

  return (
    <>
      <SearchField query={query} onQuery={setQuery} label={t('invoices.whichLine')} />
      <View role="radiogroup" aria-label={t('budget.item')}>
        {found.slice(0, SHOWN_LINES).map(({ section, item }) => (
          <Tappable
            key={item.id}
            role="radio"
            aria-checked={item.id === chosenId}
            onPress={() => onChoose(item)}
            style={styles.line}
          >
            <Icon
              name={item.id === chosenId ? 'radio-button-on' : 'radio-button-off'}
              tone={item.id === chosenId ? 'link' : 'muted'}
            />
            <View style={styles.words}>
              <Text>{item.name}</Text>
              <Text variant="small" tone="muted" tabular>
                {section.name} · {state(item)}
              </Text>
            </View>
          </Tappable>
        ))}
      </View>
      {found.length === 0 && <Text tone="muted">{t('invoices.noLines')}</Text>}
      {found.length > SHOWN_LINES && <Text tone="muted">{t('invoices.searchForMore')}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
