import { isRefund } from '@turnkey/domain/budget/figures';
import { formatMoney, formatQuantity } from '@turnkey/domain/money';
import { formatDate } from '@/utils/dates';
import { lineFigures } from '@/utils/lineFigures';

const FORMATS = {
  qty: formatQuantity,
  unitPrice: formatMoney,
  amount: formatMoney,
  date: formatDate,
};

/** A history entry's title, what it is about, and its details, a line each. */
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
    entry.kind === 'import_updated' && t('budgetHistory.updated', entry),
    keptCount > 0 && t('budgetHistory.kept', { count: keptCount }),
  ];
  const kind = expense && isRefund(expense) ? entry.kind.replace('expense', 'refund') : entry.kind;
  const agreedTotal = kind === 'budget_agreed' ? formatMoney(entry.total, language) : null;
  return {
    title: t(`budgetHistory.kinds.${entry.wasUpdate ? 'update_undone' : kind}`),
    subject:
      item?.name ?? sectionName ?? agreedTotal ?? (entry.fileName || t('budgetFiles.pasted')),
    details: details.filter(Boolean),
  };
}
