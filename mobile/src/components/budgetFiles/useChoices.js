import { settleDraft } from '@turnkey/domain/import/draft';
import {
  asNewVersion,
  effectOfVersion,
  linesOf,
  sharesSection,
} from '@turnkey/domain/import/overlap';
import { useState } from 'react';

/** The user's last word on a preview, and the totals and changes that follow from it. */
export function useChoices({ draft, update, sections: asRead }) {
  const [uses, setUses] = useState({});
  const [isUpdate, setIsUpdate] = useState(
    () => Boolean(update) && sharesSection(update.lines, asRead),
  );
  const [takesSpent, setTakesSpent] = useState(true);
  const settled = settleDraft(draft, uses);
  const marked = linesOf(asRead);
  const { sections, changes } = isUpdate
    ? asNewVersion(update.lines, settled.sections, marked)
    : { sections: settled.sections, changes: null };
  const newLines = changes?.added ?? linesOf(sections);
  const marks = new Map(marked.map(({ row, duplicate }) => [row, duplicate]));
  const repeats = newLines.filter(({ row }) => marks.get(row));

  const lineToSend = ({ name, qty, unit, unitPrice, importedSpent }) => ({
    name,
    qty,
    unit,
    unitPrice,
    ...(takesSpent && { importedSpent }),
  });

  return {
    uses,
    choose: (index, use) => setUses((chosen) => ({ ...chosen, [index]: use })),
    settled,
    changes,
    newLines,
    // By row, how the budget already has a line that would be added.
    duplicates: new Map(repeats.map(({ row }) => [row, marks.get(row)])),
    setIsUpdate,
    takesSpent,
    setTakesSpent,
    estimateToSend: () => ({
      ...(changes && { updates: update.id, effect: effectOfVersion(changes) }),
      sections: sections.map(({ name, items }) => ({ name, items: items.map(lineToSend) })),
    }),
  };
}
