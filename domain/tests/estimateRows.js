import { previewRows } from '../src/estimate/preview.js';
import texts from '../src/messages/estimate.js';

export const HEADER = 'Наименование;Ед.;Кол-во;Цена;Сумма';

/** Previews rows written with semicolons. */
export const preview = (rows, options) =>
  previewRows(
    rows.map((row) => row.split(';')),
    { names: { ...texts.ru.estimate_names, section: 'Смета' }, ...options },
  );

export const linesOf = ({ sections }) =>
  sections.flatMap(({ items }) => items.map((i) => `${i.name}: ${i.qty} × ${i.unitPrice}`));
export const sectionsOf = ({ sections }) => sections.map(({ name, total }) => `${name}: ${total}`);
export const problemsOf = ({ problems }) =>
  problems.map(({ row, code }) => `${row} ${code.replace('estimate_', '')}`);
