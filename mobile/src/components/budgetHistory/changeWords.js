import { formatMoney, formatQuantity } from '@turnkey/domain/money';
import { lineFigures } from '@/utils/lineFigures';

const FORMATS = { qty: formatQuantity, unitPrice: formatMoney };

/** What a history entry is about, and its details, a line each. */
export function changeWords(entry, t, language) {
  const { item, expense, changes, sectionName, itemCount, keptCount } = entry;
  const shown = (field, value) => (value ? (FORMATS[field]?.(value, language) ?? value) : '—');
  const details = [
    item && sectionName,
    item && !changes && !expense && lineFigures(item, language),
    ...(changes ?? []).map(
      ({ field, from, to }) =>
        `${t(`budgetHistory.fields.${field}`)}: ${shown(field, from)} → ${shown(field, to)}`,
    ),
    expense && [formatMoney(expense.amount, language), expense.note].filter(Boolean).join(' · '),
    itemCount > 0 && t('budgetFiles.lines', { count: itemCount }),
    keptCount > 0 && t('budgetHistory.kept', { count: keptCount }),
  ];
  return {
    subject: item?.name ?? sectionName ?? (entry.fileName || t('budgetFiles.pasted')),
    details: details.filter(Boolean),
  };
}
