/** The fields of `values` that differ from `original`. Only these are sent, so others' edits stay. */
export const changedFields = (original, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== undefined && value !== original[field],
    ),
  );

/** Builds an edit that makes a record, with an id made on the device. */
export const buildNew = (_seen, typed, { newId }) => ({
  body: { id: newId(), ...typed },
  label: labelOf(typed),
});

/** Builds an edit of the fields that were typed differently from how they were seen. */
export function buildChanges(seen, typed, { read }) {
  const body = changedFields(seen, read(typed));
  return Object.keys(body).length > 0 ? { body } : null;
}

/** What a person knows a record by. */
export const labelOf = ({ title, name, fileName }) => title ?? name ?? fileName;
