// Our own export. A row's place in the columns says what it is, so no name can be misread.
import { editableQuantity, plainMoney } from '../money.js';
import { guardText, hasFigures, unguardText } from './cells.js';
import { COLUMN_ROLES } from './columns.js';
import { leftOut, lineEntry, other, totalEntry } from './entries.js';

const WORDS = {
  ru: {
    header: ['Раздел', 'Наименование', 'Ед. изм.', 'Кол-во', 'Цена, ₽', 'Сумма, ₽', 'Потрачено, ₽'],
    sectionTotal: 'Итого по разделу',
    total: 'Итого по смете',
  },
  en: {
    header: ['Section', 'Item', 'Unit', 'Quantity', 'Price, ₽', 'Total, ₽', 'Spent, ₽'],
    sectionTotal: 'Section total',
    total: 'Grand total',
  },
};
const ROLES = { section: 0, name: 1, unit: 2, qty: 3, price: 4, sum: 5 };

/** A budget as rows of cells, with text guarded against being run as a formula. */
export function budgetToRows(budget, language) {
  const words = WORDS[language] ?? WORDS.ru;
  const money = (amount) => plainMoney(amount ?? 0, language);
  const totalRow = (label, { total, spent }) => ['', '', '', '', label, money(total), money(spent)];
  const sectionRows = (section) => [
    [guardText(section.name), '', '', '', '', '', ''],
    ...section.items.map((item) => [
      '',
      guardText(item.name),
      guardText(item.unit ?? ''),
      editableQuantity(item.qty, language),
      ...[item.unitPrice, item.total, item.spent].map(money),
    ]),
    totalRow(words.sectionTotal, section),
  ];
  return [words.header, ...budget.sections.flatMap(sectionRows), totalRow(words.total, budget)];
}

// Saved again in Windows-1251, the header has "?" for ₽.
export const isOwnHeader = (cells) =>
  Object.values(WORDS).some(({ header }) =>
    header.every((word, index) => cells[index]?.trim().replace('?', '₽') === word),
  );

export const isOwnMapping = (mapping) =>
  COLUMN_ROLES.every((role) => (mapping[role] ?? undefined) === ROLES[role]);

export const ownTable = ([header, ...rows]) => ({
  header: { cells: header.cells, rows: [header] },
  rows,
  roles: ROLES,
});

export function readOwnEntries(table, decimalMark) {
  let current;
  const entries = table.rows.flatMap((row) => {
    const [section, name, unit] = [ROLES.section, ROLES.name, ROLES.unit].map((index) =>
      unguardText(row.raw[index] ?? '').trim(),
    );
    // After an edit in a spreadsheet, a line may repeat its section's name.
    const opens = section && (!name || section !== current);
    const start = opens ? [{ type: 'heading', row, path: [section], literal: true }] : [];
    current = section || current;
    if (name) return [...start, lineEntry(row, table, { name, unit }, decimalMark)];
    if (row.figures[ROLES.qty] || row.figures[ROLES.price]) {
      return [...start, leftOut(row, 'estimate_no_name')];
    }
    if (section) return start;
    if (!hasFigures(row)) return [other(row, 'remark')];
    const isGrand = Object.values(WORDS).some(({ total }) => total === row.cells[ROLES.price]);
    return [totalEntry(row, ROLES, isGrand ? 'grand' : 'part', decimalMark)];
  });
  return [other(table.header.rows[0], 'header'), ...entries];
}
