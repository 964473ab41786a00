import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { isUnused, newRow } from './planForm';
import { useRowDrag } from './useRowDrag';

/** The form's rows, and a `list` of what can be done to them that stays the same object. */
export function usePlanRows({ control, getValues, setValue }) {
  const { fields, append, move, remove } = useFieldArray({ control, name: 'rows', keyName: 'key' });
  const drag = useRowDrag();
  const [list] = useState(() => {
    const rows = () => getValues('rows');
    // The form's own `setFocus` waits for a timer, and keys typed meanwhile go to the old field.
    const inputs = new Map();
    const add = () => append(newRow(), { focusName: `rows.${rows().length}.name` });
    return {
      drag,
      add,
      remove,
      ids: () => rows().map(({ id }) => id),
      fill: (models) => append(models.map(newRow), { shouldFocus: false }),
      keepInput: (id, name, input) => void inputs.set(`${id} ${name}`, input),
      /** Going on from the last row makes a new one. */
      focus: (index, name) =>
        index < rows().length ? inputs.get(`${rows()[index].id} ${name}`)?.focus() : add(),
      move(from, to) {
        if (to === from || !rows()[to]) return;
        setValue(`rows.${from}.wasMoved`, true);
        move(from, to);
      },
      dropUnused: () => remove(rows().flatMap((row, index) => (isUnused(row) ? index : []))),
    };
  });
  return { rows: fields, list };
}
