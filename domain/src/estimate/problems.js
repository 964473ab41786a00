import { formatMoney, subtractMoney } from '../money.js';
import { rowText } from './cells.js';

/**
 * `kind` is 'left_out' for a row that is not imported, 'differs' where our sum is not the file's,
 * and 'note' for a reading worth a look.
 */
export const problemAt = (row, kind, code, params = {}) => ({
  row: row.number,
  kind,
  leftOut: kind === 'left_out',
  code,
  params,
  text: rowText(row),
});

export const differenceAt = (row, code, stated, ours) =>
  problemAt(row, 'differs', code, { stated, ours, difference: subtractMoney(ours, stated) });

/** A problem's params ready for its message, with the amounts written in a language. */
export function problemParams({ kind, params }, language) {
  if (kind !== 'differs') return params;
  return {
    stated: formatMoney(params.stated, language),
    ours: formatMoney(params.ours, language),
    difference: formatMoney(params.difference, language, { sign: true }),
  };
}
