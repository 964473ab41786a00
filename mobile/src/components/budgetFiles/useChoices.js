import { settleDraft } from '@turnkey/domain/import/draft';
import { compareVersions } from '@turnkey/domain/import/overlap';
import { useState } from 'react';

/** The user's last word on a preview, and the totals and changes that follow from it. */
export function useChoices({ draft, update }) {
  const [uses, setUses] = useState({});
  const [isUpdate, setIsUpdate] = useState(Boolean(update));
  const [takesSpent, setTakesSpent] = useState(true);
  const settled = settleDraft(draft, uses);
  const changes = isUpdate ? compareVersions(update.lines, settled.sections) : null;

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
    setIsUpdate,
    takesSpent,
    setTakesSpent,
    estimateToSend: () => ({
      updates: isUpdate ? update.id : undefined,
      sections: settled.sections.map(({ name, items }) => ({ name, items: items.map(lineToSend) })),
    }),
  };
}
