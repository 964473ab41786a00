// The decided entries as the draft that `settleDraft` takes, here and on the device.
import { fromKopecks } from '../../import/kopecks.js';
import { LIMITS } from '../../limits.js';
import { holdsText, rowText } from '../cells.js';

/** What the row is called if the user makes it a line or a heading. */
function labelOf({ row, label, kind, literal }) {
  if (literal) return label;
  const text = label || row.cells.find((_, at) => kind !== 'header' && holdsText(row, at));
  return text?.slice(0, LIMITS.itemNameLength).replace(/(.) ?:$/, '$1');
}

/** `stated` is the file's total or null, and `slack` its rounding, both in kopecks. */
export function toDraft(entries, { stated, slack }, names) {
  const indexes = new Map(entries.map((entry, index) => [entry, index]));
  const rows = entries.map((entry) => {
    const { row, use, line, amount, covers } = entry;
    return {
      row: row.number,
      use,
      line,
      label: labelOf(entry),
      text: line || use === 'heading' ? undefined : rowText(row),
      owed: (entry.owed && amount !== 0) || undefined,
      adjustment: entry.adjustment,
      discount: covers && { amount: fromKopecks(Math.abs(amount)), covers },
      section: entry.section,
      parents: entry.parents?.map((parent) => indexes.get(parent)),
      gathers: entry.gathers,
      keptEmpty: use === 'heading' ? entry.literal : undefined,
    };
  });
  return {
    rows,
    statedTotal: stated === null ? null : fromKopecks(stated),
    tolerance: fromKopecks(slack),
    names: { section: names.section, rounding: names.rounding },
  };
}
