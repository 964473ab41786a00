// Our own export. A row's place in the columns says what it is, so no name can be misread.
import { ZERO } from '../budget/figures.js';
import { COLUMN_ROLES } from '../import/roles.js';
import { editableQuantity, plainMoney } from '../money.js';
import { guardText, hasFigures, isEmptyMark, unguardText } from './cells.js';
import { heading, other, pricedEntry } from './rows/shape.js';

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
const SPENT = 6;

/** A budget as rows of cells, with text guarded against being run as a formula. */
export function* budgetToRows(budget, language) {
  const words = WORDS[language] ?? WORDS.ru;
  const money = (amount) => plainMoney(amount ?? 0, language);
  const totalRow = (label, { total, spent }) => ['', '', '', '', label, money(total), money(spent)];
  yield words.header;
  for (const section of budget.sections) {
    yield [guardText(section.name), '', '', '', '', '', ''];
    for (const item of section.items) {
      yield [
        '',
        guardText(item.name),
        guardText(item.unit ?? ''),
        editableQuantity(item.qty, language),
        ...[item.unitPrice, item.total, item.spent].map(money),
      ];
    }
    yield totalRow(words.sectionTotal, section);
  }
  yield totalRow(words.total, budget);
}

// Saved again in Windows-1251, the header has "?" for ₽.
export const isOwnHeader = (cells) =>
  Object.values(WORDS).some(({ header }) =>
    header.every((word, index) => cells[index]?.trim().replace('?', '₽') === word),
  );

/** An export that the user has given other columns is read like any file. */
export const isOwnExport = ([header], mapping) =>
  isOwnHeader(header.cells) &&
  (!mapping || COLUMN_ROLES.every((role) => (mapping[role] ?? undefined) === ROLES[role]));

export const ownTable = ([header, ...rows]) => ({
  header: { cells: header.cells, rows: [header] },
  columns: Object.values(ROLES).map((index) => ({ index, header: header.cells[index] })),
  rows,
  roles: ROLES,
});

function lineEntry(row, table, text, file) {
  const entry = pricedEntry(row, table, { ...text, measured: true, literal: true }, file);
  if (!entry.line || isEmptyMark(row.cells[SPENT])) return entry;
  const { line, doubt } = pricedEntry(row, { roles: { sum: SPENT } }, { label: 'spent' }, file);
  if (!line || doubt) entry.notes.push(['estimate_spent_unread', { words: row.cells[SPENT] }]);
  else if (line.total !== ZERO) entry.line.importedSpent = line.total;
  return entry;
}

export function readOwnEntries(table, file) {
  let current;
  const entries = table.rows.flatMap((row) => {
    const [section, label, unit] = [ROLES.section, ROLES.name, ROLES.unit].map((index) =>
      unguardText(row.raw[index] ?? '').trim(),
    );
    // After an edit in a spreadsheet, a line may repeat its section's name.
    const opens = section && (!label || section !== current);
    const start = opens ? [heading(row, section, { literal: true })] : [];
    current = section || current;
    if (label || row.figures[ROLES.qty] || row.figures[ROLES.price]) {
      return [...start, lineEntry(row, table, { label, unit }, file)];
    }
    if (section) return start;
    const facts = { label: row.cells[ROLES.price] ?? '', says: 'total' };
    const total = pricedEntry(row, { roles: { sum: ROLES.sum } }, facts, file);
    return [total.amount ? total : other(row, hasFigures(row) ? 'total' : 'remark')];
  });
  return [other(table.header.rows[0], 'header'), ...entries];
}
