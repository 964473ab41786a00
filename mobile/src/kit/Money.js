import { formatMoney } from '@turnkey/domain/money';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

/** A sum in tabular figures. Takes the props of Text and the options of `formatMoney`. */
export function Money({ amount, sign, currency, ...props }) {
  const { i18n } = useTranslation();
  return (
    <Text tabular {...props}>
      {formatMoney(amount, i18n.language, { sign, currency })}
    </Text>
  );
}
